import { createStore } from 'zustand';

/** The longest interval between the two taps of a double tap. */
export const DOUBLE_TAP_MS = 500;

/** Stops the second tap of a double tap from reaching the view that the first one uncovered. */
export function createTouchBlocker() {
  const store = createStore(() => ({ isBlocking: false }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function blockTouches() {
    clearTimeout(timer);
    store.setState({ isBlocking: true });
    timer = setTimeout(() => store.setState({ isBlocking: false }), DOUBLE_TAP_MS);
  }

  return { ...store, blockTouches };
}
