import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import { QUESTION_DECKS } from '@/content/catalogue';

import {
  advanceTime,
  button,
  calibrate,
  launch,
  performAction,
  practise,
  press,
  pressAfterGuard,
  toggleSwitch,
} from '../support/app';
import { mockStorage } from '../support/mockStorage';

const expectDelay = (ms) => expect(screen.getByTestId('delay-value')).toHaveTextContent(`${ms}`);
const getQuestion = () => screen.getByTestId('question').props.children;

describe('the delay', () => {
  test('assumes a 20 ms round trip before calibration', async () => {
    const app = await launch('daf');
    await press('Start');
    expect(app.getOutputConfig()).toMatchObject({ bufferMs: 55, gainDb: 0, pitchSemitones: 0 });
  });

  test('subtracts the calibrated round trip from a preset chosen while running', async () => {
    const app = await launch('daf', { latencyMs: 31 });
    await calibrate();
    await press('Start', '150 ms');
    expect(app.getOutputConfig()).toMatchObject({ bufferMs: 119, roundTripMs: 31 });
  });

  test.each([
    [73, 78],
    [248, 250],
  ])('goes from %i to %i on plus', async (dafDelayMs, expectedMs) => {
    await launch('daf', { settings: { dafDelayMs } });
    await press('Increase delay');
    expect(mockStorage.data('settings').dafDelayMs).toBe(expectedMs);
  });

  test('is fixed, with an explanation, on a device slower than the whole range', async () => {
    await launch('daf', { latencyMs: 300 });
    await calibrate();
    expect(screen.getByText(/below 300 ms.*measuring again/)).toBeOnTheScreen();
    expect(button('Increase delay')).toBeDisabled();
  });
});

describe('on a device with a 90 ms round trip', () => {
  async function launchCalibrated() {
    const app = await launch('daf', { latencyMs: 90 });
    await calibrate();
    return app;
  }

  test('no shorter delay can be chosen', async () => {
    await launchCalibrated();
    await press('Decrease delay');
    expectDelay(90);
    expect(screen.getByText('Your device cannot go below 90 ms')).toBeOnTheScreen();
    expect(button('75 ms')).toBeDisabled();
  });

  test('the heard delay is logged', async () => {
    await launchCalibrated();
    await practise(10000);
    expect(mockStorage.log()).toMatchObject([{ delayMs: 90 }]);
  });

  test('the chosen delay is kept for other headphones', async () => {
    const app = await launchCalibrated();
    await app.set({ route: 'usb' });
    expectDelay(75);
  });

  test('other headphones of the same kind keep the profile and show the hint', async () => {
    const app = await launchCalibrated();
    await app.set({ outputName: 'Another adapter' });
    expect(button('Calibrate for accuracy')).toBeOnTheScreen();
    expectDelay(90);
  });

  test('unplugging does not show the hint', async () => {
    const app = await launchCalibrated();
    await app.set({ route: 'speaker' });
    expect(screen.queryByText('Calibrate for accuracy')).toBeNull();
  });

  test('changing the microphone shows the hint', async () => {
    await launchCalibrated();
    await press('Sound');
    await toggleSwitch('Use the phone’s microphone');
    await press('Close');
    expect(button('Calibrate for accuracy')).toBeOnTheScreen();
  });

  test('pitch shift raises the minimum delay by 10 ms', async () => {
    await launchCalibrated();
    await press('Sound', '3 semitones lower', 'Close');
    expectDelay(100);
  });
});

test('Level changes the gain and is stored', async () => {
  const app = await launch('daf');
  await press('Start');
  await performAction(screen.getByLabelText('Level'), 'increment');
  expect(app.getOutputConfig().gainDb).toBe(1);
  expect(mockStorage.data('settings').dafLevelDb).toBe(1);
});

test('a quick swipe on Level’s track is ignored, even after a drag of its thumb', async () => {
  const app = await launch('daf');
  await press('Start');
  fireEvent(screen.getByLabelText('Level'), 'layout', { nativeEvent: { layout: { width: 388 } } });
  await advanceTime();
  const dragLevel = (fromX, toX) =>
    app.runInAct(() =>
      fireGestureHandler(getByGestureTestId('slider-Level'), [
        { state: State.BEGAN, x: fromX },
        { state: State.ACTIVE, x: fromX },
        { x: toX },
        { state: State.END, x: toX },
      ]),
    );
  await dragLevel(134, 164);
  await dragLevel(340, 374);
  expect(app.getOutputConfig().gainDb).toBe(3);
});

describe('pitch shift', () => {
  test('changes behind the Sound sheet without changing the delay', async () => {
    const app = await launch('daf');
    await press('Start', 'Sound', '6 semitones lower');
    expect(app.getOutputConfig()).toMatchObject({ pitchSemitones: -6, bufferMs: 55 });
  });

  test('is logged', async () => {
    await launch('daf', { settings: { dafPitchSemitones: 3 } });
    await practise(10000);
    expect(mockStorage.log()).toMatchObject([{ delayMs: 75, pitchSemitones: 3 }]);
  });
});

