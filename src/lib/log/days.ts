import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

/** YYYY-MM-DD on the device's calendar. */
export const localDateOf = (date: Date) => formatISO(date, { representation: 'date' });

/** Noon, since some zones have no midnight on the day that their clocks change. */
export const noonOf = (localDate: string) => new Date(`${localDate}T12:00:00`);

export const daysBefore = (noon: Date, days: number) => localDateOf(subDays(noon, days));

export function dayHeading(localDate: string, today: string): string {
  if (localDate === today) return 'Today';
  if (localDate === daysBefore(noonOf(today), 1)) return 'Yesterday';
  const thisYear = localDate.slice(0, 4) === today.slice(0, 4);
  return format(noonOf(localDate), thisYear ? 'EEE d MMMM' : 'EEE d MMMM yyyy');
}
