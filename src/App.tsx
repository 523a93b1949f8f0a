import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders } from '@/components/app/AppProviders';
import { TouchBlocker } from '@/components/app/TouchBlocker';
import { Toast } from '@/components/ui';
import { useResultToasts } from '@/hooks/app/useResultToasts';
import { useStartUp } from '@/hooks/app/useStartUp';
import { useSystemSync } from '@/hooks/app/useSystemSync';
import { usePurchaseToast } from '@/hooks/unlock/usePurchaseToast';
import { StoresContext } from '@/hooks/useStores';
import { Navigator } from '@/navigation/Navigator';
import { ErrorScreen } from '@/screens/ErrorScreen';
import { type Services, ServicesContext } from '@/services/Services';
import { createStores } from '@/stores/stores';

function Screens() {
  const ready = useStartUp();
  const [recovered, setRecovered] = useState(false);
  useSystemSync();
  useResultToasts();
  usePurchaseToast();

  return (
    <AppProviders>
      <ErrorBoundary FallbackComponent={ErrorScreen} onReset={() => setRecovered(true)}>
        {ready && <Navigator fromHome={recovered} />}
      </ErrorBoundary>
      <Toast />
      <TouchBlocker />
    </AppProviders>
  );
}

export function App({ services }: { services: Services }) {
  const [stores] = useState(() => createStores(services));
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <Screens />
      </StoresContext>
    </ServicesContext>
  );
}
