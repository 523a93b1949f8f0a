import { StyleSheet, View } from 'react-native';

import { formatBarLabel, StackedBars } from '@/components/log/StackedBars';
import { StatPair } from '@/components/log/StatPair';
import { AppText, GroupLabel, Row } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { joinDetails } from '@/lib/format';
import { formatDateInYear, formatLocalDate } from '@/lib/log/days';
import { RATING_NAMES } from '@/lib/log/formatSession';
import type { PeriodSummary } from '@/lib/log/summary';
import type { Rating } from '@/lib/schemas';
import { GAP } from '@/theme';

import { ToolTotals } from './ToolTotals';

const RATING_ORDER: Rating[] = ['easy', 'neutral', 'hard'];

function getTotalTimeStat(totalSec: number) {
  const minutes = Math.floor(totalSec / 60);
  if (minutes < 60) return { value: minutes, unit: 'min' };
  return { value: Math.floor(minutes / 60), unit: `h ${minutes % 60} min` };
}

function WeeksChart({ summary: { weeks, firstDate, lastDate } }: { summary: PeriodSummary }) {
  const { isTablet } = useFrame();
  const axisLabels = [formatDateInYear(firstDate, 'd MMM', lastDate), 'minutes a week', 'Today'];
  return (
    <View style={styles.chart}>
      <View>
        <StackedBars periods={weeks} height={isTablet ? 180 : 96} />
        <View style={styles.barLabels}>
          {weeks.map((week) => (
            <View
              key={week.firstDate}
              accessible
              role="img"
              aria-label={`Week from ${formatLocalDate(week.firstDate, 'd MMMM')}: ${formatBarLabel(week)}`}
              style={styles.barLabel}
            />
          ))}
        </View>
      </View>
      <Row spread gap={GAP.tight} aria-hidden>
        {axisLabels.map((label) => (
          <AppText key={label} variant="small" tone="soft" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

export function PeriodOverview({
  summary,
  dayCount,
}: {
  summary: PeriodSummary;
  dayCount: number;
}) {
  const { practiceDayCount, totalSec, ratingCounts } = summary;
  const ratings = joinDetails(
    RATING_ORDER.map(
      (rating) =>
        ratingCounts[rating] > 0 && `${ratingCounts[rating]} ${RATING_NAMES[rating].toLowerCase()}`,
    ),
  );

  return (
    <View>
      <StatPair
        left={{
          name: 'Practised on',
          value: practiceDayCount,
          unit: `of ${dayCount} days`,
          testID: 'summary-days',
        }}
        right={{ name: 'In all', ...getTotalTimeStat(totalSec) }}
      />
      <WeeksChart summary={summary} />
      <ToolTotals summary={summary} />
      {practiceDayCount === 0 && (
        <AppText tone="soft" centred>
          No sessions in this period. Whenever you practise, it will show here.
        </AppText>
      )}
      {ratings !== '' && (
        <>
          <GroupLabel>How it felt</GroupLabel>
          <AppText>{ratings}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: GAP.tight, paddingVertical: GAP.large },
  barLabels: { position: 'absolute', inset: 0, flexDirection: 'row' },
  barLabel: { flex: 1 },
});
