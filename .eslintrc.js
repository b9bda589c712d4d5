// Layers of src/, highest first. A layer imports only from itself and from later entries.
const layers = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['sync'],
  ['redux'],
  ['api', 'storage'],
  ['platform'],
  ['domain'],
  ['i18n', 'theme', 'types', 'assets'],
];

const toPaths = names => names.map(name => `./src/${name}`);

const layerZones = layers.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(layers.slice(0, index + 1).flat()),
  message: 'A layer must not import from a higher layer.',
}));

// Libraries with no browser implementation. Only src/platform/native/ imports them.
const nativeLibraries = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-image-picker',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-webview',
];

const testFiles = ['**/*.test.{js,ts,tsx}'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['artifacts/', '*.gen.*', '!.*.js'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: testFiles,
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {zones: [...layerZones, {target: './src', from: ['./dev', './e2e']}]},
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/platform/native/**', ...testFiles],
      rules: {
        'no-restricted-imports': [
          'error',
          {paths: nativeLibraries, patterns: ['**/platform/native', '**/platform/native/*']},
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', ...testFiles],
      env: {node: true, browser: true, jest: true, es2022: true},
    },
    {
      // Playwright reads a fixture's dependencies from its destructured first parameter.
      files: ['e2e/**'],
      rules: {'no-empty-pattern': 'off'},
    },
  ],
};
