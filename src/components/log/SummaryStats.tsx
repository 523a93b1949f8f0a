import { StyleSheet, View } from 'react-native';

import { Quantity, Row, AppText } from '@/components/ui';
import { useLog } from '@/hooks/useStores';
import { pluralizeNoun } from '@/lib/format';
import { CORNER, GAP, TEXT_STYLES, usePalette } from '@/theme';

interface FigureProps {
  name: string;
  value: number | undefined;
  unit: string;
  testID?: string;
}

function Figure({ name, value, unit, testID }: FigureProps) {
  const { border } = usePalette();
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${value === undefined ? 'not known yet' : `${value} ${unit}`}`}
      style={styles.figure}
    >
      <AppText variant="caps" tone="soft">
        {name}
      </AppText>
      {value === undefined ? (
        <View style={[styles.placeholder, { backgroundColor: border }]} />
      ) : (
        <Quantity variant="figure" value={value} unit={unit} testID={testID} />
      )}
    </View>
  );
}

/** The streak and today's minutes, or quiet placeholders until the whole log has been read. */
export function SummaryStats() {
  const summary = useLog((log) => log.summary);
  const streak = summary?.streakDays;
  return (
    <Row gap={GAP.page + GAP.tight}>
      <Figure
        name="Streak"
        value={streak}
        unit={pluralizeNoun(streak ?? 0, 'day')}
        testID="streak-value"
      />
      <View style={[styles.divider, { backgroundColor: usePalette().border }]} />
      <Figure name="Today" value={summary?.todayMinutes} unit="min" />
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  divider: { width: 1, height: 52 },
  placeholder: {
    width: 68,
    height: TEXT_STYLES.figure.lineHeight - 2 * GAP.medium,
    marginVertical: GAP.medium,
    borderRadius: CORNER.small,
  },
});
