/**
 * Wraps a Reanimated hook so that it throws if its worklet captures a non-worklet function.
 * Jest and the browser can call such a function, but a phone's UI runtime crashes on it.
 */
export function withWorkletCheck(hook) {
  return (worklet, ...args) => {
    for (const [name, value] of Object.entries(worklet.__closure ?? {})) {
      if (typeof value === 'function' && value.__workletHash === undefined) {
        throw new Error(`Worklet ${worklet.name} captures the non-worklet function ${name}.`);
      }
    }
    return hook(worklet, ...args);
  };
}
