import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TEXT_STYLES } from '@/theme';

import { advanceTime, launch, press } from '../support/app';
import { sessionOn } from '../support/sessions';

test('a slider has the "adjustable" role, which VoiceOver needs for its swipe gestures', async () => {
  await launch('daf');
  const { role, accessibilityRole } = screen.getByLabelText('Level').props;
  expect(role ?? accessibilityRole).toBe('adjustable');
});

test('a tab has a role that the platform exposes', async () => {
  await launch();
  const expectedRole = { ios: 'button', android: 'tab' }[Platform.OS];
  expect(screen.getByRole(expectedRole, { name: 'Log' })).toBeOnTheScreen();
});

describe('the system font scale', () => {
  test('doubles body text', async () => {
    await launch('', { fontScale: 2 });
    expect(screen.getByText('At your own pace.')).toHaveStyle({
      fontSize: TEXT_STYLES.body.fontSize * 2,
    });
  });

  test('is capped for both the font size and the line height of a tab label', async () => {
    await launch('', { fontScale: 2 });
    const { fontSize, lineHeight } = TEXT_STYLES.smallStrong;
    expect(screen.getByText('Settings')).toHaveStyle({
      fontSize: fontSize * 1.3,
      lineHeight: lineHeight * 1.3,
    });
  });
});

test.each([
  ['a sheet', 'daf', 'About DAF', 'Your ears'],
  ['a dialog', 'log', 'Clear all', 'Clear the whole log?'],
])('VoiceOver’s escape gesture closes %s', async (_name, path, opener, text) => {
  await launch(path, { log: [sessionOn('2027-03-10')] });
  await press(opener);
  fireEvent(screen.getByText(text), 'accessibilityEscape');
  await advanceTime();
  expect(screen.queryByText(text)).toBeNull();
});

test('Android’s Back closes a sheet', async () => {
  const app = await launch('daf');
  await press('About DAF');
  await app.pressBack();
  expect(screen.queryByText('Your ears')).toBeNull();
});

test('a sheet hides the screen beneath it from a screen reader', async () => {
  await launch('daf');
  await press('About DAF');
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});
