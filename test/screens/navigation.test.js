import { screen } from '@testing-library/react-native';

import * as format from '@/lib/format';

import { launch, openTab, press, tap, advanceTime } from '../support/app';
import { mockStorage } from '../support/mockStorage';

const expectAt = (name) => expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

test('every screen can be reached from Home and left again', async () => {
  await launch();
  await press(/^DAF\./, 'Calibrate for accuracy');
  expectAt('Calibration');
  await press('Back', 'Back', /^Paced speech/, 'About Paced speech');
  expectAt('If you block');
  await press('Close', 'Back', /^Easy onset/);
  await tap(screen.getByTestId('exercise-3'));
  expectAt('A quiet sigh');
  await press('Back', 'Back', /^Read aloud/, /^Not the usual/);
  expectAt('Not the usual');
  await press('Back', 'Back');
  await openTab('Log');
  expectAt('Log');
  await openTab('Settings');
  await press(/^Backup/);
  expectAt('What does not come back');
  await press('Close', /^Unlock everything/, 'Close', /^About/, /^MIT/);
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  await press('Close', 'Back');
  expectAt('Settings');
});

test.each([
  ['read/no-such', 'text'],
  ['onset/no-such', 'exercise'],
  ['no-such', 'page'],
])('a link to %s says so and leads Home', async (path, what) => {
  await launch(path);
  expectAt(`That ${what} could not be found`);
  await press('Go to Home');
  expectAt('Andante');
});

test('an unexpected error stops the sound, saves the session and offers a way back', async () => {
  const app = await launch('daf');
  await press('Start');
  await advanceTime(12000);
  console.error.mockImplementationOnce(() => {});
  const broken = jest.spyOn(format, 'formatTimer').mockImplementation(() => {
    throw new Error('Broken');
  });
  await advanceTime(500);
  broken.mockRestore();
  console.error.mockClear();

  expectAt('Something went wrong');
  expect(app.phone().engineOpen).toBe(false);
  expect(mockStorage.log()).toMatchObject([{ durationSec: 12 }]);
  await press('Go to Home');
  expectAt('Andante');
});

test('a widget tap closes an open dialog', async () => {
  const app = await launch('settings');
  await press(/^Backup/);
  await app.follow('andante://home');
  expect(screen.queryByText('What does not come back', { includeHiddenElements: true })).toBeNull();
});

test('Unlock is not a native modal, which would cover the toast', async () => {
  await launch('unlock');
  const nativeScreens = screen.UNSAFE_getAllByType('RNSScreen');
  const unlockScreen = nativeScreens.find(({ props }) => props.screenId?.startsWith('Unlock'));
  expect(unlockScreen.props.stackPresentation).toBe('push');
});
