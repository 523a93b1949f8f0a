import { AccessibilityInfo, TextInput } from 'react-native';

/** Adds the two focus calls that sheets use and react-native-web lacks. */
export function polyfillFocusApis() {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  Object.assign(AccessibilityInfo, {
    sendAccessibilityEvent(element: HTMLElement) {
      element.tabIndex = -1;
      element.style.outline = 'none';
      element.focus({ preventScroll: true });
    },
  });
}
