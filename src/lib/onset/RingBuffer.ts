/** The latest values of a non-negative series, indexed from its start. Ranges are inclusive. */
export class RingBuffer {
  lastIndex = -1;
  private readonly values: Float64Array;

  constructor(capacity: number) {
    this.values = new Float64Array(capacity);
  }

  push(value: number): void {
    this.values[++this.lastIndex % this.values.length] = value;
  }

  /** Returns 0 if `index` is overwritten or not yet written. */
  at(index: number): number {
    const isStored = index <= this.lastIndex && index > this.lastIndex - this.values.length;
    return isStored ? (this.values[index % this.values.length] ?? 0) : 0;
  }

  getMean(first: number, last: number): number {
    let sum = 0;
    for (let index = first; index <= last; index++) sum += this.at(index);
    return sum / (last - first + 1);
  }

  getMax(first: number, last: number): number {
    let max = 0;
    for (let index = first; index <= last; index++) max = Math.max(max, this.at(index));
    return max;
  }
}
