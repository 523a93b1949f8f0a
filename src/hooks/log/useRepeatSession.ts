import type { Session } from '@/lib/schemas';

import { useOpenContent } from '../practice/useOpenContent';
import { useRootNavigation } from '../useRootNavigation';
import { useStores } from '../useStores';

/** Returns a function that reopens a session's tool, or its list if the content no longer exists. */
export function useRepeatSession() {
  const navigation = useRootNavigation();
  const openContent = useOpenContent();
  const { content } = useStores();

  return ({ id: sessionId, tool, setId, textId, exerciseId }: Session) => {
    const { isLoaded, findSet, findText, findExercise } = content.getState();
    const id = exerciseId ?? textId ?? '';
    // Until own texts have loaded, the id may be one of them. The screen then checks it.
    const unloadedText = isLoaded ? undefined : { free: false };

    switch (tool) {
      case 'daf':
        return navigation.navigate('Daf', { sessionId });
      case 'paced':
        return openContent(findSet(setId) ?? { free: true }, ['Paced', { sessionId }]);
      case 'read': {
        const text = findText(id) ?? unloadedText;
        if (!text) return navigation.navigate('ReadList');
        return openContent(text, ['Reader', { id, sessionId }]);
      }
      case 'onset': {
        const exercise = findExercise(id) ?? unloadedText;
        if (!exercise) return navigation.navigate('OnsetList');
        return openContent(exercise, ['OnsetExercise', { id, sessionId }]);
      }
    }
  };
}
