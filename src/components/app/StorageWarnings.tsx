import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useStores } from '@/hooks/useStores';

const WARNINGS = {
  unreadable: {
    title: 'Some saved data could not be read',
    detail: 'Nothing has been changed or deleted.',
  },
  skippable: {
    title: 'Some saved data still cannot be read',
    detail:
      'If you go on, unreadable sessions and texts are kept and tried again at each launch. Unreadable settings or calibration start afresh, and Restore brings back the unlock.',
  },
  newer: {
    title: 'Some data is from a newer Andante',
    detail: 'Update the app to open it. Nothing has been changed.',
  },
  unsaved: {
    title: 'Something is waiting to be stored',
    detail: 'The device may be full. Free some space, then retry.',
  },
};

export function StorageWarnings() {
  const { storageRecovery, repairs } = useStores();
  const { problem, canSkip } = useStore(storageRecovery);
  const hasUnseenRepair = useStore(repairs, (state) => state.unseen);
  const retryAction = { label: 'Retry', onPress: storageRecovery.retryAll };
  const skipAction = { label: 'Go on without it', onPress: storageRecovery.skipUnreadable };

  return (
    <>
      {problem && (
        <Banner
          icon="alert-circle"
          {...WARNINGS[canSkip ? 'skippable' : problem]}
          action={retryAction}
          secondaryAction={canSkip ? skipAction : undefined}
        />
      )}
      {hasUnseenRepair && (
        <Banner
          icon="construct"
          title="Some saved data was damaged"
          detail="Everything readable was kept, and the rest was set aside."
          action={{ label: 'Dismiss', onPress: () => repairs.setState({ unseen: false }) }}
        />
      )}
    </>
  );
}
