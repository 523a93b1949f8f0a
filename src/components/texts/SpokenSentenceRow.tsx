import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { formatDottedWord } from '@/lib/pace/pacerSentences';
import { GAP } from '@/theme';
import type { SpokenSentence, SpokenWord } from '@/types/practiceText';

interface Props {
  sentence: SpokenSentence;
  onWordPress(word: SpokenWord): void;
}

/** A sentence with its syllables marked. A screen reader offers each word as an action. */
export function SpokenSentenceRow({ sentence: { text, words }, onWordPress }: Props) {
  const { isTablet } = useFrame();
  const actions = words.map(({ syllables }, index) => ({
    name: String(index),
    label: `Split ${syllables.join('')}`,
  }));

  return (
    <View
      accessible
      role="group"
      aria-label={text}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) => {
        const word = words[Number(nativeEvent.actionName)];
        if (word) onWordPress(word);
      }}
      style={styles.sentence}
    >
      <AppText variant="reading" scale={isTablet ? 1.1 : 0.94} testID="text-sentence">
        {words.flatMap((word, index) => [
          index > 0 && ' ',
          <Text key={index} onPress={() => onWordPress(word)}>
            {formatDottedWord(word.syllables)}
          </Text>,
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { paddingVertical: GAP.small },
});
