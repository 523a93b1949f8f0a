import { fireEvent, screen } from '@testing-library/react-native';

import { encode } from '@/lib/storedText';

import { button, calibrate, launch, measure, practise, press, advanceTime } from '../support/app';
import { mockStorage } from '../support/mockStorage';

const expectDelay = (ms) => expect(screen.getByTestId('delay-value')).toHaveTextContent(`${ms}`);

describe('DAF', () => {
  test('adds the chosen delay less the device’s own, and follows the controls', async () => {
    const app = await launch('daf', { latencyMs: 31 });
    const setEcho = jest.spyOn(app.services.engine, 'setEcho');
    await press('Start');
    expect(setEcho).toHaveBeenLastCalledWith({ bufferMs: 55, gainDb: 0 });
    await press('Stop');
    await calibrate();
    await press('Start', '150 ms');
    const nativeEvent = { actionName: 'increment' };
    fireEvent(screen.getByRole('adjustable', { name: 'Level' }), 'accessibilityAction', {
      nativeEvent,
    });
    await advanceTime();
    expect(setEcho).toHaveBeenLastCalledWith({ bufferMs: 119, gainDb: 1 });
    expect(mockStorage.data('settings')).toMatchObject({ dafDelayMs: 150, dafLevelDb: 1 });
  });

  test.each([
    [73, 78],
    [248, 250],
  ])('plus takes %i to %i', async (from, to) => {
    mockStorage.values.set('settings', encode({ dafDelayMs: from }));
    await launch('daf');
    await press('Increase delay');
    expectDelay(to);
  });

  test('a slow device sets a floor, logs it, and keeps the choice for other headphones', async () => {
    const app = await launch('daf', { latencyMs: 90 });
    await calibrate();
    await press('Decrease delay');
    expectDelay(90);
    expect(screen.getByText('Your device cannot go below 90 ms')).toBeOnTheScreen();
    expect(button('75 ms')).toBeDisabled();
    await press('Start');
    await advanceTime(10000);
    await app.set({ route: 'usb' });
    expect(mockStorage.log()).toMatchObject([{ delayMs: 90 }]);
    expectDelay(75);
  });

  test('a device slower than the whole range fixes the delay and says why', async () => {
    await launch('daf', { latencyMs: 300 });
    await calibrate();
    expect(screen.getByText(/below 300 ms.*measuring again/)).toBeOnTheScreen();
    expect(button('Increase delay')).toBeDisabled();
    await practise(10000);
    expect(mockStorage.log()).toMatchObject([{ delayMs: 300 }]);
  });

  test('other headphones of the same kind keep the profile, and the hint comes back', async () => {
    const app = await launch('daf', { latencyMs: 90 });
    await calibrate();
    await app.set({ outputName: 'Another adapter' });
    await advanceTime(2000);
    expect(button('Calibrate for accuracy')).toBeOnTheScreen();
    expectDelay(90);
  });

  test('a feedback cut-off is explained until the next start', async () => {
    const app = await launch('daf');
    await press('Start');
    await app.runInAct(() => app.services.engine.fail('feedback'));
    expect(screen.getByText('Stopped because of feedback')).toBeOnTheScreen();
    await press('Start');
    expect(screen.queryByText('Stopped because of feedback')).toBeNull();
  });

  test('long exact silence says that another app has the microphone', async () => {
    const app = await launch('daf', { microphoneTaken: true });
    await press('Start');
    await advanceTime(3500);
    expect(screen.getByText(/Another app may be using it/)).toBeOnTheScreen();
    await app.set({ microphoneTaken: false });
    await advanceTime(100);
    expect(screen.queryByText(/Another app may be using it/)).toBeNull();
  });

  test('leaving while the engine is still opening leaves it closed', async () => {
    const app = await launch('daf');
    fireEvent.press(button('Start'));
    await press('Back');
    await advanceTime(11000);
    expect(app.phone().engineOpen).toBe(false);
    expect([...mockStorage.values.keys()]).toEqual([]);
  });
});

describe('calibration', () => {
  test('shows readings as they arrive, and stays silent until Continue', async () => {
    const app = await launch('calibration', { latencyMs: 42 });
    const setEcho = jest.spyOn(app.services.engine, 'setEcho');
    await press('Measure');
    await advanceTime(1300);
    expect(screen.getAllByLabelText(/: 42 milliseconds/)).toHaveLength(2);
    await advanceTime(2000);
    expect(screen.getAllByLabelText(/: 42 milliseconds/)).toHaveLength(5);
    expect(setEcho).not.toHaveBeenCalled();
    await press('Continue', 'Increase offset');
    expect(setEcho).toHaveBeenLastCalledWith({ bufferMs: 32, gainDb: 0 });
  });

  test.each([
    [{ earbudAtMicrophone: false }, 'The clicks were not heard'],
    [{ microphoneTaken: true }, 'The microphone is silent'],
  ])('names the cause of %j and offers another try', async (state, cause) => {
    const app = await launch('calibration', state);
    await measure();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(mockStorage.values.has('calibration')).toBe(false);
    await app.set({ earbudAtMicrophone: true, microphoneTaken: false });
    await measure();
    expect(button('Continue')).toBeEnabled();
  });

  test('refuses scattered readings', async () => {
    const app = await launch('calibration');
    await press('Measure');
    for (const latencyMs of [60, 100, 140, 180, 220]) {
      await app.set({ latencyMs });
      await advanceTime(570);
    }
    expect(screen.getByText('The readings did not agree')).toBeOnTheScreen();
  });

  test.each([
    ['Back', () => press('Back')],
    ['Cancel', () => press('Cancel')],
    ['a change of route', (app) => app.set({ route: 'usb' })],
    ['the background', (app) => app.set({ appLifecycle: 'background' })],
  ])('%s midway stops the clicks and keeps the old profile', async (_name, interrupt) => {
    const app = await launch('daf');
    await calibrate();
    const before = mockStorage.values.get('calibration');
    await app.set({ latencyMs: 60 });
    await press('Calibration', 'Measure');
    await advanceTime(1000);
    await interrupt(app);
    const play = jest.spyOn(app.services.engine, 'play');
    await advanceTime(4000);
    expect(play).not.toHaveBeenCalled();
    expect(app.phone().engineOpen).toBe(false);
    expect(screen.queryByText('Continue')).toBeNull();
    expect(mockStorage.values.get('calibration')).toBe(before);
  });

  test('a measurement cannot be saved for other headphones', async () => {
    const app = await launch('calibration');
    await measure();
    await press('Continue');
    await app.set({ route: 'usb' });
    expect(button('Measure')).toBeEnabled();
    expect(screen.getAllByText('The headphones changed')).toHaveLength(1);
  });

  test('Settings shows each route’s profile', async () => {
    await launch('settings', { route: 'usb' });
    await calibrate();
    expect(button(/Wired: not calibrated\sUSB: 18 ms, offset 0 · 10 Mar 2027/)).toBeOnTheScreen();
  });
});
