import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import { buildSampleLog } from '../../dev/sampleLog';
import {
  advanceTime,
  button,
  calibrate,
  launch,
  openTab,
  performAction,
  practise,
  press,
  tap,
  typeInto,
} from '../support/app';
import { mockStorage } from '../support/mockStorage';
import { sessionOn } from '../support/sessions';

const LOG = [
  sessionOn('2027-03-10', { durationSec: 45 }),
  sessionOn('2027-03-09', {
    tool: 'read',
    wpm: 130,
    textId: 'not-the-usual',
    dafWhileReading: true,
  }),
  sessionOn('2027-03-08', { tool: 'onset', delayMs: null, gentleCount: 9, suddenCount: 2 }),
  sessionOn('2026-12-31', { tool: 'paced', delayMs: null, rateSpm: 90 }),
];
const entries = () => screen.queryAllByTestId('log-entry');
const expectStreak = (days) =>
  expect(screen.getByTestId('streak-value')).toHaveTextContent(`${days}`);

test('lists sessions newest first under their days, with their settings', async () => {
  await launch('log', { log: LOG });
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Log',
    'Today',
    'Yesterday',
    'Mon 8 March',
    'Thu 31 December 2026',
  ]);
  expect(entries().map(({ props }) => props.accessibilityLabel)).toEqual([
    'DAF, 45 sec, 09:30 · 75 ms',
    'Read aloud, 2 min, 09:30 · 130 wpm · DAF 75 ms · Not the usual',
    'Easy onset, 2 min, 09:30 · 9 gentle, 2 too sudden',
    'Paced speech, 2 min, 09:30 · 90 SPM',
  ]);
  expect(screen.getByLabelText('Wednesday: under a minute, DAF under a minute')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday: 2 minutes, Read aloud 2 minutes')).toBeOnTheScreen();
});

test.each([
  ['a tap', (entry) => tap(entry).then(() => press('Delete session'))],
  [
    'a screen reader',
    (entry) =>
      act(async () =>
        fireEvent(entry, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
      ),
  ],
])('deleting by %s recounts the streak, and Undo brings it back', async (_how, remove) => {
  const app = await launch('log', { log: LOG });
  await remove(entries()[1]);
  await advanceTime();
  expectStreak(1);
  expect(app.phone().widget.streakDays).toBe(1);
  expect(screen.getByLabelText('Tuesday: 0 minutes')).toBeOnTheScreen();
  await press('Undo');
  expectStreak(3);
  expect(mockStorage.log()).toEqual(LOG);
});

async function swipeEntry({ translationX, finalState = State.END }) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-to-delete'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]),
  );
  await advanceTime();
}

describe('swiping an entry', () => {
  const session = sessionOn('2027-03-10');

  test('past the threshold deletes the session', async () => {
    await launch('log', { log: [session] });
    await swipeEntry({ translationX: -200 });
    expect(mockStorage.log()).toEqual([]);
  });

  test('below the threshold keeps the session', async () => {
    await launch('log', { log: [session] });
    await swipeEntry({ translationX: -60 });
    expect(mockStorage.log()).toEqual([session]);
  });

  test('keeps the session when the system cancels the gesture', async () => {
    await launch('log', { log: [session] });
    await swipeEntry({ translationX: -200, finalState: State.CANCELLED });
    expect(mockStorage.log()).toEqual([session]);
  });
});

test('Clear all asks first, and keeps everything but the log', async () => {
  mockStorage.values.set('log/2026-01', 'damaged');
  await launch('settings', { log: LOG, unlocked: true });
  await press('Dismiss', '30 seconds');
  await calibrate();
  await openTab('Log');
  await press('Clear all', 'Cancel');
  expect(entries()).toHaveLength(4);
  await press('Clear all');
  await tap(screen.getAllByRole('button', { name: 'Clear all' }).at(-1));
  expect(screen.getByText('No sessions yet — start any tool.')).toBeOnTheScreen();
  expect([...mockStorage.values.keys()].sort()).toEqual(['calibration', 'entitlement', 'settings']);
});

test('midnight with the app open moves the figures and the widget', async () => {
  jest.setSystemTime(new Date('2027-03-10T23:59:55'));
  const app = await launch('', { log: [sessionOn('2027-03-10'), sessionOn('2027-03-09')] });
  expect(screen.getByLabelText('Today: 2 min')).toBeOnTheScreen();
  await advanceTime(8000);
  expect(screen.getByLabelText('Today: 0 min')).toBeOnTheScreen();
  expect(app.phone().widget).toMatchObject({ streakDays: 2, todayMinutes: 0 });

  await app.set({ appLifecycle: 'background' });
  jest.setSystemTime(new Date('2027-03-12T08:00:00'));
  await app.set({ appLifecycle: 'active' });
  expectStreak(0);
});

