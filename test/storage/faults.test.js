import * as fc from 'fast-check';

import { encode } from '@/lib/storedText';
import { createStores } from '@/stores/stores';

import { createPhone } from '../../dev/phone';
import { seedLog } from '../../dev/seed';
import { createStandIns } from '../../dev/standIns';
import { mockStorage } from '../support/mockStorage';
import { sessionOn } from '../support/sessions';
import formatOne from './format-1.json';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('../support/mockStorage').mockStorage,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const MARCH = ['2026-03-09', '2026-03-05', '2026-03-01'].map((day) => sessionOn(day));
const FEBRUARY = sessionOn('2026-02-20');
const ids = (sessions) => sessions.map(({ id }) => id).sort();

async function open(adjust = () => {}) {
  const services = createStandIns(createPhone(), {});
  adjust(services);
  const stores = createStores(services);
  for (const name of ['settings', 'calibration', 'entitlement', 'log']) await stores[name].load();
  return stores;
}

beforeEach(mockStorage.wipe);

test('everything stored in format 1 opens whole', async () => {
  for (const [key, value] of Object.entries(formatOne))
    mockStorage.values.set(key, JSON.stringify(value));
  const stores = await open();
  for (const name of ['settings', 'calibration', 'entitlement']) {
    expect(stores[name].getState().value).toEqual(formatOne[name].data);
  }
  const sessions = Object.values(formatOne).flatMap(({ data }) =>
    Array.isArray(data) ? data : [],
  );
  expect(stores.log.getState().sessions).toEqual(sessions);
  expect(stores.repairs.getState().unseen).toBe(false);
});

describe.each([
  ['one failure', (call, at) => call === at],
  ['a kill', (call, at) => call >= at],
])('%s at each read and write', (_name, fails) => {
  test('loses and doubles no stored session', async () => {
    const [draft, added] = [sessionOn('2026-03-10'), sessionOn('2026-03-11')];
    for (let at = 0, calls = Infinity; at < calls; at++) {
      mockStorage.reset();
      await seedLog([...MARCH, FEBRUARY]);
      mockStorage.values.set('log/2026-02', mockStorage.values.get('log/2026-02').slice(0, -1));
      mockStorage.values.set(`draft/${draft.id}`, encode([draft]));
      calls = 0;
      mockStorage.failsAt = () => fails(calls++, at);

      const { log } = await open();
      await log.keepDraft({ ...added, durationSec: 10 });
      await log.add(added);
      const confirmed = log.getState().sessions.includes(added);
      await log.remove(MARCH[1]);

      mockStorage.clearFailures();
      const { sessions } = (await open()).log.getState();
      const certain = [MARCH[0], MARCH[2], FEBRUARY, draft, ...(confirmed ? [added] : [])];
      expect(sessions).toEqual(expect.arrayContaining(certain));
      expect(new Set(ids(sessions)).size).toBe(sessions.length);
    }
  });
});

test('saves racing deletes and reloads end as if done in turn', async () => {
  const pool = [...MARCH, FEBRUARY];
  const steps = fc.array(
    fc.tuple(fc.constantFrom('add', 'add', 'remove', 'load', 'clear'), fc.constantFrom(...pool)),
    { maxLength: 14 },
  );
  const property = fc.asyncProperty(steps, async (actions) => {
    mockStorage.reset();
    const { log } = await open();
    const expected = new Set();
    for (const [action, session] of actions) {
      expected[{ add: 'add', remove: 'delete', clear: 'clear', load: 'has' }[action]](session);
    }
    await Promise.all(actions.map(([action, session]) => log[action](session)));
    expect(ids(mockStorage.log())).toEqual(ids([...expected]));
    expect(log.getState().sessions).toEqual(mockStorage.log());
  });
  await fc.assert(property, { seed: 5, numRuns: 150 });
});

test('text cut at any point keeps each whole entry, and is set aside', async () => {
  const text = encode(MARCH);
  for (let length = 0; length < text.length; length += 7) {
    mockStorage.reset();
    const cut = text.slice(0, length);
    mockStorage.values.set('log/2026-03', cut);
    await open();
    expect(mockStorage.log()).toEqual(
      MARCH.filter((session) => cut.includes(JSON.stringify(session))),
    );
    expect(mockStorage.keysUnder('set-aside/').map((key) => mockStorage.values.get(key))).toEqual([
      cut,
    ]);
  }
});

test('a bad entry or setting is dropped alone', async () => {
  const bad = [null, { durationSec: -1 }, { startedAt: 'soon' }, { localDate: '2026-04-01' }];
  const entries = bad.map((fields) => fields && { ...sessionOn('2026-03-02'), ...fields });
  mockStorage.values.set('log/2026-03', encode([...entries, ...MARCH]));
  mockStorage.values.set('settings', encode({ dafDelayMs: 9000, readWpm: 90 }));
  const { log, settings, repairs } = await open();
  expect(log.getState().sessions).toEqual(MARCH);
  expect(settings.getState().value).toMatchObject({ dafDelayMs: 75, readWpm: 90 });
  expect(repairs.getState().unseen).toBe(true);
});

test('a newer format is left as it is, and a new session waits as a draft', async () => {
  const newer = JSON.stringify({ version: 2, entries: 'unknown' });
  mockStorage.values.set('log/2026-03', newer).set('settings', newer);
  const { log, settings } = await open();
  await log.add(MARCH[0]);
  await settings.change({ readWpm: 90 });
  expect(log.getState()).toMatchObject({ readTrouble: 'newer', summary: null });
  expect([mockStorage.values.get('log/2026-03'), mockStorage.values.get('settings')]).toEqual([
    newer,
    newer,
  ]);
  expect(mockStorage.data(`draft/${MARCH[0].id}`)).toEqual([MARCH[0]]);
});

test('a listed key that reads as null is not written over', async () => {
  mockStorage.values.set('log/2026-03', null);
  const { log } = await open();
  await log.add(MARCH[0]);
  expect(log.getState().readTrouble).toBe('unreadable');
  expect(mockStorage.values.get('log/2026-03')).toBeNull();
});

test('a setting changed while storage is down joins the stored ones later', async () => {
  mockStorage.values.set('settings', encode({ readWpm: 90 }));
  mockStorage.failsAt = () => true;
  const { settings } = await open();
  expect(await settings.change({ dafDelayMs: 100 })).toBe(false);
  mockStorage.clearFailures();
  await settings.retry();
  expect(mockStorage.data('settings')).toMatchObject({ readWpm: 90, dafDelayMs: 100 });
  expect(settings.getState()).toEqual({
    value: mockStorage.data('settings'),
    readTrouble: null,
    writeFailed: false,
  });
});

test('an unreadable install marker withdraws no purchase', async () => {
  const stored = encode({ unlocked: true }, 'first-install');
  mockStorage.values.set('entitlement', stored);
  const { entitlement } = await open(({ installMarker }) =>
    jest.spyOn(installMarker, 'getInstallId').mockRejectedValueOnce().mockRejectedValueOnce(),
  );
  expect(entitlement.getState().readTrouble).toBe('unreadable');
  await entitlement.retry();
  expect(entitlement.getState().value.unlocked).toBe(true);
});

test('a failed widget write never fails a save', async () => {
  const { log, toasts } = await open(({ widget }) =>
    jest.spyOn(widget, 'update').mockRejectedValue(),
  );
  await log.add(MARCH[0]);
  expect(toasts.getState().toast.text).toBe('Saved 2 min');
});
