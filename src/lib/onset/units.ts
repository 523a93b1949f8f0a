/** The envelope has one value, a frame, for each 5 ms. */
export const FRAME_MS = 5;

export const framesIn = (ms: number) => Math.ceil(ms / FRAME_MS);

export const powerOfDb = (db: number) => 10 ** (db / 10);

/** Anything fainter is silence. */
export const LOWEST_POWER = powerOfDb(-80);

/** The RMS amplitude that is left once the room's own power is taken away. */
export const amplitudeAbove = (power: number, floor: number) =>
  Math.sqrt(Math.max(0, power - floor));
