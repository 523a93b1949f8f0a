import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui';
import type { PlaceStore } from '@/hooks/practice/usePacer';
import type { Place } from '@/lib/pace/place';
import { indexRuns, isMidWord, type ScriptSentence } from '@/lib/pace/script';
import { CORNER, type TextVariant, type Tone, useTone } from '@/theme';

export interface Lighting {
  place: PlaceStore;
  /** False before Start and after the end. */
  lit: boolean;
  variant: TextVariant;
  scale: number;
  spokenTone: Tone;
  onPick?(place: Place): void;
}

interface Props extends Lighting {
  index: number;
  sentence: ScriptSentence;
  onLight(spot: View): void;
}

/** Lies behind the text and outside the layout, so that lighting a unit moves nothing. */
function Spotlight({ onLight }: Pick<Props, 'onLight'>) {
  const spot = useRef<View>(null);
  const size = useSharedValue(0.9);
  const grow = useAnimatedStyle(() => ({ transform: [{ scale: size.get() }] }));
  const arrive = useEffectEvent(() => {
    size.set(withTiming(1, { duration: 90 }));
    if (spot.current) onLight(spot.current);
  });
  useEffect(() => arrive(), []);
  return <Animated.View ref={spot} style={[styles.spot, { backgroundColor: useTone() }, grow]} />;
}

interface UnitProps extends Pick<Props, 'variant' | 'scale' | 'onPick' | 'onLight'> {
  sentence: number;
  unit: number;
  text: string;
  tone: Tone;
  active: boolean;
  dotted: boolean;
  /** The whole sentence, on its first unit only. */
  label?: string;
}

function Unit(props: UnitProps) {
  const { variant, scale, sentence, unit, text, tone, active, dotted, label, onPick, onLight } =
    props;
  const testID = variant === 'reading' ? 'active-word' : 'active-syllable';
  const textElement = (
    <AppText
      variant={variant}
      scale={scale}
      tone={active ? 'onAccent' : tone}
      aria-hidden={!active}
      onPress={onPick && (() => onPick({ sentence, unit, wait: 0 }))}
    >
      {text}
    </AppText>
  );
  // Only active or labelled units need a container, which halves the view count of a long text.
  return (
    <>
      {active || label ? (
        <View testID={active ? testID : undefined}>
          {label && <View accessible role="group" aria-label={label} style={styles.label} />}
          {active && <Spotlight onLight={onLight} />}
          {textElement}
        </View>
      ) : (
        textElement
      )}
      {dotted && (
        <AppText variant={variant} scale={scale} tone="faint" aria-hidden style={styles.dot}>
          ·
        </AppText>
      )}
    </>
  );
}

/** The words of one sentence, as siblings that wrap with those of the next. */
export function LitSentence({ index, sentence, place, lit, spokenTone, ...look }: Props) {
  const { units, text } = sentence;
  const spoken = useStore(place, (now) => {
    if (!lit || now.sentence < index) return 0;
    return now.sentence > index ? units.length : now.unit;
  });
  const speaking = useStore(place, (now) => lit && now.sentence === index && now.wait === 0);

  const draw = (unit: number) => (
    <Unit
      {...look}
      key={unit}
      sentence={index}
      unit={unit}
      text={units[unit]?.trim() ?? ''}
      tone={unit < spoken ? spokenTone : 'text'}
      active={speaking && unit === spoken}
      dotted={isMidWord(units, unit)}
      label={unit === 0 ? text : undefined}
    />
  );

  return indexRuns(units.length, (unit) => / $/.test(units[unit] ?? '')).flatMap((word) =>
    word.length === 1 ? (
      word.map(draw)
    ) : (
      <View key={word[0]} style={styles.word}>
        {word.map(draw)}
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%' },
  label: { position: 'absolute', inset: 0 },
  spot: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: -4,
    right: -4,
    borderRadius: CORNER.small,
  },
  dot: { paddingHorizontal: 3 },
});
