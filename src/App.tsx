import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Surroundings } from '@/components/app/Surroundings';
import { Toast } from '@/components/ui';
import { useStartUp } from '@/hooks/app/useStartUp';
import { useStayCurrent } from '@/hooks/app/useStayCurrent';
import { StoresContext } from '@/hooks/useStores';
import { Navigator } from '@/navigation/Navigator';
import { ErrorScreen } from '@/screens/ErrorScreen';
import { type Services, ServicesContext } from '@/services/Services';
import { createStores } from '@/stores/stores';

function Screens() {
  const ready = useStartUp();
  const [recovered, setRecovered] = useState(false);
  useStayCurrent();

  return (
    <Surroundings>
      <ErrorBoundary FallbackComponent={ErrorScreen} onReset={() => setRecovered(true)}>
        {ready && <Navigator fromHome={recovered} />}
      </ErrorBoundary>
      <Toast />
    </Surroundings>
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
