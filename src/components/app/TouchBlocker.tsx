import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

/** Absorbs every touch just after a press that dismissed its own control. */
export function TouchBlocker() {
  const isBlocking = useStore(useStores().touchBlocker, (state) => state.isBlocking);
  if (!isBlocking) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
