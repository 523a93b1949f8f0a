import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useFrame } from '@/hooks/useFrame';
import { CORNER, tint, usePalette, useTone } from '@/theme';

import { AppText } from './AppText';
import { Glow } from './Glow';
import { Icon, type IconName } from './Icon';

const RINGS = [
  { sizeRatio: 1.09, opacity: 0.45 },
  { sizeRatio: 1.24, opacity: 0.2 },
];
/** The container's size over the disc's, which leaves space for the rings at full pulse. */
const CONTAINER_RATIO = 1.32;
const PULSE_AMPLITUDE = 0.2;
const HIGHLIGHT_SHAPE = { cx: 36, cy: 26, rx: 62, ry: 62 };

interface Props {
  face: { icon: IconName } | { value: string; unit: string; testID?: string };
  /** From 0 at rest to 1 at full size. The face stays still, so that it can be read. */
  pulseProgress?: SharedValue<number>;
}

const getSquareStyle = (size: number) => ({ width: size, height: size });

/** A tool's central figure. It fills the remaining space, so it is the first thing to shrink. */
export function Orb({ face, pulseProgress }: Props) {
  const { isDark, knob } = usePalette();
  const accent = useTone();
  const { isTablet } = useFrame();
  const [containerSize, setContainerSize] = useState<number>();
  const size = Math.min(isTablet ? 320 : 184, (containerSize ?? Infinity) / CONTAINER_RATIO);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: pulseProgress ? 1.04 - PULSE_AMPLITUDE * (1 - pulseProgress.get()) : 1 }],
  }));

  return (
    <View
      style={[styles.container, containerSize === undefined && styles.unmeasured]}
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize(Math.min(layout.width, layout.height))
      }
    >
      <Animated.View style={[styles.layer, getSquareStyle(size), pulseStyle]}>
        {RINGS.map(({ sizeRatio, opacity }) => (
          <View
            key={sizeRatio}
            style={[
              styles.ring,
              getSquareStyle(size * sizeRatio),
              { borderColor: tint(accent, opacity) },
            ]}
          />
        ))}
        <View
          style={[
            styles.ring,
            styles.disc,
            getSquareStyle(size),
            {
              backgroundColor: tint(accent, isDark ? 0.4 : 0.34),
              borderColor: tint(accent, 0.55),
              boxShadow: `0 0 ${Math.round(size / 3)}px ${tint(accent, 0.32)}`,
            },
          ]}
        >
          <Glow colour={knob} strength={isDark ? 0.26 : 0.4} shape={HIGHLIGHT_SHAPE} />
        </View>
      </Animated.View>
      <View style={styles.layer} accessible={'value' in face}>
        {'icon' in face ? (
          <Icon name={face.icon} size={size * 0.32} />
        ) : (
          <>
            <AppText
              variant="figure"
              scale={size / 136}
              maxFontSizeMultiplier={1}
              testID={face.testID}
            >
              {face.value}
            </AppText>
            <AppText variant="caps" scale={Math.max(1, size / 220)} maxFontSizeMultiplier={1}>
              {face.unit}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minWidth: 108,
    minHeight: 108,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unmeasured: { opacity: 0 },
  layer: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: CORNER.pill, borderWidth: 1 },
  disc: { overflow: 'hidden' },
});
