import { fireEvent, screen } from '@testing-library/react-native';

import { button, launch, openTab, practise, press, advanceTime } from '../support/app';
import { mockStorage } from '../support/mockStorage';

const { isAwake } = jest.requireMock('expo-keep-awake');

const ENDINGS = {
  Stop: () => press('Stop'),
  Back: () => press('Back'),
  'a widget tap': (app) => app.follow('andante://home'),
  'an unplug': (app) => app.set({ route: 'speaker' }),
  'a phone call': (app) => app.runInAct(() => app.services.engine.fail('interrupted')),
  'the background': (app) => app.set({ appLifecycle: 'background' }),
  'several at once': (app) => app.set({ route: 'bluetooth', appLifecycle: 'background' }),
};

test.each(Object.keys(ENDINGS))('%s saves one session, and nothing restarts', async (ending) => {
  const app = await launch('daf');
  await press('Start');
  await advanceTime(11000);
  expect(isAwake()).toBe(true);
  await ENDINGS[ending](app);
  await app.set({ route: 'wired', appLifecycle: 'active' });
  await advanceTime(1000);
  expect(mockStorage.log()).toMatchObject([{ durationSec: 11 }]);
  expect(screen.getByText('Saved 11 sec')).toBeOnTheScreen();
  expect([app.phone().engineOpen, isAwake()]).toEqual([false, false]);
});

test('a widget tap goes back to the one Home', async () => {
  const app = await launch('settings');
  await press(/^Calibration/);
  await app.follow('andante://home');
  expect(button('Home')).toBeSelected();
  expect(screen.getAllByLabelText('Home', { includeHiddenElements: true })).toHaveLength(1);
});

test('the toast of a background save waits for the return', async () => {
  const app = await launch('paced');
  await press('Start');
  await advanceTime(61000);
  await app.set({ appLifecycle: 'background' });
  await advanceTime(20000);
  await app.set({ appLifecycle: 'active' });
  expect(screen.getByText('Saved 1 min')).toBeOnTheScreen();
});

test('a system sheet, a rotation and a clock change interrupt nothing', async () => {
  const app = await launch('daf');
  await press('Start');
  await app.set({ appLifecycle: 'inactive' });
  await advanceTime(6000);
  const layout = { width: 1180, height: 820 };
  fireEvent(screen.getByRole('heading'), 'layout', { nativeEvent: { layout } });
  jest.setSystemTime(new Date('2027-03-11T02:00:00'));
  await advanceTime(6000);
  await press('Stop');
  expect(mockStorage.log()).toMatchObject([{ durationSec: 12, localDate: '2027-03-10' }]);
});

test('after a kill, the next launch saves the draft once', async () => {
  const first = await launch('paced');
  await press('Start');
  await advanceTime(25000);
  await first.kill();
  const second = await launch();
  expect(screen.getByText('Saved 20 sec from last time')).toBeOnTheScreen();
  await second.kill();
  await launch();
  expect(mockStorage.log()).toMatchObject([{ tool: 'paced', durationSec: 20 }]);
  expect(screen.queryByText(/^Saved/)).toBeNull();
});

test('a failed write never says Saved, and Retry stores the session', async () => {
  await launch('paced');
  mockStorage.failsAt = (operation) => operation === 'write';
  await practise(11000);
  expect(screen.queryByText(/^Saved/)).toBeNull();
  expect(screen.getByText('This session could not be stored yet')).toBeOnTheScreen();
  await advanceTime(11000);
  mockStorage.clearFailures();
  await press('Back', 'Retry');
  expect(mockStorage.log()).toHaveLength(1);
  expect(screen.queryByText('Retry')).toBeNull();
});

test('the minimum length follows Settings', async () => {
  await launch('settings');
  await press('5 seconds');
  await openTab('Home');
  await press(/^Paced speech/);
  await practise(5000);
  expect(mockStorage.log()).toMatchObject([{ durationSec: 5 }]);
});

test('practice starts once Android’s permission dialog has gone', async () => {
  const app = await launch('daf', { permission: 'undetermined' });
  let answer;
  app.services.microphone.request = () => new Promise((resolve) => (answer = resolve));
  await press('Start');
  await app.set({ appLifecycle: 'background', permission: 'granted' });
  await app.runInAct(() => answer('granted'));
  expect(app.phone().engineOpen).toBe(false);
  await app.set({ appLifecycle: 'active' });
  expect(button('Stop')).toBeEnabled();
});

test.each([
  ['daf', 'Start'],
  ['calibration', 'Measure'],
  ['onset/soft-breath', 'Start'],
])('%s explains a refused microphone, and reads the permission again', async (path, action) => {
  const app = await launch(path, { permission: 'denied' });
  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(button(action)).toBeDisabled();
  await press('Open settings');
  expect(button(action)).toBeEnabled();
  expect(app.phone().engineOpen).toBe(false);
});

test('after Android’s permission dialog is dismissed, the app can ask again', async () => {
  const app = await launch('daf', { platform: 'android', permission: 'denied' });
  app.services.microphone.request = async () => 'granted';
  await press('Ask again');
  expect(button('Start')).toBeEnabled();
});

test.each([
  ['the background', 'Stopped when you left the app'],
  ['a phone call', 'Stopped by a call or another app'],
  ['an unplug', 'Stopped when the headphones changed'],
])('the toast says that %s ended the session', async (ending, expectedReason) => {
  const app = await launch('daf');
  await press('Start');
  await advanceTime(11000);
  await ENDINGS[ending](app);
  await app.set({ appLifecycle: 'active' });
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('a session after a change of time zone is dated in the new zone', async () => {
  jest.setSystemTime(new Date('2027-03-10T15:00:00Z'));
  const app = await launch('paced', { utcOffsetMinutes: 0 });
  await app.set({ utcOffsetMinutes: 11 * 60 });
  await practise(10000);
  expect(mockStorage.log()).toMatchObject([{ localDate: '2027-03-11', utcOffsetMinutes: 660 }]);
});

describe.each(['daf', 'paced'])('a double tap in %s', (path) => {
  test('on Start leaves the session running', async () => {
    await launch(path);
    await press('Start');
    await advanceTime(200);
    await press('Stop');
    expect(button('Stop')).toBeOnTheScreen();
  });

  test('on Stop starts no new session', async () => {
    await launch(path);
    await practise(1000);
    await advanceTime(200);
    await press('Start');
    expect(button('Start')).toBeOnTheScreen();
  });
});

test('buttons keep their haptic with the beat’s vibration off', async () => {
  const app = await launch('paced', { settings: { vibrationOn: false } });
  const pulse = jest.spyOn(app.services.vibration, 'pulse');
  await press('Start');
  expect(pulse.mock.calls).toEqual([['touch']]);
});

test('a tap on the "Saved" toast dismisses it', async () => {
  await launch('paced');
  await practise(10000);
  fireEvent.press(screen.getByText('Saved 10 sec'));
  expect(screen.queryByText('Add a note')).toBeNull();
});
