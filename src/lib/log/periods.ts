import type { Session, Tool } from '../schemas';
import { DAYS_PER_WEEK, shiftDate } from './days';

/** The sessions of an inclusive range of local dates. */
export interface PeriodTotal {
  firstDate: string;
  lastDate: string;
  sessions: Session[];
  totalSec: number;
  secondsByTool: Record<Tool, number>;
}

export function sumPeriod(allSessions: Session[], lastDate: string, dayCount: number): PeriodTotal {
  const firstDate = shiftDate(lastDate, 1 - dayCount);
  const sessions = allSessions.filter(
    ({ localDate }) => localDate >= firstDate && localDate <= lastDate,
  );
  const secondsByTool = { daf: 0, paced: 0, onset: 0, read: 0 };
  let totalSec = 0;
  for (const { tool, durationSec } of sessions) {
    secondsByTool[tool] += durationSec;
    totalSec += durationSec;
  }
  return { firstDate, lastDate, sessions, totalSec, secondsByTool };
}

/** The seven days that end on `lastDate`, with each day's total, oldest first. */
export function sumWeek(sessions: Session[], lastDate: string) {
  const week = sumPeriod(sessions, lastDate, DAYS_PER_WEEK);
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    sumPeriod(week.sessions, shiftDate(week.firstDate, index), 1),
  );
  return { ...week, days };
}

/** The weeks that cover `dayCount` days, counted back from `lastDate`, oldest first. */
export function sumWeeks(sessions: Session[], lastDate: string, dayCount: number): PeriodTotal[] {
  const weeks: PeriodTotal[] = [];
  for (let daysAgo = 0; daysAgo < dayCount; daysAgo += DAYS_PER_WEEK) {
    const weekDayCount = Math.min(DAYS_PER_WEEK, dayCount - daysAgo);
    weeks.unshift(sumPeriod(sessions, shiftDate(lastDate, -daysAgo), weekDayCount));
  }
  return weeks;
}
