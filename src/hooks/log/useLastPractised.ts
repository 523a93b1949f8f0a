import { formatRelativeDay } from '@/lib/log/days';
import type { ContentField } from '@/lib/log/overview';

import { useLog } from '../useStores';

/** "practised today" or the like, or undefined if no session has `id` in `field`. */
export function useLastPractised(field: ContentField, id: string): string | undefined {
  const lastDate = useLog(({ overview }) => overview?.lastDates[field].get(id));
  const today = useLog((log) => log.today);
  return lastDate && `practised ${formatRelativeDay(lastDate, today)}`;
}
