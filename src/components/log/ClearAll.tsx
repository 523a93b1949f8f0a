import { useState } from 'react';

import { ConfirmDialog, TextButton } from '@/components/ui';
import { useLog, useStores } from '@/hooks/useStores';

export function ClearAll() {
  const { log } = useStores();
  const [asking, setAsking] = useState(false);
  const hasLog = useLog(({ sessions, readTrouble }) => sessions.length > 0 || readTrouble !== null);

  function clear() {
    setAsking(false);
    void log.clear();
  }

  return (
    <>
      {hasLog && <TextButton label="Clear all" onPress={() => setAsking(true)} />}
      {asking && (
        <ConfirmDialog
          title="Clear the whole log?"
          confirmLabel="Clear all"
          onConfirm={clear}
          onClose={() => setAsking(false)}
        >
          Every session is deleted, and this cannot be undone. Your settings, calibration and
          purchase stay.
        </ConfirmDialog>
      )}
    </>
  );
}
