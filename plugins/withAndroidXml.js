const path = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

/** Adds an XML file that the template lacks. `file` is relative to android/app/src. */
module.exports = (config, file, xml) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      await XML.writeXMLAsync({ path: path.join(sources, file), xml });
      return mod;
    },
  ]);
