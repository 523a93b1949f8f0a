import { EventEmitter } from 'node:events';

/** Expo's emitters hand back a subscription, where Node's hand back themselves. */
export class ExpoEmitter extends EventEmitter {
  addListener(name, listener) {
    this.on(name, listener);
    return { remove: () => this.off(name, listener) };
  }
}

/** A fresh copy of the app's own adapter, over the given native module. */
export function loadAdapter(native) {
  jest.resetModules();
  jest.doMock('expo', () => ({ EventEmitter: ExpoEmitter, requireNativeModule: () => native }));
  return require('../../../modules/delay-engine').delayEngine;
}
