import { screen } from '@testing-library/react-native';

import { EXERCISES } from '@/content/catalogue';

import { advanceTime, button, launch, practise, press, tap } from '../support/app';
import { mockStorage } from '../support/mockStorage';
import { sessionOn } from '../support/sessions';

const expectHeading = (name) => expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

async function repeatSession(fields, state) {
  const app = await launch('log', { log: [sessionOn('2027-03-09', fields)], ...state });
  await tap(screen.getByTestId('log-entry'));
  await press('Practise again');
  return app;
}

describe('"Start here"', () => {
  test('opens the first set, slowly and with time to breathe', async () => {
    await launch();
    await press(/^Start here/);
    await practise(10000);
    expect(mockStorage.log()).toMatchObject([
      { setId: 'one-beat-words', rateSpm: 60, sentenceMode: 'rest' },
    ]);
  });

  test('leaves the defaults for the next visit', async () => {
    await launch();
    await press(/^Start here/, 'Back', /^Paced speech/);
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 120 });
  });
});

test('"Continue" reopens the last practice without starting it', async () => {
  const fields = { tool: 'paced', delayMs: null, rateSpm: 90, setId: 'on-the-phone' };
  await launch('', { log: [sessionOn('2027-03-09', fields)] });
  await press('Continue. On the phone · 90 SPM');
  expect(button(/^Exercise: On the phone/)).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 90 });
  expect(button('Start')).toBeOnTheScreen();
});

describe('"Practise again"', () => {
  test('applies the delay and pitch without storing them', async () => {
    const app = await repeatSession({ delayMs: 150, pitchSemitones: -3 });
    await press('Start');
    expect(app.getOutputConfig()).toMatchObject({ bufferMs: 130, pitchSemitones: -3, gainDb: 0 });
    expect(mockStorage.values.has('settings')).toBe(false);
  });

  test('clamps a delay to the control’s range', async () => {
    await repeatSession({ delayMs: 300 });
    expect(screen.getByTestId('delay-value')).toHaveTextContent('250');
  });

  test('stores a setting that is changed during the visit', async () => {
    await repeatSession({ delayMs: 150 });
    await press('Increase delay');
    expect(mockStorage.data('settings').dafDelayMs).toBe(155);
  });

  test('turns DAF on in the Reader if the session had it', async () => {
    await repeatSession({ tool: 'read', wpm: 90, textId: 'not-the-usual' }, { unlocked: true });
    expect(screen.getByRole('switch')).toBeChecked();
  });

  test.each([
    [{ tool: 'read', textId: 'deleted' }, 'Read aloud'],
    [{ tool: 'onset', exerciseId: 'unknown' }, 'Easy onset'],
    [{ tool: 'paced', setId: 'text:deleted' }, 'Paced speech'],
  ])('on the missing content %j opens %s', async (fields, expectedHeading) => {
    await repeatSession(fields);
    expectHeading(expectedHeading);
  });

  test('on locked content opens Unlock', async () => {
    await repeatSession({ tool: 'onset', exerciseId: EXERCISES[3].id });
    await advanceTime(500);
    expectHeading('Unlock everything');
  });
});

test.each([
  ['read', [], { textId: 'not-the-usual' }, /^Not the usual.*practised yesterday/],
  ['onset', [], { exerciseId: 'quiet-sigh' }, /^A quiet sigh.*practised yesterday/],
  ['paced', [/^Exercise:/], { setId: 'on-the-phone' }, /^On the phone.*Practised yesterday/s],
])('a row in %s says when it was last practised', async (path, openers, fields, expectedName) => {
  await launch(path, { log: [sessionOn('2027-03-09', fields), sessionOn('2027-03-01', fields)] });
  await press(...openers);
  expect(button(expectedName)).toBeOnTheScreen();
});

describe('the Summary', () => {
  const log = [
    sessionOn('2027-03-10', { durationSec: 3600, rating: 'easy', note: 'My name came easily.' }),
    sessionOn('2027-03-09', { durationSec: 600, rating: 'hard' }),
    sessionOn('2027-01-15', { durationSec: 600, delayMs: 150 }),
  ];

  test('opens from the Log on four weeks', async () => {
    await launch('log', { log });
    await press('Summary');
    expect(screen.getByLabelText('Practised on: 2 of 28 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('In all: 1 h 10 min')).toBeOnTheScreen();
  });

  test('claims no trend from a single week', async () => {
    await launch('summary', { log });
    expect(screen.getByText('At 75 ms')).toBeOnTheScreen();
  });

  test('shows how a setting moved over 12 weeks', async () => {
    await launch('summary', { log });
    await press('12 weeks');
    expect(screen.getByText('From 150 to 75 ms')).toBeOnTheScreen();
  });

  test('lists the ratings and the notes', async () => {
    await launch('summary', { log });
    expect(screen.getByText('1 easy · 1 hard')).toBeOnTheScreen();
    expect(screen.getByText('My name came easily.')).toBeOnTheScreen();
  });

  test('says so for an empty period', async () => {
    await launch('summary');
    expect(screen.getByText(/No sessions in this period/)).toBeOnTheScreen();
  });
});
