/** The latest values of an endless series, each known by its place in the whole series. */
export class RingBuffer {
  length = 0;
  private readonly values: Float64Array;

  constructor(capacity: number) {
    this.values = new Float64Array(capacity);
  }

  push(value: number): void {
    this.values[this.length++ % this.values.length] = value;
  }

  /** 0 for a value that is forgotten or still to come. */
  at(index: number): number {
    const isKept = index < this.length && index >= this.length - this.values.length;
    return isKept ? (this.values[index % this.values.length] ?? 0) : 0;
  }

  slice(from: number, to: number): Float64Array {
    const copy = new Float64Array(Math.max(0, to - from));
    for (let index = from; index < to; index++) copy[index - from] = this.at(index);
    return copy;
  }

  mean(from: number, to: number): number {
    let sum = 0;
    for (let index = from; index < to; index++) sum += this.at(index);
    return sum / (to - from);
  }
}
