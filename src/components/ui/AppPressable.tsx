import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useStores } from '@/hooks/useStores';
import { SPRING, TARGET } from '@/theme';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a full-size target, a spring and a light haptic. */
export function AppPressable({ onPress, style, disabled, ...rest }: Props) {
  const { cues } = useStores();
  const depth = useSharedValue(0);
  const sunk = useAnimatedStyle(() => ({
    opacity: disabled ? 0.4 : 1 - 0.25 * depth.get(),
    transform: [{ scale: 1 - 0.03 * depth.get() }],
  }));

  return (
    <SpringyPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPressIn={() => depth.set(withSpring(1, SPRING))}
      onPressOut={() => depth.set(withSpring(0, SPRING))}
      onPress={() => {
        cues.pulse('touch');
        onPress();
      }}
      style={[styles.target, style, sunk]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
});
