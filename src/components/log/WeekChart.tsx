import { format } from 'date-fns/format';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { useLog } from '@/hooks/useStores';
import { noonOf } from '@/lib/log/days';
import type { DayTotal } from '@/lib/log/summary';
import { formatCount } from '@/lib/format';
import { GAP, usePalette } from '@/theme';

const SLIVER = 6;
const BASELINE = 2;
const LABELS_HEIGHT = 46;
/** The scale never drops below this, so that one minute does not fill the chart. */
const LEAST_TOP_MINUTES = 10;

function DayBar({ day, height, isToday }: { day: DayTotal; height: number; isToday: boolean }) {
  const id = useId();
  const { daf, paced } = usePalette();
  const frameWidth = useFrame().width;
  const noon = noonOf(day.localDate);
  const spoken =
    day.practised && day.minutes === 0 ? 'under a minute' : formatCount(day.minutes, 'minute');
  const label = { as: isToday ? 'smallStrong' : 'small', tone: isToday ? 'text' : 'soft' } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={`${format(noon, 'EEEE')}: ${spoken}`}
      style={styles.day}
    >
      <AppText {...label} maxFontSizeMultiplier={1.2}>
        {day.minutes}
      </AppText>
      {/* Native SVG caches a percentage-width Rect across resizes, so the key remounts it. */}
      <Svg key={frameWidth} width="76%" height={height}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={daf} />
            <Stop offset={1} stopColor={isToday ? paced : daf} />
          </LinearGradient>
        </Defs>
        <Rect
          width="100%"
          height={height}
          rx={Math.min(10, height / 2)}
          fill={`url(#${id})`}
          opacity={day.practised ? (isToday ? 1 : 0.4) : 0.2}
        />
      </Svg>
      <AppText {...label} maxFontSizeMultiplier={1.2}>
        {format(noon, 'EEE')}
      </AppText>
    </View>
  );
}

export function WeekChart() {
  const week = useLog((log) => log.summary?.week) ?? [];
  const { isTablet, isCompact } = useFrame();
  const tallest = isTablet ? 180 : isCompact ? 64 : 104;
  const top = Math.max(LEAST_TOP_MINUTES, ...week.map(({ minutes }) => minutes));

  return (
    <View style={[styles.chart, { minHeight: tallest + LABELS_HEIGHT }]}>
      {week.map((day) => (
        <DayBar
          key={day.localDate}
          day={day}
          isToday={day === week.at(-1)}
          height={day.practised ? Math.max(SLIVER, (tallest * day.minutes) / top) : BASELINE}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -GAP.tight },
  day: { flex: 1, alignItems: 'center', gap: GAP.tight },
});
