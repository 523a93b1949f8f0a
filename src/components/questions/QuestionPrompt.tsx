import { StyleSheet, View } from 'react-native';

import { AppText, RoundButton, Row, SmallButton } from '@/components/ui';
import { useQuestion } from '@/hooks/practice/useQuestion';
import { useFrame } from '@/hooks/useFrame';
import { GAP, TEXT_STYLES } from '@/theme';

const RESERVED_LINE_COUNT = 3;

export function QuestionPrompt({ onChooseDeck }: { onChooseDeck(): void }) {
  const { isNarrow, textScale, isCompact } = useFrame();
  const { deck, question, advanceQuestion } = useQuestion();
  const minHeight = RESERVED_LINE_COUNT * TEXT_STYLES.question.lineHeight * textScale;
  const deckButton = { label: `Questions: ${deck.title}`, onPress: onChooseDeck };

  return (
    <View style={{ gap: isCompact ? GAP.tight : GAP.small }}>
      <View style={[styles.question, { minHeight }]}>
        <AppText
          variant="question"
          scale={textScale}
          centred
          maxFontSizeMultiplier={1.6}
          testID="question"
        >
          {question}
        </AppText>
      </View>
      <Row gap={GAP.small} style={styles.actions}>
        {isNarrow ? (
          <RoundButton icon="albums-outline" tone="soft" {...deckButton} />
        ) : (
          <SmallButton variant="menu" text={deck.title} {...deckButton} />
        )}
        <SmallButton text="Another question" onPress={advanceQuestion} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { justifyContent: 'center' },
  actions: { justifyContent: 'center', flexWrap: 'wrap' },
});
