import { setImmediate as settle } from 'node:timers/promises';

import { ExpoEmitter, loadAdapter } from '../core/bridge/loadAdapter';

const FAULTS = ['route', 'interrupted', 'background', 'feedback', 'failed'];
const WIRED = { output: 'wired', input: 'external', outputName: 'Headphones' };
const ECHO = { bufferMs: 55, gainDb: 6 };
const SOUND = Float32Array.of(0.25, -0.5);
const broken = new Error('broken');

let native;
let engine;
let onFault;
let onInput;

beforeEach(() => {
  native = Object.assign(new ExpoEmitter(), {
    getRoute: jest.fn(async () => WIRED),
    open: jest.fn(async () => {}),
    close: jest.fn(async () => {}),
    setEcho: jest.fn(async () => {}),
    play: jest.fn(async () => 960),
  });
  engine = loadAdapter(native);
  onFault = jest.fn();
  onInput = jest.fn();
  engine.onFault(onFault);
  engine.onInput(onInput);
});

const latestId = () => native.open.mock.lastCall[0];

const sendFault = (fault, streamId = latestId()) =>
  native.emit('onEngineFault', { streamId, fault });

function sendBatch(changes) {
  const stamps = { streamId: latestId(), firstFrame: 0, sampleRate: 48000, glitches: 0 };
  native.emit('onInputBatch', { ...stamps, bytes: new Uint8Array(SOUND.buffer), ...changes });
}

async function openAndFlow() {
  const opening = engine.open('duplex');
  sendBatch();
  await opening;
  onInput.mockClear();
  return latestId();
}

function holdNextCall(call) {
  const held = {};
  call.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(held, { resolve, reject })),
  );
  return held;
}

const outcomeSoFar = (promise) => Promise.race([promise, settle('waiting')]);

describe('opening', () => {
  test.each([
    ['duplex', true],
    ['listen', false],
  ])('as %s resolves only once audio flows, with its sample rate', async (mode, duplex) => {
    const opening = engine.open(mode);
    expect(native.open).toHaveBeenCalledWith(expect.any(Number), duplex);
    expect(await outcomeSoFar(opening)).toBe('waiting');

    sendBatch({ sampleRate: 44100 });
    expect(await opening).toEqual({ opened: true, sampleRate: 44100 });
    expect(onInput).toHaveBeenCalledTimes(1);
  });

  test.each(FAULTS)('is refused by an early "%s", which raises no fault', async (fault) => {
    const opening = engine.open('duplex');
    sendFault(fault);

    expect(await opening).toEqual({ opened: false, fault });
    expect(onFault).not.toHaveBeenCalled();
  });

  test('fails, and releases the microphone, where the native call rejects', async () => {
    native.open.mockRejectedValueOnce(broken);

    expect(await engine.open('duplex')).toEqual({ opened: false, fault: 'failed' });
    expect(native.close).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a close', () => engine.close()],
    ['another opening', () => engine.open('listen')],
  ])('is interrupted by %s', async (_, overtake) => {
    const opening = engine.open('duplex');
    void overtake();

    expect(await opening).toEqual({ opened: false, fault: 'interrupted' });
  });
});

