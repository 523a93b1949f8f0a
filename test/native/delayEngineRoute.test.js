import { createFakeModule } from '../core/bridge/fakeModule';
import { loadAdapter } from '../core/bridge/loadAdapter';

const USB = { output: 'usb', input: 'external', outputName: 'USB-C adapter' };
const SPEAKER = { output: 'speaker', input: 'built-in', outputName: 'Speaker' };
const nativeError = new Error('The native call failed');

let native;
let engine;
let onRouteChange;
let unsubscribe;

beforeEach(async () => {
  native = createFakeModule({ getRoute: jest.fn(async () => ({ ...USB })) });
  engine = loadAdapter(native);
  await engine.getRoute();
  onRouteChange = jest.fn();
  unsubscribe = engine.onRouteChange(onRouteChange);
});

const sendRoute = (route) => native.emit('onRoute', { ...route });

async function openStream(mode) {
  const result = engine.open({ mode, useBuiltInMicrophone: false, allowMmap: true });
  const [streamId] = native.open.mock.lastCall;
  native.emit('onStreamPosition', { streamId, frame: 192, sampleRate: 48000, outputLatencyMs: 0 });
  await result;
  return streamId;
}

test('getRoute resolves with the native route', async () => {
  expect(await engine.getRoute()).toEqual(USB);
});

test('getRoute rejects if the route cannot be read', async () => {
  native.getRoute.mockRejectedValueOnce(nativeError);

  await expect(engine.getRoute()).rejects.toBe(nativeError);
});

test.each([{ output: 'wired' }, { input: 'built-in' }, { outputName: 'USB headset' }])(
  'a route that differs only by %j is emitted',
  (change) => {
    sendRoute({ ...USB, ...change });

    expect(onRouteChange.mock.calls).toEqual([[{ ...USB, ...change }]]);
  },
);

test('a repeated route is not emitted', () => {
  [USB, SPEAKER, SPEAKER, USB].forEach(sendRoute);

  expect(onRouteChange.mock.calls).toEqual([[SPEAKER], [USB]]);
});

test('a route change that getRoute sees first is emitted', async () => {
  native.getRoute.mockResolvedValueOnce(SPEAKER);
  await engine.getRoute();

  expect(onRouteChange.mock.calls).toEqual([[SPEAKER]]);
});

test('an unchanged route is emitted again after getRoute has failed', async () => {
  native.getRoute.mockRejectedValueOnce(nativeError);
  await engine.getRoute().catch(() => {});
  sendRoute(USB);

  expect(onRouteChange.mock.calls).toEqual([[USB]]);
});

test('a removed route listener is not called', () => {
  unsubscribe();
  sendRoute(SPEAKER);

  expect(onRouteChange).not.toHaveBeenCalled();
});

describe.each(['duplex', 'output'])('with a stream open in %s mode', (mode) => {
  let unplugHeadphones;

  beforeEach(async () => {
    const streamId = await openStream(mode);
    unplugHeadphones = () => {
      native.emit('onEngineFault', { streamId, fault: 'route' });
      sendRoute(SPEAKER);
    };
  });

  test('an unplug that is reported twice emits one fault', () => {
    const onFault = jest.fn();
    engine.onFault(onFault);
    unplugHeadphones();
    unplugHeadphones();

    expect(onFault.mock.calls).toEqual([['route']]);
  });

  test('plugging in again after an unplug does not reopen the stream', () => {
    unplugHeadphones();
    sendRoute(USB);

    expect(native.open).toHaveBeenCalledTimes(1);
  });
});
