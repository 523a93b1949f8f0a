import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccentContext, type Hue, usePalette } from '@/theme';

import { Glow } from './Glow';

const BLOOM_SHAPES = {
  top: { cx: 55, cy: 0, rx: 85, ry: 45 },
  middle: { cx: 50, cy: 34, rx: 105, ry: 52 },
};

interface Props {
  accent?: Hue;
  bloom?: keyof typeof BLOOM_SHAPES;
  /** Omits the bottom inset, for content that scrolls under the home bar and pads itself. */
  bottomless?: boolean;
  children?: ReactNode;
}

/** The root of every screen: its background, its accent colour and the safe area. */
export function ScreenContainer({ accent = 'daf', bloom = 'top', bottomless, children }: Props) {
  const palette = usePalette();
  // The native SafeAreaView renders its first frame with zero insets.
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomless ? 0 : insets.bottom,
  };

  return (
    <AccentContext value={accent}>
      <View style={[styles.fill, { backgroundColor: palette.canvas }]}>
        <Glow
          colour={palette[accent]}
          strength={palette.isDark ? 0.24 : 0.15}
          shape={BLOOM_SHAPES[bloom]}
        />
        <View style={[styles.fill, safeArea]}>{children}</View>
      </View>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
