import { toLocalDate } from '@/lib/log/days';

import type { SystemClock } from './device';

/** The present instant with its date and UTC offset in the device's present time zone. */
export function getLocalTime(clock: SystemClock) {
  const epochMs = Date.now();
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(epochMs);
  return { epochMs, utcOffsetMinutes, localDate: toLocalDate(epochMs, utcOffsetMinutes) };
}

export const getToday = (clock: SystemClock) => getLocalTime(clock).localDate;
