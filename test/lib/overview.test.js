/** @jest-environment ./test/support/zonedEnvironment.js */
import * as fc from 'fast-check';

import { toLocalDate } from '@/lib/log/days';
import { buildOverview } from '@/lib/log/overview';
import { sumWeek } from '@/lib/log/periods';

const HOUR_MS = 3600000;
const ZONES = ['America/New_York', 'America/Santiago', 'Pacific/Kiritimati', 'Australia/Lord_Howe'];
// Clock changes in those zones, a leap day and a new year.
const AWKWARD_DAYS = [
  '2027-03-14',
  '2027-04-04',
  '2027-09-05',
  '2027-10-03',
  '2027-11-07',
  '2028-02-29',
  '2028-01-01',
];

const getLocalDate = (epochMs) => toLocalDate(epochMs, -new Date(epochMs).getTimezoneOffset());

/** Walks back an hour at a time and asks Intl for each date, sharing nothing with the app. */
function bruteForce(practices, now, calendar) {
  const dated = practices.map(({ at, durationSec }) => ({
    date: calendar.format(at),
    durationSec,
  }));
  const hours = Array.from({ length: 24 * 14 }, (_, ago) => calendar.format(now - ago * HOUR_MS));
  const days = [...new Set(hours)].map((localDate) => {
    const daySessions = dated.filter(({ date }) => date === localDate);
    const seconds = daySessions.reduce((sum, { durationSec }) => sum + durationSec, 0);
    return { localDate, minutes: Math.floor(seconds / 60), practised: daySessions.length > 0 };
  });
  return {
    streakDays: days.slice(days[0].practised ? 0 : 1).findIndex((day) => !day.practised),
    todayMinutes: days[0].minutes,
    lastPracticeDate: days.find((day) => day.practised)?.localDate ?? null,
    week: days.slice(0, 7).reverse(),
  };
}

test.each(ZONES)('streak and chart agree with a brute-force model in %s', (timeZone) => {
  globalThis.setTimeZone(timeZone);
  const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const practice = fc.record({
    hoursAgo: fc.integer({ min: -40, max: 24 * 9 }),
    durationSec: fc.integer({ min: 5, max: 400 }),
  });
  const property = fc.property(
    fc.constantFrom(...AWKWARD_DAYS),
    fc.integer({ min: -96, max: 400 }),
    fc.array(practice, { maxLength: 40, size: 'max' }),
    (day, quarterHours, log) => {
      const now = Date.parse(day) + (quarterHours * HOUR_MS) / 4;
      const practices = log.map((entry) => ({ ...entry, at: now - entry.hoursAgo * HOUR_MS }));
      const sessions = practices
        .map((entry) => ({ ...entry, tool: 'daf', localDate: getLocalDate(entry.at) }))
        .sort((a, b) => b.at - a.at);
      const week = sumWeek(sessions, getLocalDate(now)).days.map(({ lastDate, totalSec }) => ({
        localDate: lastDate,
        minutes: Math.floor(totalSec / 60),
        practised: totalSec > 0,
      }));
      expect({ ...buildOverview(sessions, getLocalDate(now)), week }).toMatchObject(
        bruteForce(practices, now, calendar),
      );
    },
  );
  fc.assert(property, { seed: 7, numRuns: 250 });
});
