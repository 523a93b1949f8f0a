import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui';
import { hasDotAfter, type PacerWord } from '@/lib/pace/pacerSentences';
import type { TextCursor } from '@/lib/pace/pacerSteps';
import type { PacerController } from '@/stores/practice/pacerController';
import type { TextVariant, Tone } from '@/theme';

import { CursorMarker, type MarkerListener } from './CursorMarker';

interface UnitAppearance {
  variant: TextVariant;
  scale: number;
  highlightTestID: string;
  onUnitPress?(cursor: TextCursor): void;
  onMarkerMount?: MarkerListener;
}

interface UnitProps extends UnitAppearance, TextCursor {
  text: string;
  tone: Tone;
  marker?: 'fill' | 'outline';
  hasDot: boolean;
  /** The whole sentence, on its first unit only. */
  sentenceLabel?: string;
}

const TextUnit = memo(function TextUnit(props: UnitProps) {
  const { variant, scale, sentenceIndex, unitIndex, marker, sentenceLabel, onUnitPress } = props;
  const isHighlighted = marker === 'fill';
  // The container is always mounted, so that a beat changes colours and lays out no text.
  return (
    <>
      <View testID={isHighlighted ? props.highlightTestID : undefined} style={styles.unit}>
        {sentenceLabel && (
          <View accessible role="group" aria-label={sentenceLabel} style={styles.label} />
        )}
        {marker && <CursorMarker variant={marker} onMount={props.onMarkerMount} />}
        <AppText
          variant={variant}
          scale={scale}
          tone={isHighlighted ? 'onAccent' : props.tone}
          aria-hidden={!isHighlighted}
          onPress={onUnitPress && (() => onUnitPress({ sentenceIndex, unitIndex }))}
        >
          {props.text}
        </AppText>
      </View>
      {props.hasDot && (
        <AppText variant={variant} scale={scale} tone="faint" aria-hidden style={styles.dot}>
          ·
        </AppText>
      )}
    </>
  );
});

interface Props extends UnitAppearance {
  pacer: PacerController;
  sentenceIndex: number;
  /** The sentence's words, or a run of them. */
  words: PacerWord[];
  spokenTone: Tone;
  /** Outlines the unit at the cursor until it is highlighted. */
  outlinesCursor?: boolean;
}

/** The words of one sentence, as siblings that wrap with those of the next. */
export function HighlightedSentence(props: Props) {
  const { pacer, sentenceIndex, words, spokenTone, outlinesCursor, ...appearance } = props;
  const sentenceText = useStore(pacer, ({ sentences }) => sentences[sentenceIndex]?.text);
  // Constant unless the cursor is in this sentence, so that a beat renders no other.
  const cursorIndex = useStore(pacer, ({ step }) => {
    if (step.sentenceIndex === sentenceIndex) return step.unitIndex;
    return step.sentenceIndex > sentenceIndex ? Infinity : -1;
  });
  const isHighlighted = useStore(
    pacer,
    ({ step }) => step.sentenceIndex === sentenceIndex && step.phase === 'highlighted',
  );
  const idleMarker = outlinesCursor ? 'outline' : undefined;
  const marker = isHighlighted ? 'fill' : idleMarker;

  function renderUnits({ units, firstUnitIndex }: PacerWord) {
    return units.map((text, index) => {
      const unitIndex = firstUnitIndex + index;
      return (
        <TextUnit
          key={unitIndex}
          {...appearance}
          sentenceIndex={sentenceIndex}
          unitIndex={unitIndex}
          text={text}
          tone={unitIndex < cursorIndex ? spokenTone : 'text'}
          marker={unitIndex === cursorIndex ? marker : undefined}
          hasDot={hasDotAfter(units, index)}
          sentenceLabel={unitIndex === 0 ? sentenceText : undefined}
        />
      );
    });
  }

  return words.flatMap((word) =>
    word.units.length === 1 ? (
      renderUnits(word)
    ) : (
      <View key={word.firstUnitIndex} style={styles.word}>
        {renderUnits(word)}
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%' },
  unit: { maxWidth: '100%' },
  label: { position: 'absolute', inset: 0 },
  dot: { paddingHorizontal: 3 },
});
