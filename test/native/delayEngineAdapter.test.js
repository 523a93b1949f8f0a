import { setImmediate as flushPromises } from 'node:timers/promises';

import { DEFAULT_OUTPUT_CONFIG, packOutputConfig } from '@/lib/audio/outputConfig';

import { createFakeModule } from '../core/bridge/fakeModule';
import { loadAdapter } from '../core/bridge/loadAdapter';

const MODES = ['duplex', 'input', 'output'];
const FAULTS = ['route', 'interrupted', 'background', 'feedback', 'failed'];
const OPTIONS = { mode: 'duplex', useBuiltInMicrophone: false, allowMmap: true };
const CONFIG = { ...DEFAULT_OUTPUT_CONFIG, bufferMs: 55.5, gainDb: 6, tickFrame: 2 ** 31 + 1 };
const POSITION = { frame: 1600, sampleRate: 48000, outputLatencyMs: 12.5 };
const SAMPLES = Float32Array.of(0.25, -0.5);
const nativeError = new Error('The native call failed');

let native;
let engine;
let onFault;
let onInput;
let onPosition;

beforeEach(() => {
  native = createFakeModule();
  engine = loadAdapter(native);
  [onFault, onInput, onPosition] = [jest.fn(), jest.fn(), jest.fn()];
  engine.onFault(onFault);
  engine.onInput(onInput);
  engine.onPosition(onPosition);
});

const getLatestStreamId = () => native.open.mock.lastCall[0];

const sendEvent = (name, body) => native.emit(name, { streamId: getLatestStreamId(), ...body });
const sendPosition = (overrides) => sendEvent('onStreamPosition', { ...POSITION, ...overrides });
const sendFault = (fault, overrides) => sendEvent('onEngineFault', { fault, ...overrides });

function sendBatch(overrides) {
  const metadata = { firstFrame: 0, sampleRate: 48000, glitches: 0 };
  sendEvent('onInputBatch', { ...metadata, bytes: new Uint8Array(SAMPLES.buffer), ...overrides });
}

function sendEveryEvent(streamId = getLatestStreamId()) {
  sendPosition({ streamId });
  sendBatch({ streamId });
  sendFault('route', { streamId });
}

const getListenerCalls = () => [onPosition, onInput, onFault].flatMap(({ mock }) => mock.calls);

async function openStream(mode = 'duplex') {
  const result = engine.open({ ...OPTIONS, mode });
  sendPosition();
  await result;
  onPosition.mockClear();
  return getLatestStreamId();
}

function deferNextCall(nativeFunction) {
  const deferred = {};
  nativeFunction.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject })),
  );
  return deferred;
}

const peekResult = (promise) => Promise.race([promise, flushPromises('pending')]);

test.each([true, false])('supportsMmap is the native constant: %s', (supportsMmap) => {
  expect(loadAdapter(createFakeModule({ supportsMmap })).supportsMmap).toBe(supportsMmap);
});

describe('open', () => {
  test.each([
    ['duplex', true, false],
    ['input', false, true],
    ['output', false, false],
  ])('passes on %s, useBuiltInMicrophone %s and allowMmap %s', (...options) => {
    const [mode, useBuiltInMicrophone, allowMmap] = options;
    void engine.open({ mode, useBuiltInMicrophone, allowMmap });

    expect(native.open).toHaveBeenCalledWith(expect.any(Number), ...options);
  });

  test.each(MODES)('resolves at the first position in %s mode', async (mode) => {
    const result = engine.open({ ...OPTIONS, mode });
    expect(await peekResult(result)).toBe('pending');

    sendPosition({ sampleRate: 44100 });
    expect(await result).toEqual({ opened: true, sampleRate: 44100 });
  });

  test('resolves after listeners have received the first position', async () => {
    const callsAtResolution = engine.open(OPTIONS).then(getListenerCalls);
    sendPosition();

    expect(await callsAtResolution).toEqual([[POSITION]]);
  });

  test.each(FAULTS)('returns an early "%s" fault instead of emitting it', async (fault) => {
    const result = engine.open(OPTIONS);
    sendFault(fault);

    expect(await result).toEqual({ opened: false, fault });
    expect(onFault).not.toHaveBeenCalled();
  });

  test('fails and closes the stream if the native call rejects', async () => {
    native.open.mockRejectedValueOnce(nativeError);

    expect(await engine.open(OPTIONS)).toEqual({ opened: false, fault: 'failed' });
    expect(native.close).toHaveBeenCalledTimes(1);
  });

  test.each(['close', 'open'])('is interrupted by a later %s while pending', async (method) => {
    const result = engine.open(OPTIONS);
    void engine[method](OPTIONS);

    expect(await result).toEqual({ opened: false, fault: 'interrupted' });
  });
});

