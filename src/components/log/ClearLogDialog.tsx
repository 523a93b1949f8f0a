import { ConfirmDialog } from '@/components/ui';
import { useStores } from '@/hooks/useStores';

export function ClearLogDialog({ onClose }: { onClose(): void }) {
  const { log, toasts } = useStores();

  async function clearLog() {
    onClose();
    if (await log.clearLog()) return toasts.show({ kind: 'done', text: 'Log cleared' });
    const action = { label: 'Retry', onPress: clearLog };
    toasts.show({ kind: 'problem', text: 'The log could not be cleared', action });
  }

  return (
    <ConfirmDialog
      title="Clear the whole log?"
      confirmLabel="Clear all"
      confirmTone="danger"
      onConfirm={clearLog}
      onClose={onClose}
    >
      Every session and its note is deleted, and this cannot be undone. Your texts, settings,
      calibration and purchase stay.
    </ConfirmDialog>
  );
}
