import { screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { LETTERING } from '@/theme';

import { launch, press, advanceTime } from '../support/app';

async function launchWithFontScale(fontScale) {
  const window = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window, screen: window });
  await launch();
}

async function launchPacedWithScreenReader() {
  const app = await launch('paced', { screenReader: true });
  return jest.spyOn(app.services.announcer, 'announce');
}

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

describe('system font scale', () => {
  test('applies natively below the maximum multiplier of a label', async () => {
    await launchWithFontScale(1.2);
    expect(screen.getByText('Settings')).toHaveProp('allowFontScaling', true);
  });

  test('is capped for both font size and line height', async () => {
    await launchWithFontScale(2);
    const { fontSize, lineHeight } = LETTERING.smallStrong;
    const tabLabel = screen.getByText('Settings');
    expect(tabLabel).toHaveProp('allowFontScaling', false);
    expect(tabLabel).toHaveStyle({ fontSize: fontSize * 1.3, lineHeight: lineHeight * 1.3 });
  });
});

describe('announcements', () => {
  test('the first sentence is queued after "Started"', async () => {
    const announce = await launchPacedWithScreenReader();
    await press('Start');
    expect(announce).toHaveBeenLastCalledWith('I have time.', { queue: true });
  });

  test('later sentences interrupt, so speech cannot lag behind the beat', async () => {
    const announce = await launchPacedWithScreenReader();
    await press('Start');
    await advanceTime(1600);
    expect(announce).toHaveBeenLastCalledWith('Come on in.', { queue: false });
  });

  test('a toast is queued after "Practice ended"', async () => {
    const announce = await launchPacedWithScreenReader();
    await press('Start', 'Stop');
    expect(announce).toHaveBeenLastCalledWith('Too short to save', { queue: true });
  });
});
