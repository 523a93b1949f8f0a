import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { App } from '@/App';

import { createPhone } from '../../dev/phone';
import { seedLog, seedUnlock } from '../../dev/seed';
import { createStandIns } from '../../dev/standIns';
import { mockStorage } from './mockStorage';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T15:00:00') });
  Dimensions.set({ window: PHONE, screen: PHONE });
  mockStorage.reset();
});

/** In short steps, so that the screens redraw along the way as they would on a phone. */
export async function advanceTime(ms = 0) {
  let left = ms;
  do {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 1000)));
    left -= 1000;
  } while (left > 0);
}

export const button = (name) => screen.getByRole('button', { name });

export async function tap(element) {
  fireEvent.press(element);
  await advanceTime();
}

export async function press(...names) {
  for (const name of names) await tap(button(name));
}

/** The role is `button` on iOS and `tab` on Android. */
export const openTab = (name) => tap(screen.getByRole(/^(button|tab)$/, { name }));
export const toggleSwitch = (name) => tap(screen.getByRole('switch', { name }));

/** Opens the app at a link, on a scripted phone with the given state. */
export async function launch(path = '', { log = [], unlocked = false, ...state } = {}) {
  const phone = createPhone(state);
  const services = createStandIns(phone);
  await seedLog(log);
  if (unlocked) await seedUnlock(services.installMarker);

  let onLink;
  Linking.getInitialURL.mockResolvedValue(`andante://${path}`);
  Linking.addEventListener.mockImplementation((_type, listener) => {
    onLink = listener;
    return { remove() {} };
  });
  const { unmount } = render(<App services={services} />);
  await advanceTime();
  await advanceTime(100);

  const runInAct = async (event) => {
    await act(async () => event());
    await advanceTime();
  };
  return {
    services,
    runInAct,
    phone: phone.getState,
    set: (change) => runInAct(() => phone.setState(change)),
    follow: (link) => runInAct(() => onLink({ url: link })),
    async say(voice) {
      phone.say(voice);
      await advanceTime(2500);
    },
    /** Ends the app with no chance to write anything. */
    async kill() {
      mockStorage.failsAt = () => true;
      unmount();
      await advanceTime();
      mockStorage.clearFailures();
    },
  };
}

export async function measure() {
  await press('Measure');
  await advanceTime(4000);
}

export async function calibrate() {
  await press(/^Calibrat/);
  await measure();
  await press('Continue', 'Save');
}

export async function practise(ms) {
  await press('Start');
  await advanceTime(ms);
  await press('Stop');
}
