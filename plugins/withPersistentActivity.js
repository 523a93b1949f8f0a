const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    // The template's singleTask cancels a payment when the buyer comes back from a banking app.
    activity['android:launchMode'] = 'singleTop';
    // Otherwise a change of text size restarts the activity, which would end practice.
    const handled = new Set([...activity['android:configChanges'].split('|'), 'fontScale']);
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });
