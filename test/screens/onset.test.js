import { screen } from '@testing-library/react-native';

import { EXERCISES } from '@/content/catalogue';

import { advanceTime, launch, press, pressAfterGuard } from '../support/app';
import { mockStorage } from '../support/mockStorage';

const [BREATH_EXERCISE, SECOND_EXERCISE] = EXERCISES;
const SENTENCE_EXERCISE = EXERCISES.at(-1);

const expectCounts = (gentle, sudden) =>
  expect(screen.getByText(`${gentle} gentle · ${sudden} too sudden`)).toBeOnTheScreen();

async function openExercise({ id }, state) {
  const app = await launch(`onset/${id}`, { unlocked: true, ...state });
  await advanceTime(1000);
  return app;
}

test('listens on any output', async () => {
  const app = await openExercise(BREATH_EXERCISE, { route: 'bluetooth' });
  await app.say('sigh');
  expectCounts(1, 0);
});

test('the model curve is drawn until the first verdict', async () => {
  const app = await openExercise(BREATH_EXERCISE);
  expect(screen.getByTestId('model-curve')).toBeOnTheScreen();
  await app.say('sigh');
  expect(screen.queryByTestId('model-curve')).toBeNull();
});

test('an exercise with no voice speaks of breath', async () => {
  const app = await openExercise(BREATH_EXERCISE);
  await app.say('sigh');
  expect(screen.getByText('Your breath eased in.')).toBeOnTheScreen();
});

test('a prompt that is not a word has a spoken label', async () => {
  const { prompts, spokenLabels } = BREATH_EXERCISE;
  await openExercise(BREATH_EXERCISE);
  expect(screen.getByText(prompts[0])).toHaveAccessibleName(spokenLabels[prompts[0]]);
});

test('readiness for another attempt is shown only after a rest', async () => {
  const app = await openExercise(BREATH_EXERCISE);
  await app.say('sigh', 1000);
  expect(screen.queryByText('Ready for another try.')).toBeNull();
  await advanceTime(2000);
  expect(screen.getByText('Ready for another try.')).toBeOnTheScreen();
});

test('speech 100 ms after Next prompt gets a verdict', async () => {
  const app = await openExercise(BREATH_EXERCISE);
  await app.say('sigh', 1400);
  await press('Next prompt');
  await advanceTime(100);
  await app.say('ba');
  expectCounts(1, 1);
});

test('a sound while the help is open is not counted', async () => {
  const app = await openExercise(BREATH_EXERCISE);
  await press('About Easy onset');
  await app.say('ba');
  await press('Close');
  expectCounts(0, 0);
});

test('buttons give no haptic while the microphone listens', async () => {
  const app = await openExercise(BREATH_EXERCISE);
  const pulse = jest.spyOn(app.services.vibration, 'pulse');
  await press('Next prompt');
  expect(pulse).not.toHaveBeenCalled();
});

describe('a sentence', () => {
  test('gets one verdict, however long its block', async () => {
    const app = await openExercise(SENTENCE_EXERCISE);
    await app.say('sigh', 8000);
    await app.say('ba');
    expectCounts(1, 0);
  });

  test('gets another verdict after Try again', async () => {
    const app = await openExercise(SENTENCE_EXERCISE);
    await app.say('sigh');
    await press('Try again');
    await advanceTime(200);
    await app.say('ba');
    expectCounts(1, 1);
  });
});

describe('with a screen reader', () => {
  test('the verdict is announced', async () => {
    const app = await openExercise(BREATH_EXERCISE, { screenReader: true });
    await advanceTime(2000);
    await app.say('ba');
    expect(app.phone().announcements.at(-1)).toMatch(/^Too sudden/);
  });

  test('sound during the announcements that TalkBack has queued is not counted', async () => {
    const app = await openExercise(BREATH_EXERCISE, { screenReader: true, platform: 'android' });
    await press('Next prompt', 'Next prompt', 'Next prompt', 'Next prompt');
    await advanceTime(5000);
    await app.say('ba');
    expectCounts(0, 0);
  });
});

describe('after the last prompt', () => {
  async function completeExercise() {
    const app = await openExercise(BREATH_EXERCISE);
    await app.say('sigh', 10000);
    await press(...BREATH_EXERCISE.prompts.map(() => 'Next prompt'));
    return app;
  }

  test('the exercise saves and shows its counts', async () => {
    const app = await completeExercise();
    expect(screen.getByText('1 gentle, 0 too sudden')).toBeOnTheScreen();
    expect(mockStorage.log()).toMatchObject([{ gentleCount: 1, suddenCount: 0 }]);
    expect(app.phone().engineOpen).toBe(false);
  });

  test('Go again restarts at the first prompt', async () => {
    await completeExercise();
    await pressAfterGuard('Go again');
    expect(screen.getByText(/^Prompt 1 of/)).toBeOnTheScreen();
    expectCounts(0, 0);
  });

  test('the next exercise is offered', async () => {
    const app = await completeExercise();
    await press(/^Next exercise/);
    expect(screen.getByText(SECOND_EXERCISE.coaching)).toBeOnTheScreen();
    expect(app.phone().engineOpen).toBe(true);
  });
});

test('after the background it waits for Start, and counts afresh', async () => {
  const app = await openExercise(BREATH_EXERCISE);
  await app.say('sigh', 10000);
  await app.set({ appLifecycle: 'background' });
  await app.set({ appLifecycle: 'active' });
  expect(screen.getByText('Not listening')).toBeOnTheScreen();
  await pressAfterGuard('Start');
  await advanceTime(8000);
  await app.say('ba');
  await press('Finish');
  expect(mockStorage.log()).toMatchObject([
    { gentleCount: 0, suddenCount: 1 },
    { gentleCount: 1, suddenCount: 0 },
  ]);
});
