import { clamp, DELAY_MS, OFFSET_MS, type Range } from './ranges';
import type { CalibrationProfile } from './schemas';

type Latency = Pick<CalibrationProfile, 'measuredLatencyMs' | 'userOffsetMs'>;

const DEFAULT_LATENCY: Latency = { measuredLatencyMs: 20, userOffsetMs: 0 };
/** The buffer that the pitch shifter's read position moves in. */
const PITCH_BUFFER_MS = 10;
/** The buffer that remains at the largest calibration offset. */
const MIN_TUNING_BUFFER_MS = 5;

export interface DelayPlan {
  /** The heard delay: the chosen one, or the device's minimum if that is higher. */
  delayMs: number;
  roundTripMs: number;
  /** `delayMs` less `roundTripMs`, which the engine adds. */
  bufferMs: number;
  /** The delays that this device can give. */
  range: Range;
}

const getRoundTripMs = (latency: Latency) =>
  Math.max(0, latency.measuredLatencyMs + latency.userOffsetMs);

function buildPlan(chosenMs: number, roundTripMs: number, minDelayMs: number): DelayPlan {
  const range = {
    ...DELAY_MS,
    min: Math.max(DELAY_MS.min, minDelayMs),
    max: Math.max(DELAY_MS.max, minDelayMs),
  };
  const delayMs = clamp(chosenMs, range);
  return { delayMs, roundTripMs, bufferMs: delayMs - roundTripMs, range };
}

export function planDelay(chosenMs: number, latency = DEFAULT_LATENCY, pitchSemitones = 0) {
  const roundTripMs = getRoundTripMs(latency);
  const minBufferMs = pitchSemitones === 0 ? 0 : PITCH_BUFFER_MS;
  return buildPlan(chosenMs, roundTripMs, roundTripMs + minBufferMs);
}

/** For calibration's second step: long enough that every offset changes the buffer. */
export function planTuningDelay(chosenMs: number, latency: Latency) {
  const minDelayMs = latency.measuredLatencyMs + OFFSET_MS.max + MIN_TUNING_BUFFER_MS;
  return buildPlan(chosenMs, getRoundTripMs(latency), minDelayMs);
}
