import { StyleSheet, View } from 'react-native';

import { tint } from '@/theme';

const STOPS = [
  { percent: 0, opacity: 1 },
  { percent: 40, opacity: 0.45 },
  { percent: 75, opacity: 0.1 },
  { percent: 100, opacity: 0 },
];

interface Props {
  colour: string;
  strength: number;
  /** Centre and radii, as percentages of the parent's width and height. */
  shape: { cx: number; cy: number; rx: number; ry: number };
}

/** A radial gradient that fills its parent. Unlike an SVG on Android, it allocates no bitmap. */
export function Glow({ colour, strength, shape: { cx, cy, rx, ry } }: Props) {
  const stops = STOPS.map(
    ({ percent, opacity }) => `${tint(colour, strength * opacity)} ${percent}%`,
  );
  const gradient = `radial-gradient(ellipse ${rx}% ${ry}% at ${cx}% ${cy}%, ${stops.join(', ')})`;
  // React Native 0.86 has the property under its prefixed name only.
  const background = { experimental_backgroundImage: gradient, backgroundImage: gradient };
  return <View style={[styles.glow, background]} />;
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
