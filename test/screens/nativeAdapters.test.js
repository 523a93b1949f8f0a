import { screen } from '@testing-library/react-native';

import { advanceTime, button, openTab, practise, press } from '../support/app';
import { PAID_PURCHASE } from '../support/fakeNativeModules';
import { mockStorage } from '../support/mockStorage';
import {
  answerSystemDialog,
  createDevice,
  emitNativeEvent,
  launchOnDevice,
  relaunchOnDevice,
} from '../support/nativeApp';

const MICROPHONE_OFF = 'Microphone access is off';
const UNREACHABLE = 'Store not reachable, try later';
const SESSION_MS = 11000;

const isUnlocked = () => mockStorage.data('entitlement')?.unlocked === true;

async function launchOnNewDevice(path, state) {
  const device = createDevice(state);
  await launchOnDevice(device, path);
  return device;
}

describe('the microphone permission', () => {
  async function startDafAndAnswer(response, platform = 'android') {
    const device = await launchOnNewDevice('daf', { platform, permission: 'undetermined' });
    await press('Start');
    await answerSystemDialog(device, response);
    return device;
  }

  test.each(['android', 'ios'])('a grant on %s starts DAF', async (platform) => {
    const device = await startDafAndAnswer('granted', platform);

    expect(button('Stop')).toBeOnTheScreen();
    expect(device.streamId).not.toBeNull();
  });

  test('a dismissed Android dialog is shown again by "Ask again"', async () => {
    const device = await startDafAndAnswer('dismissed');
    await press('Ask again');
    await answerSystemDialog(device, 'granted');

    expect(screen.queryByText(MICROPHONE_OFF)).toBeNull();
  });

  test('a dismissed Android dialog is shown again by Start in the next launch', async () => {
    const device = await startDafAndAnswer('dismissed');
    await relaunchOnDevice(device, 'daf');
    await press('Start');
    await answerSystemDialog(device, 'granted');

    expect(button('Stop')).toBeOnTheScreen();
  });

  test('a permission blocked on Android leads to the system settings', async () => {
    const device = await launchOnNewDevice('daf', { permission: 'blocked' });
    await press('Start', 'Open settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
    expect(device.streamId).toBeNull();
  });

  test('a permission blocked on iOS offers only the system settings', async () => {
    await launchOnNewDevice('daf', { platform: 'ios', permission: 'blocked' });

    expect(button('Open settings')).toBeOnTheScreen();
    expect(screen.queryByText('Ask again')).toBeNull();
  });
});

describe('vibration', () => {
  test.each([
    ['android', { usage: 'media', durationMs: 40, amplitude: 255 }],
    ['ios', { style: 'heavy' }],
  ])('each beat at 120 SPM on %s vibrates with %j', async (platform, expected) => {
    const device = await launchOnNewDevice('paced', { platform });
    await press('Start');
    await advanceTime(100);
    device.vibrations = [];
    await advanceTime(3000);

    expect(device.vibrations).toEqual(Array(6).fill(expected));
  });

  test('a device with no vibrator shows no vibration switch', async () => {
    await launchOnNewDevice('settings', { hasVibrator: false });

    expect(button(/^Calibration/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: /vibrat/i })).toBeNull();
  });
});

describe('a route change', () => {
  async function changeOutput(device, output) {
    device.route = { ...device.route, output };
    await emitNativeEvent(device, 'onRoute', device.route);
  }

  test('to Bluetooth disables Start', async () => {
    const device = await launchOnNewDevice('daf');
    await changeOutput(device, 'bluetooth');

    expect(button('Start')).toBeDisabled();
  });

  test('to USB headphones enables Start and opens no stream', async () => {
    const route = { output: 'speaker', input: 'built-in', outputName: 'Speaker' };
    const device = await launchOnNewDevice('daf', { route });
    await changeOutput(device, 'usb');

    expect(button('Start')).toBeEnabled();
    expect(device.streamId).toBeNull();
  });

  test('to the speaker, reported as both a fault and a route, saves one session', async () => {
    const device = await launchOnNewDevice('daf');
    await press('Start');
    await advanceTime(SESSION_MS);
    await emitNativeEvent(device, 'onEngineFault', { streamId: device.streamId, fault: 'route' });
    await changeOutput(device, 'speaker');

    expect(mockStorage.log()).toMatchObject([{ tool: 'daf' }]);
  });
});

