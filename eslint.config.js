const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Imports run downwards: each layer may use only those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'lib',
  'types',
];

const devCode = { regex: '(^|/)(dev|test|bench)/', message: 'The release holds no dev code.' };
const phoneCode = {
  regex: '(^|/)modules/|^expo-(audio|haptics)$',
  message: 'Whatever needs a phone is handed to <App> as a service.',
};
const permissionOnly = {
  name: 'expo-audio',
  allowImportNames: ['getRecordingPermissionsAsync', 'requestRecordingPermissionsAsync'],
  message: 'Its recorder writes files, and its players change the audio session.',
};
const wholeDateFns = { name: 'date-fns', message: 'Import date-fns/<name>, or all of it ships.' };
const restrict = (files, patterns, paths = [wholeDateFns]) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
});

const layerRules = LAYERS.slice(1).map((layer, index) =>
  restrict(
    [`src/${layer}/**`],
    [
      devCode,
      phoneCode,
      {
        regex: `^(@|(\\.\\./)*\\.\\.)/(${LAYERS.slice(0, index + 1).join('|')})(/|$)`,
        message: `Imports run downwards: ${LAYERS.join(', ')}.`,
      },
      ...(layer === 'lib' ? [{ regex: '^(react|expo|@react)', message: 'lib/ is pure.' }] : []),
    ],
  ),
);

module.exports = defineConfig([
  { ignores: ['**/dist/', 'android/', 'ios/', '**/.expo/', '.cache/'] },
  require('eslint-config-expo/flat'),
  require('eslint-config-prettier/flat'),
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  restrict(['index.ts', 'modules/**'], [devCode], [permissionOnly]),
  restrict(['src/**'], [devCode, phoneCode]),
  ...layerRules,
]);
