const { copyFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const FONT_FILES = [
  require.resolve('@expo-google-fonts/mona-sans/600SemiBold/MonaSans_600SemiBold.ttf'),
  require.resolve('@expo-google-fonts/mona-sans/800ExtraBold/MonaSans_800ExtraBold.ttf'),
];

/** The iOS widget is a bundle of its own, so it needs its own copy of the typeface. */
module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const target = path.join(mod.modRequest.projectRoot, 'targets/widget');
      for (const file of FONT_FILES) await copyFile(file, path.join(target, path.basename(file)));
      return mod;
    },
  ]);
