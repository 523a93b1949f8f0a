import { createStore } from 'zustand';

import type { DelayEngine, EngineFault, EngineMode } from '@/services/DelayEngine';
import type { InputBatch } from '@/types/audio';

import type { DeviceStore } from './deviceStore';

/** No room is exactly silent for this long: the system has given the microphone to another app. */
const TAKEN_AFTER_SEC = 3;

interface LineState {
  status: 'closed' | 'asking' | 'opening' | 'open';
  /** Why the line last failed to open or closed by itself. */
  fault: EngineFault | null;
  microphoneTaken: boolean;
}

/** One screen's use of the audio engine, from the permission to the close. */
export function createLineStore(engine: DelayEngine, device: DeviceStore, mode: EngineMode) {
  const store = createStore<LineState>(() => ({
    status: 'closed',
    fault: null,
    microphoneTaken: false,
  }));
  const { getState, setState } = store;
  let closings = 0;
  let silentSec = 0;

  function close(fault: EngineFault | null = null) {
    const { status } = getState();
    if (status === 'closed') return;
    closings++;
    if (status !== 'asking') void engine.close();
    setState({ status: 'closed', fault, microphoneTaken: false });
  }

  /** `dropped` is a call that came twice, or whose line was closed before it could open. */
  async function open(): Promise<'open' | 'refused' | 'dropped'> {
    if (getState().status !== 'closed') return 'dropped';
    const closingsBefore = closings;
    const refuse = (fault: EngineFault | null) => {
      close(fault);
      return 'refused' as const;
    };
    silentSec = 0;

    setState({ status: 'asking', fault: null });
    const allowed = await device.askForMicrophone();
    if (closings !== closingsBefore) return 'dropped';
    if (!allowed) return refuse(null);

    setState({ status: 'opening' });
    const result = await engine.open({ mode, useBuiltInMicrophone: false, allowMmap: true });
    if (closings !== closingsBefore) return 'dropped';
    if (!result.opened) return refuse(result.fault);
    setState({ status: 'open' });
    return 'open';
  }

  function hear({ samples, sampleRate }: InputBatch) {
    const silent = samples.every((sample) => sample === 0);
    silentSec = silent ? silentSec + samples.length / sampleRate : 0;
    const microphoneTaken = silentSec >= TAKEN_AFTER_SEC;
    if (microphoneTaken !== getState().microphoneTaken) setState({ microphoneTaken });
  }

  return { ...store, open, close, hear };
}
