import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { launch, press } from '../support/app';

const POLICY_URL = 'https://example.com/privacy';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { ...require('../../app.json').expo } },
}));

beforeEach(() => {
  Constants.expoConfig.extra = undefined;
});

test('"Finding support" names three organisations and when to get urgent care', async () => {
  await launch('settings');
  await press(/^Finding support/);

  expect(
    screen.getByText(/STAMMA.*National Stuttering Association.*Stuttering Foundation/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/sudden new change.*urgent medical care/)).toBeOnTheScreen();
});

describe('the privacy policy', () => {
  test('opens inside the app', async () => {
    await launch('about');
    await press(/^Privacy policy/);

    expect(screen.getByRole('heading', { name: 'What stays on your device' })).toBeOnTheScreen();
  });

  test('has no link when app.json gives no address', async () => {
    await launch('about');

    expect(screen.getByText('Privacy policy')).toBeOnTheScreen();
    expect(screen.queryByText('Read the policy online')).toBeNull();
  });

  test('links to the address in app.json', async () => {
    Constants.expoConfig.extra = { privacyPolicyUrl: POLICY_URL };
    Linking.openURL.mockResolvedValue();
    await launch('about');
    await press(/^Read the policy online/);

    expect(Linking.openURL).toHaveBeenLastCalledWith(POLICY_URL);
  });

  test('reports a link that no browser opens', async () => {
    Constants.expoConfig.extra = { privacyPolicyUrl: POLICY_URL };
    Linking.openURL.mockRejectedValue(new Error('No activity handles the URL.'));
    await launch('about');
    await press(/^Read the policy online/);

    expect(screen.getByText('The page could not be opened')).toBeOnTheScreen();
  });
});
