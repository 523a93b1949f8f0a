import { StyleSheet, View } from 'react-native';

import { StorageWarnings } from '@/components/app/StorageWarnings';
import { RouteBadge } from '@/components/audio/RouteBadge';
import { ToolCards } from '@/components/home/ToolCards';
import { SummaryStats } from '@/components/log/SummaryStats';
import { WeekChart } from '@/components/log/WeekChart';
import { ScreenContainer, LargeTitle, Row, ScrollPage, AppText } from '@/components/ui';
import { NOT_MEDICAL } from '@/content/guides';
import { useFrame } from '@/hooks/useFrame';
import { GAP } from '@/theme';

export function HomeScreen() {
  const { isTablet, isLandscape, isCompact, gutter } = useFrame();
  const gap = isCompact ? GAP.medium : gutter;

  return (
    <ScreenContainer bottomless>
      <ScrollPage>
        <View style={[styles.page, { rowGap: gap }, isLandscape && styles.sideBySide]}>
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
                  <WeekChart />
                </View>
              )}
            </View>
          </View>
          <View style={[styles.tools, isLandscape && styles.beside]}>
            {!isCompact && (
              <AppText variant="caps" tone="soft" role="heading" aria-level={2}>
                Practise
              </AppText>
            )}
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
  page: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row', columnGap: GAP.wide + GAP.large },
  overview: { width: '34%' },
  beside: { flex: 1 },
  heading: { alignItems: 'flex-start', flexWrap: 'wrap' },
  figuresBesideChart: { flexDirection: 'row', alignItems: 'flex-end', columnGap: 3 * GAP.wide },
  tools: { flexGrow: 1, gap: GAP.medium },
  note: { paddingVertical: GAP.small },
});
