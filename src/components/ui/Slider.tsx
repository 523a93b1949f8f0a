import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import { clamp, type Range } from '@/lib/ranges';
import { CORNER, TARGET, tint, usePalette, useTone } from '@/theme';

const THUMB_SIZE = 28;

interface Props {
  label: string;
  /** Spoken after the number. */
  unit: string;
  value: number;
  range: Range;
  /** The increment of a drag. The default is `range.step`. */
  resolution?: number;
  /** Ignores taps, and drags that start away from the thumb. */
  thumbOnly?: boolean;
  /** Called for each intermediate value of a drag. */
  onDrag(value: number): void;
  /** Called with the final value of a drag, a tap or a screen-reader action. */
  onChange(value: number): void;
}

export function Slider({
  label,
  unit,
  value,
  range,
  resolution,
  thumbOnly,
  onDrag,
  onChange,
}: Props) {
  const palette = usePalette();
  const accent = useTone();
  const [trackWidth, setTrackWidth] = useState(1);
  // Not React state, since a drag's first update can arrive before the next render.
  const [grab] = useState(() => createStore(() => ({ isOnThumb: false, offsetX: 0 })));
  const span = range.max - range.min;
  const ratio = span > 0 ? (value - range.min) / span : 0;
  const position = `${100 * ratio}%` as const;

  function getValueAt(x: number): number {
    const increment = resolution ?? range.step;
    const exactValue = range.min + (span * (x - THUMB_SIZE / 2)) / trackWidth;
    return clamp(Math.round(exactValue / increment) * increment, range);
  }

  function reportDrag(x: number, listener: (value: number) => void) {
    const { isOnThumb, offsetX } = grab.getState();
    if (isOnThumb) listener(getValueAt(x - offsetX));
    else if (!thumbOnly) listener(getValueAt(x));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const direction = actionName === 'increment' ? 1 : -1;
    const nextValue = clamp(value + direction * range.step, range);
    if (nextValue !== value) onChange(nextValue);
  }

  // Horizontal only, so that a scroll that starts here still scrolls.
  const panGesture = Gesture.Pan()
    .withTestId(`slider-${label}`)
    .runOnJS(true)
    .enabled(span > 0)
    .activeOffsetX([-4, 4])
    .onBegin(({ x }) => {
      const offsetX = x - THUMB_SIZE / 2 - ratio * trackWidth;
      grab.setState({ isOnThumb: Math.abs(offsetX) <= TARGET / 2, offsetX });
    })
    .onUpdate(({ x }) => reportDrag(x, onDrag))
    .onEnd(({ x }) => reportDrag(x, onChange));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(span > 0 && !thumbOnly)
    .maxDistance(8)
    .onStart(({ x }) => onChange(getValueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        // role="slider" does not set the iOS adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={span === 0}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={`${value} ${unit}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: palette.track }]}>
          <View style={[styles.track, { width: position, backgroundColor: accent }]} />
          <View
            style={[
              styles.thumb,
              { left: position, backgroundColor: palette.knob },
              { boxShadow: `0 0 0 4px ${tint(accent, 0.32)}, 0 2px 6px ${palette.shade}` },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TARGET, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  track: { height: 6, borderRadius: CORNER.pill, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: CORNER.pill,
  },
});
