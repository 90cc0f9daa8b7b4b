/** What each layer may import. docs/architecture.md explains the layers. */
const LOOK = ['Primitives', 'Palettes'];
const STATE = ['services', 'slices', 'content', 'model'];
const SCREEN = ['widgets', 'hooks', 'formatters', 'locales', ...LOOK, ...STATE];
const MAY_IMPORT = {
  'index.js': ['App', 'device'],
  'App.tsx': ['navigation', 'hooks', 'contexts', 'services', 'slices', ...LOOK],
  'Primitives.tsx': ['Palettes'],
  'Palettes.ts': [],
  dev: ['App', 'services', 'content', 'model'],
  device: ['services', 'model'],
  navigation: ['components', ...SCREEN],
  components: SCREEN,
  widgets: ['hooks', 'formatters', 'locales', 'model', ...LOOK],
  hooks: ['formatters', 'locales', ...STATE],
  contexts: ['hooks', 'locales', ...LOOK],
  services: ['slices', 'content', 'model'],
  slices: ['content', 'model'],
  formatters: ['locales', 'model'],
  content: ['model'],
  locales: ['model'],
  model: [],
};
const AREAS = [
  'tuner',
  'chords',
  'simulation',
  'songs',
  'tools',
  'recorder',
  'learn',
  'practice',
  'more',
];
const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  '@sayem314/react-native-keep-awake',
  'react-native-audio-api',
  'react-native-audio-record',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFile',
  'uploadFiles',
  'openURL',
  'decodeAudioData',
];
const OFFLINE = 'Clavija makes no network calls.';

const nameOf = layer => layer.replace(/\.\w+$/, '');
const relative = name =>
  ['.', '..', '../..', '../../..'].map(up => `${up}/${name}`);
const LAYERS = [...Object.keys(MAY_IMPORT).map(nameOf), 'test', 'scripts'];

function importRule(layer, extraPatterns = []) {
  const allowed = [nameOf(layer), ...MAY_IMPORT[layer]];
  const above = LAYERS.filter(name => !allowed.includes(name));
  const patterns = [
    ...above.map(name => ({
      group: relative(name),
      message: `${layer} may not import ${name}.`,
    })),
    layer !== 'device' && {
      group: DEVICE_LIBRARIES,
      message: 'Only device/ imports native libraries: use a port.',
    },
    ['dev', 'device'].includes(layer) && {
      group: ['**/services/*', '!**/services/ports'],
      message: 'Adapters know the ports, not the services.',
    },
    STATE.includes(layer) && {
      group: ['react', 'react-native'],
      message: `${layer} is plain TypeScript.`,
    },
    ...extraPatterns,
  ]
    .filter(Boolean)
    .map(pattern => ({ ...pattern, caseSensitive: true }));
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['build', 'test-results', '!.eslintrc.js'],
  overrides: [
    ...Object.keys(MAY_IMPORT).map(layer => ({
      files: [layer.includes('.') ? `./${layer}` : `${layer}/**`],
      rules: importRule(layer),
    })),
    ...AREAS.map(area => ({
      files: [`components/${area}/**`],
      rules: importRule('components', [
        {
          group: AREAS.filter(other => other !== area).flatMap(relative),
          message: 'Areas share code through widgets/ and hooks/.',
        },
      ]),
    })),
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.js', '*.ts', '*.tsx'],
      excludedFiles: ['dev/**', 'scripts/**', 'test/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...NETWORK.map(name => ({ name, message: OFFLINE })),
        ],
        'no-restricted-properties': [
          'error',
          ...[...NETWORK, ...NETWORK_METHODS].map(property => ({
            property,
            message: OFFLINE,
          })),
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['widgets/List.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: '@shopify/flash-list',
            importNames: ['FlashList', 'AnimatedFlashList'],
            message: 'Use widgets/List, which survives an abandoned render.',
          },
        ],
      },
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      env: { browser: true, node: true, es2022: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