test('ten years of log mount only the rows near the screen', async () => {
  await launch('log', { log: buildSampleLog('decade', new Date()) });
  expectStreak(3653);
  expect(entries().length).toBeGreaterThan(3);
  expect(entries().length).toBeLessThan(30);
});

test('one Undo restores two sessions that were deleted in a row', async () => {
  await launch('log', { log: LOG });
  await performAction(entries()[0], 'delete');
  await advanceTime(5000);
  await performAction(entries()[0], 'delete');
  await press('Undo');
  expect(mockStorage.log()).toEqual(LOG);
});

describe('the clock time', () => {
  const startedAt = '2027-02-10T02:15:00.000Z';
  const newYorkSession = sessionOn('2027-02-09', { startedAt, utcOffsetMinutes: -300 });

  test('is that of the zone in which the session was practised', async () => {
    await launch('log', { log: [newYorkSession], utcOffsetMinutes: 0 });
    expect(entries()[0]).toHaveTextContent(/21:15/);
  });

  test('follows a 12-hour device', async () => {
    await launch('log', { log: [newYorkSession], uses24HourClock: false });
    expect(entries()[0]).toHaveTextContent(/9:15 pm/);
  });

  test('of a format 1 session uses the present zone', async () => {
    await launch('log', { log: [sessionOn('2027-02-10', { startedAt })], utcOffsetMinutes: 60 });
    expect(entries()[0]).toHaveTextContent(/03:15/);
  });
});

describe('the weekly chart', () => {
  const log = [sessionOn('2027-03-01', { durationSec: 300 })];

  test('shows an earlier week’s days', async () => {
    await launch('log', { log });
    await press('Previous week');
    expect(screen.getByText('25 Feb – 3 Mar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monday: 5 minutes, DAF 5 minutes')).toBeOnTheScreen();
  });

  test('stops at the week of the first session', async () => {
    await launch('log', { log });
    await press('Previous week');
    expect(button('Previous week')).toBeDisabled();
  });
});

describe('the session sheet', () => {
  async function openSessionSheet() {
    const app = await launch('log', { log: [sessionOn('2027-03-10')] });
    await tap(entries()[0]);
    return app;
  }

  test('keeps a rating and a note with braces, quotes, markup and emoji through a kill', async () => {
    const note = 'Said {"name": "Zoë"} <b>twice</b> \\ 🙂';
    const app = await openSessionSheet();
    await press('Easy');
    await typeInto('Note', note);
    await app.kill();
    await launch('log');
    expect(screen.getByText(`Easy · ${note}`)).toBeOnTheScreen();
  });

  test('clears a rating that is pressed again', async () => {
    await openSessionSheet();
    await press('Hard', 'Hard');
    expect(mockStorage.log()[0]).not.toHaveProperty('rating');
  });

  test('says that only 500 characters of a longer note are saved', async () => {
    await openSessionSheet();
    await typeInto('Note', '🙂'.repeat(501));
    expect(screen.getByText('The note is too long')).toBeOnTheScreen();
    expect(mockStorage.log()[0].note).toBe('🙂'.repeat(500));
  });

  test('stores a note after a failed write is retried', async () => {
    await openSessionSheet();
    mockStorage.failsAt = (operation) => operation === 'write';
    await typeInto('Note', 'A good day');
    mockStorage.clearFailures();
    await press('Retry');
    expect(mockStorage.log()[0].note).toBe('A good day');
  });

  test('opens from the "Saved" toast', async () => {
    await launch('paced');
    await practise(10000);
    await press('Add a note', 'All right');
    expect(mockStorage.log()).toMatchObject([{ tool: 'paced', rating: 'neutral' }]);
  });
});

test('an entry names its set, DAF and pitch', async () => {
  const fields = {
    tool: 'paced',
    rateSpm: 84,
    selfPaced: true,
    setId: 'on-the-phone',
    pitchSemitones: -3,
  };
  await launch('log', { log: [sessionOn('2027-03-10', fields)] });
  expect(
    screen.getByText('09:30 · 84 SPM · self-paced · DAF 75 ms · pitch −3 · On the phone'),
  ).toBeOnTheScreen();
});
