import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

/** Absorbs every touch just after a press that dismissed its own control. */
export function TouchBlocker() {
  const isBlocking = useStore(useStores().touchBlocker, (state) => state.isBlocking);
  if (!isBlocking) return null;
  // On Android, gestures pass through a transparent view unless it has a handler of its own.
  return (
    <GestureDetector gesture={Gesture.Tap()}>
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
