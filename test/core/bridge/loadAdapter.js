import { EventEmitter } from 'node:events';

/** As in Expo, `addListener` returns a subscription. Node's returns the emitter. */
export class ExpoEmitter extends EventEmitter {
  addListener(name, listener) {
    this.on(name, listener);
    return { remove: () => this.off(name, listener) };
  }
}

/** Returns a new instance of the real adapter, with `native` as its native module. */
export function loadAdapter(native) {
  jest.resetModules();
  jest.doMock('expo', () => ({ EventEmitter: ExpoEmitter, requireNativeModule: () => native }));
  return require('../../../modules/delay-engine').delayEngine;
}
