import { ConfirmDialog } from '@/components/ui';
import { useStores } from '@/hooks/useStores';

export function ClearLogDialog({ onClose }: { onClose(): void }) {
  const { log } = useStores();

  function clear() {
    onClose();
    void log.clear();
  }

  return (
    <ConfirmDialog
      title="Clear the whole log?"
      confirmLabel="Clear all"
      onConfirm={clear}
      onClose={onClose}
    >
      Every session is deleted, and this cannot be undone. Your settings, calibration and purchase
      stay.
    </ConfirmDialog>
  );
}
