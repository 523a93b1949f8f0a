/** For an even count, the lower of the two middle values, so the result is one of `values`. */
export function getMedian(values: number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];
}
