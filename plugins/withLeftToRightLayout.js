const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English only, so a right-to-left system language must not mirror its layout. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    application['android:supportsRtl'] = 'false';
    return mod;
  });
