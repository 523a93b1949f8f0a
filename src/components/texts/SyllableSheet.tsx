import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Chip, PillButton, Row, Sheet } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { formatCount } from '@/lib/format';
import { formatDottedWord } from '@/lib/pace/pacerSentences';
import { getEditableSyllables, splitGraphemes } from '@/lib/text/corrections';
import { GAP } from '@/theme';
import type { SpokenWord } from '@/types/practiceText';

const MAX_LETTER_COUNT = 100;

interface Letter {
  text: string;
  startsSyllable: boolean;
}

function splitLetters(word: SpokenWord): Letter[] {
  return getEditableSyllables(word).flatMap((syllable) =>
    splitGraphemes(syllable).map((text, index) => ({ text, startsSyllable: index === 0 })),
  );
}

function joinLetters(letters: Letter[]): string[] {
  const syllables: string[] = [];
  for (const { text, startsSyllable } of letters) {
    syllables.push(startsSyllable ? text : (syllables.pop() ?? '') + text);
  }
  return syllables;
}

/** Edits where a word's syllables start. */
export function SyllableSheet({ word, onClose }: { word: SpokenWord; onClose(): void }) {
  const { content } = useStores();
  const [letters, setLetters] = useState(() => splitLetters(word));
  const syllables = joinLetters(letters);

  function toggleBoundary(toggled: Letter) {
    const replacement = { ...toggled, startsSyllable: !toggled.startsSyllable };
    setLetters(letters.map((letter) => (letter === toggled ? replacement : letter)));
  }

  function handleSave() {
    content.correctSyllables(syllables);
    onClose();
  }

  if (letters.length > MAX_LETTER_COUNT) {
    return (
      <Sheet title="Syllables" onClose={onClose}>
        <AppText tone="soft">
          This word is too long to split here. Edit the text to put spaces in it.
        </AppText>
      </Sheet>
    );
  }

  return (
    <Sheet title="Syllables" onClose={onClose}>
      <AppText variant="title" tone="accent">
        {formatDottedWord(syllables)}
      </AppText>
      <AppText tone="soft">
        {formatCount(syllables.length, 'beat')}. Tap the letters that start a syllable. The change
        applies to all your texts.
      </AppText>
      <Row gap={GAP.small} style={styles.letters}>
        {letters.map((letter, index) => (
          <Chip
            key={index}
            text={letter.text}
            label={`Split before ${letter.text}, letter ${index + 1}`}
            selected={letter.startsSyllable}
            disabled={index === 0}
            onPress={() => toggleBoundary(letter)}
          />
        ))}
      </Row>
      <Row>
        <PillButton label="Save" icon="checkmark" dismisses onPress={handleSave} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  letters: { flexWrap: 'wrap', paddingBottom: GAP.small },
});
