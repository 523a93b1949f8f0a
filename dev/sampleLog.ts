import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { EXERCISES, TEXTS } from '@/content/catalogue';
import { localDateOf } from '@/lib/log/days';
import { NO_DETAILS, type Session, type SessionDetails, type Tool } from '@/lib/records';

import { seededRandom } from './audio/seededRandom';

const KINDS: ({ tool: Tool } & SessionDetails)[] = [
  { tool: 'daf', delayMs: 75 },
  { tool: 'paced', rateSpm: 120 },
  { tool: 'onset', exerciseId: EXERCISES[2]?.id, gentleCount: 9, suddenCount: 2 },
  { tool: 'read', textId: TEXTS[0]?.id, wpm: 130 },
];

export const SAMPLE_LOGS = {
  'two-days': { fromDaysAgo: 1, days: 2, aDay: 1 },
  week: { fromDaysAgo: 0, days: 7, aDay: 3 },
  decade: { fromDaysAgo: 0, days: 3653, aDay: 3 },
};

export type SampleName = keyof typeof SAMPLE_LOGS;

/** Newest first. */
export function sampleLog(name: SampleName, now: Date): Session[] {
  const { fromDaysAgo, days, aDay } = SAMPLE_LOGS[name];
  const random = seededRandom(days);
  return Array.from({ length: days * aDay }, (_, index) => {
    const day = subDays(now, fromDaysAgo + Math.floor(index / aDay));
    const start = set(day, { hours: 18 - 5 * (index % aDay), minutes: random() * 60 });
    return {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      startedAt: start.toISOString(),
      localDate: localDateOf(start),
      durationSec: Math.round(70 + random() ** 2 * 600),
      ...NO_DETAILS,
      ...KINDS[index % KINDS.length]!,
    };
  });
}
