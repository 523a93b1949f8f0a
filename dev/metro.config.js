const config = require('expo/metro-config').getDefaultConfig(__dirname);

// Without this the app loads, but edits outside dev/ are not refreshed.
config.watchFolders = [require('node:path').resolve(__dirname, '..')];

module.exports = config;
