import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useStorageTrouble } from '@/hooks/app/useStorageTrouble';
import { useStores } from '@/hooks/useStores';
import { retryStorage } from '@/stores/stores';

const WARNINGS = {
  unreadable: {
    title: 'Some saved data could not be read',
    detail: 'Nothing has been changed or deleted.',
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
  const stores = useStores();
  const trouble = useStorageTrouble();
  const repaired = useStore(stores.repairs, (state) => state.unseen);

  return (
    <>
      {trouble && (
        <Banner
          icon="alert-circle"
          {...WARNINGS[trouble]}
          action={{ label: 'Retry', onPress: () => retryStorage(stores) }}
        />
      )}
      {repaired && (
        <Banner
          icon="construct"
          title="Some saved data was damaged"
          detail="Everything readable was kept, and the rest was set aside."
          action={{ label: 'Dismiss', onPress: () => stores.repairs.setState({ unseen: false }) }}
        />
      )}
    </>
  );
}
