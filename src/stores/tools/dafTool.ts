import { createEmitter } from '@/lib/emitter';
import type { InputBatch } from '@/types/audio';

import { createDafController } from '../audio/dafController';
import { createSessionController, type EndReason } from '../practice/sessionController';
import type { VisitSettings } from '../practice/visitSettings';
import type { Stores } from '../stores';

/** The DAF screen's controller. */
export function createDafTool(stores: Stores, settings: VisitSettings) {
  const inputs = createEmitter<InputBatch>();
  const daf = createDafController(stores, settings, { onInput: inputs.emit, onFault: stop });
  const session = createSessionController(stores, 'daf', daf.getSessionDetails);

  async function start() {
    if (daf.stream.getState().status !== 'closed') return;
    if (await daf.stream.open('echo')) session.start();
  }

  function stop(reason: EndReason) {
    daf.stream.close();
    session.end(reason);
  }

  return { settings, daf, session, start, stop, onInput: inputs.subscribe };
}

export type DafTool = ReturnType<typeof createDafTool>;
