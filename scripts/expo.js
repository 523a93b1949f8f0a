// Expo's command line, kept off the network.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
// No DevTools window and no Bonjour. Expo calls the flag unstable: recheck it on SDK upgrades.
process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
require('expo/bin/cli');
