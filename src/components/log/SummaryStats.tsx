import { useLog } from '@/hooks/useStores';
import { pluralizeNoun } from '@/lib/format';

import { StatPair } from './StatPair';

/** The streak and today's minutes, or placeholders until the whole log has been read. */
export function SummaryStats() {
  const streakDays = useLog(({ overview }) => overview?.streakDays);
  const todayMinutes = useLog(({ overview }) => overview?.todayMinutes);
  const streakUnit = pluralizeNoun(streakDays ?? 0, 'day');
  return (
    <StatPair
      left={{ name: 'Streak', value: streakDays, unit: streakUnit, testID: 'streak-value' }}
      right={{ name: 'Today', value: todayMinutes, unit: 'min' }}
    />
  );
}
