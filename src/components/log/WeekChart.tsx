import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { useLog } from '@/hooks/useStores';
import { formatLocalDate } from '@/lib/log/days';
import type { PeriodTotal } from '@/lib/log/periods';

import { formatBarLabel, getBarHeights, StackedBars } from './StackedBars';

const LABEL_HEIGHT = 26;

/** Seven labelled bars. It stays blank until the whole log has been read. */
export function WeekChart({ days }: { days: PeriodTotal[] }) {
  const { isTablet, isCompact } = useFrame();
  const today = useLog((log) => log.today);
  const isLoaded = useLog((log) => log.isLoaded);
  const height = isTablet ? 180 : isCompact ? 64 : 96;
  const barHeights = getBarHeights(days, height);
  if (!isLoaded) return <View style={{ height: height + 2 * LABEL_HEIGHT }} />;

  return (
    <View style={styles.chart}>
      <StackedBars periods={days} height={height} />
      <View style={styles.labels}>
        {days.map((day, index) => {
          const isToday = day.lastDate === today;
          const labelProps = {
            variant: isToday ? 'smallStrong' : 'small',
            tone: isToday ? 'text' : 'soft',
            maxFontSizeMultiplier: 1.2,
          } as const;
          return (
            <View
              key={index}
              accessible
              role="img"
              aria-label={`${formatLocalDate(day.lastDate, 'EEEE')}: ${formatBarLabel(day)}`}
              style={[styles.day, { gap: barHeights[index] }]}
            >
              <View style={styles.label}>
                <AppText {...labelProps}>{Math.floor(day.totalSec / 60)}</AppText>
              </View>
              <View style={styles.label}>
                <AppText {...labelProps}>{formatLocalDate(day.lastDate, 'EEE')}</AppText>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: LABEL_HEIGHT },
  labels: { position: 'absolute', inset: 0, flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  label: { height: LABEL_HEIGHT, justifyContent: 'center' },
});
