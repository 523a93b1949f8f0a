import { QUESTION_DECKS } from '@/content/catalogue';

import { useSetting, useStores } from '../useStores';

/** The selected deck's current question. Its index is stored, so that none repeats on a later day. */
export function useQuestion() {
  const { announcements } = useStores();
  const [deckId] = useSetting('questionDeckId');
  const [indexes, setIndexes] = useSetting('questionIndexes');
  const deck = QUESTION_DECKS.find(({ id }) => id === deckId) ?? QUESTION_DECKS[0];
  const index = indexes[deck.id] ?? 0;
  const getQuestion = (questionIndex: number) =>
    deck.questions[questionIndex % deck.questions.length] ?? '';

  function advanceQuestion() {
    setIndexes({ ...indexes, [deck.id]: index + 1 });
    announcements.announce(getQuestion(index + 1));
  }

  return { deck, index, question: getQuestion(index), advanceQuestion };
}
