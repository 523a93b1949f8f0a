import { History } from './History';
import { framesIn, LOWEST_POWER, powerOfDb } from './units';

const STRETCH_FRAMES = framesIn(200);
const STEP_FRAMES = framesIn(50);
const MEMORY_FRAMES = framesIn(5000);

/** Power this many times the floor is a sound, and no longer the room. */
export const SOUND_OVER_FLOOR = powerOfDb(6);

/** The room's own power: the quietest 200 ms of the last 5 s. */
export class NoiseFloor {
  /** Infinite at first, since nothing stands out from a room that has not been heard. */
  power = Infinity;
  private frames = new History(STRETCH_FRAMES);
  private readonly stretches = new Float64Array(MEMORY_FRAMES / STEP_FRAMES).fill(Infinity);

  get isKnown(): boolean {
    return this.frames.length >= STRETCH_FRAMES;
  }

  add(framePower: number): void {
    this.frames.push(framePower);
    const heard = this.frames.length;
    if (!this.isKnown || heard % STEP_FRAMES !== 0) return;

    const slot = (heard / STEP_FRAMES) % this.stretches.length;
    this.stretches[slot] = this.frames.mean(heard - STRETCH_FRAMES, heard);
    this.power = Math.max(LOWEST_POWER, Math.min(...this.stretches));
  }

  /** Learns the room afresh. The present value stands until it has. */
  relearn(): void {
    this.frames = new History(STRETCH_FRAMES);
    this.stretches.fill(Infinity);
  }
}
