import type { Session } from '../records';
import { daysBefore, noonOf } from './days';

const CHART_DAYS = 7;

export interface DayTotal {
  localDate: string;
  minutes: number;
  /** True for a day of under a minute too. */
  practised: boolean;
}

export interface Summary {
  streakDays: number;
  todayMinutes: number;
  lastPracticeDate: string | null;
  /** The last seven days, ending today. */
  week: DayTotal[];
}

/** Sessions dated after today, as after travel west, count once their day comes. */
export function summarise(sessions: Session[], today: string): Summary {
  const secondsOn = new Map<string, number>();
  let lastPracticeDate: string | null = null;
  for (const { localDate, durationSec } of sessions) {
    secondsOn.set(localDate, (secondsOn.get(localDate) ?? 0) + durationSec);
    if (localDate <= today && localDate > (lastPracticeDate ?? '')) lastPracticeDate = localDate;
  }

  const noon = noonOf(today);
  const dayTotal = (daysAgo: number): DayTotal => {
    const localDate = daysBefore(noon, daysAgo);
    const minutes = Math.floor((secondsOn.get(localDate) ?? 0) / 60);
    return { localDate, minutes, practised: secondsOn.has(localDate) };
  };

  const streakEndsAgo = secondsOn.has(today) ? 0 : 1;
  let streakDays = 0;
  while (dayTotal(streakEndsAgo + streakDays).practised) streakDays++;

  return {
    streakDays,
    todayMinutes: dayTotal(0).minutes,
    lastPracticeDate,
    week: Array.from({ length: CHART_DAYS }, (_, index) => dayTotal(CHART_DAYS - 1 - index)),
  };
}
