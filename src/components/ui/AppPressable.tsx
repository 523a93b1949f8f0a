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

import { usePressGuard } from './usePressGuard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressProps {
  onPress(): void;
  disabled?: boolean;
  /** Identifies the current action of a control that has several. */
  actionId?: string;
  /** The press removes this control, so a second tap must not reach what it uncovers. */
  dismisses?: boolean;
}

interface Props extends PressProps, Omit<PressableProps, keyof PressProps | 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a full-size target, a spring, a haptic and a double-tap guard. */
export function AppPressable({ onPress, style, disabled, actionId, dismisses, ...rest }: Props) {
  const { haptics, touchBlocker } = useStores();
  const guard = usePressGuard(actionId);
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.4 : 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));

  function handlePressIn() {
    guard.recordPressStart();
    pressProgress.set(withSpring(1, SPRING));
  }

  function handlePress() {
    if (!guard.acceptPress()) return;
    if (dismisses) {
      guard.blockPresses();
      touchBlocker.blockTouches();
    }
    haptics.playTouch();
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPressIn={handlePressIn}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      onPress={handlePress}
      style={[styles.target, style, pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
});
