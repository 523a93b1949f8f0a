import { createStore } from 'zustand';

import { planTuningDelay } from '@/lib/delay';
import { isHeadphones, isSameOutput, resolveInput } from '@/lib/route';
import type { AudioRoute } from '@/types/audio';

import type { StreamHandle } from '../audio/audioStore';
import { createDafController } from '../audio/dafController';
import { type MeasurementFailure, measureRoundTrip } from '../audio/measureRoundTrip';
import { createVisitSettings } from '../practice/visitSettings';
import type { Stores } from '../stores';

interface Measurement {
  latencyMs: number;
  allowMmap: boolean;
  /** The route at the time of the measurement. */
  route: AudioRoute;
}

export type CalibrationStep =
  | { name: 'ready' | 'measuring' }
  | { name: 'failed'; failure: MeasurementFailure }
  | { name: 'measured' | 'tuning'; measurement: Measurement };

interface CalibrationState {
  step: CalibrationStep;
  readingsMs: number[];
  offsetMs: number;
}

/** The calibration screen's controller. Only `saveProfile` stores a profile or a setting. */
export function createCalibrationTool(stores: Stores) {
  const { audio, calibration, volumeCheck } = stores;
  const store = createStore<CalibrationState>(() => ({
    step: { name: 'ready' },
    readingsMs: [],
    offsetMs: 0,
  }));
  const { getState, setState } = store;
  const settings = createVisitSettings(stores.settings, { dafPitchSemitones: 0 });
  const daf = createDafController(stores, settings, {
    getPlan: () => planTuningDelay(settings.getValues().dafDelayMs, getLatency()),
    getAllowMmap: () => getMeasurement()?.allowMmap ?? true,
    onFault: (fault) => (fault === 'route' ? failStep(fault) : stopTuning()),
  });
  let probeStream: StreamHandle | undefined;

  function getMeasurement(): Measurement | undefined {
    const { step } = getState();
    return 'measurement' in step ? step.measurement : undefined;
  }

  function getLatency() {
    return {
      measuredLatencyMs: getMeasurement()?.latencyMs ?? 0,
      userOffsetMs: getState().offsetMs,
    };
  }

  function resetTo(step: CalibrationStep) {
    probeStream?.close();
    daf.stream.close();
    daf.stream.clearFault();
    setState({ step, readingsMs: [], offsetMs: 0 });
  }

  const failStep = (failure: MeasurementFailure) => resetTo({ name: 'failed', failure });

  async function measure() {
    const measuringStep = { name: 'measuring' } as const;
    const { useBuiltInMicrophone } = settings.getValues();
    resetTo(measuringStep);
    volumeCheck.markVolumeRaised();
    const result = await measureRoundTrip(audio, {
      useBuiltInMicrophone,
      onStream: (handle) => (probeStream = handle),
      onReading: (ms) => setState({ readingsMs: [...getState().readingsMs, Math.round(ms)] }),
    });
    if (getState().step !== measuringStep) return;
    if (result.status === 'cancelled') return resetTo({ name: 'ready' });
    if (result.status === 'failed') {
      return setState({ step: { name: 'failed', failure: result.failure } });
    }
    const route = resolveInput(audio.getState().route, useBuiltInMicrophone);
    const { latencyMs, allowMmap } = result;
    setState({ step: { name: 'measured', measurement: { latencyMs, allowMmap, route } } });
  }

  async function startTuning() {
    const measurement = getMeasurement();
    if (!measurement || daf.stream.getState().status !== 'closed') return;
    volumeCheck.confirmVolumeLowered();
    if (await daf.stream.open('echo')) setState({ step: { name: 'tuning', measurement } });
  }

  /** Returns to the confirmation, so that the echo never restarts by itself. */
  function stopTuning() {
    const measurement = getMeasurement();
    daf.stream.close();
    if (measurement) setState({ step: { name: 'measured', measurement } });
  }

  /** `unstored` means that the profile applies, but its write failed and will be retried. */
  async function saveProfile(): Promise<'stored' | 'unstored' | 'refused'> {
    await audio.refreshRoute();
    const measurement = getMeasurement();
    if (!measurement) return 'refused';
    const { allowMmap, route } = measurement;
    const { output, input, outputName } = route;
    if (!isHeadphones(output) || !isSameOutput(route, audio.getState().route)) {
      failStep('route');
      return 'refused';
    }

    const updatedAt = new Date().toISOString();
    const write = calibration.change({
      [output]: { routeType: output, ...getLatency(), updatedAt, input, outputName, allowMmap },
      allowMmapByOutput: { ...calibration.getState().value.allowMmapByOutput, [output]: allowMmap },
    });
    settings.saveValue('dafLevelDb', settings.getValues().dafLevelDb);
    daf.stream.close();
    return (await write) ? 'stored' : 'unstored';
  }

  return {
    ...store,
    settings,
    daf,
    getMeasurement,
    measure,
    startTuning,
    saveProfile,
    reset: () => resetTo({ name: 'ready' }),

    setOffsetMs(offsetMs: number) {
      setState({ offsetMs });
      daf.sendOutputConfig();
    },
    handleOutputChange() {
      if (getState().step.name !== 'ready') failStep('route');
    },
    handleBackground() {
      if (getState().step.name === 'measuring') failStep('background');
      else stopTuning();
    },
  };
}
