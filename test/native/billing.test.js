import { EventEmitter } from 'node:events';
import { setImmediate as settle } from 'node:timers/promises';

import { UNLOCK_PRODUCT_ID } from '@/services/BillingService';

const UNLOCK = { productId: UNLOCK_PRODUCT_ID, token: 'token' };
const paid = (changes) => ({ status: 'purchased', ...UNLOCK, finished: false, ...changes });
const never = () => new Promise(() => {});
const unreachable = new Error('unreachable');

// The store's account and the phone's disk outlive a launch.
let account;
let files;

beforeEach(() => {
  account = [];
  files = new Map();
});

function launch() {
  const events = new EventEmitter();
  const listen = (name, listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const store = {
    addListener: listen,
    getPrice: jest.fn(async () => '£9.99'),
    purchase: jest.fn(async () => {
      account = [paid()];
      return paid();
    }),
    getPurchases: jest.fn(async () => account),
    syncAccount: jest.fn(async () => 'synced'),
    finish: jest.fn(async (token) => {
      account = account.map((each) => (each.token === token ? { ...each, finished: true } : each));
    }),
  };
  const disk = {
    read: jest.fn(async (name) => files.get(name) ?? null),
    write: jest.fn(async (name, text) => void files.set(name, text)),
  };

  jest.resetModules();
  jest.doMock('expo', () => ({
    requireNativeModule: (name) => ({ Billing: store, InstallMarker: disk })[name],
  }));
  jest.doMock('expo-crypto', () => require('node:crypto'));
  jest.doMock('react-native', () => ({ AppState: { addEventListener: listen } }));
  const { billing } = require('../../modules/billing');

  const heard = [];
  async function subscribe() {
    billing.onLatePurchase((purchase) => heard.push(purchase));
    await settle();
    return heard;
  }
  async function emit(name, value) {
    events.emit(name, value);
    await settle();
  }
  return { billing, store, disk, events, subscribe, emit };
}

describe('the product', () => {
  test("carries the store's price", async () => {
    const { billing, store } = launch();

    expect(await billing.getProduct()).toEqual({ productId: UNLOCK_PRODUCT_ID, price: '£9.99' });
    expect(store.getPrice).toHaveBeenCalledWith(UNLOCK_PRODUCT_ID);
  });

  test('is unavailable where the store fails', async () => {
    const { billing, store } = launch();
    store.getPrice.mockRejectedValue(unreachable);

    expect(await billing.getProduct()).toBe('unavailable');
  });
});

describe('buying', () => {
  test('gives the token and finishes the purchase', async () => {
    expect(await launch().billing.buy()).toEqual({ status: 'purchased', token: 'token' });
    await settle();
    expect(account).toEqual([paid({ finished: true })]);
  });

  test('does not wait for the store to finish it', async () => {
    const { billing, store } = launch();
    store.finish.mockImplementation(never);

    expect(await billing.buy()).toMatchObject({ status: 'purchased' });
  });

  test.each(['pending', 'cancelled'])('keeps nothing when %s', async (status) => {
    const { billing, store } = launch();
    store.purchase.mockResolvedValue({ status });

    expect(await billing.buy()).toEqual({ status });
    expect(await launch().subscribe()).toEqual([]);
    expect(store.finish).not.toHaveBeenCalled();
  });

  test('is unavailable where the store fails', async () => {
    const { billing, store } = launch();
    store.purchase.mockRejectedValue(unreachable);

    expect(await billing.buy()).toEqual({ status: 'unavailable' });
  });
});

describe('restoring', () => {
  test('asks for no sign-in where the purchase is known, and finishes it', async () => {
    account = [paid()];
    const { billing, store } = launch();

    expect(await billing.restore()).toEqual([UNLOCK_PRODUCT_ID]);
    await settle();
    expect(store.syncAccount).not.toHaveBeenCalled();
    expect(account).toEqual([paid({ finished: true })]);
  });

  test('finds what a sync brought, even one that then failed', async () => {
    const { billing, store } = launch();
    store.syncAccount.mockImplementation(async () => {
      account = [paid({ finished: true })];
      throw unreachable;
    });

    expect(await billing.restore()).toEqual([UNLOCK_PRODUCT_ID]);
  });

  test('finds nothing on an account that owns nothing', async () => {
    expect(await launch().billing.restore()).toEqual([]);
  });

  test('resolves `cancelled` when the sign-in is dismissed', async () => {
    const { billing, store } = launch();
    store.syncAccount.mockResolvedValue('cancelled');

    expect(await billing.restore()).toBe('cancelled');
  });

  test.each(['getPurchases', 'syncAccount'])('is unavailable where %s fails', async (call) => {
    const { billing, store } = launch();
    store[call].mockRejectedValue(unreachable);

    expect(await billing.restore()).toBe('unavailable');
  });
});

describe('a late purchase', () => {
  test.each([
    ['as it arrives', 'onPurchase', paid()],
    ['on return to the app', 'change', 'active'],
  ])('is reported once and finished %s', async (_, event, value) => {
    const app = launch();
    const heard = await app.subscribe();
    account = [paid()];

    await app.emit(event, value);
    expect(heard).toEqual([UNLOCK]);
    expect(account).toEqual([paid({ finished: true })]);

    await app.emit('change', 'active');
    expect(heard).toEqual([UNLOCK]);
  });

  test('waits for a listener that comes after it', async () => {
    const app = launch();
    account = [paid()];
    await app.emit('onPurchase', paid());

    expect(await app.subscribe()).toEqual([UNLOCK]);
  });

  test.each([
    ['before the token is saved', (app) => app.disk.write.mockImplementation(never)],
    ['before the store finishes it', (app) => app.store.finish.mockImplementation(never)],
    ['after the store finishes it', () => {}],
  ])('survives the app dying %s', async (_, freeze) => {
    const dying = launch();
    freeze(dying);
    await dying.billing.buy();
    await settle();

    expect(await launch().subscribe()).toEqual([UNLOCK]);
    expect(account).toEqual([paid({ finished: true })]);
  });

  test.each([
    ['disk', (app) => app.disk.write],
    ['store', (app) => app.store.finish],
  ])('still unlocks when the %s fails, and is finished on return', async (_, failingCall) => {
    account = [paid()];
    const app = launch();
    failingCall(app).mockRejectedValueOnce(unreachable);

    expect(await app.subscribe()).toEqual([UNLOCK]);
    expect(account).toEqual([paid()]);

    await app.emit('change', 'active');
    expect(account).toEqual([paid({ finished: true })]);
  });

  test('is reported from the store without the disk, then from the disk without the store', async () => {
    account = [paid()];
    const first = launch();
    first.disk.read.mockRejectedValue(unreachable);
    expect(await first.subscribe()).toEqual([UNLOCK]);

    const second = launch();
    second.store.getPurchases.mockRejectedValue(unreachable);
    expect(await second.subscribe()).toEqual([UNLOCK]);
  });

  test('is not what a new install merely owns, nor another product', async () => {
    account = [paid({ finished: true }), paid({ productId: 'other', token: 'other' })];

    expect(await launch().subscribe()).toEqual([]);
    expect(files.size).toBe(0);
  });

  test('passes a listener that has left, and reaches the next', async () => {
    account = [paid()];
    const app = launch();
    const gone = jest.fn();
    app.billing.onLatePurchase(gone)();
    await settle();

    expect(gone).not.toHaveBeenCalled();
    expect(app.events.eventNames()).toEqual([]);
    expect(await app.subscribe()).toEqual([UNLOCK]);
  });
});
