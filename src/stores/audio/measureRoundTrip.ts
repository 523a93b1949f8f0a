import { extractCapture } from '@/lib/calibration/capture';
import { findProbe, LISTEN_SEC, type ProbeMiss } from '@/lib/calibration/findProbe';
import { makeProbeWithLeadIn } from '@/lib/calibration/probe';
import { getAgreedLatencyMs, REQUIRED_READING_COUNT } from '@/lib/calibration/readings';
import type { EngineFault, StreamOptions } from '@/services/DelayEngine';
import type { InputBatch } from '@/types/audio';

import type { AudioStore, StreamHandle } from './audioStore';

/** The probe's lead-in, by the number of misses so far. One miss beyond the last entry fails. */
const LEAD_IN_SEC = [0.1, 0.5, 1, 1];
const CAPTURE_TIMEOUT_MS = 5000;

export type MeasurementFailure = ProbeMiss | 'scattered' | EngineFault;

type MeasurementResult =
  | { status: 'measured'; latencyMs: number; allowMmap: boolean }
  | { status: 'failed'; failure: MeasurementFailure }
  | { status: 'cancelled' };

type Reading =
  | { status: 'measured'; latencyMs: number }
  | { status: 'missed'; miss: ProbeMiss | 'scattered' }
  | Exclude<MeasurementResult, { status: 'measured' }>;

/** Plays one probe on a stream of its own, since each opening has a slightly different latency. */
function startReading(audio: AudioStore, options: Omit<StreamOptions, 'mode'>, leadInSec: number) {
  const batches: InputBatch[] = [];
  let probeFrame: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let resolveReading: (reading: Reading) => void;
  const result = new Promise<Reading>((resolve) => (resolveReading = resolve));

  function finishReading(reading: Reading) {
    clearTimeout(timer);
    resolveReading(reading);
    handle.close();
  }

  async function playProbe(sampleRate: number) {
    const handleTimeout = () => finishReading({ status: 'failed', failure: 'failed' });
    timer = setTimeout(handleTimeout, CAPTURE_TIMEOUT_MS);
    const { samples, leadInFrames } = makeProbeWithLeadIn(sampleRate, leadInSec);
    const startFrame = await handle.play(samples);
    if (startFrame !== null) probeFrame = startFrame + leadInFrames;
  }

  function handleInput(batch: InputBatch) {
    batches.push(batch);
    if (probeFrame === null) return;
    const frameCount = Math.round(LISTEN_SEC * batch.sampleRate);
    if (batch.firstFrame + batch.samples.length < probeFrame + frameCount) return;

    const capture = extractCapture(batches, probeFrame, frameCount);
    const match = capture ? findProbe(capture, batch.sampleRate) : 'scattered';
    if (typeof match === 'number') finishReading({ status: 'measured', latencyMs: match });
    else finishReading({ status: 'missed', miss: match });
  }

  const handle = audio.openStream({
    ...options,
    purpose: 'probe',
    onOpen: playProbe,
    onInput: handleInput,
    onClose: (fault) =>
      finishReading(fault ? { status: 'failed', failure: fault } : { status: 'cancelled' }),
  });
  return { handle, result };
}

interface MeasurementOptions {
  useBuiltInMicrophone: boolean;
  /** Closing the latest `handle` cancels the measurement. */
  onStream(handle: StreamHandle): void;
  onReading(latencyMs: number): void;
}

/** Measures the round trip from headphones to microphone, and leaves the engine closed. */
export async function measureRoundTrip(
  audio: AudioStore,
  { useBuiltInMicrophone, onStream, onReading }: MeasurementOptions,
): Promise<MeasurementResult> {
  const readingsMs: number[] = [];
  let missCount = 0;
  let allowMmap = true;

  while (readingsMs.length < REQUIRED_READING_COUNT) {
    const leadInSec = LEAD_IN_SEC[missCount] ?? 0;
    const { handle, result } = startReading(audio, { useBuiltInMicrophone, allowMmap }, leadInSec);
    onStream(handle);
    const reading = await result;
    if (reading.status === 'failed' || reading.status === 'cancelled') return reading;
    if (reading.status === 'measured') {
      readingsMs.push(reading.latencyMs);
      onReading(reading.latencyMs);
      continue;
    }

    missCount++;
    const { miss } = reading;
    const hasReadings = readingsMs.length > 0;
    if (missCount === LEAD_IN_SEC.length) {
      return { status: 'failed', failure: miss === 'missing' && hasReadings ? 'weak' : miss };
    }
    // A missing probe first gets a longer lead-in, since leaving MMAP raises the latency.
    const suspectsMmap = miss === 'silent' || (miss === 'missing' && missCount > 1);
    if (suspectsMmap && !hasReadings && audio.supportsMmap) allowMmap = false;
  }

  const latencyMs = getAgreedLatencyMs(readingsMs);
  if (latencyMs === null) return { status: 'failed', failure: 'scattered' };
  return { status: 'measured', latencyMs, allowMmap };
}
