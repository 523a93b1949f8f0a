import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StorageWarnings } from '@/components/app/StorageWarnings';
import { TOOLS } from '@/components/practice/tools';
import { PeriodOverview } from '@/components/summary/PeriodOverview';
import {
  AppText,
  Chip,
  GroupLabel,
  Row,
  ScreenContainer,
  TopBar,
  usePagePadding,
} from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { useLog } from '@/hooks/useStores';
import { joinDetails } from '@/lib/format';
import { formatDayHeading } from '@/lib/log/days';
import { RATING_NAMES } from '@/lib/log/formatSession';
import { buildSummary } from '@/lib/log/summary';
import type { Session } from '@/lib/schemas';
import { GAP, LIST_DRAW_DISTANCE } from '@/theme';

const PERIODS = [
  { name: '4 weeks', dayCount: 28 },
  { name: '12 weeks', dayCount: 84 },
  { name: 'Year', dayCount: 365 },
] as const;

function NoteRow({
  session: { note, localDate, tool, rating },
  today,
}: {
  session: Session;
  today: string;
}) {
  return (
    <View accessible style={styles.note}>
      <AppText>{note}</AppText>
      <AppText variant="small" tone="soft">
        {joinDetails([
          formatDayHeading(localDate, today),
          TOOLS[tool].name,
          rating && RATING_NAMES[rating],
        ])}
      </AppText>
    </View>
  );
}

export function SummaryScreen() {
  const { columnGutter } = useFrame();
  const { paddingBottom } = usePagePadding();
  const [dayCount, setDayCount] = useState<number>(PERIODS[0].dayCount);
  const { sessions, today, isLoaded } = useLog((log) => log);
  const summary = isLoaded ? buildSummary(sessions, today, dayCount) : null;
  const sessionsWithNotes = summary?.sessions.filter(({ note }) => note) ?? [];

  return (
    <ScreenContainer omitsBottomInset>
      <TopBar title="Summary" />
      <FlashList
        data={sessionsWithNotes}
        keyExtractor={(session) => session.id}
        drawDistance={LIST_DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: columnGutter, paddingBottom }}
        ListHeaderComponent={
          <>
            <View style={styles.header}>
              <Row gap={GAP.small}>
                {PERIODS.map((period) => (
                  <Chip
                    key={period.name}
                    fit="fill"
                    text={period.name}
                    selected={period.dayCount === dayCount}
                    onPress={() => setDayCount(period.dayCount)}
                  />
                ))}
              </Row>
              <StorageWarnings />
              {summary && <PeriodOverview summary={summary} dayCount={dayCount} />}
            </View>
            {sessionsWithNotes.length > 0 && <GroupLabel>Notes</GroupLabel>}
          </>
        }
        renderItem={({ item }) => <NoteRow session={item} today={today} />}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP.large },
  note: { gap: GAP.hair, paddingVertical: GAP.small },
});
