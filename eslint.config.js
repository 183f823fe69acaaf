const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEV = { group: ['**/dev/**'], message: 'The app never imports dev/.' };
const DEVICE = { group: ['**/device/**'], message: 'Only index.ts imports device/.' };
const LODASH = { regex: '^lodash-es$', message: 'Import lodash-es/NAME: Metro would bundle all of it.' };
const UI = {
  regex: '^(react|react-native.*|react-i18next|expo.*|tamagui|@tamagui/.*|@rnmapbox/.*)$',
  message: 'This layer runs in the background and in plain Node.',
};

/** Imports run one way: app → components → hooks, store → services → db → lib. */
function layer(folders, foldersAbove, ...alsoBanned) {
  const above = { regex: `^(@|\\.\\.)/(${foldersAbove.join('|')})/`, message: 'Imports run one way.' };
  return {
    files: folders.map((folder) => `src/${folder}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV, DEVICE, LODASH, above, ...alsoBanned] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'dev/public', 'screenshots', '**/expo-env.d.ts']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**'],
    // A log line could carry a coordinate.
    rules: { 'no-console': 'error', 'no-restricted-imports': ['error', { patterns: [DEV, LODASH] }] },
  },
  layer(['app', 'components'], ['app']),
  layer(['hooks', 'store', 'theme'], ['app', 'components']),
  layer(['services', 'i18n'], ['app', 'components', 'hooks', 'store', 'theme'], UI),
  layer(['db'], ['app', 'components', 'hooks', 'store', 'theme', 'services', 'i18n'], UI),
  layer(['lib'], ['app', 'components', 'hooks', 'store', 'theme', 'services', 'i18n', 'db'], UI),
]);
