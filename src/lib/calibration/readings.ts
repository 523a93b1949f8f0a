import { getMedian } from '../statistics';

export const REQUIRED_READING_COUNT = 5;

/** The round trip varies by a burst or two between openings. */
const TOLERANCE_MS = 12;

/** The median in whole milliseconds, or null if more than one reading is an outlier. */
export function getAgreedLatencyMs(readingsMs: number[]): number | null {
  const median = getMedian(readingsMs);
  if (median === undefined) return null;
  const outliers = readingsMs.filter((reading) => Math.abs(reading - median) > TOLERANCE_MS);
  return outliers.length > 1 ? null : Math.round(median);
}
