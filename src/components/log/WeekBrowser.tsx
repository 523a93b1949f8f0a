import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RoundButton, Row } from '@/components/ui';
import { useWeek } from '@/hooks/log/useWeek';
import { useLog, useStores } from '@/hooks/useStores';
import { formatDateInYear, formatLocalDate } from '@/lib/log/days';

import { WeekChart } from './WeekChart';

/** The weekly chart, with arrows that reach back to the first session. */
export function WeekBrowser() {
  const { announcements } = useStores();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const { firstDate, lastDate, totalSec, days } = useWeek(weeksAgo);
  const today = useLog((log) => log.today);
  const isLoaded = useLog((log) => log.isLoaded);
  const oldestDate = useLog(({ sessions }) => sessions.at(-1)?.localDate) ?? today;
  const dateRange = `${formatLocalDate(firstDate, 'd MMM')} – ${formatDateInYear(lastDate, 'd MMM', today)}`;
  const title = weeksAgo === 0 ? 'Last 7 days' : dateRange;
  const total = `${Math.floor(totalSec / 60)} min`;

  const announcedWeeksAgo = useRef(weeksAgo);
  useEffect(() => {
    if (weeksAgo !== announcedWeeksAgo.current) announcements.announce(`${title}, ${total}`);
    announcedWeeksAgo.current = weeksAgo;
  }, [announcements, weeksAgo, title, total]);

  return (
    <View>
      <Row>
        <RoundButton
          label="Previous week"
          icon="chevron-back"
          disabled={oldestDate >= firstDate}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <View accessible style={styles.caption}>
          <AppText variant="strong" centred>
            {title}
          </AppText>
          <AppText variant="small" tone="soft" centred>
            {isLoaded ? total : ' '}
          </AppText>
        </View>
        <RoundButton
          label="Next week"
          icon="chevron-forward"
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </Row>
      <WeekChart days={days} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
});
