import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  button,
  calibrate,
  launch,
  measure,
  performAction,
  press,
  pressAfterGuard,
  tap,
  toggleSwitch,
} from '../support/app';
import { mockStorage } from '../support/mockStorage';

const FAILURE_TIMEOUT_MS = 6000;

async function waitUntilMeasured() {
  for (let ms = 0; ms < 5000 && !screen.queryByText('Continue'); ms += 100) await advanceTime(100);
}

async function launchTuning(state) {
  const app = await launch('calibration', state);
  await measure();
  await press('Continue');
  return app;
}

describe('measuring', () => {
  test('shows each reading as it arrives', async () => {
    await launch('calibration', { latencyMs: 42 });
    await press('Measure');
    await advanceTime(1500);
    expect(screen.getAllByLabelText(/: 42 milliseconds/)).toHaveLength(2);
  });

  test('plays no echo before Continue', async () => {
    const app = await launch('calibration');
    await measure();
    expect(app.getOutputConfig()).toBeUndefined();
  });

  test.each([
    [{ earbudAtMicrophone: false }, 'The clicks were not heard'],
    [{ silentInput: 'all' }, 'The microphone is silent'],
  ])('with %j names the cause and saves no profile', async (state, expectedCause) => {
    await launch('calibration', state);
    await press('Measure');
    await advanceTime(FAILURE_TIMEOUT_MS);
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(mockStorage.data('calibration').wired).toBeUndefined();
  });

  test('succeeds on the phone’s microphone after a silent headset', async () => {
    await launch('calibration', { silentInput: 'headset' });
    await press('Measure');
    await advanceTime(FAILURE_TIMEOUT_MS);
    await toggleSwitch('Use the phone’s microphone');
    await measure();
    await pressAfterGuard('Continue', 'Save');
    expect(mockStorage.data('calibration').wired.input).toBe('built-in');
  });

  test('refuses scattered readings', async () => {
    const app = await launch('calibration');
    await press('Measure');
    for (const latencyMs of [60, 100, 140, 180, 220]) {
      await app.set({ latencyMs });
      await advanceTime(670);
    }
    expect(screen.getByText('The readings did not agree')).toBeOnTheScreen();
  });

  test('lengthens the lead-in for an adapter that mutes the first 300 ms', async () => {
    const app = await launch('calibration');
    const { play } = app.services.engine;
    app.services.engine.play = (samples) => play(samples.fill(0, 0, 0.3 * 16000));
    await press('Measure');
    await advanceTime(7000);
    expect(screen.getAllByLabelText(/: 18 milliseconds/)).toHaveLength(5);
  });

  test('falls back from a silent MMAP path, and saves that choice with the profile', async () => {
    await launch('daf', { platform: 'android', silentInput: 'mmap' });
    await press('Calibrate for accuracy', 'Measure');
    await advanceTime(7000);
    await pressAfterGuard('Continue', 'Save');
    expect(mockStorage.data('calibration').wired.allowMmap).toBe(false);
    expect(screen.getByText('Wired · calibrated')).toBeOnTheScreen();
  });

  test.each([
    ['Back', () => press('Back')],
    ['Cancel', () => press('Cancel')],
    ['a change of route', (app) => app.set({ route: 'usb' })],
    ['the background', (app) => app.set({ appLifecycle: 'background' })],
  ])('stops at %s and keeps the old profile', async (_name, interrupt) => {
    const app = await launch('daf');
    await calibrate();
    const oldProfile = mockStorage.data('calibration').wired;
    await app.set({ latencyMs: 60 });
    await pressAfterGuard('Calibration', 'Measure');
    await advanceTime(1000);
    await interrupt(app);
    const play = jest.spyOn(app.services.engine, 'play');
    await advanceTime(4000);
    expect(play).not.toHaveBeenCalled();
    expect(app.phone().engineOpen).toBe(false);
    expect(mockStorage.data('calibration').wired).toEqual(oldProfile);
  });
});

describe('one gesture is one action', () => {
  test('a press that began on Cancel does not act as Continue', async () => {
    const app = await launch('calibration');
    await press('Measure');
    await advanceTime(3000);
    fireEvent(button('Cancel'), 'pressIn');
    await advanceTime(1500);
    await tap(button('Continue'));
    expect(app.phone().engineOpen).toBe(false);
  });

  test('a press just after the fifth reading does not act as Continue', async () => {
    const app = await launch('calibration');
    await press('Measure');
    await waitUntilMeasured();
    await press('Continue');
    expect(app.phone().engineOpen).toBe(false);
  });

  test('a double tap on Measure does not cancel', async () => {
    const app = await launch('calibration');
    await press('Measure', 'Cancel');
    expect(app.phone().engineOpen).toBe(true);
  });

  test('a double tap on Continue does not save', async () => {
    await launchTuning();
    await press('Save');
    expect(mockStorage.data('calibration').wired).toBeUndefined();
  });
});

