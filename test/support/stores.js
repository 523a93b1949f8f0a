import { createStores } from '@/stores/stores';

import { createPhone } from '../../dev/phone';
import { createStandIns } from '../../dev/standIns';
import { mockStorage } from './mockStorage';

export { seedLog } from '../../dev/seed';

jest.mock('@react-native-async-storage/async-storage', () => require('./mockStorage').mockStorage);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PERSISTENT_STORES = [
  'settings',
  'calibration',
  'entitlement',
  'syllables',
  'log',
  'ownTexts',
];

beforeEach(mockStorage.reset);

/** Starts the app's stores without its screens. `configure` may alter the services first. */
export async function loadStores(configure = () => {}) {
  const services = createStandIns(createPhone());
  configure(services);
  const stores = createStores(services);
  for (const name of PERSISTENT_STORES) await stores[name].load();
  await stores.audio.refreshRoute();
  await stores.permission.refreshPermission();
  return stores;
}
