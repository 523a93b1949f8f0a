import type { Session } from '../schemas';
import { shiftDate } from './days';

const CONTENT_FIELDS = ['textId', 'setId', 'exerciseId'] as const;

export type ContentField = (typeof CONTENT_FIELDS)[number];

export interface LogOverview {
  streakDays: number;
  todayMinutes: number;
  lastPracticeDate: string | null;
  /** The date on which each text, set and exercise was last practised, by id. */
  lastDates: Record<ContentField, Map<string, string>>;
}

function countStreakDays(practiceDates: Set<string>, today: string): number {
  const lastDate = practiceDates.has(today) ? today : shiftDate(today, -1);
  let dayCount = 0;
  while (practiceDates.has(shiftDate(lastDate, -dayCount))) dayCount++;
  return dayCount;
}

/** `sessions` is newest first. Those dated after `today`, as after travel west, count later. */
export function buildOverview(sessions: Session[], today: string): LogOverview {
  const practiceDates = new Set<string>();
  const lastDates: LogOverview['lastDates'] = {
    textId: new Map(),
    setId: new Map(),
    exerciseId: new Map(),
  };
  let todaySec = 0;

  for (const session of sessions) {
    practiceDates.add(session.localDate);
    if (session.localDate === today) todaySec += session.durationSec;
    for (const field of CONTENT_FIELDS) {
      const id = session[field];
      if (id && !lastDates[field].has(id)) lastDates[field].set(id, session.localDate);
    }
  }

  return {
    streakDays: countStreakDays(practiceDates, today),
    todayMinutes: Math.floor(todaySec / 60),
    lastPracticeDate: sessions.find(({ localDate }) => localDate <= today)?.localDate ?? null,
    lastDates,
  };
}