describe('after Measure has raised the volume', () => {
  async function abandonMeasurement(state) {
    const app = await launch('', state);
    await press(/^DAF\./, 'Calibrate for accuracy', 'Measure', 'Back');
    return app;
  }

  test.each([
    ['Back', async () => {}],
    ['Cancel', () => pressAfterGuard('Cancel')],
    ['a failure', () => advanceTime(FAILURE_TIMEOUT_MS)],
  ])('DAF asks for it to be lowered after %s', async (_name, endMeasurement) => {
    const app = await launch('daf', { earbudAtMicrophone: false });
    await press('Calibrate for accuracy', 'Measure');
    await endMeasurement();
    await press('Back', 'Start');
    expect(screen.getByText('Turn the volume down')).toBeOnTheScreen();
    expect(app.phone().engineOpen).toBe(false);
  });

  test('DAF still asks after a restart', async () => {
    const app = await abandonMeasurement();
    await app.kill();
    await launch('daf');
    await press('Start');
    expect(screen.getByText('Turn the volume down')).toBeOnTheScreen();
  });

  test('DAF asks if the stored flag cannot be read', async () => {
    mockStorage.values.set('calibration', null);
    await launch('daf');
    await press('Start');
    expect(screen.getByText('Turn the volume down')).toBeOnTheScreen();
  });

  test('the tick asks too', async () => {
    await abandonMeasurement({ settings: { tickOn: true } });
    await press('Back', /^Paced speech/, 'Start');
    expect(screen.getByText('Turn the volume down')).toBeOnTheScreen();
  });

  test('cancelling the question starts nothing, and the next Start asks again', async () => {
    const app = await abandonMeasurement();
    await press('Start', 'Cancel', 'Start');
    expect(app.phone().engineOpen).toBe(false);
    expect(screen.getByText('Turn the volume down')).toBeOnTheScreen();
  });

  test('one confirmation is enough', async () => {
    const app = await abandonMeasurement();
    await press('Start', 'Continue');
    await pressAfterGuard('Stop', 'Start');
    expect(app.phone().engineOpen).toBe(true);
  });
});

describe('step 2', () => {
  test('has no delay control', async () => {
    await launchTuning();
    expect(screen.getAllByRole('adjustable')).toEqual([screen.getByLabelText('Level')]);
  });

  test.each([
    ['Increase offset', 54],
    ['Decrease offset', 56],
  ])('"%s" changes the buffer on a slow device too', async (name, expectedBufferMs) => {
    const app = await launchTuning({ latencyMs: 90 });
    await press(name);
    expect(app.getOutputConfig().bufferMs).toBe(expectedBufferMs);
  });

  test('stores Level only on Save', async () => {
    await launchTuning();
    await performAction(screen.getByLabelText('Level'), 'increment');
    expect(mockStorage.data('settings')).toBeUndefined();
    await pressAfterGuard('Save');
    expect(mockStorage.data('settings').dafLevelDb).toBe(1);
  });

  test('lets Level be lowered after feedback, before the sound returns', async () => {
    const app = await launchTuning();
    await app.runInAct(() => app.services.engine.fail('feedback'));
    await performAction(screen.getByLabelText('Level'), 'decrement');
    expect(app.phone().engineOpen).toBe(false);
    await pressAfterGuard('Continue');
    expect(app.getOutputConfig().gainDb).toBe(-1);
  });

  test('leaves no warning after an unplug and a new measurement', async () => {
    const app = await launchTuning();
    await app.set({ route: 'speaker' });
    await app.set({ route: 'wired' });
    await advanceTime(500);
    await measure();
    expect(button('Continue')).toBeOnTheScreen();
    expect(screen.queryByText('The headphones changed')).toBeNull();
  });
});

test('swapping USB headsets discards the measurement', async () => {
  const app = await launch('calibration', { route: 'usb' });
  await measure();
  await app.set({ outputName: 'Another headset' });
  expect(screen.getByText('The headphones changed')).toBeOnTheScreen();
  expect(button('Measure')).toBeOnTheScreen();
});

test('Back after a good measurement says that nothing was saved', async () => {
  await launch('calibration');
  await measure();
  await press('Back');
  expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
});

test('Settings shows each route’s profile', async () => {
  await launch('settings', { route: 'usb' });
  await calibrate();
  expect(button(/Wired: not calibrated\sUSB: 18 ms, offset 0 · 10 Mar 2027/)).toBeOnTheScreen();
});
