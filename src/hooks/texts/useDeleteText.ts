import type { OwnText } from '@/lib/schemas';

import { useDeletionToasts } from '../useDeletionToasts';
import { useStores } from '../useStores';

/** Returns a function that deletes a text with its draft, and resolves with whether it did. */
export function useDeleteText() {
  const { ownTexts, toasts } = useStores();
  const deleteWithUndo = useDeletionToasts('text');

  async function restoreText(text: OwnText, draft: OwnText | undefined) {
    if (draft) ownTexts.saveDraft(text.id, draft);
    if (await ownTexts.restoreText(text)) toasts.show({ kind: 'done', text: 'Text restored' });
  }

  return (text: OwnText) => {
    const draft = ownTexts.getState().drafts.find(({ id }) => id === text.id);
    return deleteWithUndo({
      remove: () => ownTexts.removeText(text.id),
      restore: () => restoreText(text, draft),
    });
  };
}
