import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow } from '@/components/ui';
import { PurchaseBanner } from '@/components/unlock/PurchaseBanner';
import { usePurchaseRequest } from '@/hooks/unlock/usePurchaseRequest';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUnlocked } from '@/hooks/useStores';
import { GAP } from '@/theme';

import { LinkRow } from './LinkRow';

const CONTENTS = 'Every exercise and text, your own texts in every tool, and DAF while reading';

interface Props {
  scrollIntoView(target: View): void;
}

export function PurchaseRows({ scrollIntoView }: Props) {
  const navigation = useRootNavigation();
  const { activeRequest, outcome, sendRequest } = usePurchaseRequest();
  const restoreRef = useRef<View>(null);

  async function handleRestore() {
    await sendRequest('restore');
    if (restoreRef.current) scrollIntoView(restoreRef.current);
  }

  if (useUnlocked()) {
    const tick = <Icon name="checkmark-circle" tone="onset" />;
    return <ListRow title="Unlocked" detail={CONTENTS} leading={tick} />;
  }
  return (
    <>
      <LinkRow
        icon="lock-open-outline"
        title="Unlock everything"
        detail={CONTENTS}
        onPress={() => navigation.navigate('Unlock')}
      />
      <View ref={restoreRef} style={styles.restore}>
        <LinkRow
          icon="refresh-outline"
          title="Restore"
          detail={activeRequest ? 'Asking the store…' : undefined}
          onPress={handleRestore}
        />
        <PurchaseBanner outcome={outcome} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  restore: { gap: GAP.medium },
});
