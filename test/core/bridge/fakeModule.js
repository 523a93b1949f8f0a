import { ExpoEmitter } from './loadAdapter';

/** A native DelayEngine module whose calls succeed and emit nothing. */
export const createFakeModule = (overrides) =>
  Object.assign(new ExpoEmitter(), {
    supportsMmap: false,
    getRoute: jest.fn(),
    open: jest.fn(async () => {}),
    close: jest.fn(async () => {}),
    setOutputConfig: jest.fn(async () => {}),
    play: jest.fn(async () => 0),
    ...overrides,
  });
