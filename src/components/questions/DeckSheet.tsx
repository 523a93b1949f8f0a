import { View } from 'react-native';

import { OptionRow, Sheet } from '@/components/ui';
import { QUESTION_DECKS } from '@/content/catalogue';
import { useQuestion } from '@/hooks/practice/useQuestion';
import { useSetting, useStores } from '@/hooks/useStores';
import type { Settings } from '@/lib/schemas';

interface Props {
  /** False in Free talk, which always shows a question. */
  canTurnOff: boolean;
  onClose(): void;
}

export function DeckSheet({ canTurnOff, onClose }: Props) {
  const { settings } = useStores();
  const { deck: currentDeck } = useQuestion();
  const [questionsOn] = useSetting('questionsOn');
  const isOff = canTurnOff && !questionsOn;

  function handleSelect(change: Partial<Settings>) {
    void settings.change(change);
    onClose();
  }

  return (
    <Sheet title="Questions" onClose={onClose}>
      <View>
        {QUESTION_DECKS.map(({ id, title }) => (
          <OptionRow
            key={id}
            title={title}
            selected={!isOff && id === currentDeck.id}
            onPress={() =>
              handleSelect({ questionDeckId: id, ...(isOff && { questionsOn: true }) })
            }
          />
        ))}
        {canTurnOff && (
          <OptionRow
            title="No questions"
            detail="Talk about anything, or read something of your own"
            selected={isOff}
            onPress={() => handleSelect({ questionsOn: false })}
          />
        )}
      </View>
    </Sheet>
  );
}
