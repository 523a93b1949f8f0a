import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccentContext, type Hue, usePalette } from '@/theme';

import { Glow } from './Glow';

const GLOW_SHAPES = {
  top: { cx: 55, cy: 0, rx: 85, ry: 45 },
  middle: { cx: 50, cy: 34, rx: 105, ry: 52 },
};

interface Props {
  accent?: Hue;
  glow?: keyof typeof GLOW_SHAPES;
  /** For content that scrolls under the home bar and pads itself. */
  omitsBottomInset?: boolean;
  children?: ReactNode;
}

/** The root of every screen: its background, its accent colour and the safe area. */
export function ScreenContainer({
  accent = 'daf',
  glow = 'top',
  omitsBottomInset,
  children,
}: Props) {
  const palette = usePalette();
  // The native SafeAreaView renders its first frame with zero insets.
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: omitsBottomInset ? 0 : insets.bottom,
  };

  return (
    <AccentContext value={accent}>
      <View style={[styles.fill, { backgroundColor: palette.canvas }]}>
        <Glow
          colour={palette[accent]}
          strength={palette.isDark ? 0.24 : 0.15}
          shape={GLOW_SHAPES[glow]}
        />
        <View style={[styles.fill, safeArea]}>{children}</View>
      </View>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
