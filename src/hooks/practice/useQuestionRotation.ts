import { useEffect, useRef } from 'react';

import { useSetting } from '../useStores';
import { useQuestion } from './useQuestion';
import { useScreenExit } from './useScreenExit';

/** On leaving the screen, advances each deck whose current question was shown during practice. */
export function useQuestionRotation(isPractising: boolean) {
  const [indexes, setIndexes] = useSetting('questionIndexes');
  const { deck, index } = useQuestion();
  const answeredIndexes = useRef(new Map<string, number>());

  useEffect(() => {
    if (isPractising) answeredIndexes.current.set(deck.id, index);
  }, [isPractising, deck, index]);

  useScreenExit(() => {
    const nextIndexes = [...answeredIndexes.current]
      .filter(([deckId, answeredIndex]) => answeredIndex === (indexes[deckId] ?? 0))
      .map(([deckId, answeredIndex]) => [deckId, answeredIndex + 1] as const);
    answeredIndexes.current.clear();
    if (nextIndexes.length > 0) setIndexes({ ...indexes, ...Object.fromEntries(nextIndexes) });
  });
}
