import { findProbe, LISTEN_SEC, type ProbeMiss } from '@/lib/calibration/findProbe';
import { makeProbe } from '@/lib/calibration/probe';
import { agreedLatencyMs, READINGS_NEEDED } from '@/lib/calibration/readings';
import type { InputBatch } from '@/types/audio';

import type { DelayEngine, EngineFault } from './DelayEngine';

const MISSES_ALLOWED = 2;
const ROUND_LIMIT_MS = 5000;

type Miss = ProbeMiss | 'scattered';
type Halt = EngineFault | 'cancelled';
export type MeasureFailure = Miss | Halt;

type Measurement =
  { measured: true; latencyMs: number } | { measured: false; cause: MeasureFailure };

interface Capture {
  heard: Float32Array;
  /** False where the stream hiccupped, which may have moved the probe. */
  steady: boolean;
}

function cutCapture(batches: InputBatch[], firstFrame: number, length: number): Capture {
  const heard = new Float32Array(length);
  let filled = 0;
  for (const batch of batches) {
    const offset = batch.firstFrame - firstFrame;
    const part = batch.samples.subarray(Math.max(0, -offset), Math.max(0, length - offset));
    if (part.length > 0) heard.set(part, Math.max(0, offset));
    filled += part.length;
  }
  return { heard, steady: filled === length && batches[0]?.glitches === batches.at(-1)?.glitches };
}

/** Plays the probe on an open engine, and gathers the input from the frame at which it began. */
function captureProbe(engine: DelayEngine, sampleRate: number, signal: AbortSignal) {
  const length = Math.round(LISTEN_SEC * sampleRate);
  const batches: InputBatch[] = [];
  let playedAt: number | null = null;

  return new Promise<Capture | Halt>((resolve) => {
    const finish = (outcome: Capture | Halt) => {
      clearTimeout(limit);
      stopHearing();
      stopWatching();
      signal.removeEventListener('abort', cancel);
      resolve(outcome);
    };
    const finishIfHeard = () => {
      const last = batches.at(-1);
      if (playedAt === null || !last) return;
      if (last.firstFrame + last.samples.length < playedAt + length) return;
      finish(cutCapture(batches, playedAt, length));
    };
    const cancel = () => finish('cancelled');
    const limit = setTimeout(() => finish('failed'), ROUND_LIMIT_MS);
    const stopWatching = engine.onFault(finish);
    const stopHearing = engine.onInput((batch) => {
      batches.push(batch);
      finishIfHeard();
    });
    signal.addEventListener('abort', cancel);
    void engine.play(makeProbe(sampleRate)).then((frame) => {
      playedAt = frame;
      finishIfHeard();
    });
  });
}

/** Times the way from headphones back to microphone, and leaves the engine closed. */
export async function measureRoundTrip(
  engine: DelayEngine,
  { signal, onReading }: { signal: AbortSignal; onReading: (ms: number) => void },
): Promise<Measurement> {
  const fail = (cause: MeasureFailure): Measurement => ({ measured: false, cause });
  // At once, not when the round unwinds: by then a newer opening may be the one to close.
  const closeNow = () => void engine.close();
  signal.addEventListener('abort', closeNow);
  try {
    const readings: number[] = [];
    let misses = 0;
    while (readings.length < READINGS_NEEDED) {
      // Each opening has a slightly different round trip, so every reading gets its own.
      const opening = await engine.open({
        mode: 'duplex',
        useBuiltInMicrophone: false,
        allowMmap: true,
      });
      if (signal.aborted) return fail('cancelled');
      if (!opening.opened) return fail(opening.fault);
      const capture = await captureProbe(engine, opening.sampleRate, signal);
      if (!signal.aborted) await engine.close();
      if (signal.aborted) return fail('cancelled');
      if (typeof capture === 'string') return fail(capture);

      const reading = capture.steady ? findProbe(capture.heard, opening.sampleRate) : 'scattered';
      if (typeof reading === 'number') {
        readings.push(reading);
        onReading(reading);
      } else if (++misses > MISSES_ALLOWED) {
        return fail(reading === 'missing' && readings.length > 0 ? 'weak' : reading);
      }
    }
    const latencyMs = agreedLatencyMs(readings);
    return latencyMs === null ? fail('scattered') : { measured: true, latencyMs };
  } finally {
    signal.removeEventListener('abort', closeNow);
  }
}
