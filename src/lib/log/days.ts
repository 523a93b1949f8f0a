import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';

export const DAYS_PER_WEEK = 7;

/** A Date whose UTC fields are the local ones. Hermes's own time zone may be out of date. */
const toWallClock = (epochMs: number, utcOffsetMinutes: number) =>
  new Date(epochMs + utcOffsetMinutes * 60000);

/** Noon, since some zones have no midnight on the day that their clocks change. */
const toNoon = (localDate: string) => new Date(`${localDate}T12:00:00`);

/** Returns YYYY-MM-DD. */
export function toLocalDate(epochMs: number, utcOffsetMinutes: number): string {
  return toWallClock(epochMs, utcOffsetMinutes).toISOString().slice(0, 10);
}

export function shiftDate(localDate: string, dayCount: number): string {
  return formatISO(addDays(toNoon(localDate), dayCount), { representation: 'date' });
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(toNoon(laterDate), toNoon(earlierDate));
}

export function formatLocalDate(localDate: string, pattern: string): string {
  return format(toNoon(localDate), pattern);
}

/** Appends the year unless it is that of `today`. */
export function formatDateInYear(localDate: string, pattern: string, today: string): string {
  const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, isThisYear ? pattern : `${pattern} yyyy`);
}

export function formatDayHeading(localDate: string, today: string): string {
  if (localDate === today) return 'Today';
  if (localDate === shiftDate(today, -1)) return 'Yesterday';
  return formatDateInYear(localDate, 'EEE d MMMM', today);
}

/** For use inside a phrase: "today", "yesterday", "Tuesday" or "3 March". */
export function formatRelativeDay(localDate: string, today: string): string {
  const daysAgo = countDaysBetween(localDate, today);
  if (daysAgo <= 0) return 'today';
  if (daysAgo === 1) return 'yesterday';
  if (daysAgo < DAYS_PER_WEEK) return formatLocalDate(localDate, 'EEEE');
  return formatDateInYear(localDate, 'd MMMM', today);
}

export function formatClockTime(epochMs: number, utcOffsetMinutes: number, is24Hour: boolean) {
  const time = toWallClock(epochMs, utcOffsetMinutes).toISOString().slice(11, 16);
  if (is24Hour) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}
