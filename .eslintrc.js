// A folder imports only from the folders after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['domain'],
  ['data', 'locales', 'theme', 'assets'],
];
const FEATURES = [
  'events',
  'checklist',
  'rundown',
  'run',
  'clients',
  'finance',
  'settings',
];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const OFFLINE = 'The app makes no network calls.';
const NATIVE_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-localize',
  'react-native-share',
];

const legacyStore = {
  name: '@react-native-async-storage/async-storage',
  importNames: ['default'],
  message: 'Its batches are not atomic. Use createAsyncStorage.',
};
const nativeModules = {
  group: NATIVE_MODULES,
  message: 'Native modules are wrapped in services/device.',
};
const folders = (names, message) => ({
  group: names.map(name => `**/../${name}/*`),
  message,
});
const above = layer =>
  folders(
    LAYERS.slice(
      0,
      LAYERS.findIndex(names => names.includes(layer)),
    ).flat(),
    'Imports run down the layer list only.',
  );
const restrict = (files, patterns, excludedFiles = []) => ({
  files,
  excludedFiles,
  rules: {'no-restricted-imports': ['error', {paths: [legacyStore], patterns}]},
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['i18next'],
  env: {es2022: true},
  globals: {
    Intl: 'readonly',
    performance: 'readonly',
    TextDecoder: 'readonly',
    TextEncoder: 'readonly',
  },
  ignorePatterns: ['build/', '!.*.js'],
  rules: {
    curly: 'off',
    'react/react-in-jsx-scope': 'off',
    'no-shadow': ['error', {ignoreOnInitialization: true}],
    'no-console': 'error',
    'no-undef': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'no-restricted-imports': ['error', {paths: [legacyStore]}],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: {jsx: true},
      },
    },
    {
      files: ['App.jsx', 'src/**', 'web/**'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: ['label', 'title', 'hint', 'placeholder', 'aria-label'],
            },
            'object-properties': {exclude: ['.*']},
            callees: {exclude: ['.*']},
            words: {exclude: ['[^A-Za-z]+']},
          },
        ],
        'no-restricted-globals': [
          'error',
          ...NETWORK.map(name => ({name, message: OFFLINE})),
        ],
        'no-restricted-properties': [
          'error',
          ...[...NETWORK, 'sendBeacon'].map(property => ({
            property,
            message: OFFLINE,
          })),
        ],
      },
    },
    restrict(['src/navigation/**'], [nativeModules]),
    ...LAYERS.slice(1)
      .flat()
      .map(layer =>
        restrict([`src/${layer}/**`], [above(layer), nativeModules]),
      ),
    restrict(['src/services/device/**'], [above('services')]),
    restrict(
      ['src/domain/**'],
      [
        above('domain'),
        nativeModules,
        {group: ['react', 'react-*'], message: 'Rules are pure functions.'},
      ],
    ),
    restrict(
      ['src/screens/**'],
      [
        above('screens'),
        nativeModules,
        folders(FEATURES, 'Only the event detail composes other features.'),
      ],
      ['EventDetailScreen.jsx'],
    ),
    {files: ['*.web.js', '*.web.jsx', 'web/**'], env: {browser: true}},
    {files: ['tests/**'], env: {jest: true, node: true}},
    {
      files: ['scripts/**', 'bin/**', 'bench/**', 'tests/browser/**', '*.mjs'],
      env: {node: true, browser: true},
      rules: {'no-console': 'off'},
    },
  ],
};
