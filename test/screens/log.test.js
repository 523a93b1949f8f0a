import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import { sampleLog } from '../../dev/sampleLog';
import { calibrate, launch, openTab, press, tap, advanceTime } from '../support/app';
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
  expect(screen.getByLabelText('Wednesday: under a minute')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday: 2 minutes')).toBeOnTheScreen();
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

test('a failed read is never an empty log', async () => {
  mockStorage.failsAt = (operation, key) => operation === 'read' && key.startsWith('log/');
  const app = await launch('log', { log: LOG });
  expect(screen.getByText('Some saved data could not be read')).toBeOnTheScreen();
  expect(screen.queryByText(/No sessions yet/)).toBeNull();
  expect(screen.queryByTestId('streak-value')).toBeNull();
  expect(app.phone().widget).toBeNull();
  mockStorage.clearFailures();
  await press('Retry');
  expectStreak(3);
});

test('damage is reported once', async () => {
  mockStorage.values.set('log/2026-01', '{"version":1,"da');
  const app = await launch();
  expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
  await app.kill();
  await launch();
  expect(screen.queryByText('Some saved data was damaged')).toBeNull();
});

test('ten years of log mount only the rows near the screen', async () => {
  await launch('log', { log: sampleLog('decade', new Date()) });
  expectStreak(3653);
  expect(entries().length).toBeGreaterThan(3);
  expect(entries().length).toBeLessThan(30);
});
