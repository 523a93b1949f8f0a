import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  button,
  launch,
  openTab,
  practise,
  press,
  pressAfterGuard,
  toggleSwitch,
} from '../support/app';
import { mockStorage } from '../support/mockStorage';

const queryHighlight = () => screen.queryByTestId('active-syllable');
const getIntervals = (times) => times.slice(1).map((time, index) => time - times[index]);

/** The highlighted syllable at each beat at 120 SPM, with "-" where there is none. */
async function recordBeats(beatCount) {
  const syllables = [];
  for (let index = 0; index < beatCount; index++) {
    syllables.push(queryHighlight()?.findByType('Text').props.children ?? '-');
    await advanceTime(500);
  }
  return syllables.join(' ');
}

async function tapCircle(...intervalsMs) {
  for (const intervalMs of intervalsMs) {
    await advanceTime(intervalMs);
    fireEvent(screen.getByTestId('beat-circle'), 'pressIn');
  }
  await advanceTime();
}

test('needs no microphone or headphones, and vibrates once a beat while running', async () => {
  const app = await launch('paced', { permission: 'denied', route: 'speaker' });
  await practise(2200);
  await advanceTime(2000);
  expect(getIntervals(app.phone().vibrations)).toEqual([500, 500, 500, 500]);
});

test('a new rate applies from the next beat, and is the one saved', async () => {
  const app = await launch('paced');
  await press('Start');
  await advanceTime(700);
  await press('Increase rate');
  await advanceTime(10000);
  await press('Stop');
  expect(getIntervals(app.phone().vibrations).slice(0, 4)).toEqual([500, 500, 480, 480]);
  expect(mockStorage.log()).toMatchObject([{ rateSpm: 125, setId: 'one-beat-words' }]);
});

test('after a pause, the same syllable gets a whole beat', async () => {
  await launch('paced');
  await press('Start');
  await advanceTime(900);
  await press('Pause');
  await pressAfterGuard('Resume');
  await advanceTime(499);
  expect(queryHighlight()).toHaveTextContent('have');
});

test.each([/^Exercise:/, 'About Paced speech', 'Options'])(
  'the sheet behind %s pauses the session until Resume',
  async (opener) => {
    await launch('paced');
    await press('Start');
    await advanceTime(10000);
    await press(opener);
    await advanceTime(3000);
    await press('Close');
    await advanceTime(3000);
    await press('Stop');
    expect(mockStorage.log()).toMatchObject([{ durationSec: 10 }]);
  },
);

