import { RingBuffer } from './RingBuffer';
import { msToFrames, MIN_POWER, dbToPower } from './units';

const STRETCH_FRAMES = msToFrames(200);
const STEP_FRAMES = msToFrames(50);
const MEMORY_FRAMES = msToFrames(5000);

/** Power this many times the floor is a sound, and no longer the room. */
export const SOUND_OVER_FLOOR = dbToPower(6);

/** The room's own power: the quietest 200 ms of the last 5 s. */
export class NoiseFloor {
  /** Infinite at first, since nothing stands out from a room that has not been heard. */
  power = Infinity;
  private frames = new RingBuffer(STRETCH_FRAMES);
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
    this.power = Math.max(MIN_POWER, Math.min(...this.stretches));
  }

  /** Learns the room afresh. The present value stands until it has. */
  relearn(): void {
    this.frames = new RingBuffer(STRETCH_FRAMES);
    this.stretches.fill(Infinity);
  }
}
