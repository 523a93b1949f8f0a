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
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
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
