import { openBrowserStream, openMicrophone, release } from '../audio/browser';
import type { Hardware } from '../audio/engine';
import type { Phone } from '../phone';
import { askAboutHeadphones } from './headphoneDialog';

export async function hasMicrophone() {
  const devices = await navigator.mediaDevices?.enumerateDevices();
  return devices?.some(({ kind }) => kind === 'audioinput') ?? false;
}

export function browserHardware(phone: Phone, routeIsKnown: boolean): Hardware {
  let confirmed = routeIsKnown;
  return {
    openStream: openBrowserStream,
    askPermission: () =>
      openMicrophone()
        .then(release)
        .then(
          () => true,
          () => false,
        ),
    async confirmRoute() {
      if (confirmed) return;
      // Like a system dialog, so that the engine's open timeout does not run meanwhile.
      phone.setState({ appLifecycle: 'inactive' });
      confirmed = await askAboutHeadphones();
      phone.setState({ appLifecycle: 'active' });
      if (!confirmed) phone.setState({ route: 'speaker' });
    },
  };
}
