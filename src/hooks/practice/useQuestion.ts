import { QUESTION_DECKS } from '@/content/catalogue';

import { useSetting } from '../useStores';

/** The selected deck's current question. Its index is stored, so that none repeats on a later day. */
export function useQuestion() {
  const [deckId] = useSetting('questionDeckId');
  const [indexes, setIndexes] = useSetting('questionIndexes');
  const deck = QUESTION_DECKS.find(({ id }) => id === deckId) ?? QUESTION_DECKS[0];
  const index = (indexes[deck.id] ?? 0) % deck.questions.length;

  /** Returns the new question. */
  function advanceQuestion(): string {
    const nextIndex = (index + 1) % deck.questions.length;
    setIndexes({ ...indexes, [deck.id]: nextIndex });
    return deck.questions[nextIndex] ?? '';
  }

  return { deck, question: deck.questions[index] ?? '', advanceQuestion };
}
