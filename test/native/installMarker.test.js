let files;
let native;

function launch() {
  jest.resetModules();
  jest.doMock('expo', () => ({ requireNativeModule: () => native }));
  jest.doMock('expo-crypto', () => require('node:crypto'));
  return require('../../modules/install-marker').installMarker;
}

beforeEach(() => {
  files = new Map();
  native = {
    read: jest.fn(async (name) => files.get(name) ?? null),
    write: jest.fn(async (name, text) => void files.set(name, text)),
  };
});

test('an install keeps its id across launches and a purchase', async () => {
  const id = await launch().getInstallId();
  await launch().savePurchaseToken('token');

  expect(await launch().getInstallId()).toBe(id);
  expect([...files.values()]).toEqual([id, 'token']);
});

test('a new install gets another id', async () => {
  const id = await launch().getInstallId();
  files.clear();

  expect(await launch().getInstallId()).not.toBe(id);
});

test('two callers at first launch get the same id', async () => {
  const marker = launch();
  const [first, second] = await Promise.all([marker.getInstallId(), marker.getInstallId()]);

  expect(second).toBe(first);
  expect(native.write).toHaveBeenCalledTimes(1);
});

test('a failed read makes no new id, and a retry finds the old one', async () => {
  const id = await launch().getInstallId();
  const marker = launch();
  native.read.mockRejectedValueOnce(new Error('unreadable'));

  await expect(marker.getInstallId()).rejects.toThrow('unreadable');
  expect(await marker.getInstallId()).toBe(id);
});

test('nothing that failed to reach the disk passes for saved', async () => {
  native.write.mockRejectedValue(new Error('disk full'));

  await expect(launch().getInstallId()).rejects.toThrow('disk full');
  await expect(launch().savePurchaseToken('token')).rejects.toThrow('disk full');
});