describe('setOutputConfig', () => {
  test.each(['duplex', 'output'])('sends the packed bytes at once in %s mode', async (mode) => {
    await openStream(mode);
    engine.setOutputConfig(CONFIG);

    const expectedBytes = new Uint8Array(packOutputConfig(CONFIG).buffer);
    expect(native.setOutputConfig.mock.calls).toEqual([[expectedBytes]]);
  });

  test('does not wait for an earlier call to resolve', async () => {
    await openStream('output');
    deferNextCall(native.setOutputConfig);
    engine.setOutputConfig(CONFIG);
    engine.setOutputConfig({ ...CONFIG, tickFrame: 96000 });

    expect(native.setOutputConfig).toHaveBeenCalledTimes(2);
  });

  test('is ignored in input mode', async () => {
    await openStream('input');
    engine.setOutputConfig(CONFIG);

    expect(native.setOutputConfig).not.toHaveBeenCalled();
  });
});

describe('an open stream', () => {
  beforeEach(() => openStream());

  test('emits input bytes as samples with their metadata', () => {
    const bytes = new Uint8Array(Float32Array.of(9, 0.25, -0.5, 9).buffer, 4, 8);
    sendBatch({ bytes, firstFrame: 1600, glitches: 2 });

    expect(onInput.mock.calls).toEqual([
      [{ samples: SAMPLES, firstFrame: 1600, sampleRate: 48000, glitches: 2 }],
    ]);
  });

  test('plays only the bytes of a subarray', async () => {
    await engine.play(Float32Array.of(9, 0.25, -0.5, 9).subarray(1, 3));

    expect([...native.play.mock.lastCall[0]]).toEqual([...new Uint8Array(SAMPLES.buffer)]);
  });

  test.each([960, null])('resolves play with the native start frame %s', async (frame) => {
    native.play.mockResolvedValueOnce(frame);

    expect(await engine.play(SAMPLES)).toBe(frame);
  });

  test.each(FAULTS)('emits a "%s" fault as its last event', (fault) => {
    sendFault(fault);
    sendEveryEvent();

    expect(getListenerCalls()).toEqual([[fault]]);
  });

  test.each([
    ['setOutputConfig', CONFIG],
    ['play', SAMPLES],
  ])('closes with a "failed" fault if the native %s rejects', async (method, argument) => {
    native[method].mockRejectedValueOnce(nativeError);
    await engine[method](argument);
    await flushPromises();

    expect(native.close).toHaveBeenCalledTimes(1);
    expect(onFault.mock.calls).toEqual([['failed']]);
  });

  test.each(['onPosition', 'onInput', 'onFault'])('skips a removed %s listener', (event) => {
    const listener = jest.fn();
    const unsubscribe = engine[event](listener);
    unsubscribe();
    sendEveryEvent();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('close', () => {
  beforeEach(() => openStream());

  test('resolves even if the native call rejects', async () => {
    native.close.mockRejectedValueOnce(nativeError);

    await expect(engine.close()).resolves.toBeUndefined();
  });

  test('stays pending during the native fade-out', async () => {
    deferNextCall(native.close);

    expect(await peekResult(engine.close())).toBe('pending');
  });

  test('drops the events that arrive during the fade-out', () => {
    void engine.close();
    sendEveryEvent();

    expect(getListenerCalls()).toEqual([]);
  });

  test.each([
    ['setOutputConfig', CONFIG],
    ['play', SAMPLES],
  ])('drops a %s call made during the fade-out', (method, argument) => {
    void engine.close();
    void engine[method](argument);

    expect(native[method]).not.toHaveBeenCalled();
  });
});

test('calls reach the native module in order without being awaited', () => {
  void engine.open(OPTIONS);
  engine.setOutputConfig(CONFIG);
  void engine.play(SAMPLES);
  void engine.close();

  const nativeFunctions = [native.open, native.setOutputConfig, native.play, native.close];
  const callOrder = nativeFunctions.flatMap(({ mock }) => mock.invocationCallOrder);
  expect(callOrder.map((index) => index - callOrder[0])).toEqual([0, 1, 2, 3]);
});

describe('a replaced stream', () => {
  test('does not settle the next open', async () => {
    const staleId = await openStream();
    const result = engine.open(OPTIONS);
    sendEveryEvent(staleId);

    expect(await peekResult(result)).toBe('pending');
  });

  test('emits no events', async () => {
    const staleId = await openStream();
    await openStream();
    sendEveryEvent(staleId);

    expect(getListenerCalls()).toEqual([]);
  });

  test('resolves its pending play with null', async () => {
    await openStream();
    const nativePlay = deferNextCall(native.play);
    const startFrame = engine.play(SAMPLES);
    await openStream();
    nativePlay.resolve(960);

    expect(await startFrame).toBeNull();
  });

  test('does not abort the next stream when one of its calls rejects', async () => {
    await openStream();
    const nativeCall = deferNextCall(native.setOutputConfig);
    engine.setOutputConfig(CONFIG);
    await openStream();
    nativeCall.reject(nativeError);
    await flushPromises();

    expect(native.close).not.toHaveBeenCalled();
    expect(onFault).not.toHaveBeenCalled();
  });
});
