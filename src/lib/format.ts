import type { OnsetOutcome } from '@/types/onset';

/** "45 sec" under a minute, and whole minutes from there. */
export function formatRoundedDuration(seconds: number): string {
  return seconds < 60 ? `${seconds} sec` : `${Math.floor(seconds / 60)} min`;
}

export function formatExactDuration(seconds: number): string {
  const rest = seconds > 60 ? seconds % 60 : 0;
  return rest > 0
    ? `${formatRoundedDuration(seconds)} ${rest} sec`
    : formatRoundedDuration(seconds);
}

export function formatTimer(seconds: number): string {
  const padTwoDigits = (value: number) => String(value).padStart(2, '0');
  return `${padTwoDigits(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;
}

export function pluralizeNoun(count: number, singular: string): string {
  return count === 1 ? singular : `${singular}s`;
}

export function formatCount(count: number, singular: string): string {
  return `${count} ${pluralizeNoun(count, singular)}`;
}

export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

export function formatVerdict(outcome: OnsetOutcome): string {
  if (outcome.verdict === 'loud') return 'Too loud to measure';
  if (!('riseMs' in outcome)) return 'Speak a little louder';
  return `${outcome.verdict === 'gentle' ? 'Gentle' : 'Too sudden'} · ${outcome.riseMs} ms`;
}

export function formatVerdictCounts(gentleCount: number, suddenCount: number): string {
  return `${gentleCount} gentle, ${suddenCount} too sudden`;
}

/** "45 sec", "20 min" or "12 h 20 min". */
export function formatTotalDuration(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  if (hours === 0) return formatRoundedDuration(seconds);
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
