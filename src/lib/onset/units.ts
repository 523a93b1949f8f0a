/** The envelope has one value, a frame, for each 5 ms. */
export const FRAME_MS = 5;

export const msToFrames = (ms: number) => Math.ceil(ms / FRAME_MS);

export const dbToPower = (db: number) => 10 ** (db / 10);

/** Anything fainter is silence. */
export const MIN_POWER = dbToPower(-80);

/** The RMS amplitude that is left once the room's own power is taken away. */
export const getAmplitudeAboveFloor = (power: number, floor: number) =>
  Math.sqrt(Math.max(0, power - floor));
