import type { Services } from '@/services/Services';

import { createEngine, type Hardware } from './audio/engine';
import { createSimulatedHardware } from './audio/simulated';
import { createBilling } from './billing';
import type { Phone } from './phone';

/** Every service, backed by the scripted phone. */
export function createStandIns(phone: Phone, hardware: Hardware = createSimulatedHardware(phone)) {
  const { getState, setState } = phone;
  return {
    engine: createEngine(phone, hardware),
    billing: createBilling(phone),
    microphone: {
      canRequestAfterDenial: getState().platform === 'android',
      read: async () => getState().permission,
      async request() {
        if (getState().permission === 'undetermined') {
          setState({ permission: (await hardware.askPermission()) ? 'granted' : 'denied' });
        }
        return getState().permission;
      },
      // As if the person went to the system's settings, reset the permission and came back.
      async openSettings() {
        setState({ appLifecycle: 'background' });
        setState({ appLifecycle: 'active', permission: 'undetermined' });
      },
    },
    appLifecycle: {
      current: () => getState().appLifecycle,
      onChange: phone.onChangeOf('appLifecycle'),
    },
    vibration: {
      isSupported: getState().hasVibrator,
      pulse(kind) {
        if (kind === 'beat')
          setState({ vibrations: [...getState().vibrations, performance.now()] });
      },
    },
    announcer: {
      canInterrupt: getState().platform === 'ios',
      onScreenReaderChange: phone.onChangeOf('screenReader'),
      isScreenReaderOn: () => getState().screenReader,
      announce: (message) => setState({ announcements: [...getState().announcements, message] }),
    },
    clock: {
      getUtcOffsetMinutes: (epochMs) =>
        getState().utcOffsetMinutes ?? -new Date(epochMs).getTimezoneOffset(),
      uses24HourClock: () => getState().uses24HourClock,
    },
    backButton: { intercept: phone.backPresses.subscribe },
    fontScale: { current: () => getState().fontScale, onChange: phone.onChangeOf('fontScale') },
    widget: { update: async (widget) => setState({ widget }) },
    installMarker: {
      getInstallId: async () => getState().installId,
      savePurchaseToken: async (purchaseToken) => setState({ purchaseToken }),
    },
  } satisfies Services;
}
