import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { App } from '@/App';
import { Sheet } from '@/components/ui';
import { encodeValue } from '@/lib/storage/serialization';
import { DOUBLE_TAP_MS } from '@/stores/touchBlocker';

import { createPhone } from '../../dev/phone';
import { seedLog, seedUnlock } from '../../dev/seed';
import { createStandIns } from '../../dev/standIns';
import { mockStorage } from './mockStorage';

const FRAME_MS = 16;
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T15:00:00') });
  Dimensions.set({ window: PHONE, screen: PHONE });
  mockStorage.reset();
});

/** In short steps, so that the screens redraw along the way as they would on a phone. */
export async function advanceTime(ms = 0) {
  let remainingMs = ms;
  do {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, 1000)));
    remainingMs -= 1000;
  } while (remainingMs > 0);
}

export const button = (name) => screen.getByRole('button', { name });

export async function tap(element) {
  fireEvent.press(element);
  await advanceTime();
  // A sheet's content mounts one frame after the sheet.
  if (screen.UNSAFE_queryByType(Sheet)) await advanceTime(FRAME_MS);
}

export async function press(...names) {
  for (const name of names) await tap(button(name));
}

/** For buttons whose action has just changed, and which ignore a press that comes sooner. */
export async function pressAfterGuard(...names) {
  for (const name of names) {
    await advanceTime(DOUBLE_TAP_MS);
    await press(name);
  }
}

export async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function performAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** The role is `button` on iOS and `tab` on Android. */
export const openTab = (name) => tap(screen.getByRole(/^(button|tab)$/, { name }));
export const toggleSwitch = (name) => tap(screen.getByRole('switch', { name }));

/** Opens the app at a link, on a scripted phone with the given state. */
export async function launch(path = '', { log = [], unlocked = false, settings, ...state } = {}) {
  const phone = createPhone(state);
  const services = createStandIns(phone);
  const setOutputConfig = jest.spyOn(services.engine, 'setOutputConfig');
  await seedLog(log);
  if (settings) mockStorage.values.set('settings', encodeValue(settings));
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
    pressBack: () => runInAct(phone.backPresses.emit),
    getOutputConfig: () => setOutputConfig.mock.lastCall?.[0],
    follow: (link) => runInAct(() => onLink({ url: link })),
    async say(voice, durationMs = 3000) {
      phone.say(voice);
      await advanceTime(durationMs);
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
  await advanceTime(4500);
}

export async function calibrate() {
  await press(/^Calibrat/);
  await measure();
  await pressAfterGuard('Continue', 'Save');
}

export async function practise(ms) {
  await press('Start');
  await advanceTime(ms);
  await press('Stop');
}
