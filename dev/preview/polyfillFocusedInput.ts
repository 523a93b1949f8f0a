import { TextInput } from 'react-native';

/** BottomSheetTextInput calls this on blur, and react-native-web has only its deprecated name. */
export function polyfillFocusedInput() {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
