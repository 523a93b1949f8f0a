import { findBundledExercise, STAGES } from '@/content/catalogue';

import type { Rating, Session, Tool } from '../schemas';
import { getMedian } from '../statistics';
import { countDaysBetween, DAYS_PER_WEEK } from './days';
import { type PeriodTotal, sumPeriod, sumWeeks } from './periods';

/** A median setting. `from` is null unless the sessions span more than one week. */
export interface SettingTrend {
  from: number | null;
  to: number;
}

export interface PeriodSummary extends PeriodTotal {
  practiceDayCount: number;
  weeks: PeriodTotal[];
  ratingCounts: Record<Rating, number>;
}

/** The setting whose change is reported. For easy onset it is an index into `STAGES`. */
function getTrackedSetting(session: Session): number | null {
  switch (session.tool) {
    case 'daf':
      return session.delayMs;
    case 'paced':
      // A self-paced rate is a measurement and not a setting.
      return session.selfPaced ? null : session.rateSpm;
    case 'read':
      return session.wpm;
    case 'onset': {
      const exercise = findBundledExercise(session.exerciseId);
      return exercise ? STAGES.indexOf(exercise.stage) : null;
    }
  }
}

const getMedianSetting = (sessions: Session[] = []) =>
  getMedian(sessions.flatMap((session) => getTrackedSetting(session) ?? []));

/** Compares the first and last weeks in which `tool` has sessions. */
export function getSettingTrend(weeks: PeriodTotal[], tool: Tool): SettingTrend | null {
  const isTracked = (session: Session) =>
    session.tool === tool && getTrackedSetting(session) !== null;
  const sessionsByWeek = weeks
    .map(({ sessions }) => sessions.filter(isTracked))
    .filter((sessions) => sessions.length > 0);
  const [firstWeek, lastWeek] = [sessionsByWeek[0], sessionsByWeek.at(-1)];
  const [oldest, newest] = [firstWeek?.at(-1), lastWeek?.[0]];
  if (!oldest || !newest) return null;

  const isSingleWeek = countDaysBetween(oldest.localDate, newest.localDate) < DAYS_PER_WEEK;
  const from = isSingleWeek ? null : (getMedianSetting(firstWeek) ?? null);
  const to = getMedianSetting(isSingleWeek ? sessionsByWeek.flat() : lastWeek);
  return to === undefined ? null : { from, to };
}

/** Summarises the `dayCount` days that end on `today`. `sessions` is newest first. */
export function buildSummary(sessions: Session[], today: string, dayCount: number): PeriodSummary {
  const period = sumPeriod(sessions, today, dayCount);
  const ratingCounts = { hard: 0, neutral: 0, easy: 0 };
  for (const { rating } of period.sessions) if (rating) ratingCounts[rating]++;
  return {
    ...period,
    practiceDayCount: new Set(period.sessions.map(({ localDate }) => localDate)).size,
    weeks: sumWeeks(period.sessions, today, dayCount),
    ratingCounts,
  };
}
