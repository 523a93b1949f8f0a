import type { Session } from '@/lib/schemas';

import { useDeletionToasts } from '../useDeletionToasts';
import { useStores } from '../useStores';

export function useDeleteSession() {
  const { log } = useStores();
  const deleteWithUndo = useDeletionToasts('session');
  return (session: Session) =>
    deleteWithUndo({
      remove: () => log.removeSession(session),
      restore: () => log.saveSession(session, 'restored'),
    });
}
