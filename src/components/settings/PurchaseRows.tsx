import { StyleSheet, View } from 'react-native';

import { Icon, ListRow } from '@/components/ui';
import { PurchaseBanner } from '@/components/unlock/PurchaseBanner';
import { usePurchaseRequest } from '@/hooks/unlock/usePurchaseRequest';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUnlocked } from '@/hooks/useStores';
import { GAP } from '@/theme';

import { LinkRow } from './LinkRow';

const CONTENTS = 'Every exercise, every text and DAF while reading';

export function PurchaseRows() {
  const navigation = useRootNavigation();
  const { activeRequest, outcome, sendRequest } = usePurchaseRequest();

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
      <View style={styles.restore}>
        <LinkRow
          icon="refresh-outline"
          title="Restore"
          detail={activeRequest ? 'Asking the store…' : undefined}
          onPress={() => sendRequest('restore')}
        />
        <PurchaseBanner outcome={outcome} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  restore: { gap: GAP.medium },
});
