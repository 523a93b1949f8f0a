/** The envelope has one value, a frame, for each 5 ms. */
export const FRAME_MS = 5;

export const msToFrames = (ms: number) => Math.ceil(ms / FRAME_MS);

export const dbToPower = (db: number) => 10 ** (db / 10);

/** Returns the RMS amplitude that remains after subtracting `floorPower`. */
export const getAmplitudeAboveFloor = (power: number, floorPower: number) =>
  Math.sqrt(Math.max(0, power - floorPower));
