import { screen } from '@testing-library/react-native';

import { button, calibrate, launch, openTab, press, tap, advanceTime } from '../support/app';
import { mockStorage } from '../support/mockStorage';
import { sessionOn } from '../support/sessions';

const UNREACHABLE = 'Store not reachable, try later';
const isUnlocked = () => mockStorage.data('entitlement')?.unlocked === true;

async function launchAndPress(name, state, path = 'unlock') {
  const app = await launch(path, state);
  await advanceTime(500);
  await press(name);
  await advanceTime(500);
  return app;
}

test('a purchase goes on to the item that was tapped, and its token is kept apart', async () => {
  const app = await launch('onset');
  await tap(screen.getByTestId('exercise-4'));
  await advanceTime(500);
  expect(screen.getByText('Needs wired or USB headphones')).toBeOnTheScreen();
  await press('Buy for £9.99');
  await advanceTime(500);
  expect(screen.getByText(/^Exercise 4/)).toBeOnTheScreen();
  expect(app.phone().purchaseToken).toBe('test-purchase-token');
  expect([...mockStorage.values.values()].join()).not.toContain('test-purchase-token');
});

test('a link to a locked text opens Unlock, then the text', async () => {
  await launchAndPress(/^Buy/, {}, 'read/table-for-saturday');
  expect(screen.getByRole('heading', { name: 'A table for Saturday' })).toBeOnTheScreen();
});

test('a pending purchase disables nothing, and unlocks when approved', async () => {
  const app = await launchAndPress(/^Buy/, { storeScript: 'pending' });
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  expect(button(/^Buy/)).toBeEnabled();
  expect(isUnlocked()).toBe(false);
  await press('Close');
  await app.runInAct(app.services.billing.approve);
  expect(isUnlocked()).toBe(true);
});

describe('"Waiting for approval" is still shown', () => {
  test('after a Restore that finds nothing', async () => {
    await launchAndPress(/^Buy/, { storeScript: 'pending' });
    await press('Restore');
    await advanceTime(500);
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('when Unlock is opened again', async () => {
    const app = await launchAndPress(/^Buy/, { storeScript: 'pending' });
    await press('Close');
    await app.follow('andante://unlock');
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });
});

test('a pending result that arrives after the timeout replaces "Store not reachable"', async () => {
  const app = await launch('unlock', { storeScript: 'pending' });
  await advanceTime(500);
  await app.set({ storeDelayMs: 12000 });
  await press(/^Buy/);
  await advanceTime(12500);
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
});

test('a payment just before a kill unlocks at the next launch, and is greeted once', async () => {
  const app = await launch('', { purchaseToken: 'paid' });
  expect(screen.getByText('Everything is unlocked')).toBeOnTheScreen();
  await app.kill();
  await launch('', { purchaseToken: 'paid' });
  expect(screen.queryByText('Everything is unlocked')).toBeNull();
  expect(isUnlocked()).toBe(true);
});

test('a cancelled purchase changes nothing', async () => {
  await launchAndPress(/^Buy/, { storeScript: 'cancelled' });
  expect(button(/^Buy/)).toBeEnabled();
  expect(screen.queryByText(UNREACHABLE)).toBeNull();
  expect(mockStorage.values.size).toBe(0);
});

test('with no price there is no Buy, but Retry and Restore', async () => {
  const app = await launchAndPress('Restore', { storeScript: 'unavailable' });
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
  expect(button('Buy')).toBeDisabled();
  await app.set({ storeScript: 'purchased' });
  await press('Retry');
  await advanceTime(500);
  expect(button('Buy for £9.99')).toBeEnabled();
  expect(screen.queryByText(UNREACHABLE)).toBeNull();
});

test('a price request times out after 10 s', async () => {
  await launch('unlock', { storeDelayMs: 60000 });
  await advanceTime(10000);
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
});

test.each([/^Buy/, 'Restore'])(
  'a slow %s times out, and its late success unlocks',
  async (name) => {
    await launchAndPress(name, { storeScript: 'slow', ownsUnlock: name === 'Restore' });
    await advanceTime(9000);
    expect(screen.queryByText(UNREACHABLE)).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
    await advanceTime(5000);
    expect(isUnlocked()).toBe(true);
    expect(screen.queryByText('Unlock everything')).toBeNull();
  },
);

test('the timeout does not run under the store’s own sheet', async () => {
  const app = await launchAndPress(/^Buy/, { storeScript: 'slow' });
  await app.set({ appLifecycle: 'background' });
  await advanceTime(12000);
  await app.set({ appLifecycle: 'active' });
  await advanceTime(1000);
  expect(button(/^Buy/)).toBeBusy();
  expect(screen.queryByText(UNREACHABLE)).toBeNull();
});

test('the timeout is 60 s after the store’s sheet closes, whatever elapsed before it', async () => {
  const app = await launch('unlock');
  await advanceTime(500);
  await app.set({ storeDelayMs: 120000 });
  await press(/^Buy/);
  await advanceTime(6000);
  await app.set({ appLifecycle: 'inactive' });
  await app.set({ appLifecycle: 'active' });
  await advanceTime(59000);
  expect(screen.queryByText(UNREACHABLE)).toBeNull();
  await advanceTime(1000);
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
});

test('buying what is already owned is a success, even if the token cannot be kept', async () => {
  const app = await launch('unlock', { ownsUnlock: true, storeScript: 'cancelled' });
  app.services.installMarker.savePurchaseToken = () => Promise.reject(new Error('Full'));
  await advanceTime(500);
  expect(isUnlocked()).toBe(false);
  await press(/^Buy/);
  await advanceTime(500);
  expect(isUnlocked()).toBe(true);
});

test('a Restore that finds nothing says so', async () => {
  await launchAndPress('Restore', {}, 'settings');
  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('the unlock holds while the store is unreachable', async () => {
  await launch('read/table-for-saturday', { unlocked: true, storeScript: 'unavailable' });
  expect(button('Start')).toBeEnabled();
});

test('a backup brings the log and settings, and neither unlock nor calibration', async () => {
  const old = await launch('settings', { unlocked: true, log: [sessionOn('2027-03-10')] });
  await press('60 seconds');
  await calibrate();
  await old.kill();

  await launch('settings', { installId: 'another-phone' });
  expect(button('60 seconds')).toBeSelected();
  expect(button(/Wired: not calibrated/)).toBeOnTheScreen();
  expect(button(/^Unlock everything/)).toBeOnTheScreen();
  await openTab('Log');
  expect(screen.getAllByTestId('log-entry')).toHaveLength(1);
});

test('a purchased exercise opens the microphone only after the store sheet closes', async () => {
  const app = await launch('onset');
  await tap(screen.getByTestId('exercise-4'));
  await advanceTime(500);
  await press(/^Buy/);
  await app.set({ appLifecycle: 'background' });
  await advanceTime(500);
  await advanceTime(500);
  expect(app.phone().engineOpen).toBe(false);
  await app.set({ appLifecycle: 'active' });
  expect(screen.getByText('Listening')).toBeOnTheScreen();
});