describe('the vibration switch', () => {
  test('stops the beat’s vibration', async () => {
    const app = await launch('paced');
    await toggleSwitch('Vibrate on each beat');
    await practise(2000);
    expect(app.phone().vibrations).toHaveLength(0);
  });

  test('gives a sample when turned on', async () => {
    const app = await launch('paced', { settings: { vibrationOn: false } });
    await toggleSwitch('Vibrate on each beat');
    expect(app.phone().vibrations).toHaveLength(1);
  });

  test('is the same setting as the one in Settings', async () => {
    await launch('paced');
    await toggleSwitch('Vibrate on each beat');
    await press('Back');
    await openTab('Settings');
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('is absent on a device that cannot vibrate', async () => {
    await launch('paced', { hasVibrator: false });
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('after each sentence', () => {
  test.each([
    ['Go on', 'I have time. Come on in. That sounds good.'],
    ['Time to breathe', '- - - I have time. - - Come'],
    ['Wait for me', 'I have time. - - - - - -'],
    ['Repeat', 'I have time. - - I have time. -'],
  ])('"%s" paces "%s"', async (mode, expectedBeats) => {
    await launch('paced');
    await press('Options', new RegExp(`^${mode}`), 'Close', 'Start');
    expect(await recordBeats(9)).toBe(expectedBeats);
  });

  test('Ready starts the waiting sentence', async () => {
    await launch('paced', { settings: { pacedSentenceMode: 'wait' } });
    await press('Start');
    await advanceTime(5000);
    await press('Ready');
    expect(await recordBeats(4)).toBe('Come on in. -');
  });

  test('a wait counts as practice until it pauses the session at 60 s', async () => {
    await launch('paced', { settings: { pacedSentenceMode: 'wait' } });
    await practise(90000);
    expect(mockStorage.log()).toMatchObject([{ durationSec: 61 }]);
  });
});

test('"Back a sentence" reaches a sentence that has just passed', async () => {
  await launch('paced');
  await press('Start');
  await advanceTime(1700);
  await press('Back a sentence');
  expect(await recordBeats(2)).toBe('I have');
});

test('"Next sentence" leaves a repeating sentence', async () => {
  await launch('paced', { settings: { pacedSentenceMode: 'repeat' } });
  await press('Start', 'Next sentence');
  expect(queryHighlight()).toHaveTextContent('Come');
});

describe('with My taps', () => {
  async function startSelfPaced() {
    const app = await launch('paced');
    await press('Options', 'My taps', 'Close', 'Start');
    return app;
  }

  test('each tap highlights one syllable and vibrates, whatever the time between them', async () => {
    const app = await startSelfPaced();
    await tapCircle(3000, 100, 8000, 400);
    expect(queryHighlight()).toHaveTextContent('Come');
    expect(app.phone().vibrations).toHaveLength(4);
  });

  test('the rate without blocks and rests is shown and logged as self-paced', async () => {
    await startSelfPaced();
    await tapCircle(0, 750, 750, 1200, 7000, 750);
    expect(screen.getByTestId('beat-circle')).toHaveTextContent('80SPM');
    await press('Stop');
    expect(mockStorage.log()).toMatchObject([{ rateSpm: 80, selfPaced: true }]);
  });
});

describe('the tick', () => {
  const settings = { tickOn: true };

  test('is off by default', async () => {
    const app = await launch('paced');
    await press('Start');
    expect(app.phone().engineOpen).toBe(false);
  });

  test('opens only an output, on any route and without permission', async () => {
    const app = await launch('paced', { settings, permission: 'denied', route: 'bluetooth' });
    const open = jest.spyOn(app.services.engine, 'open');
    await press('Start');
    expect(open.mock.calls).toMatchObject([[{ mode: 'output' }]]);
    expect(button('Stop')).toBeOnTheScreen();
  });

  test('is scheduled a beat ahead, early by the output latency', async () => {
    const app = await launch('paced', { settings, latencyMs: 40 });
    await press('Start');
    await advanceTime(1000);
    expect(app.getOutputConfig().tickFrame).toBe(16 * (1500 - 20));
  });

  test('leaves no warning in a later session without sound', async () => {
    const app = await launch('paced', { settings });
    await press('Start');
    await app.set({ route: 'speaker' });
    await press('Options');
    await toggleSwitch('Tick on each beat');
    await pressAfterGuard('Close', 'Start');
    expect(screen.queryByText('The headphones changed')).toBeNull();
  });

  test('ends and saves the session on an unplug', async () => {
    const app = await launch('paced', { settings });
    await press('Start');
    await advanceTime(10000);
    await app.set({ route: 'speaker' });
    expect(app.phone().engineOpen).toBe(false);
    expect(mockStorage.log()).toMatchObject([{ durationSec: 10, tickOn: true }]);
  });
});

describe('DAF with the beat', () => {
  async function launchWithDaf(state) {
    const app = await launch('paced', state);
    await press('Options');
    await toggleSwitch('DAF with the beat');
    await press('Close');
    return app;
  }

  test('is logged with its delay and pitch', async () => {
    await launchWithDaf({ settings: { dafPitchSemitones: 6 } });
    await practise(10000);
    expect(mockStorage.log()).toMatchObject([{ tool: 'paced', delayMs: 75, pitchSemitones: 6 }]);
  });

  test('is refused on Bluetooth, and the pacer starts without it', async () => {
    const app = await launchWithDaf({ route: 'bluetooth' });
    await press('Start');
    expect(screen.getByText('Bluetooth adds its own delay')).toBeOnTheScreen();
    expect(queryHighlight()).toHaveTextContent('I');
    expect(app.phone().engineOpen).toBe(false);
  });

  test('keeps the echo on, but not the beat, behind the Sound sheet', async () => {
    const app = await launchWithDaf({ settings: { tickOn: true } });
    await press('Start', 'Sound', '100 ms');
    await advanceTime(2000);
    expect(app.phone().vibrations).toHaveLength(1);
    expect(app.getOutputConfig()).toMatchObject({ bufferMs: 80, tickFrame: null });
  });

  test('stops the echo when the Sound sheet closes', async () => {
    const app = await launchWithDaf();
    await press('Start', 'Sound', 'Close');
    expect(app.phone().engineOpen).toBe(false);
  });

  test('is off at the next visit', async () => {
    const app = await launchWithDaf();
    await press('Back', /^Paced speech/, 'Start');
    expect(app.phone().engineOpen).toBe(false);
  });
});

describe('the set picker', () => {
  test('remembers the selected set', async () => {
    const app = await launch('paced');
    await press(/^Exercise:/, /^On the phone/);
    await app.kill();
    await launch('paced');
    expect(button(/^Exercise: On the phone, 1 of/)).toBeOnTheScreen();
  });

  test('offers the suggested rate after a selection', async () => {
    await launch('paced');
    await press(/^Exercise:/, /^On the phone/, 'Use 110 SPM');
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 110 });
  });

  test('does not log a set that was selected but never practised', async () => {
    await launch('paced');
    await press('Start');
    await advanceTime(10000);
    await press(/^Exercise:/, /^On the phone/, 'Stop');
    expect(mockStorage.log()).toMatchObject([{ setId: 'one-beat-words' }]);
  });

  test('starts a new set at its first sentence', async () => {
    await launch('paced');
    await press('Start', 'Back a sentence', /^Exercise:/, /^Saying you stutter/);
    expect(button(/^Exercise: Saying you stutter, 1 of/)).toBeOnTheScreen();
  });

  test.each([
    [false, 3],
    [true, 30],
  ])('with unlocked %s lists %i texts', async (unlocked, expectedCount) => {
    await launch('paced', { unlocked });
    await press(/^Exercise:/);
    expect(screen.getAllByText(/^Level \d · /)).toHaveLength(expectedCount);
  });
});

test('Free talk keeps the beat under one question, with no highlight', async () => {
  const app = await launch('paced', {
    settings: { pacedSetId: 'free-talk', pacedSentenceMode: 'wait' },
  });
  await press('Start');
  await advanceTime(9900);
  expect(app.phone().vibrations).toHaveLength(20);
  expect(screen.getByTestId('question')).toBeOnTheScreen();
  expect(queryHighlight()).toBeNull();
});

describe('with a screen reader', () => {
  async function startWithScreenReader(settings) {
    const app = await launch('paced', { screenReader: true, settings });
    await press('Start');
    await advanceTime(4000);
    return app;
  }

  test('the tick is on by default', async () => {
    const app = await startWithScreenReader();
    expect(app.phone().engineOpen).toBe(true);
  });

  test('each sentence is read whole, and waits for Ready', async () => {
    const app = await startWithScreenReader();
    await press('Ready');
    await advanceTime(5000);
    expect(app.phone().announcements).toEqual(['Started', 'I have time.', 'Come on in.']);
    expect(app.phone().vibrations).toHaveLength(3);
  });

  test('a slow rate announces whole words and no lone syllable', async () => {
    const app = await startWithScreenReader({ pacedRateSpm: 60, pacedSetId: 'text:not-the-usual' });
    await press('Ready');
    await advanceTime(2900);
    expect(app.phone().announcements.slice(2)).toEqual(['Good', 'morning.']);
  });

  test('a word is not announced over the previous announcement', async () => {
    const app = await launch('paced', { screenReader: true, settings: { pacedRateSpm: 60 } });
    await press('Start', 'Ready');
    expect(app.phone().announcements).toEqual(['Started', 'I have time.']);
  });

  test('Free talk beats without waiting for Ready', async () => {
    const app = await startWithScreenReader({ pacedSetId: 'free-talk' });
    expect(app.phone().vibrations).toHaveLength(9);
  });

  test('pause and end are announced', async () => {
    const app = await startWithScreenReader();
    await press('Pause', 'Stop');
    expect(app.phone().announcements.slice(2, 4)).toEqual(['Paused', 'Practice ended']);
  });
});
