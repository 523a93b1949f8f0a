import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui';
import { useStores } from '@/hooks/useStores';

/** Precedes the first echo or tick after a calibration that was left with the volume raised. */
export function VolumeDialog() {
  const { volumeCheck } = useStores();
  const isPrompting = useStore(volumeCheck, (state) => state.isPrompting);
  if (!isPrompting) return null;
  return (
    <ConfirmDialog
      title="Turn the volume down"
      confirmLabel="Continue"
      confirmTone="accent"
      onConfirm={volumeCheck.confirmVolumeLowered}
      onClose={volumeCheck.cancelPrompt}
    >
      It was turned up for calibration. Lower it before you listen. Nothing plays until you
      continue.
    </ConfirmDialog>
  );
}