describe('Mute echo', () => {
  test('mutes the echo while the session runs on', async () => {
    const app = await launch('daf');
    await press('Start', 'Mute echo');
    await advanceTime(2100);
    expect(app.getOutputConfig().isEchoMuted).toBe(true);
    expect(screen.getByRole('timer')).toHaveTextContent('00:02');
  });

  test('does not carry over to the next session', async () => {
    const app = await launch('daf');
    await press('Start', 'Mute echo');
    await pressAfterGuard('Stop', 'Start');
    expect(app.getOutputConfig().isEchoMuted).toBe(false);
  });
});

describe('questions', () => {
  test('do not repeat until the deck is used up, even across a restart', async () => {
    const questions = [];
    for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
      const app = await launch('daf');
      const nextButton = button('Another question');
      for (let index = 0; index < 15; index++) {
        questions.push(getQuestion());
        await app.runInAct(() => fireEvent.press(nextButton));
      }
      await app.kill();
    }
    expect(questions).toEqual(QUESTION_DECKS[0].questions);
  });

  test('come from the selected deck', async () => {
    await launch('daf');
    await press('Questions: Everyday', 'Interviews');
    expect(getQuestion()).toBe(QUESTION_DECKS[4].questions[0]);
  });

  test('can be turned off', async () => {
    await launch('daf');
    await press('Questions: Everyday', /^No questions/);
    expect(screen.queryByTestId('question')).toBeNull();
  });

  test('stay the same through a rotation', async () => {
    await launch('daf');
    await press('Start');
    fireEvent(screen.getByRole('heading'), 'layout', {
      nativeEvent: { layout: { width: 844, height: 390 } },
    });
    await advanceTime();
    expect(getQuestion()).toBe(QUESTION_DECKS[0].questions[0]);
  });

  test('move on at the next visit after practice', async () => {
    await launch('daf');
    await practise(10000);
    await press('Back', /^DAF\./);
    expect(getQuestion()).toBe(QUESTION_DECKS[0].questions[1]);
  });
});

describe('a silent input', () => {
  test('is reported until sound returns', async () => {
    const app = await launch('daf', { silentInput: 'all' });
    await press('Start');
    await advanceTime(3500);
    expect(screen.getByText(/Another app may be using it/)).toBeOnTheScreen();
    await app.set({ silentInput: 'none' });
    await advanceTime(100);
    expect(screen.queryByText(/Another app may be using it/)).toBeNull();
  });

  test('from a headset is fixed by the offered microphone, in the same session', async () => {
    await launch('daf', { silentInput: 'headset' });
    await press('Start');
    await advanceTime(4000);
    await press('Use the phone’s microphone');
    await advanceTime(4100);
    expect(screen.queryByText('The microphone is silent')).toBeNull();
    expect(screen.getByRole('timer')).toHaveTextContent('00:08');
  });

  test('on the MMAP path is reopened without MMAP, and that choice is stored', async () => {
    await launch('daf', { platform: 'android', silentInput: 'mmap' });
    await press('Start');
    await advanceTime(5000);
    expect(screen.queryByText('The microphone is silent')).toBeNull();
    expect(mockStorage.data('calibration').allowMmapByOutput).toEqual({ wired: false });
  });

  test('on both paths returns to MMAP and stores no choice', async () => {
    const app = await launch('daf', { platform: 'android', silentInput: 'all' });
    const open = jest.spyOn(app.services.engine, 'open');
    await press('Start');
    await advanceTime(6000);
    expect(open.mock.calls.map(([{ allowMmap }]) => allowMmap)).toEqual([true, false, true]);
    expect(mockStorage.values.has('calibration')).toBe(false);
  });
});

test('a feedback cut-off is explained until the next start', async () => {
  const app = await launch('daf');
  await press('Start');
  await app.runInAct(() => app.services.engine.fail('feedback'));
  expect(screen.getByText('Stopped because of feedback')).toBeOnTheScreen();
  await pressAfterGuard('Start');
  expect(screen.queryByText('Stopped because of feedback')).toBeNull();
});

test('an engine that never opens gives an error within five seconds', async () => {
  const app = await launch('daf');
  app.services.engine.open = () => new Promise(() => {});
  await press('Start');
  await advanceTime(5000);
  expect(screen.getByText('The audio is not responding')).toBeOnTheScreen();
  expect(button('Start')).not.toBeBusy();
});

test('leaving while the engine is still opening leaves it closed', async () => {
  const app = await launch('daf');
  fireEvent.press(button('Start'));
  await press('Back');
  await advanceTime(11000);
  expect(app.phone().engineOpen).toBe(false);
  expect([...mockStorage.values.keys()]).toEqual([]);
});

test('with only Bluetooth, the DAF card says what it needs', async () => {
  await launch('', { route: 'bluetooth' });
  expect(button('DAF. Needs wired headphones')).toBeOnTheScreen();
});

test('with only Bluetooth, the banner leads to paced speech', async () => {
  await launch('daf', { route: 'bluetooth' });
  await press('Try paced speech instead');
  expect(screen.getByRole('heading', { name: 'Paced speech' })).toBeOnTheScreen();
});
