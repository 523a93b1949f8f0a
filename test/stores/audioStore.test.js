import { DEFAULT_OUTPUT_CONFIG } from '@/lib/audio/outputConfig';

import { loadStores } from '../support/stores';

async function openTwoStreams() {
  const { audio, services } = await loadStores();
  jest.useFakeTimers();
  const streams = [];
  for (let index = 0; index < 2; index++) {
    const listeners = { onOpen: jest.fn(), onInput: jest.fn(), onClose: jest.fn() };
    streams.push({ ...listeners, handle: audio.openStream({ purpose: 'echo', ...listeners }) });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { engine: services.engine, stale: streams[0], active: streams[1] };
}

afterEach(() => jest.useRealTimers());

test('opening a stream closes the previous one', async () => {
  const { stale } = await openTwoStreams();
  expect(stale.onClose.mock.calls).toEqual([[null]]);
});

test('a stale handle cannot close the active stream', async () => {
  const { stale, active } = await openTwoStreams();
  stale.handle.close();
  await jest.advanceTimersByTimeAsync(100);
  expect(active.onInput).toHaveBeenCalled();
});

test('a stale handle cannot change the output', async () => {
  const { engine, stale } = await openTwoStreams();
  const setOutputConfig = jest.spyOn(engine, 'setOutputConfig');
  stale.handle.setOutputConfig(DEFAULT_OUTPUT_CONFIG);
  expect(setOutputConfig).not.toHaveBeenCalled();
});

test('a stale stream receives no input', async () => {
  const { stale } = await openTwoStreams();
  await jest.advanceTimersByTimeAsync(100);
  expect(stale.onInput).not.toHaveBeenCalled();
});
