const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A directory may import only from its own layer and the layers listed after it. */
const LAYERS = [
  ['e2e'],
  ['dev'],
  ['testing'],
  ['native'],
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['utils'],
  ['constants', 'config', 'types', 'assets'],
];

const NATIVE_ONLY_PACKAGES = [
  '@react-native-community/datetimepicker',
  'expo-file-system',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-speech',
  'react-native-maps',
];

const TEST_FILES = '**/*.test.{ts,tsx}';

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way; see LAYERS in eslint.config.js.',
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'dev/public', 'dev/.data', 'types/api.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [TEST_FILES],
    rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [TEST_FILES, 'native/**', 'testing/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...NATIVE_ONLY_PACKAGES.map((name) => ({
          name,
          message: 'Import this package in native/, behind an adapter.',
        })),
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
