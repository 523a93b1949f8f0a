import { screen } from '@testing-library/react-native';

import { EXERCISES } from '@/content/catalogue';

import { launch, press, advanceTime } from '../support/app';
import { mockStorage } from '../support/mockStorage';

const [{ id, prompts }] = EXERCISES;

test('works on any output, and its prompts loop', async () => {
  const app = await launch(`onset/${id}`, { route: 'bluetooth' });
  for (const prompt of [...prompts, prompts[0]]) {
    expect(screen.getByText(prompt)).toBeOnTheScreen();
    await press('Next prompt');
  }
  await advanceTime(1000);
  await app.say('sigh');
  expect(screen.getByText('1 gentle · 0 too sudden')).toBeOnTheScreen();
});

test('announces the verdict, and does not judge its own speech or a tap', async () => {
  const app = await launch(`onset/${id}`, { screenReader: true });
  await advanceTime(500);
  await app.say('ba');
  await press('Next prompt');
  await app.say('ba');
  expect(screen.getByText('0 gentle · 0 too sudden')).toBeOnTheScreen();
  await app.say('ba');
  expect(app.phone().announcements.at(-1)).toMatch(/^Too sudden/);
});

test('after the background it waits for Start, and counts afresh', async () => {
  const app = await launch(`onset/${id}`);
  await advanceTime(8000);
  await app.say('sigh');
  await app.set({ appLifecycle: 'background' });
  await app.set({ appLifecycle: 'active' });
  expect(screen.getByText('Not listening')).toBeOnTheScreen();
  await press('Start');
  await advanceTime(8000);
  await app.say('ba');
  await press('Finish');
  expect(mockStorage.log()).toMatchObject([
    { gentleCount: 0, suddenCount: 1 },
    { gentleCount: 1, suddenCount: 0 },
  ]);
});