describe('while open', () => {
  beforeEach(openAndFlow);

  test('bytes arrive as samples, with their stamps', () => {
    const bytes = new Uint8Array(Float32Array.of(9, 0.25, -0.5, 9).buffer, 4, 8);
    sendBatch({ bytes, firstFrame: 1600, glitches: 2 });

    expect(onInput.mock.calls).toEqual([
      [{ samples: SOUND, firstFrame: 1600, sampleRate: 48000, glitches: 2 }],
    ]);
  });

  test('a sound leaves as its own bytes alone, and gives its first frame', async () => {
    expect(await engine.play(Float32Array.of(9, 0.25, -0.5, 9).subarray(1, 3))).toBe(960);
    expect([...native.play.mock.lastCall[0]]).toEqual([...new Uint8Array(SOUND.buffer)]);
  });

  test('a sound that could not begin gives null', async () => {
    native.play.mockResolvedValueOnce(null);

    expect(await engine.play(SOUND)).toBeNull();
  });

  test.each(FAULTS)('"%s" is raised once, and nothing reopens', async (fault) => {
    sendFault(fault);
    sendFault('failed');
    sendBatch();
    await settle();

    expect(onFault.mock.calls).toEqual([[fault]]);
    expect(onInput).not.toHaveBeenCalled();
    expect(native.open).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['setEcho', ECHO, undefined],
    ['play', SOUND, null],
  ])('a rejected %s closes the engine and raises a failure', async (call, argument, result) => {
    native[call].mockRejectedValueOnce(broken);
    expect(await engine[call](argument)).toBe(result);
    await settle();

    expect(native.close).toHaveBeenCalledTimes(1);
    expect(onFault.mock.calls).toEqual([['failed']]);
  });

  test('a listener that has left hears nothing', () => {
    const listener = jest.fn();
    [engine.onInput, engine.onFault, engine.onRouteChange].forEach((on) => on(listener)());
    sendBatch();
    sendFault('route');
    native.emit('onRoute', WIRED);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('closing', () => {
  test('can be repeated, and never rejects', async () => {
    await openAndFlow();
    native.close.mockRejectedValueOnce(broken);

    expect(await Promise.all([engine.close(), engine.close()])).toEqual([undefined, undefined]);
    expect(onFault).not.toHaveBeenCalled();
  });

  test('ends batches, faults and calls at once, while the sound is still fading', async () => {
    await openAndFlow();
    const fade = holdNextCall(native.close);
    const closing = engine.close();
    sendBatch();
    sendFault('route');
    engine.setEcho(ECHO);

    expect(await engine.play(SOUND)).toBeNull();
    for (const silent of [onInput, onFault, native.setEcho, native.play]) {
      expect(silent).not.toHaveBeenCalled();
    }
    expect(await outcomeSoFar(closing)).toBe('waiting');
    fade.resolve();
    await closing;
  });
});

test('calls reach the native queue in the order made, with none awaited', () => {
  void engine.open('duplex');
  engine.setEcho(ECHO);
  void engine.play(SOUND);
  void engine.close();
  void engine.open('listen');

  const calls = ['open', 'setEcho', 'play', 'close']
    .flatMap((name) => native[name].mock.invocationCallOrder.map((turn) => ({ name, turn })))
    .sort((a, b) => a.turn - b.turn);
  expect(calls.map(({ name }) => name)).toEqual(['open', 'setEcho', 'play', 'close', 'open']);
  expect(native.setEcho).toHaveBeenCalledWith(55, 6);
});

describe('an earlier opening', () => {
  test('cannot answer for a later one, feed it or end it', async () => {
    const earlier = await openAndFlow();
    const sendStaleEvents = () => {
      sendBatch({ streamId: earlier });
      sendFault('route', earlier);
    };

    const later = engine.open('listen');
    sendStaleEvents();
    expect(await outcomeSoFar(later)).toBe('waiting');

    sendBatch({ sampleRate: 16000 });
    sendStaleEvents();
    expect(await later).toEqual({ opened: true, sampleRate: 16000 });
    expect(onInput).toHaveBeenCalledTimes(1);
    expect(onFault).not.toHaveBeenCalled();
  });

  test('gives no frame on its old clock', async () => {
    await openAndFlow();
    const start = holdNextCall(native.play);
    const playing = engine.play(SOUND);
    await openAndFlow();
    start.resolve(960);

    expect(await playing).toBeNull();
  });

  test('does not close a later one when its call is rejected late', async () => {
    await openAndFlow();
    const change = holdNextCall(native.setEcho);
    engine.setEcho(ECHO);
    await openAndFlow();
    change.reject(broken);
    await settle();

    expect(native.close).not.toHaveBeenCalled();
    expect(onFault).not.toHaveBeenCalled();
  });
});

describe('the route', () => {
  test('is announced only when it differs from the last one seen', async () => {
    expect(await engine.getRoute()).toEqual(WIRED);
    const onRoute = jest.fn();
    engine.onRouteChange(onRoute);
    const phoneMicrophone = { ...WIRED, input: 'built-in' };
    for (const route of [WIRED, phoneMicrophone, phoneMicrophone, WIRED]) {
      native.emit('onRoute', { ...route });
    }

    expect(onRoute.mock.calls).toEqual([[phoneMicrophone], [WIRED]]);
  });

  test('is not invented where it cannot be read, and is announced again afterwards', async () => {
    await engine.getRoute();
    native.getRoute.mockRejectedValueOnce(broken);
    await expect(engine.getRoute()).rejects.toBe(broken);

    const onRoute = jest.fn();
    engine.onRouteChange(onRoute);
    native.emit('onRoute', WIRED);
    expect(onRoute).toHaveBeenCalledWith(WIRED);
  });
});
