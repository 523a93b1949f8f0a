const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// An unlisted change recreates the activity, which ends practice. `fontScale` is the text size, and
// `navigation` changes when an input device connects, such as a keyboard with arrow keys.
const CONFIG_CHANGES = ['fontScale', 'navigation'];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    // The template's singleTask cancels a payment when the buyer returns from a banking app.
    activity['android:launchMode'] = 'singleTop';
    const changes = new Set([...activity['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    activity['android:configChanges'] = [...changes].join('|');
    return mod;
  });
