import { Platform } from 'react-native';

import licences from './licences.json';

const platform = Platform.select({ android: 'android', default: 'ios' });

/** The licences of the components that ship on the current platform. */
export const PLATFORM_LICENCES = licences
  .map((entry) => ({
    ...entry,
    packages: entry.packages.filter(({ platforms }) => platforms.includes(platform)),
  }))
  .filter(({ packages }) => packages.length > 0);
