import { useEffect, useState } from 'react';

import { TitleBlock } from '@/components/practice/TitleBlock';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { ScreenContainer, Orb, PillButton, RoundButton, TopBar } from '@/components/ui';
import { Benefits } from '@/components/unlock/Benefits';
import { PurchaseBanner } from '@/components/unlock/PurchaseBanner';
import { useProduct } from '@/hooks/unlock/useProduct';
import { usePurchaseRequest } from '@/hooks/unlock/usePurchaseRequest';
import { useUnlocked } from '@/hooks/useStores';
import type { ScreenProps } from '@/types/navigation';

export function UnlockScreen({ navigation, route }: ScreenProps<'Unlock'>) {
  const unlocked = useUnlocked();
  const [arrivedUnlocked] = useState(unlocked);
  const { product, reloadProduct } = useProduct();
  const { activeRequest, outcome, sendRequest, clearOutcome } = usePurchaseRequest();
  const { exercise, text } = route.params ?? {};
  const price = typeof product === 'string' ? null : product.price;
  const noPrice = product === 'unavailable' && !unlocked;

  useEffect(() => {
    if (!unlocked) return;
    if (exercise) navigation.replace('OnsetExercise', { id: exercise });
    else if (text) navigation.replace('Reader', { id: text });
    else if (!arrivedUnlocked) navigation.goBack();
  }, [unlocked, arrivedUnlocked, exercise, text, navigation]);

  function retry() {
    clearOutcome();
    reloadProduct();
  }

  return (
    <ScreenContainer bloom="middle">
      <TopBar>
        <RoundButton label="Close" icon="close" onPress={navigation.goBack} />
      </TopBar>
      <ToolLayout
        status={
          <PurchaseBanner
            outcome={outcome ?? (noPrice ? 'unavailable' : null)}
            onRetry={noPrice ? retry : undefined}
          />
        }
        stage={<Orb face={{ icon: 'lock-open' }} />}
        controls={
          <>
            <TitleBlock
              title={unlocked ? 'You have everything' : 'Unlock everything'}
              titleScale={1.25}
              detail="One payment. No subscription."
            />
            <Benefits />
          </>
        }
        actions={
          unlocked ? (
            <PillButton label="Done" onPress={navigation.goBack} />
          ) : (
            <>
              <PillButton
                variant="plain"
                label="Restore"
                busy={activeRequest === 'restore'}
                onPress={() => sendRequest('restore')}
              />
              <PillButton
                label={price ? `Buy for ${price}` : 'Buy'}
                disabled={!price}
                busy={activeRequest === 'buy' || product === 'loading'}
                onPress={() => sendRequest('buy')}
              />
            </>
          )
        }
      />
    </ScreenContainer>
  );
}
