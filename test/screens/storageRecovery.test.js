import { screen } from '@testing-library/react-native';

import { encodeValue } from '@/lib/storage/serialization';

import { advanceTime, launch, practise, press } from '../support/app';
import { mockStorage } from '../support/mockStorage';
import { sessionOn } from '../support/sessions';

async function launchAndSkip(key, path = '', state = {}) {
  mockStorage.values.set(key, null);
  const app = await launch(path, state);
  await press('Retry', 'Go on without it');
  return app;
}

describe('a failed read of the log', () => {
  function launchUnreadable() {
    mockStorage.failsAt = (operation, key) => operation === 'read' && key.startsWith('log/');
    return launch('log', { log: [sessionOn('2027-03-10')] });
  }

  test('is never shown as an empty log', async () => {
    const app = await launchUnreadable();
    expect(screen.getByText('Some saved data could not be read')).toBeOnTheScreen();
    expect(screen.queryByText(/No sessions yet/)).toBeNull();
    expect(screen.queryByTestId('streak-value')).toBeNull();
    expect(app.phone().widget).toBeNull();
  });

  test('cannot be skipped before a retry', async () => {
    await launchUnreadable();
    expect(screen.queryByText('Go on without it')).toBeNull();
  });

  test('is recovered by Retry', async () => {
    await launchUnreadable();
    mockStorage.clearFailures();
    await press('Retry');
    expect(screen.getByTestId('streak-value')).toHaveTextContent('1');
  });
});

describe('a skipped month', () => {
  test('does not stop the streak or the widget at the next launch', async () => {
    const first = await launchAndSkip('log/2025-01', '', { log: [sessionOn('2027-03-10')] });
    await first.kill();
    const second = await launch();
    expect(second.phone().widget.streakDays).toBe(1);
  });

  test('is never overwritten by a new session', async () => {
    await launchAndSkip('log/2027-03');
    await press(/^Paced speech/);
    await practise(10000);
    expect(mockStorage.values.get('log/2027-03')).toBeNull();
    expect(mockStorage.data('log/2027-03/2')).toHaveLength(1);
  });

  test('comes back once it can be read again', async () => {
    const app = await launchAndSkip('log/2027-03');
    await app.kill();
    mockStorage.values.set('log/2027-03', encodeValue([sessionOn('2027-03-09')]));
    mockStorage.values.set('log/2027-03/2', encodeValue([sessionOn('2027-03-10')]));
    await launch();
    expect(screen.getByTestId('streak-value')).toHaveTextContent('2');
  });
});

test('Restore stores the unlock after an unreadable entitlement is replaced', async () => {
  await launchAndSkip('entitlement', 'settings', { ownsUnlock: true });
  await press('Restore');
  await advanceTime(500);
  expect(mockStorage.data('entitlement').unlocked).toBe(true);
});

test('a skipped own text is left as it is', async () => {
  await launchAndSkip('text/unreadable', 'texts');
  expect(screen.queryByText('Retry')).toBeNull();
  expect(mockStorage.values.get('text/unreadable')).toBeNull();
});

test('damage is reported once', async () => {
  mockStorage.values.set('log/2026-01', '{"version":1,"da');
  const app = await launch();
  expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
  await app.kill();
  await launch();
  expect(screen.queryByText('Some saved data was damaged')).toBeNull();
});
