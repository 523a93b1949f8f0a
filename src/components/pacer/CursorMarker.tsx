import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { CORNER, useTone } from '@/theme';

/** Receives the marker's view when it mounts. The returned function is called when it unmounts. */
export type MarkerListener = (marker: View) => (() => void) | undefined;

interface Props {
  /** An outline shows where speech will resume; a fill highlights the unit being spoken. */
  variant: 'fill' | 'outline';
  onMount?: MarkerListener;
}

/** Lies behind the text and outside the layout, so that it moves no text. */
export function CursorMarker({ variant, onMount }: Props) {
  const markerRef = useRef<View>(null);
  const accent = useTone();
  const isAnimated = !useReducedMotion();
  const colourStyle =
    variant === 'fill' ? { backgroundColor: accent } : { borderColor: accent, borderWidth: 1.5 };

  const handleMount = useEffectEvent(() => {
    return markerRef.current ? onMount?.(markerRef.current) : undefined;
  });
  useEffect(() => handleMount(), []);

  return (
    <Animated.View
      ref={markerRef}
      style={[styles.marker, colourStyle, isAnimated && animations.grow]}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: -3,
    right: -3,
    borderRadius: CORNER.small,
  },
});

// Keyframes need no hook, which matters in a component that mounts on every beat.
const animations = css.create({
  grow: {
    animationName: css.keyframes({ from: { transform: [{ scale: 0.9 }] } }),
    animationDuration: 90,
  },
});
