import { getCalendars } from 'expo-localization';

import type { OutputKind } from '@/types/audio';

import { createPhone } from '../phone';
import { buildSampleLog } from '../sampleLog';
import { logIsEmpty, seedLog, seedUnlock } from '../seed';
import { createStandIns } from '../standIns';
import { browserHardware, hasMicrophone } from './browserHardware';
import { rememberInstall } from './install';
import { polyfillFocusApis } from './polyfillFocusApis';
import { takeQuery } from './query';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

/** Builds the stand-ins that the address asks for. */
export async function setUpPreview() {
  const query = takeQuery();
  const realAudio = query.audio ? query.audio === 'browser' : await hasMicrophone();
  const phone = createPhone({
    permission: query.mic ?? 'undetermined',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    ...(query.route && { route: query.route }),
    ...(query.text && { fontScale: Number(query.text) / 100 }),
    ...(query.store && { storeScript: query.store }),
    ...(query.latency !== undefined && { latencyMs: query.latency }),
  });
  rememberInstall(phone);
  suppressClickAfterDrag();
  polyfillFocusApis();
  addEventListener('keyup', ({ key }) => key === 'Escape' && phone.backPresses.emit());
  document.addEventListener('visibilitychange', () =>
    phone.setState({ appLifecycle: document.hidden ? 'background' : 'active' }),
  );

  const routeIsKnown = Boolean(query.audio && query.route);
  const services = createStandIns(
    phone,
    realAudio ? browserHardware(phone, routeIsKnown) : undefined,
  );
  if (query.log && (await logIsEmpty())) await seedLog(buildSampleLog(query.log, new Date()));
  if (query.unlocked === '1') await seedUnlock(services.installMarker);

  Object.assign(window, {
    standIns: {
      setRoute: (route: OutputKind) => phone.setState({ route }),
      widget: () => phone.getState().widget,
      vibrations: () => phone.getState().vibrations,
      say: phone.say,
    },
  });
  return { phone, services, realAudio, showPanel: query.panel !== '0' };
}

export type Preview = Awaited<ReturnType<typeof setUpPreview>>;
