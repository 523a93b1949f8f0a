import { DAYS_PER_WEEK, shiftDate } from '@/lib/log/days';
import { sumWeek } from '@/lib/log/periods';

import { useLog } from '../useStores';

/** The totals of the seven days that ended `weeksAgo` weeks before today. */
export function useWeek(weeksAgo: number) {
  const sessions = useLog((log) => log.sessions);
  const today = useLog((log) => log.today);
  return sumWeek(sessions, shiftDate(today, -DAYS_PER_WEEK * weeksAgo));
}
