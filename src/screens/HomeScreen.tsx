import { StyleSheet, View } from 'react-native';

import { StorageWarnings } from '@/components/app/StorageWarnings';
import { RouteBadge } from '@/components/audio/RouteBadge';
import { ContinueRow } from '@/components/home/ContinueRow';
import { ToolCards } from '@/components/home/ToolCards';
import { SummaryStats } from '@/components/log/SummaryStats';
import { WeekChart } from '@/components/log/WeekChart';
import { ScreenContainer, LargeTitle, Row, ScrollPage, TextButton, AppText } from '@/components/ui';
import { NOT_MEDICAL } from '@/content/guides';
import { useWeek } from '@/hooks/log/useWeek';
import { useFrame } from '@/hooks/useFrame';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { GAP } from '@/theme';

function CurrentWeekChart() {
  return <WeekChart days={useWeek(0).days} />;
}

export function HomeScreen() {
  const navigation = useRootNavigation();
  const { isTablet, isLandscape, gutter } = useFrame();
  const gap = isTablet ? gutter : GAP.large;

  return (
    <ScreenContainer omitsBottomInset>
      <ScrollPage>
        <View style={[styles.page, isLandscape && styles.sideBySide]}>
          <View style={[{ gap }, isLandscape && styles.overview]}>
            <Row spread style={styles.heading}>
              <LargeTitle title="Andante" subtitle="At your own pace." />
              <RouteBadge />
            </Row>
            <StorageWarnings />
            <View style={[{ gap }, isTablet && !isLandscape && styles.figuresBesideChart]}>
              <SummaryStats />
              {isTablet && (
                <View style={!isLandscape && styles.beside}>
                  <CurrentWeekChart />
                </View>
              )}
            </View>
            <ContinueRow />
          </View>
          <View style={[styles.tools, isLandscape && styles.beside]}>
            <Row spread>
              <AppText variant="caps" tone="soft" role="heading" aria-level={2}>
                Practise
              </AppText>
              <TextButton
                label="My texts"
                icon="chevron-forward"
                onPress={() => navigation.navigate('OwnTextList')}
              />
            </Row>
            <ToolCards />
            <AppText variant="small" tone="faint" centred style={styles.note}>
              {NOT_MEDICAL}
            </AppText>
          </View>
        </View>
      </ScrollPage>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, rowGap: GAP.small },
  sideBySide: { flexDirection: 'row', columnGap: GAP.wide + GAP.large },
  overview: { width: '34%' },
  beside: { flex: 1 },
  heading: { alignItems: 'flex-start', flexWrap: 'wrap' },
  figuresBesideChart: { flexDirection: 'row', alignItems: 'flex-end', columnGap: 3 * GAP.wide },
  tools: { flexGrow: 1 },
  note: { paddingTop: GAP.large },
});
