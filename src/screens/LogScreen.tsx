import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StorageWarnings } from '@/components/app/StorageWarnings';
import { ClearLogDialog } from '@/components/log/ClearLogDialog';
import { EntryList } from '@/components/log/EntryList';
import { SummaryStats } from '@/components/log/SummaryStats';
import { WeekBrowser } from '@/components/log/WeekBrowser';
import {
  AppText,
  LargeTitle,
  Row,
  ScreenContainer,
  TextButton,
  usePagePadding,
} from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useLog } from '@/hooks/useStores';
import { formatCount } from '@/lib/format';
import { GAP } from '@/theme';

export function LogScreen() {
  const navigation = useRootNavigation();
  const { isWide } = useFrame();
  const padding = usePagePadding();
  const sessionCount = useLog(({ sessions }) => sessions.length);
  const hasReadError = useLog(({ readError }) => readError !== null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  const overview = (
    <View style={styles.overview}>
      <Row spread>
        <LargeTitle title="Log" />
        <TextButton
          label="Summary"
          icon="chevron-forward"
          onPress={() => navigation.navigate('Summary')}
        />
      </Row>
      <StorageWarnings />
      <SummaryStats />
      <WeekBrowser />
      {(sessionCount > 0 || hasReadError) && (
        <Row spread style={styles.listActions}>
          <AppText variant="small" tone="faint">
            {hasReadError ? ' ' : formatCount(sessionCount, 'session')}
          </AppText>
          <TextButton label="Clear all" tone="faint" onPress={() => setIsConfirmingClear(true)} />
        </Row>
      )}
    </View>
  );

  return (
    <ScreenContainer omitsBottomInset>
      <View style={styles.panes}>
        {isWide && (
          <ScrollView style={styles.pane} contentContainerStyle={padding}>
            {overview}
          </ScrollView>
        )}
        <View style={styles.pane}>
          <EntryList header={isWide ? undefined : overview} />
        </View>
      </View>
      {isConfirmingClear && <ClearLogDialog onClose={() => setIsConfirmingClear(false)} />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  overview: { gap: GAP.medium },
  listActions: { marginTop: -GAP.medium, flexWrap: 'wrap', rowGap: 0 },
});
