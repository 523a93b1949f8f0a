import type { OnsetOutcome } from '@/types/onset';

/** "45 sec" under a minute, and whole minutes from there. */
export function lengthInWords(seconds: number): string {
  return seconds < 60 ? `${seconds} sec` : `${Math.floor(seconds / 60)} min`;
}

export function exactLength(seconds: number): string {
  const rest = seconds > 60 ? seconds % 60 : 0;
  return rest > 0 ? `${lengthInWords(seconds)} ${rest} sec` : lengthInWords(seconds);
}

export function clockFace(seconds: number): string {
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
}

export function nounFor(count: number, singular: string): string {
  return count === 1 ? singular : `${singular}s`;
}

export function counted(count: number, singular: string): string {
  return `${count} ${nounFor(count, singular)}`;
}

export function signed(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

export function verdictWords(outcome: OnsetOutcome): string {
  if (outcome.verdict === 'loud') return 'Too loud to measure';
  if (!('riseMs' in outcome)) return 'Speak a little louder';
  return `${outcome.verdict === 'gentle' ? 'Gentle' : 'Too sudden'} · ${outcome.riseMs} ms`;
}
