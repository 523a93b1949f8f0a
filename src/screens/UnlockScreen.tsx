import { useEffect, useState } from 'react';

import { TitleBlock } from '@/components/practice/TitleBlock';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { ScreenContainer, Orb, PillButton, RoundButton, TopBar } from '@/components/ui';
import { Benefits } from '@/components/unlock/Benefits';
import { StoreAnswer } from '@/components/unlock/StoreAnswer';
import { useProduct } from '@/hooks/unlock/useProduct';
import { useStoreRequest } from '@/hooks/unlock/useStoreRequest';
import { useUnlocked } from '@/hooks/useStores';
import type { ScreenProps } from '@/types/navigation';

export function UnlockScreen({ navigation, route }: ScreenProps<'Unlock'>) {
  const unlocked = useUnlocked();
  const [arrivedUnlocked] = useState(unlocked);
  const { product, askAgain } = useProduct();
  const { waitingFor, outcome, send, forget } = useStoreRequest();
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
    forget();
    askAgain();
  }

  return (
    <ScreenContainer bloom="middle">
      <TopBar>
        <RoundButton label="Close" icon="close" onPress={navigation.goBack} />
      </TopBar>
      <ToolLayout
        status={
          <StoreAnswer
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
                busy={waitingFor === 'restore'}
                onPress={() => send('restore')}
              />
              <PillButton
                label={price ? `Buy for ${price}` : 'Buy'}
                disabled={!price}
                busy={waitingFor === 'buy' || product === 'loading'}
                onPress={() => send('buy')}
              />
            </>
          )
        }
      />
    </ScreenContainer>
  );
}
