import { MIN_EDGE_RATIO } from './DropoutDetector';
import type { RingBuffer } from './RingBuffer';
import { dbToPower, msToFrames } from './units';

const WINDOW_FRAMES = msToFrames(200);
const HOP_FRAMES = msToFrames(50);
const HISTORY_FRAMES = msToFrames(10000);
const MIN_FLOOR_POWER = dbToPower(-100);
const SOUND_TO_FLOOR_RATIO = dbToPower(6);

/** The background power: the quietest 200 ms of the last 10 s. */
export class NoiseFloor {
  /** Infinite until the first window is complete, so that no frame counts as a sound. */
  power = Infinity;
  private readonly windowPowers = new Float64Array(HISTORY_FRAMES / HOP_FRAMES).fill(Infinity);

  /** A frame above this power holds a sound. */
  get soundThreshold(): number {
    return this.power * SOUND_TO_FLOOR_RATIO;
  }

  /** Call once for each frame, after appending it to both buffers. */
  update(powers: RingBuffer, edgePowers: RingBuffer): void {
    const first = powers.lastIndex - WINDOW_FRAMES + 1;
    if (first < 0 || first % HOP_FRAMES !== 0) return;

    const windowPower = powers.getMean(first, powers.lastIndex);
    // The zeros of a dropout are not the background, so discard the windows that held them.
    const edgePower = edgePowers.getMax(first - HOP_FRAMES, first - 1);
    if (edgePower > windowPower * MIN_EDGE_RATIO) this.windowPowers.fill(Infinity);

    this.windowPowers[(first / HOP_FRAMES) % this.windowPowers.length] = windowPower;
    this.power = Math.max(MIN_FLOOR_POWER, Math.min(...this.windowPowers));
  }
}
