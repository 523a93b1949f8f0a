import { mockStorage } from '../support/mockStorage';
import { loadStores } from '../support/stores';
import format1 from './format-1.json';
import format2 from './format-2.json';

function seedStorage(fixture) {
  for (const [key, value] of Object.entries(fixture))
    mockStorage.values.set(key, JSON.stringify(value));
}

const listData = (fixture, pattern) =>
  Object.entries(fixture).flatMap(([key, { data }]) => (pattern.test(key) ? data : []));

function expectWholeFormat1(stores) {
  const { timeToBreathe: _migrated, ...settings } = format1.settings.data;
  expect(stores.settings.getState().value).toMatchObject({
    ...settings,
    pacedSentenceMode: 'rest',
  });
  expect(stores.calibration.getState().value).toMatchObject(format1.calibration.data);
  expect(stores.entitlement.getState().value).toEqual(format1.entitlement.data);
  expect(stores.log.getState().sessions).toEqual(listData(format1, /^(draft|log)\//));
  expect(stores.repairs.getState().unseen).toBe(false);
}

/** Makes the app rewrite each key with its existing value. */
async function rewriteEveryKey() {
  const { settings, calibration, entitlement } = await loadStores();
  for (const record of [settings, calibration, entitlement]) await record.change({});
}

describe('format 1', () => {
  test('opens whole', async () => {
    seedStorage(format1);
    expectWholeFormat1(await loadStores());
  });

  test('becomes format 2 as each key is written', async () => {
    seedStorage(format1);
    await rewriteEveryKey();
    const versions = [...mockStorage.values.values()].map((text) => JSON.parse(text).version);
    expect(versions).toEqual([2, 2, 2, 2]);
  });

  test.each([
    ['a fault', (callIndex, failureIndex) => callIndex === failureIndex],
    ['a kill', (callIndex, failureIndex) => callIndex >= failureIndex],
  ])('opens whole after %s at any read or write of the migration', async (_name, shouldFail) => {
    let callCount = Infinity;
    for (let failureIndex = 0; failureIndex < callCount; failureIndex++) {
      mockStorage.reset();
      seedStorage(format1);
      callCount = 0;
      mockStorage.failsAt = () => shouldFail(callCount++, failureIndex);
      await rewriteEveryKey();
      mockStorage.clearFailures();
      expectWholeFormat1(await loadStores());
    }
  });
});

test('format 2 opens whole', async () => {
  seedStorage(format2);
  const stores = await loadStores();
  for (const key of ['settings', 'calibration', 'entitlement', 'syllables']) {
    expect(stores[key].getState().value).toEqual(format2[key].data);
  }
  expect(stores.log.getState().sessions).toEqual(listData(format2, /^(draft|log)\//));
  expect(stores.ownTexts.getState().texts).toEqual(listData(format2, /^text\//));
  expect(stores.ownTexts.getState().drafts).toEqual(listData(format2, /^text-draft\//));
  expect(stores.repairs.getState().unseen).toBe(false);
});
