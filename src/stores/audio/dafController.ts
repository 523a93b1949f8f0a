import { createStore } from 'zustand';

import { type DelayPlan, planDelay } from '@/lib/delay';
import { findProfile } from '@/lib/route';
import type { SessionDetails } from '@/lib/schemas';

import type { VisitSettings } from '../practice/visitSettings';
import type { Stores } from '../stores';
import { createStreamController, type StreamControllerOptions } from './streamController';

interface DafOptions extends Omit<StreamControllerOptions, 'onOpen'> {
  /** Replaces the plan that the settings and the stored calibration give. */
  getPlan?(): DelayPlan;
}

/** Drives the core's output, echo and tick, for DAF, calibration, Paced speech and the Reader. */
export function createDafController(stores: Stores, settings: VisitSettings, options: DafOptions) {
  const { audio, calibration } = stores;
  const { getPlan = getCalibratedPlan, ...streamOptions } = options;
  const store = createStore(() => ({ isEchoMuted: false }));
  const stream = createStreamController(stores, {
    ...streamOptions,
    onOpen: () => scheduleTick(null),
  });
  let lastSentDetails: SessionDetails = {};
  let tickFrame: number | null = null;
  let unsubscribeSettings: (() => void) | undefined;

  function getCalibratedPlan(): DelayPlan {
    const { dafDelayMs, dafPitchSemitones } = settings.getValues();
    const profile = findProfile(calibration.getState().value, audio.getState().route.output);
    return planDelay(dafDelayMs, profile, dafPitchSemitones);
  }

  function sendOutputConfig() {
    if (stream.getState().status !== 'open') return;
    const { delayMs, bufferMs, roundTripMs } = getPlan();
    const { dafLevelDb: gainDb, dafPitchSemitones: pitchSemitones } = settings.getValues();
    const { isEchoMuted } = store.getState();
    lastSentDetails = { delayMs, pitchSemitones: pitchSemitones || undefined };
    stream.setOutputConfig({
      bufferMs,
      gainDb,
      pitchSemitones,
      roundTripMs,
      isEchoMuted,
      tickFrame,
    });
  }

  /** Schedules a tick to be heard at `timeMs`, on the `performance.now()` clock. Null cancels it. */
  function scheduleTick(timeMs: number | null) {
    tickFrame = timeMs === null ? null : stream.getAudibleFrame(timeMs);
    sendOutputConfig();
  }

  store.subscribe(sendOutputConfig);
  // The stored settings outlive this controller, so it listens to them only while it is open.
  stream.subscribe(({ status }) => {
    unsubscribeSettings?.();
    unsubscribeSettings = status === 'open' ? settings.subscribe(sendOutputConfig) : undefined;
    if (status === 'closed') store.setState({ isEchoMuted: false });
  });

  return {
    ...store,
    stream,
    sendOutputConfig,
    scheduleTick,
    /** The delay and pitch that were last heard, whatever the route has become since. */
    getSessionDetails: () => lastSentDetails,
    setEchoMuted: (isEchoMuted: boolean) => store.setState({ isEchoMuted }),
  };
}
