const { withAppBuildGradle } = require('expo/config-plugins');

// The template's default file contains -dontoptimize. The second path is relative to android/app.
const TEMPLATE_FILES = 'getDefaultProguardFile("proguard-android.txt")';
const OPTIMIZING_FILES =
  'getDefaultProguardFile("proguard-android-optimize.txt"), "../../plugins/proguard-rules.pro"';

/** Sets the rules for R8, which `enableMinifyInReleaseBuilds` in app.json turns on. */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(TEMPLATE_FILES, OPTIMIZING_FILES);
    if (!mod.modResults.contents.includes(OPTIMIZING_FILES)) {
      throw new Error(`Expected ${TEMPLATE_FILES} in android/app/build.gradle.`);
    }
    return mod;
  });
