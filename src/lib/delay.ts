import { clamp, DELAY_MS, type Range } from './ranges';
import type { CalibrationProfile } from './records';

export type Latency = Pick<CalibrationProfile, 'measuredLatencyMs' | 'userOffsetMs'>;

const UNCALIBRATED: Latency = { measuredLatencyMs: 20, userOffsetMs: 0 };

export interface DelayPlan {
  /** What the person hears: their choice, or the device's floor where that is higher. */
  delayMs: number;
  /** What the engine adds to the device's own round trip. */
  bufferMs: number;
  /** The delays that this device can give. */
  range: Range;
}

export function planDelay(chosenMs: number, latency: Latency = UNCALIBRATED): DelayPlan {
  const floorMs = Math.max(0, latency.measuredLatencyMs + latency.userOffsetMs);
  const range = {
    ...DELAY_MS,
    min: Math.max(DELAY_MS.min, floorMs),
    max: Math.max(DELAY_MS.max, floorMs),
  };
  const delayMs = clamp(chosenMs, range);
  return { delayMs, bufferMs: delayMs - floorMs, range };
}
