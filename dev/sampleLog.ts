import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { EXERCISES, PACED_SETS, TEXTS } from '@/content/catalogue';
import { toLocalDate } from '@/lib/log/days';
import {
  DEFAULT_SESSION_DETAILS,
  type Session,
  type SessionDetails,
  type Tool,
} from '@/lib/schemas';

import { seededRandom } from './audio/seededRandom';

export const SAMPLE_LOGS = {
  'two-days': { newestDaysAgo: 1, dayCount: 2, sessionsPerDay: 1, isAnnotated: false },
  week: { newestDaysAgo: 0, dayCount: 7, sessionsPerDay: 3, isAnnotated: true },
  decade: { newestDaysAgo: 0, dayCount: 3653, sessionsPerDay: 3, isAnnotated: true },
};

export type SampleName = keyof typeof SAMPLE_LOGS;

const RATINGS = ['easy', 'neutral', undefined, 'easy', 'hard', undefined, 'neutral'] as const;
const NOTES = [
  'My name came more easily.',
  'Tired after work, so I slowed down.',
  'Blocked on the first word, then found the rhythm.',
  'Made the phone call straight afterwards.',
];
const NOTE_INTERVAL = 9;

/** `stepCount` is how many steps the settings are from today's, which are the most advanced. */
function buildDetails(stepCount: number): ({ tool: Tool } & SessionDetails)[] {
  const exercise = EXERCISES[Math.max(0, 2 - stepCount)];
  return [
    { tool: 'daf', delayMs: 75 + 25 * stepCount, ...(stepCount === 0 && { pitchSemitones: 3 }) },
    { tool: 'paced', rateSpm: 120 - 10 * stepCount, setId: PACED_SETS[8 - stepCount]?.id },
    { tool: 'onset', exerciseId: exercise?.id, gentleCount: 9, suddenCount: 2 },
    { tool: 'read', textId: TEXTS[0]?.id, wpm: 130 - 10 * stepCount },
  ];
}

/** Newest first. */
export function buildSampleLog(name: SampleName, now: Date): Session[] {
  const { newestDaysAgo, dayCount, sessionsPerDay, isAnnotated } = SAMPLE_LOGS[name];
  const random = seededRandom(dayCount);
  return Array.from({ length: dayCount * sessionsPerDay }, (_, index) => {
    const daysAgo = newestDaysAgo + Math.floor(index / sessionsPerDay);
    const time = { hours: 18 - 5 * (index % sessionsPerDay), minutes: random() * 60 };
    const start = set(subDays(now, daysAgo), time);
    const utcOffsetMinutes = 0 - start.getTimezoneOffset();
    const detailsByTool = buildDetails(Math.floor(Math.log2(1 + daysAgo) / 2));
    return {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      startedAt: start.toISOString(),
      localDate: toLocalDate(start.getTime(), utcOffsetMinutes),
      utcOffsetMinutes,
      durationSec: Math.round(70 + random() ** 2 * 600),
      ...DEFAULT_SESSION_DETAILS,
      ...detailsByTool[index % detailsByTool.length]!,
      ...(isAnnotated && { rating: RATINGS[index % RATINGS.length] }),
      ...(isAnnotated &&
        index % NOTE_INTERVAL === 1 && {
          note: NOTES[Math.floor(index / NOTE_INTERVAL) % NOTES.length],
        }),
    };
  });
}
