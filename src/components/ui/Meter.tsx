import { StyleSheet, View } from 'react-native';

import { CORNER, usePalette, useTone } from '@/theme';

/** A thin bar, filled to a ratio from 0 to 1. */
export function Meter({ label, ratio }: { label: string; ratio: number }) {
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: usePalette().track }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: useTone() }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: CORNER.pill },
});
