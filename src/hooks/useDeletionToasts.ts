import { formatCount } from '@/lib/format';
import { capitalize } from '@/lib/text/characters';

import { useStores } from './useStores';

interface Deletion {
  /** Resolves with whether the item was removed. */
  remove(): Promise<boolean>;
  restore(): void;
}

/** Returns a function that deletes an item and offers Undo. One Undo covers consecutive deletes. */
export function useDeletionToasts(noun: 'session' | 'text') {
  const { toasts } = useStores();

  function offerUndo(restore: () => void) {
    const shownGroup = toasts.getState().toast?.undoGroup;
    const restorers = [...(shownGroup?.noun === noun ? shownGroup.restorers : []), restore];
    const subject = restorers.length === 1 ? capitalize(noun) : formatCount(restorers.length, noun);
    toasts.show({
      kind: 'note',
      text: `${subject} deleted`,
      undoGroup: { noun, restorers },
      action: { label: 'Undo', onPress: () => restorers.forEach((restorer) => restorer()) },
    });
  }

  return async function deleteWithUndo(deletion: Deletion): Promise<boolean> {
    const isRemoved = await deletion.remove();
    if (isRemoved) {
      offerUndo(deletion.restore);
    } else {
      const action = { label: 'Retry', onPress: () => deleteWithUndo(deletion) };
      toasts.show({ kind: 'problem', text: `The ${noun} could not be deleted`, action });
    }
    return isRemoved;
  };
}
