import type { Services } from '@/services/Services';

import { createEngine, type Hardware } from './audio/engine';
import { simulatedHardware } from './audio/simulated';
import { createBilling } from './billing';
import type { Phone } from './phone';

/** Every service, backed by the scripted phone. */
export function createStandIns(phone: Phone, hardware: Hardware = simulatedHardware(phone)) {
  const { getState, setState } = phone;
  return {
    engine: createEngine(phone, hardware),
    billing: createBilling(phone),
    microphone: {
      read: async () => getState().permission,
      async request() {
        if (getState().permission === 'undetermined') {
          setState({ permission: (await hardware.askPermission()) ? 'granted' : 'denied' });
        }
        return getState().permission;
      },
      // As if the person went to the system's settings, reset the permission and came back.
      async openSettings() {
        setState({ presence: 'background' });
        setState({ presence: 'active', permission: 'undetermined' });
      },
    },
    presence: { current: () => getState().presence, onChange: phone.onChangeOf('presence') },
    vibration: {
      pulse(kind) {
        if (kind === 'beat')
          setState({ vibrations: [...getState().vibrations, performance.now()] });
      },
    },
    announcer: {
      isScreenReaderOn: () => getState().screenReader,
      announce: (message) => setState({ announcements: [...getState().announcements, message] }),
    },
    widget: { update: async (widget) => setState({ widget }) },
    installMarker: {
      getInstallId: async () => getState().installId,
      savePurchaseToken: async (purchaseToken) => setState({ purchaseToken }),
    },
  } satisfies Services;
}
