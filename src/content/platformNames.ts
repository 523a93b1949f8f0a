import { Platform } from 'react-native';

/** App Store guideline 2.3.10 forbids naming other platforms, so help names only the current one. */
export const PLATFORM_NAMES = Platform.select({
  android: { store: 'Google Play', storeOperator: 'Google', backup: 'Android backup' },
  default: { store: 'the App Store', storeOperator: 'Apple', backup: 'iCloud Backup' },
});
