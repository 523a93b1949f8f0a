import * as fc from 'fast-check';

import { encodeValue } from '@/lib/storage/serialization';

import { mockStorage } from '../support/mockStorage';
import { sessionOn } from '../support/sessions';
import { loadStores, seedLog } from '../support/stores';

const NOTE = '} {"id": "x"} \\" <b>{</b> 🙂';
const MARCH = ['2026-03-09', '2026-03-05', '2026-03-01'].map((day) =>
  sessionOn(day, { note: NOTE }),
);
const FEBRUARY = sessionOn('2026-02-20');
const getSortedIds = (sessions) => sessions.map(({ id }) => id).sort();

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
      mockStorage.values.set(`draft/${draft.id}`, encodeValue([draft]));
      calls = 0;
      mockStorage.failsAt = () => fails(calls++, at);

      const { log } = await loadStores();
      await log.saveDraft({ ...added, durationSec: 10 });
      await log.saveSession(added);
      const confirmed = log.getState().sessions.includes(added);
      await log.removeSession(MARCH[1]);

      mockStorage.clearFailures();
      const { sessions } = (await loadStores()).log.getState();
      const certain = [MARCH[0], MARCH[2], FEBRUARY, draft, ...(confirmed ? [added] : [])];
      expect(sessions).toEqual(expect.arrayContaining(certain));
      expect(new Set(getSortedIds(sessions)).size).toBe(sessions.length);
    }
  });
});

test('saves racing deletes and reloads end as if done in turn', async () => {
  const pool = [...MARCH, FEBRUARY];
  const steps = fc.array(
    fc.tuple(
      fc.constantFrom('saveSession', 'saveSession', 'removeSession', 'load', 'clearLog'),
      fc.constantFrom(...pool),
    ),
    { maxLength: 14 },
  );
  const property = fc.asyncProperty(steps, async (actions) => {
    mockStorage.reset();
    const { log } = await loadStores();
    const expected = new Set();
    for (const [action, session] of actions) {
      expected[
        { saveSession: 'add', removeSession: 'delete', clearLog: 'clear', load: 'has' }[action]
      ](session);
    }
    await Promise.all(actions.map(([action, session]) => log[action](session)));
    expect(getSortedIds(mockStorage.log())).toEqual(getSortedIds([...expected]));
    expect(log.getState().sessions).toEqual(mockStorage.log());
  });
  await fc.assert(property, { seed: 5, numRuns: 150 });
});

