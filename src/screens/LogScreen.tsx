import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StorageWarnings } from '@/components/app/StorageWarnings';
import { ClearLogDialog } from '@/components/log/ClearLogDialog';
import { EntryList } from '@/components/log/EntryList';
import { SummaryStats } from '@/components/log/SummaryStats';
import { WeekChart } from '@/components/log/WeekChart';
import { ScreenContainer, LargeTitle, Row, TextButton, usePagePadding } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { useLog } from '@/hooks/useStores';
import { GAP } from '@/theme';

export function LogScreen() {
  const { isWide } = useFrame();
  const padding = usePagePadding();
  const hasLog = useLog(({ sessions, readTrouble }) => sessions.length > 0 || readTrouble !== null);
  const [clearing, setClearing] = useState(false);
  const overview = (
    <View style={styles.overview}>
      <Row spread>
        <LargeTitle title="Log" />
        {hasLog && <TextButton label="Clear all" onPress={() => setClearing(true)} />}
      </Row>
      <StorageWarnings />
      <SummaryStats />
      <WeekChart />
    </View>
  );

  return (
    <ScreenContainer bottomless>
      <View style={styles.panes}>
        {isWide && (
          <ScrollView style={styles.pane} contentContainerStyle={padding} tabIndex={0}>
            {overview}
          </ScrollView>
        )}
        <View style={styles.pane}>
          <EntryList header={isWide ? undefined : overview} />
        </View>
      </View>
      {clearing && <ClearLogDialog onClose={() => setClearing(false)} />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  overview: { gap: GAP.large },
});
