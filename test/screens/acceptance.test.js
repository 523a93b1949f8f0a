import { screen } from '@testing-library/react-native';

import { EXERCISES, PACED_SETS, TEXTS } from '@/content/catalogue';

import {
  button,
  toggleSwitch,
  launch,
  measure,
  openTab,
  practise,
  press,
  pressAfterGuard,
  tap,
  advanceTime,
} from '../support/app';
import { mockStorage } from '../support/mockStorage';
import { sessionOn } from '../support/sessions';

test('acceptance 1: a fresh install has an empty log', async () => {
  await launch();
  await openTab('Log');
  expect(screen.getByText('No sessions yet — start any tool.')).toBeOnTheScreen();
  expect(screen.getByTestId('streak-value')).toHaveTextContent('0');
  expect(screen.getAllByLabelText(/day: 0 minutes$/)).toHaveLength(7);
});

test('acceptance 2: the delay stays between 25 and 250 ms', async () => {
  await launch('daf');
  await press('200 ms', ...Array(13).fill('Increase delay'));
  expect(screen.getByTestId('delay-value')).toHaveTextContent('250');
  await press('50 ms', ...Array(8).fill('Decrease delay'));
  expect(screen.getByTestId('delay-value')).toHaveTextContent('25');
});

test('acceptance 3: Bluetooth warns and disables Start', async () => {
  await launch('', { route: 'bluetooth' });
  await press(/^DAF\./);
  expect(screen.getByText('Bluetooth adds its own delay')).toBeOnTheScreen();
  expect(button('Start')).toBeDisabled();
});

test('acceptance 4: unplugging stops, saves and warns', async () => {
  const app = await launch('daf');
  await press('Start');
  await advanceTime(30000);
  await app.set({ route: 'speaker' });
  expect(app.phone().engineOpen).toBe(false);
  expect(screen.getByText('The speaker would make a loud squeal')).toBeOnTheScreen();
  await press('Back');
  await openTab('Log');
  expect(screen.getByTestId('log-entry')).toHaveAccessibleName('DAF, 30 sec, 15:00 · 75 ms');
});

test('acceptance 5: a saved calibration removes the hint', async () => {
  await launch('daf');
  await press('Calibrate for accuracy');
  await measure();
  await press('Continue', ...Array(5).fill('Increase offset'));
  await pressAfterGuard('Save');
  expect(mockStorage.data('calibration').wired).toMatchObject({
    routeType: 'wired',
    measuredLatencyMs: 18,
    userOffsetMs: 5,
  });
  expect(screen.getByText('Wired · calibrated')).toBeOnTheScreen();
  expect(screen.queryByText('Calibrate for accuracy')).toBeNull();
});

test('acceptance 6: ten beats at 120 take five seconds, one syllable each', async () => {
  const { sentences } = PACED_SETS[0];
  const beats = sentences.flatMap(({ syllables }, index) =>
    syllables.map((syllable) => [syllable.trim(), sentences[index + 1]?.syllables.join('')]),
  );
  await launch('paced');
  await press('Start');
  for (const [syllable, next] of beats.slice(0, 10)) {
    expect(screen.getByTestId('active-syllable')).toHaveTextContent(syllable);
    await advanceTime(499);
    expect(screen.getByTestId('active-syllable')).toHaveTextContent(syllable);
    expect(screen.getByLabelText(`Next: ${next}`)).toBeOnTheScreen();
    await advanceTime(1);
  }
  expect(screen.getByTestId('active-syllable')).toHaveTextContent(beats[10][0]);
});

test('acceptance 7: a sigh is gentle, a hard "ba" too sudden, and both are saved', async () => {
  const app = await launch('onset');
  await tap(screen.getByTestId('exercise-1'));
  await advanceTime(6000);
  await app.say('sigh');
  expect(screen.getByTestId('onset-verdict')).toHaveTextContent(/^Gentle · 1\d\d ms$/);
  await app.say('ba');
  expect(screen.getByTestId('onset-verdict')).toHaveTextContent(/^Too sudden · \d\d ms$/);
  await press('Finish');
  expect(mockStorage.log()).toMatchObject([
    { exerciseId: EXERCISES[0].id, gentleCount: 1, suddenCount: 1 },
  ]);
  expect(app.phone().engineOpen).toBe(false);
});

test('acceptance 8: exercise 4 and DAF in the Reader are locked', async () => {
  await launch('onset');
  await tap(screen.getByTestId('exercise-4'));
  expect(screen.getByText('Unlock everything')).toBeOnTheScreen();
  await press('Close', 'Back', /^Read aloud/, /^Not the usual/);
  await toggleSwitch('DAF while reading, locked');
  expect(screen.getByText('Unlock everything')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('acceptance 9: Restore after a reinstall opens every exercise and text', async () => {
  const first = await launch('unlock');
  await advanceTime(500);
  await press('Buy for £9.99');
  await advanceTime(500);
  await first.kill();
  mockStorage.reset();

  await launch('settings', { ownsUnlock: first.phone().ownsUnlock, installId: 'second' });
  await press('Restore');
  await advanceTime(500);
  await openTab('Home');
  await press(/^Easy onset/);
  let openedCount = 0;
  for (const { order, coaching } of EXERCISES) {
    await tap(screen.getByTestId(`exercise-${order}`));
    expect(screen.getByText(coaching)).toBeOnTheScreen();
    openedCount++;
    await press('Finish');
  }
  await press('Back', /^Read aloud/);
  for (const level of [1, 2, 3]) {
    await press(`Level ${level}`);
    for (const { title, syllables } of TEXTS.filter((text) => text.level === level)) {
      await tap(screen.getByText(title));
      expect(screen.getAllByLabelText(syllables[0].join(''))[0]).toBeOnTheScreen();
      openedCount++;
      await press('Finish');
    }
  }
  expect(EXERCISES).toHaveLength(12);
  expect(TEXTS).toHaveLength(30);
  expect(openedCount).toBe(42);
});

test('acceptance 10: the streak runs on from yesterday, and the widget follows', async () => {
  const app = await launch('', { log: [sessionOn('2027-03-09'), sessionOn('2027-03-08')] });
  expect(screen.getByTestId('streak-value')).toHaveTextContent('2');
  await press(/^DAF\./);
  await practise(12000);
  await press('Back');
  expect(screen.getByTestId('streak-value')).toHaveTextContent('3');
  expect(app.phone().widget).toMatchObject({ streakDays: 3, lastPracticeDate: '2027-03-10' });
});

test('acceptance 11: a session under the minimum is not saved', async () => {
  await launch('daf');
  await practise(5000);
  expect(screen.getByText('Too short to save')).toBeOnTheScreen();
  expect([...mockStorage.values.keys()]).toEqual([]);
});

test('acceptance 12: a DAF session stores its log entry and nothing else', async () => {
  await launch('daf');
  await practise(12000);
  expect([...mockStorage.values.keys()]).toEqual(['log/2027-03']);
  expect(JSON.parse(mockStorage.values.get('log/2027-03'))).toEqual({
    version: 2,
    data: [
      {
        id: expect.stringMatching(/^[0-9a-f-]{36}$/),
        tool: 'daf',
        startedAt: new Date('2027-03-10T15:00:00.100').toISOString(),
        durationSec: 12,
        delayMs: 75,
        rateSpm: null,
        wpm: null,
        exerciseId: null,
        textId: null,
        dafWhileReading: false,
        gentleCount: null,
        suddenCount: null,
        localDate: '2027-03-10',
        utcOffsetMinutes: expect.any(Number),
      },
    ],
  });
});
