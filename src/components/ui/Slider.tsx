import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp, type Range } from '@/lib/ranges';
import { CORNER, TARGET, tint, usePalette, useTone } from '@/theme';

const THUMB = 28;

const STEPS_FOR: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};

interface Props {
  label: string;
  /** Spoken after the number. */
  unit: string;
  value: number;
  range: Range;
  /** How finely a finger sets the value. The default is the range's step. */
  grain?: number;
  onChange(value: number): void;
}

export function Slider({ label, unit, value, range, grain, onChange }: Props) {
  const palette = usePalette();
  const accent = useTone();
  const [width, setWidth] = useState(0);
  const span = range.max - range.min;
  const filled = `${span > 0 ? (100 * (value - range.min)) / span : 0}%` as const;

  function moveTo(wanted: number) {
    const next = clamp(wanted, range);
    if (next !== value) onChange(next);
  }

  function follow({ x }: { x: number }) {
    const notch = grain ?? range.step;
    const share = (x - THUMB / 2) / (width - THUMB);
    moveTo(Math.round((range.min + share * span) / notch) * notch);
  }

  function nudge(command: string) {
    const steps = STEPS_FOR[command];
    if (steps) moveTo(value + steps * range.step);
    return steps !== undefined;
  }

  // Sideways only, so that a scroll which begins here still scrolls.
  const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onStart(follow).onUpdate(follow);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(8).onStart(follow);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // role="slider" does not set the iOS adjustable trait.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-disabled={span === 0}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={`${value} ${unit}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => nudge(event.nativeEvent.actionName)}
        onKeyDown={(event) => nudge(event.nativeEvent.key) && event.preventDefault()}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: palette.track }]}>
          <View style={[styles.track, { width: filled, backgroundColor: accent }]} />
          <View
            style={[
              styles.thumb,
              { left: filled, backgroundColor: palette.knob },
              { boxShadow: `0 0 0 4px ${tint(accent, 0.32)}, 0 2px 6px ${palette.shade}` },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TARGET, justifyContent: 'center', paddingHorizontal: THUMB / 2 },
  track: { height: 6, borderRadius: CORNER.pill, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: CORNER.pill,
  },
});
