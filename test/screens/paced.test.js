import { screen } from '@testing-library/react-native';

import {
  button,
  toggleSwitch,
  launch,
  openTab,
  practise,
  press,
  advanceTime,
} from '../support/app';
import { mockStorage } from '../support/mockStorage';

const lit = () => screen.queryByTestId('active-syllable');
const gaps = (times) => times.slice(1).map((time, index) => time - times[index]);

test('needs no microphone or headphones, and vibrates once a beat while running', async () => {
  const app = await launch('paced', { permission: 'denied', route: 'speaker' });
  await practise(2200);
  await advanceTime(2000);
  expect(gaps(app.phone().vibrations)).toEqual([500, 500, 500, 500]);
});

test('a new rate applies from the next beat, and is the one saved', async () => {
  const app = await launch('paced');
  await press('Start');
  await advanceTime(700);
  await press('Increase rate');
  await advanceTime(10000);
  await press('Stop');
  expect(gaps(app.phone().vibrations).slice(0, 4)).toEqual([500, 500, 480, 480]);
  expect(mockStorage.log()).toMatchObject([{ rateSpm: 125 }]);
});

test('a pause holds the place, costs no time, and is followed by a whole beat', async () => {
  const app = await launch('paced');
  await press('Start');
  await advanceTime(900);
  await press('Pause');
  await advanceTime(30000);
  expect(app.phone().vibrations).toHaveLength(2);
  await press('Resume');
  await advanceTime(499);
  expect(lit()).toHaveTextContent('have');
  await advanceTime(9000);
  await press('Stop');
  expect(mockStorage.log()).toMatchObject([{ durationSec: 10 }]);
});

test('the vibration switch gives a sample, and is the one in Settings', async () => {
  const app = await launch('paced');
  await toggleSwitch('Vibrate on each beat');
  await practise(2000);
  expect(app.phone().vibrations).toHaveLength(0);
  await press('Back');
  await openTab('Settings');
  expect(screen.getByRole('switch')).not.toBeChecked();
  await toggleSwitch('Vibrate on each beat');
  expect(app.phone().vibrations).toHaveLength(1);
});

test('a sentence can be begun again or skipped', async () => {
  await launch('paced');
  await press('Start');
  await advanceTime(1400);
  await press('Repeat sentence');
  await advanceTime(499);
  expect(lit()).toHaveTextContent('I');
  await press('Next sentence');
  expect(lit()).toHaveTextContent('Come');
});

test('time to breathe counts in and rests two beats between sentences', async () => {
  await launch('paced');
  await toggleSwitch('Time to breathe');
  await press('Start');
  const beats = [];
  for (let beat = 0; beat < 9; beat++) {
    beats.push(lit() ? 'say' : '-');
    await advanceTime(500);
  }
  expect(beats.join(' ')).toBe('- - - say say say - - say');
});

test('one tap chooses a set with its rate, and both are remembered', async () => {
  const app = await launch('paced');
  await press(/^Exercise:/, '110 SPM, suggested for On the phone');
  await app.kill();
  await launch('paced');
  expect(button(/^Exercise: On the phone, 1 of/)).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 110 });
});

test('a shorter set chosen while running begins at its start, and loops', async () => {
  await launch('paced');
  await press('Start', ...Array(16).fill('Next sentence'), /^Exercise:/, /^Saying you stutter/);
  const [, count] = button(/^Exercise:/).props.accessibilityLabel.match(/1 of (\d+)$/);
  await press(...Array(count - 1).fill('Next sentence'));
  for (let beat = 0; beat < 20 && !screen.queryByText(`1 of ${count}`); beat++)
    await advanceTime(500);
  expect(screen.getByText(`1 of ${count}`)).toBeOnTheScreen();
});

test.each([
  [false, 3],
  [true, 30],
])('with unlocked %s, %i texts are among the exercises', async (unlocked, count) => {
  await launch('paced', { unlocked });
  await press(/^Exercise:/);
  expect(screen.getAllByText(/^Level \d · /)).toHaveLength(count);
});

test('a screen reader hears sentences when fast and syllables when slow', async () => {
  const app = await launch('paced', { screenReader: true });
  await press('Start');
  await advanceTime(1600);
  await press('Pause', /^Exercise:/, /^60 SPM/, 'Resume');
  await advanceTime(1000);
  await press('Stop');
  expect(app.phone().announcements).toEqual([
    ...['Started', 'I have time.', 'Come on in.', 'Paused'],
    ...['Resumed', 'Come', 'on', 'Practice ended', 'Too short to save'],
  ]);
});
