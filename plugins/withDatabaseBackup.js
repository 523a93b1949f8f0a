const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXml = require('./withAndroidXml');

// One include leaves out everything else. The newest rows may sit in either kind of journal.
const databaseOnly = {
  include: ['RKStorage', 'RKStorage-journal', 'RKStorage-wal'].map((path) => ({
    $: { domain: 'database', path },
  })),
};

/** Android 11 and older read the first file, and later versions the second. */
module.exports = (config) => {
  config = withAndroidXml(config, 'main/res/xml/backup_rules.xml', {
    'full-backup-content': databaseOnly,
  });
  config = withAndroidXml(config, 'main/res/xml/data_extraction_rules.xml', {
    'data-extraction-rules': { 'cloud-backup': databaseOnly, 'device-transfer': databaseOnly },
  });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    application['android:fullBackupContent'] = '@xml/backup_rules';
    application['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};
