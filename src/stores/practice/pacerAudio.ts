import { createStore } from 'zustand';

import { getBlockingReasons } from '@/lib/audio/problems';
import type { SessionDetails } from '@/lib/schemas';
import type { EngineFault } from '@/services/DelayEngine';

import { createDafController } from '../audio/dafController';
import type { Stores } from '../stores';
import type { BeatEvent } from './pacerController';
import type { VisitSettings } from './visitSettings';

interface PacerAudioState {
  /** `refused` is off, with the reason displayed. It is never stored. */
  dafSwitch: 'on' | 'off' | 'refused';
}

/** A pacer's optional sound: DAF, the tick, or both on one stream. */
export function createPacerAudio(
  stores: Stores,
  settings: VisitSettings,
  onFault: (fault: EngineFault) => void,
) {
  const { audio, permission, services } = stores;
  const store = createStore<PacerAudioState>(() => ({ dafSwitch: 'off' }));
  const daf = createDafController(stores, settings, { onFault });
  let hasEchoSounded = false;

  const isDafOn = () => store.getState().dafSwitch === 'on';
  const isTickOn = () => settings.getValues().tickOn ?? services.announcer.isScreenReaderOn();
  const isDafBlocked = () =>
    getBlockingReasons('echo', permission.getState().status, audio.getState().route).length > 0;

  /** Opens whichever stream the switches call for. Resolves with false if that fails. */
  async function open(): Promise<boolean> {
    if (isDafOn() && isDafBlocked()) store.setState({ dafSwitch: 'refused' });
    if (isDafOn()) {
      const isOpen = await daf.stream.open('echo');
      hasEchoSounded ||= isOpen;
      return isOpen;
    }
    if (isTickOn()) return daf.stream.open('tick');
    daf.stream.close();
    if (store.getState().dafSwitch === 'off') daf.stream.clearFault();
    return true;
  }

  function setDafOn(isOn: boolean) {
    daf.stream.clearFault();
    if (!isOn || !isDafBlocked()) return store.setState({ dafSwitch: isOn ? 'on' : 'off' });
    // A second attempt dismisses the reason.
    store.setState(({ dafSwitch }) => ({ dafSwitch: dafSwitch === 'refused' ? 'off' : 'refused' }));
  }

  /** After `open` has failed, turns DAF off if the device refused it. Returns whether it did. */
  function refuseUnavailableDaf(): boolean {
    const isRefused = isDafOn() && (isDafBlocked() || daf.stream.getState().fault === 'failed');
    if (isRefused) store.setState({ dafSwitch: 'refused' });
    return isRefused;
  }

  function playTicks({ wasScheduled, nextBeatMs }: BeatEvent) {
    if (!isTickOn() || daf.stream.getState().status !== 'open') return;
    if (!wasScheduled) daf.scheduleTick(performance.now());
    daf.scheduleTick(nextBeatMs);
  }

  function getSessionDetails(): SessionDetails {
    const dafDetails = isDafOn() && hasEchoSounded ? daf.getSessionDetails() : {};
    return { ...dafDetails, tickOn: isTickOn() || undefined };
  }

  function resetSession() {
    hasEchoSounded = false;
  }

  return {
    ...store,
    stream: daf.stream,
    isDafOn,
    isTickOn,
    open,
    setDafOn,
    refuseUnavailableDaf,
    playTicks,
    cancelTick: () => daf.scheduleTick(null),
    getSessionDetails,
    resetSession,
  };
}
