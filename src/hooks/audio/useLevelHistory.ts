import { useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

const createZeroLevels = (length: number) => new Array<number>(length).fill(0);

/** The latest levels, oldest first, in a shared value so that drawing them needs no render. */
export function useLevelHistory(length: number) {
  const levels = useSharedValue(createZeroLevels(length));
  // Reading the shared value back would wait for the UI thread.
  const latest = useRef(createZeroLevels(length));

  function append(added: number[]) {
    latest.current = [...latest.current, ...added].slice(-length);
    levels.set(latest.current);
  }

  return { levels, append };
}
