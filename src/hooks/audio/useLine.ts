import { useState } from 'react';
import { useStore } from 'zustand';

import { isHeadphones } from '@/lib/route';
import type { EngineFault, EngineMode } from '@/services/DelayEngine';
import { useServices } from '@/services/Services';
import { createLineStore } from '@/stores/lineStore';
import type { HeadphoneKind, InputBatch, OutputKind } from '@/types/audio';

import { useScreenExit } from '../practice/useScreenExit';
import { useAudioRoute, useStores } from '../useStores';
import { useSubscription } from '../useSubscription';

type Obstacle = 'denied' | Exclude<OutputKind, HeadphoneKind>;
export type AudioProblem = Obstacle | Exclude<EngineFault, 'background'> | 'taken';

export interface LineListeners {
  /** The line closed by itself: an unplug, a call or a fault. */
  onLost?(): void;
  onInput?(batch: InputBatch): void;
}

/** The microphone, and for `duplex` the headphones, for as long as the screen is in front. */
export function useLine(mode: EngineMode, { onLost, onInput }: LineListeners) {
  const { engine } = useServices();
  const { device } = useStores();
  const [line] = useState(() => createLineStore(engine, device, mode));
  const { status, fault, microphoneTaken } = useStore(line);
  const denied = useStore(device, (state) => state.permission === 'denied');
  const { output } = useAudioRoute();

  function lose(cause: EngineFault) {
    if (!['opening', 'open'].includes(line.getState().status)) return;
    line.close(cause);
    onLost?.();
  }

  useSubscription(engine.onFault, lose);
  useSubscription(device.onOutputChange, () => mode === 'duplex' && lose('route'));
  useSubscription(engine.onInput, (batch) => {
    if (line.getState().status !== 'open') return;
    line.hear(batch);
    onInput?.(batch);
  });
  useScreenExit(() => line.close());

  const obstacles: Obstacle[] = [
    ...(denied ? (['denied'] as const) : []),
    ...(mode === 'duplex' && !isHeadphones(output) ? [output] : []),
  ];
  const mishap = microphoneTaken ? 'taken' : fault;
  const blocked = obstacles.length > 0;
  const problems: AudioProblem[] =
    blocked || !mishap || mishap === 'background' ? obstacles : [mishap];

  return { status, blocked, problems, open: line.open, close: () => line.close() };
}
