import { screen } from '@testing-library/react-native';

import { findBundledText } from '@/content/catalogue';

import {
  button,
  toggleSwitch,
  launch,
  press,
  pressAfterGuard,
  tap,
  advanceTime,
} from '../support/app';
import { mockStorage } from '../support/mockStorage';

const PATH = 'read/not-the-usual';
const WORDS = findBundledText('not-the-usual').body.split(/\s+/);
const WORD_MS = 60000 / 130;
const expectAtWord = (index) =>
  expect(screen.getByTestId('active-word')).toHaveTextContent(WORDS[index]);

test('the list puts free texts first, and filters by level and topic', async () => {
  await launch('read');
  const rows = () => screen.getAllByRole('button', { name: /\. Level \d/ });
  const locks = rows().map((row) => row.props.accessibilityLabel.includes('locked'));
  expect(locks.slice(0, 4)).toEqual([false, false, false, true]);
  await press('Level 2', 'Phone');
  expect(rows().length).toBeGreaterThan(1);
  for (const row of rows()) expect(row).toHaveAccessibleName(/Level 2 · Phone · \d+ (min|sec)/);
});

test('highlights every word in turn, saves at the end and never asks for the microphone', async () => {
  const app = await launch(PATH, { permission: 'undetermined' });
  await press('Decrease pace', 'Start');
  for (const index of WORDS.keys()) {
    expectAtWord(index);
    await advanceTime(500);
  }
  expect(mockStorage.log()).toMatchObject([
    { textId: 'not-the-usual', wpm: 120, delayMs: null, durationSec: WORDS.length >> 1 },
  ]);
  expect(app.phone().permission).toBe('undetermined');
  await pressAfterGuard('Read again');
  expectAtWord(0);
});

test('a tap on a word and "Back a sentence" move the cursor', async () => {
  await launch(PATH);
  await press('Start');
  await advanceTime(20 * WORD_MS);
  await tap(screen.getAllByText(WORDS[5], { includeHiddenElements: true })[0]);
  expectAtWord(5);
  await press('Back a sentence');
  expectAtWord(2);
  await press('Back a sentence');
  expectAtWord(0);
});

test('keeps its position through the background and a purchase, which switches DAF on', async () => {
  const app = await launch(PATH);
  await press('Start');
  await advanceTime(4.5 * WORD_MS);
  await app.set({ appLifecycle: 'background' });
  await advanceTime(3000);
  await app.set({ appLifecycle: 'active' });
  await pressAfterGuard('Resume');
  await toggleSwitch(/locked/);
  await advanceTime(500);
  await press(/^Buy/);
  await advanceTime(500);
  expectAtWord(4);
  expect(screen.getByRole('switch')).toBeChecked();
  expect(app.phone().engineOpen).toBe(false);
});

