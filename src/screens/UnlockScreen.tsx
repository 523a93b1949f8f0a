import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TitleBlock } from '@/components/practice/TitleBlock';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { ScreenContainer, Orb, PillButton, RoundButton, Row, TopBar } from '@/components/ui';
import { Benefits } from '@/components/unlock/Benefits';
import { PurchaseBanner } from '@/components/unlock/PurchaseBanner';
import { useProduct } from '@/hooks/unlock/useProduct';
import { usePurchaseRequest } from '@/hooks/unlock/usePurchaseRequest';
import { useFrame } from '@/hooks/useFrame';
import { useUnlocked } from '@/hooks/useStores';
import { GAP } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

/** At large text sizes the banner scrolls, so that the buttons stay on a short screen. */
const COMPACT_BANNER_MAX_HEIGHT = 170;

export function UnlockScreen({ navigation, route }: ScreenProps<'Unlock'>) {
  const unlocked = useUnlocked();
  const [arrivedUnlocked] = useState(unlocked);
  const { product, reloadProduct } = useProduct();
  const { activeRequest, outcome, sendRequest, clearOutcome } = usePurchaseRequest();
  const next = route.params?.next;
  const price = typeof product === 'string' ? null : product.price;
  const isPriceUnavailable = product === 'unavailable';
  const hasNoMessage = outcome === null || outcome === 'cancelled';
  const displayedOutcome = isPriceUnavailable && hasNoMessage ? 'unavailable' : outcome;
  const bannerMaxHeight = useFrame().isCompact ? COMPACT_BANNER_MAX_HEIGHT : undefined;

  useEffect(() => {
    if (!unlocked) return;
    // A link can only supply `next` as a string, which is ignored.
    if (Array.isArray(next)) navigation.replace(...next);
    else if (!arrivedUnlocked) navigation.goBack();
  }, [unlocked, arrivedUnlocked, next, navigation]);

  function handleRetry() {
    clearOutcome();
    reloadProduct();
  }

  return (
    <ScreenContainer glow="middle">
      <TopBar>
        <RoundButton label="Close" icon="close" onPress={navigation.goBack} />
      </TopBar>
      <ToolLayout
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
            <View style={styles.actions}>
              <ScrollView style={{ maxHeight: bannerMaxHeight }} alwaysBounceVertical={false}>
                <PurchaseBanner
                  outcome={displayedOutcome}
                  onRetry={isPriceUnavailable ? handleRetry : undefined}
                />
              </ScrollView>
              <Row>
                <PillButton
                  variant="plain"
                  label="Restore"
                  busy={activeRequest === 'restore'}
                  onPress={() => sendRequest('restore')}
                />
                <PillButton
                  label={price ? `Buy for ${price}` : 'Buy'}
                  actionId="buy"
                  disabled={!price}
                  busy={activeRequest === 'buy' || product === 'loading'}
                  onPress={() => sendRequest('buy')}
                />
              </Row>
            </View>
          )
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: GAP.small },
});