test('a month truncated at any point keeps each whole session and its note, and is quarantined', async () => {
  const text = encodeValue(MARCH);
  for (let length = 0; length < text.length; length += 7) {
    mockStorage.reset();
    const cut = text.slice(0, length);
    mockStorage.values.set('log/2026-03', cut);
    await loadStores();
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
  mockStorage.values.set('log/2026-03', encodeValue([...entries, ...MARCH]));
  mockStorage.values.set('settings', encodeValue({ dafDelayMs: 9000, readWpm: 90 }));
  const { log, settings, repairs } = await loadStores();
  expect(log.getState().sessions).toEqual(MARCH);
  expect(settings.getState().value).toMatchObject({ dafDelayMs: 75, readWpm: 90 });
  expect(repairs.getState().unseen).toBe(true);
});

test('a newer format is left as it is, and a new session waits as a draft', async () => {
  const newer = JSON.stringify({ version: 3, entries: 'unknown' });
  mockStorage.values.set('log/2026-03', newer).set('settings', newer);
  const { log, settings } = await loadStores();
  await log.saveSession(MARCH[0]);
  await settings.change({ readWpm: 90 });
  expect(log.getState()).toMatchObject({ readError: 'newer', overview: null });
  expect([mockStorage.values.get('log/2026-03'), mockStorage.values.get('settings')]).toEqual([
    newer,
    newer,
  ]);
  expect(mockStorage.data(`draft/${MARCH[0].id}`)).toEqual([MARCH[0]]);
});

test('a listed key that reads as null is not written over', async () => {
  mockStorage.values.set('log/2026-03', null);
  const { log } = await loadStores();
  await log.saveSession(MARCH[0]);
  expect(log.getState().readError).toBe('unreadable');
  expect(mockStorage.values.get('log/2026-03')).toBeNull();
});

test('a setting changed while storage is down joins the stored ones later', async () => {
  mockStorage.values.set('settings', encodeValue({ readWpm: 90 }));
  mockStorage.failsAt = () => true;
  const { settings, storageRecovery } = await loadStores();
  expect(await settings.change({ dafDelayMs: 100 })).toBe(false);
  mockStorage.clearFailures();
  await storageRecovery.retryAll();
  expect(mockStorage.data('settings')).toMatchObject({ readWpm: 90, dafDelayMs: 100 });
  expect(settings.getState()).toEqual({
    value: mockStorage.data('settings'),
    readError: null,
  });
});

test('an unreadable install marker withdraws no purchase', async () => {
  const stored = encodeValue({ unlocked: true }, 'first-install');
  mockStorage.values.set('entitlement', stored);
  const { entitlement, storageRecovery } = await loadStores(({ installMarker }) =>
    jest.spyOn(installMarker, 'getInstallId').mockRejectedValueOnce().mockRejectedValueOnce(),
  );
  expect(entitlement.getState().readError).toBe('unreadable');
  await storageRecovery.retryAll();
  expect(entitlement.getState().value.unlocked).toBe(true);
});

test('a failed widget write never fails a save', async () => {
  const { log } = await loadStores(({ widget }) =>
    jest.spyOn(widget, 'update').mockRejectedValue(),
  );
  await log.saveSession(MARCH[0]);
  expect(log.getState().sessions).toEqual([MARCH[0]]);
});

test('with a full disk, a month with one invalid entry still shows its valid sessions', async () => {
  mockStorage.values.set('log/2026-03', encodeValue([null, ...MARCH]));
  mockStorage.failsAt = (operation) => operation === 'write';
  const { log } = await loadStores();
  expect(log.getState()).toMatchObject({ sessions: MARCH, readError: null });
});

test('editing a note writes one key', async () => {
  await seedLog([...MARCH, FEBRUARY]);
  const { log } = await loadStores();
  const setItem = jest.spyOn(mockStorage, 'setItem');
  await log.updateSession(FEBRUARY.id, { note: 'Edited' });
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['log/2026-02']);
});

test('a leftover draft does not erase the note of its saved session', async () => {
  await seedLog(MARCH);
  mockStorage.values.set(`draft/${MARCH[0].id}`, encodeValue([{ ...MARCH[0], note: undefined }]));
  await loadStores();
  expect(mockStorage.log()).toEqual(MARCH);
});

test('a truncated own text keeps its title and the start of its body', async () => {
  const text = {
    id: 'a',
    updatedAt: '2027-01-01T00:00:00.000Z',
    title: 'A "talk"',
    body: 'One.\nTwo three.',
  };
  mockStorage.values.set('text/a', encodeValue(text).slice(0, -10));
  const { ownTexts } = await loadStores();
  expect(ownTexts.getState().texts).toEqual([{ ...text, body: 'One.\nTwo' }]);
});

test('deleting an own text removes its quarantined copy and no other text', async () => {
  for (const id of ['a', 'ab']) {
    const text = { id, updatedAt: '2027-01-01T00:00:00.000Z', title: 'Talk', body: 'One two.' };
    mockStorage.values.set(`text/${id}`, encodeValue(text));
  }
  mockStorage.values.set('set-aside/text/a/copy', 'damaged');
  const { ownTexts } = await loadStores();
  await ownTexts.removeText('a');
  expect([...mockStorage.values.keys()]).toEqual(['text/ab']);
});
