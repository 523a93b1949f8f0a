import { joinDetails } from '@/lib/format';
import { formatClockTime } from '@/lib/log/days';
import { formatSessionDetails } from '@/lib/log/formatSession';
import type { Session } from '@/lib/schemas';
import { useServices } from '@/services/Services';

import { useLog } from '../useStores';

/** The clock time at which `session` was practised, followed by its settings and content. */
export function useSessionDetails(session: Session): string {
  const { clock } = useServices();
  const is24Hour = useLog((log) => log.is24Hour);
  const epochMs = Date.parse(session.startedAt);
  // Format 1 sessions have no offset, and use the present time zone.
  const utcOffsetMinutes = session.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(epochMs);
  const clockTime = formatClockTime(epochMs, utcOffsetMinutes, is24Hour);
  return joinDetails([clockTime, formatSessionDetails(session)]);
}
