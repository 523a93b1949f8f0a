export const READINGS_NEEDED = 5;

/** Audio streams open a burst or two apart from one time to the next. */
const AGREEMENT_MS = 12;

/** The median in whole milliseconds, or null where more than one reading is far from it. */
export function agreedLatencyMs(readingsMs: number[]): number | null {
  const median = [...readingsMs].sort((a, b) => a - b)[readingsMs.length >> 1];
  if (median === undefined) return null;
  const strays = readingsMs.filter((reading) => Math.abs(reading - median) > AGREEMENT_MS);
  return strays.length > 1 ? null : Math.round(median);
}