describe('with DAF', () => {
  async function readWithDaf() {
    const app = await launch(PATH, { unlocked: true });
    await press('Start');
    await toggleSwitch('DAF while reading');
    await advanceTime(11000);
    expect(app.phone().engineOpen).toBe(true);
    return app;
  }

  test('Pause stops the echo', async () => {
    const app = await readWithDaf();
    await press('Pause');
    expect(app.phone().engineOpen).toBe(false);
  });

  test('the delay set in the sheet is logged', async () => {
    await readWithDaf();
    await press('Presets and level', '100 ms', 'Close', 'Finish');
    expect(mockStorage.log()).toMatchObject([{ dafWhileReading: true, delayMs: 100 }]);
  });

  test('the screen has only the pace stepper', async () => {
    await readWithDaf();
    expect(screen.getAllByRole('button', { name: /^Increase/ })).toHaveLength(1);
  });

  test('switched on while paused and never heard, no delay is saved', async () => {
    await launch(PATH, { unlocked: true });
    await press('Start');
    await advanceTime(11000);
    await press('Pause');
    await toggleSwitch('DAF while reading');
    await press('Finish');
    expect(mockStorage.log()).toMatchObject([{ dafWhileReading: false, delayMs: null }]);
  });

  test('switched off before the end, no delay is saved', async () => {
    const app = await readWithDaf();
    await toggleSwitch('DAF while reading');
    expect(app.phone().engineOpen).toBe(false);
    await press('Finish');
    expect(mockStorage.log()).toMatchObject([{ dafWhileReading: false, delayMs: null }]);
  });

  test('an unplug stops, saves and warns', async () => {
    const app = await readWithDaf();
    await app.set({ route: 'speaker' });
    expect(mockStorage.log()).toMatchObject([{ dafWhileReading: true, durationSec: 11 }]);
    expect(screen.getByText('The speaker would make a loud squeal')).toBeOnTheScreen();
  });

  test('an unplug while paused saves the session with its DAF', async () => {
    const app = await readWithDaf();
    await press('Pause');
    await app.set({ route: 'speaker' });
    expect(mockStorage.log()).toMatchObject([{ delayMs: 75, durationSec: 11 }]);
  });

  test('an unplug while the echo is opening does not move the tick to the speaker', async () => {
    const app = await launch(PATH, { unlocked: true, settings: { tickOn: true } });
    await press('Start');
    jest.spyOn(app.services.engine, 'open').mockReturnValueOnce(new Promise(() => {}));
    await toggleSwitch('DAF while reading');
    await app.set({ route: 'speaker' });
    expect(app.phone().engineOpen).toBe(false);
  });

  test('after an unplug, Resume goes on without DAF', async () => {
    const app = await readWithDaf();
    await app.set({ route: 'speaker' });
    await pressAfterGuard('Resume');
    expect(button('Pause')).toBeOnTheScreen();
    expect(app.phone().engineOpen).toBe(false);
  });

  test.each([
    [{ route: 'bluetooth' }, 'Bluetooth adds its own delay'],
    [{ permission: 'denied' }, 'Open settings'],
  ])('%j refuses DAF and lets the reading go on', async (state, words) => {
    await launch(PATH, { unlocked: true, ...state });
    expect(screen.queryByText(words)).toBeNull();
    await press('Start');
    await toggleSwitch('DAF while reading');
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(button('Pause')).toBeEnabled();
  });
});

describe('enabling DAF mid-session through the Android permission dialog', () => {
  async function answerPermissionDialog(permission) {
    const app = await launch(PATH, { unlocked: true, permission: 'undetermined' });
    let resolveRequest;
    app.services.microphone.request = () => new Promise((resolve) => (resolveRequest = resolve));
    await press('Start');
    await advanceTime(8000);
    await toggleSwitch('DAF while reading');
    await app.set({ appLifecycle: 'background' });
    await advanceTime(5000);
    await app.runInAct(() => resolveRequest(permission));
    await app.set({ appLifecycle: 'active', permission });
    await advanceTime(8000);
    await press('Finish');
  }

  test('a grant continues the same session with DAF', async () => {
    await answerPermissionDialog('granted');
    expect(mockStorage.log()).toMatchObject([{ durationSec: 16, dafWhileReading: true }]);
  });

  test('a denial continues the same session without DAF', async () => {
    await answerPermissionDialog('denied');
    expect(mockStorage.log()).toMatchObject([{ durationSec: 16, dafWhileReading: false }]);
  });
});

test('a tap on the first word before Start highlights it', async () => {
  await launch(PATH);
  await tap(screen.getByText(WORDS[0], { includeHiddenElements: true }));
  expectAtWord(0);
});

describe('at the end of the text', () => {
  async function readToEnd() {
    await launch(PATH, { settings: { readWpm: 200 } });
    await press('Start');
    await advanceTime(WORDS.length * 300);
  }

  test('the reading time is shown', async () => {
    await readToEnd();
    expect(screen.getByText(`${Math.floor(WORDS.length * 0.3)} sec`)).toBeOnTheScreen();
  });

  test('the next text is offered', async () => {
    await readToEnd();
    await press(/^Next text/);
    expect(screen.getByRole('heading', { name: 'Left on the train' })).toBeOnTheScreen();
  });
});

test('"Wait for me" holds the next sentence until Ready', async () => {
  await launch(PATH);
  await press('Options', /^Wait for me/, 'Close', 'Start');
  await advanceTime(5000);
  await press('Ready');
  expectAtWord(2);
});

test('the Reader’s sentence mode is stored apart from that of Paced speech', async () => {
  await launch(PATH);
  await press('Options', /^Repeat/);
  expect(mockStorage.data('settings')).toMatchObject({
    readSentenceMode: 'repeat',
    pacedSentenceMode: 'continue',
  });
});
