// Each layer imports only from the layers listed before it.
const LAYERS = ['card', 'timeline', 'rules', 'reports', 'map', 'database', 'transfer', 'redux'];
const USER_INTERFACE_DIRECTORIES = ['screens', 'components', 'hooks', 'navigation'];
const PURE_LAYERS = ['card', 'timeline', 'rules', 'reports', 'map'];

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'The app must not import preview, test or benchmark code.',
};
const DEVICE_IMPORTS = {
  group: [
    '**/services/native/**',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-config',
    'react-native-fs',
    'react-native-html-to-pdf',
    'react-native-localize',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-quick-*',
    'react-native-share',
  ],
  message: 'Device libraries belong in src/services/native; use AppServices.',
};
const REACT_AND_IO_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*', '**/services/**'],
  message: 'This layer is pure: no React and no I/O.',
};

function restrictImports(patterns) {
  return {'no-restricted-imports': ['error', {patterns}]};
}

function createLayerOverride(layer, index) {
  const laterDirectories = [...LAYERS.slice(index + 1), ...USER_INTERFACE_DIRECTORIES];
  const laterLayerImports = {
    group: laterDirectories.map(directory => `../**/${directory}/**`),
    message: `src/${layer} may import only from earlier layers.`,
  };
  const purityImports = PURE_LAYERS.includes(layer) ? [REACT_AND_IO_IMPORTS] : [];
  return {
    files: [`src/${layer}/**`],
    rules: restrictImports([TOOLING_IMPORTS, DEVICE_IMPORTS, laterLayerImports, ...purityImports]),
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'android/', 'ios/'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    // Card files are bit fields.
    'no-bitwise': 'off',
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        ...restrictImports([TOOLING_IMPORTS, DEVICE_IMPORTS]),
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        '@typescript-eslint/no-explicit-any': 'error',
        // Card data is personal data, so the app writes no log.
        'no-console': 'error',
        // Globals that Node provides to the tests but Hermes does not provide to the app.
        'no-restricted-globals': [
          'error',
          'Buffer',
          'Intl',
          'TextDecoder',
          'crypto',
          'process',
          'structuredClone',
        ],
        'react-native/no-color-literals': 'error',
        'react/jsx-no-literals': 'error',
      },
    },
    ...LAYERS.map(createLayerOverride),
    {files: ['src/services/native/**'], rules: restrictImports([TOOLING_IMPORTS])},
    {files: ['dev/**'], env: {browser: true}},
    {files: ['test/**'], env: {jest: true, node: true}},
    {files: ['bench/**', 'scripts/**'], env: {node: true}},
  ],
};
