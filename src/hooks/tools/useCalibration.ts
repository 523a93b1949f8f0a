import { useRef, useState } from 'react';

import { isHeadphones } from '@/lib/route';
import { type MeasureFailure, measureRoundTrip } from '@/services/measureRoundTrip';
import { useServices } from '@/services/Services';

import { useEcho } from '../audio/useEcho';
import { useAwake } from '../practice/useAwake';
import { useScreenExit } from '../practice/useScreenExit';
import { useAudioRoute, useStores } from '../useStores';
import { useSubscription } from '../useSubscription';

export type CalibrationFailure = Exclude<MeasureFailure, 'cancelled'>;

export type CalibrationStep =
  | { name: 'ready' | 'measuring' }
  | { name: 'failed'; cause: CalibrationFailure }
  | { name: 'measured' | 'tuning'; latencyMs: number };

export function useCalibration() {
  const { engine } = useServices();
  const { calibration, device, toasts } = useStores();
  const route = useAudioRoute();
  const [reached, setReached] = useState<CalibrationStep>({ name: 'ready' });
  const [readings, setReadings] = useState<number[]>([]);
  const [offsetMs, setOffsetMs] = useState(0);
  const attempt = useRef<AbortController>(null);

  const trial =
    reached.name === 'measured'
      ? { measuredLatencyMs: reached.latencyMs, userOffsetMs: offsetMs }
      : undefined;
  const echo = useEcho({}, trial);
  // Whatever closes the line leads back to Continue, so sound never returns unasked.
  const step: CalibrationStep =
    reached.name === 'measured' && echo.status === 'open'
      ? { ...reached, name: 'tuning' }
      : reached;

  function abandon(next: CalibrationStep) {
    attempt.current?.abort();
    setReadings([]);
    setReached(next);
  }

  useAwake(step.name === 'measuring' || step.name === 'tuning');
  useScreenExit((cause) => {
    if (cause === 'screen') abandon({ name: 'ready' });
    else if (step.name === 'measuring') abandon({ name: 'failed', cause });
  });
  useSubscription(device.onOutputChange, () => {
    if (step.name !== 'ready') abandon({ name: 'failed', cause: 'route' });
  });

  async function measure() {
    attempt.current?.abort();
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    if (!(await device.askForMicrophone()) || signal.aborted) return;

    setReadings([]);
    setOffsetMs(0);
    setReached({ name: 'measuring' });
    const onReading = (ms: number) => setReadings((earlier) => [...earlier, Math.round(ms)]);
    const result = await measureRoundTrip(engine, { signal, onReading });
    if (result.measured) setReached({ name: 'measured', latencyMs: result.latencyMs });
    else if (result.cause !== 'cancelled') setReached({ name: 'failed', cause: result.cause });
  }

  async function save() {
    const { output, input, outputName } = route;
    if (!trial || !isHeadphones(output)) return;
    const updatedAt = new Date().toISOString();
    const profile = { routeType: output, ...trial, updatedAt, input, outputName };
    const stored = await calibration.change({ [output]: profile });
    if (stored) toasts.show({ kind: 'done', text: 'Calibration saved' });
  }

  const startOver = () => abandon({ name: 'ready' });

  return { step, readings, offsetMs, setOffsetMs, echo, measure, startOver, save };
}
