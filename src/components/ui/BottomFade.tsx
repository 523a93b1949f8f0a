import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { tint, usePalette } from '@/theme';

/** Lets scrolling content melt into the canvas at its parent's lower edge. */
export function BottomFade({ height }: { height: number }) {
  const { canvas } = usePalette();
  return (
    <LinearGradient
      colors={[tint(canvas, 0), canvas]}
      locations={[0, 0.85]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
