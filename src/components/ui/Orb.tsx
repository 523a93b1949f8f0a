import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useFrame } from '@/hooks/useFrame';
import { CORNER, tint, usePalette, useTone } from '@/theme';

import { Glow } from './Glow';
import { Icon, type IconName } from './Icon';
import { AppText } from './AppText';

const RINGS = [
  { spread: 1.09, opacity: 0.45 },
  { spread: 1.24, opacity: 0.2 },
];
const ROOM_NEEDED = 1.32;
const SWELL = 0.2;
const SHINE = { cx: 36, cy: 26, rx: 62, ry: 62 };

interface Props {
  face: { icon: IconName } | { value: string; unit: string; testID?: string };
  /** From 0 at rest to 1 at full size. The face stays still, so that it can be read. */
  pulseProgress?: SharedValue<number>;
}

/** A tool's hero. It takes the room that is left, so it is the first thing to shrink. */
export function Orb({ face, pulseProgress }: Props) {
  const { isDark, knob } = usePalette();
  const accent = useTone();
  const { isTablet } = useFrame();
  const [room, setRoom] = useState<number>();
  const size = Math.min(isTablet ? 280 : 184, (room ?? Infinity) / ROOM_NEEDED);
  const square = (side: number) => ({ width: side, height: side });
  const pulse = useAnimatedStyle(() => ({
    transform: [{ scale: pulseProgress ? 1.04 - SWELL * (1 - pulseProgress.get()) : 1 }],
  }));

  return (
    <View
      style={[styles.room, room === undefined && styles.unmeasured]}
      onLayout={({ nativeEvent: { layout } }) => setRoom(Math.min(layout.width, layout.height))}
    >
      <Animated.View style={[styles.layer, square(size), pulse]}>
        {RINGS.map(({ spread, opacity }) => (
          <View
            key={spread}
            style={[styles.ring, square(size * spread), { borderColor: tint(accent, opacity) }]}
          />
        ))}
        <View
          style={[
            styles.ring,
            styles.disc,
            square(size),
            {
              backgroundColor: tint(accent, isDark ? 0.4 : 0.34),
              borderColor: tint(accent, 0.55),
              boxShadow: `0 0 ${Math.round(size / 3)}px ${tint(accent, 0.32)}`,
            },
          ]}
        >
          <Glow colour={knob} strength={isDark ? 0.26 : 0.4} shape={SHINE} />
        </View>
      </Animated.View>
      <View style={styles.layer} accessible={'value' in face}>
        {'icon' in face ? (
          <Icon name={face.icon} size={size * 0.32} />
        ) : (
          <>
            <AppText
              variant="figure"
              scale={size / 124}
              maxFontSizeMultiplier={1}
              testID={face.testID}
            >
              {face.value}
            </AppText>
            <AppText variant="caps" scale={size < 110 ? 0.8 : 1} maxFontSizeMultiplier={1}>
              {face.unit}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: 116,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unmeasured: { opacity: 0 },
  layer: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: CORNER.pill, borderWidth: 1 },
  disc: { overflow: 'hidden' },
});
