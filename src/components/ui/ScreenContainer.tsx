import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AccentContext, type Hue, usePalette } from '@/theme';

import { Glow } from './Glow';

const BLOOMS = {
  top: { cx: 55, cy: 0, rx: 85, ry: 45 },
  middle: { cx: 50, cy: 34, rx: 105, ry: 52 },
};

interface Props {
  accent?: Hue;
  bloom?: keyof typeof BLOOMS;
  /** For content that scrolls on under the home bar, and leaves its own room at the end. */
  bottomless?: boolean;
  children: ReactNode;
}

/** The ground of every screen: its colour, one bloom, and the safe area. */
export function ScreenContainer({ accent = 'daf', bloom = 'top', bottomless, children }: Props) {
  const palette = usePalette();
  return (
    <AccentContext value={accent}>
      <View style={[styles.fill, { backgroundColor: palette.canvas }]}>
        <Glow
          colour={palette[accent]}
          strength={palette.isDark ? 0.24 : 0.15}
          shape={BLOOMS[bloom]}
        />
        <SafeAreaView style={styles.fill} edges={bottomless ? ['top', 'left', 'right'] : undefined}>
          {children}
        </SafeAreaView>
      </View>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
