/** @jest-environment ./test/support/zonedEnvironment.js */
import { buildSummary, getSettingTrend } from '@/lib/log/summary';

import { sessionOn } from '../support/sessions';

const TODAY = '2027-03-31';

function getTrend(sessions, tool = 'daf') {
  return getSettingTrend(buildSummary(sessions, TODAY, 84).weeks, tool);
}

describe.each(['UTC', 'America/New_York', 'Europe/London'])(
  'four weeks of March in %s',
  (timeZone) => {
    beforeEach(() => void globalThis.setTimeZone(timeZone));

    test('are whole calendar weeks across the clock change', () => {
      const { weeks } = buildSummary([], TODAY, 28);
      expect(weeks.map(({ firstDate }) => firstDate)).toEqual([
        '2027-03-04',
        '2027-03-11',
        '2027-03-18',
        '2027-03-25',
      ]);
    });

    test('include their first and last day, and neither neighbour', () => {
      const dates = ['2027-04-01', '2027-03-31', '2027-03-31', '2027-03-04', '2027-03-03'];
      const summary = buildSummary(
        dates.map((date) => sessionOn(date)),
        TODAY,
        28,
      );
      expect(summary).toMatchObject({ practiceDayCount: 2, totalSec: 360 });
    });
  },
);

test('a week that spans the end of a leap February sums both months', () => {
  const sessions = ['2028-03-01', '2028-02-29', '2028-02-25', '2028-02-24'].map((date) =>
    sessionOn(date),
  );
  const { weeks } = buildSummary(sessions, '2028-03-02', 28);
  expect(weeks.map(({ totalSec }) => totalSec)).toEqual([0, 0, 120, 360]);
});

test('a year’s weeks cover its first day', () => {
  const { weeks } = buildSummary([sessionOn('2026-04-01')], TODAY, 365);
  expect(weeks[0]).toMatchObject({ firstDate: '2026-04-01', totalSec: 120 });
});

test('an empty period has zero totals', () => {
  const summary = buildSummary([sessionOn('2026-01-01')], TODAY, 28);
  expect(summary).toMatchObject({ practiceDayCount: 0, totalSec: 0, sessions: [] });
});

test('ratings are counted, and unrated sessions are not', () => {
  const sessions = ['easy', 'easy', 'hard', undefined].map((rating) =>
    sessionOn(TODAY, { rating }),
  );
  expect(buildSummary(sessions, TODAY, 28).ratingCounts).toEqual({ easy: 2, neutral: 0, hard: 1 });
});

describe('a setting’s trend', () => {
  test('compares the medians of the first and last weeks with sessions', () => {
    const delaysByDate = {
      '2027-03-20': 75,
      '2027-02-20': 250,
      '2027-01-20': 150,
      '2027-01-19': 25,
      '2027-01-18': 200,
    };
    const sessions = Object.entries(delaysByDate).map(([date, delayMs]) =>
      sessionOn(date, { delayMs }),
    );
    expect(getTrend(sessions)).toEqual({ from: 150, to: 75 });
  });

  test('is not claimed for two adjacent days in different weeks', () => {
    const sessions = [sessionOn('2027-03-25'), sessionOn('2027-03-24', { delayMs: 200 })];
    expect(getTrend(sessions).from).toBeNull();
  });

  test('is the stage for easy onset', () => {
    const sessions = [
      sessionOn('2027-03-30', { tool: 'onset', exerciseId: 'quiet-sigh' }),
      sessionOn('2027-03-01', { tool: 'onset', exerciseId: 'soft-breath' }),
    ];
    expect(getTrend(sessions, 'onset')).toEqual({ from: 0, to: 1 });
  });

  test('excludes self-paced rates', () => {
    const sessions = [sessionOn(TODAY, { tool: 'paced', rateSpm: 143, selfPaced: true })];
    expect(getTrend(sessions, 'paced')).toBeNull();
  });
});
