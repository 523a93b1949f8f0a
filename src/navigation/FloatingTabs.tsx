import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { BottomFade, Icon, AppPressable, AppText } from '@/components/ui';
import { CORNER, GAP, SPRING, TAB_BAR_HEIGHT, tint, usePalette } from '@/theme';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Log', icon: 'stats-chart' },
  { name: 'Settings', icon: 'settings' },
] as const;

const TAB_SHARE = 100 / TABS.length;
// iOS maps the `tab` role to no accessibility trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabs({ state: { index }, navigation, insets }: BottomTabBarProps) {
  const { isDark, raised, border, shade, daf } = usePalette();
  const slide = useAnimatedStyle(() => ({
    left: withSpring(`${index * TAB_SHARE}%` as const, SPRING),
  }));
  const clearance = Math.max(GAP.large, insets.bottom + GAP.tight);

  return (
    <View style={[styles.lane, { paddingBottom: clearance }]}>
      <BottomFade height={clearance + TAB_BAR_HEIGHT + GAP.small} />
      <View style={[styles.bar, { borderColor: border, boxShadow: `0 8px 28px ${shade}` }]}>
        <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={styles.ground} />
        {/* Nearly opaque, since Android may give no blur. */}
        <View style={[styles.ground, { backgroundColor: tint(raised, 0.9) }]} />
        <View role="tablist" style={styles.tabs}>
          <Animated.View style={[styles.marker, { backgroundColor: tint(daf, 0.15) }, slide]} />
          {TABS.map(({ name, icon }, position) => {
            const selected = position === index;
            const tone = selected ? 'daf' : 'soft';
            return (
              <AppPressable
                key={name}
                role={TAB_ROLE}
                aria-label={name}
                aria-selected={selected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon name={selected ? icon : `${icon}-outline`} tone={tone} />
                <AppText variant="smallStrong" tone={tone} maxFontSizeMultiplier={1.3}>
                  {name}
                </AppText>
              </AppPressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 24,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 400,
    height: TAB_BAR_HEIGHT,
    borderRadius: CORNER.pill,
    borderWidth: 1,
  },
  ground: { position: 'absolute', inset: 0, borderRadius: TAB_BAR_HEIGHT / 2, overflow: 'hidden' },
  tabs: { flex: 1, flexDirection: 'row', margin: 6 },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${TAB_SHARE}%`,
    borderRadius: CORNER.pill,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
