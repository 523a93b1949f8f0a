import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HighlightedSentence } from '@/components/pacer/HighlightedSentence';
import { WordFlow } from '@/components/pacer/WordFlow';
import { AppText } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { formatDottedSentence, type PacerSentence } from '@/lib/pace/pacerSentences';
import type { PacerController } from '@/stores/practice/pacerController';
import { GAP } from '@/theme';

interface LayerProps {
  pacer: PacerController;
  sentenceIndex: number;
  isVisible: boolean;
}

function SentenceLayer({ pacer, sentenceIndex, isVisible }: LayerProps) {
  const { textScale, isCompact } = useFrame();
  const sentences = useStore(pacer, (state) => state.sentences);
  const sentence = sentences[sentenceIndex];
  const nextSentence = sentences[(sentenceIndex + 1) % sentences.length];
  if (!sentence || !nextSentence) return null;

  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.layer,
        !isVisible && styles.hidden,
        { gap: isCompact ? GAP.tight : GAP.small },
      ]}
    >
      <WordFlow scale={textScale} centred>
        <HighlightedSentence
          pacer={pacer}
          sentenceIndex={sentenceIndex}
          words={sentence.words}
          variant="sentence"
          scale={textScale}
          spokenTone="accent"
          highlightTestID="active-syllable"
        />
      </WordFlow>
      <AppText
        tone="soft"
        scale={1.15 * textScale}
        centred
        role="group"
        aria-label={`Next: ${nextSentence.text}`}
      >
        {formatDottedSentence(nextSentence)}
      </AppText>
    </View>
  );
}

function findLongestIndex(sentences: PacerSentence[]): number {
  const lengths = sentences.map(({ text, unitCount }) => text.length + unitCount);
  return lengths.indexOf(Math.max(...lengths));
}

/**
 * The sentence being said, with the next one under it. Two more are mounted invisibly: the set's
 * longest, which keeps the height constant, and the following one, so that its first beat is quick.
 */
export function CurrentSentence({ pacer }: { pacer: PacerController }) {
  const sentences = useStore(pacer, (state) => state.sentences);
  const currentIndex = useStore(pacer, ({ step }) => step.sentenceIndex);
  const deferredIndex = useDeferredValue(currentIndex);
  const preloadedIndex = (deferredIndex + 1) % sentences.length;
  const longestIndex = findLongestIndex(sentences);
  const mountedIndexes = new Set([longestIndex, deferredIndex, preloadedIndex, currentIndex]);

  return (
    <View style={styles.layers}>
      {[...mountedIndexes].map((index) => (
        <SentenceLayer
          key={index}
          pacer={pacer}
          sentenceIndex={index}
          isVisible={index === currentIndex}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row' },
  // The negative margin overlaps the layers, while the tallest still sets the row's height.
  layer: { width: '100%', marginRight: '-100%', justifyContent: 'center' },
  hidden: { opacity: 0 },
});