describe('a purchase', () => {
  async function buyAndAnswer(response) {
    const device = await launchOnNewDevice('unlock');
    await press('Buy for £9.99');
    await answerSystemDialog(device, response);
    return device;
  }

  test('that succeeds unlocks the app and is finished with the store', async () => {
    const device = await buyAndAnswer('purchased');

    expect(isUnlocked()).toBe(true);
    expect(device.purchases).toMatchObject([{ finished: true }]);
  });

  test('that is cancelled shows no message', async () => {
    await buyAndAnswer('cancelled');

    expect(button('Buy for £9.99')).not.toBeBusy();
    expect(screen.queryByText(UNREACHABLE)).toBeNull();
    expect(isUnlocked()).toBe(false);
  });

  test('that is pending unlocks when the approval arrives', async () => {
    const device = await buyAndAnswer('pending');
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    await emitNativeEvent(device, 'onPurchase', PAID_PURCHASE);

    expect(isUnlocked()).toBe(true);
  });

  test('that is approved while the app is closed unlocks at the next launch', async () => {
    const device = await buyAndAnswer('pending');
    device.purchases = [PAID_PURCHASE];
    await relaunchOnDevice(device);

    expect(screen.getByText('Everything is unlocked')).toBeOnTheScreen();
  });

  test.each(['Buy for £9.99', 'Restore'])('reports an unreachable store for %s', async (name) => {
    const device = await launchOnNewDevice('unlock');
    device.isOnline = false;
    await press(name);

    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
  });

  test("shows no message when Restore's sign-in is cancelled", async () => {
    const device = await launchOnNewDevice('unlock', { platform: 'ios' });
    await press('Restore');
    await answerSystemDialog(device, 'cancelled');

    expect(button('Restore')).not.toBeBusy();
    expect(screen.queryByText(/Store not reachable|Nothing to restore/)).toBeNull();
  });
});

describe('a saved session', () => {
  test('is published to the widget', async () => {
    const device = await launchOnNewDevice('paced');
    await practise(SESSION_MS);

    expect(device.widgetSnapshot).toEqual({
      streakDays: 1,
      todayMinutes: 0,
      lastPracticeDate: '2027-03-10',
      updatedAt: expect.any(String),
    });
  });

  test('takes its date from a time zone that changed after launch', async () => {
    jest.setSystemTime(new Date('2027-03-10T15:00:00Z'));
    const device = await launchOnNewDevice('paced', { utcOffsetMinutes: 0 });
    device.utcOffsetMinutes = 13 * 60;
    await practise(SESSION_MS);

    expect(mockStorage.log()).toMatchObject([{ localDate: '2027-03-11' }]);
  });
});

describe('a backup restored onto another device', () => {
  /** The database and the store account carry over. The marker files do not. */
  async function restoreBackup(previousDevice) {
    await relaunchOnDevice(createDevice({ purchases: previousDevice.purchases }), 'settings');
  }

  test('contains the log', async () => {
    const previousDevice = await launchOnNewDevice('paced');
    await practise(SESSION_MS);
    await restoreBackup(previousDevice);
    await openTab('Log');

    expect(screen.getAllByTestId('log-entry')).toHaveLength(1);
  });

  test('is locked until Restore is pressed', async () => {
    const previousDevice = await launchOnNewDevice('settings', { purchases: [PAID_PURCHASE] });
    expect(screen.getByText('Unlocked')).toBeOnTheScreen();

    await restoreBackup(previousDevice);
    expect(screen.queryByText('Unlocked')).toBeNull();

    await press('Restore');
    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  });
});
