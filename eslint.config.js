const expoConfig = require('eslint-config-expo/flat');

/** Lowest layer first. A layer imports only from the layers before it. */
const LAYERS = [
  'src/core',
  'src/db',
  'src/repositories',
  'src/services',
  'src/providers',
  'src/hooks',
  'src/ui',
  'app',
];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(index + 1), 'src/device', 'server'],
  })),
  { target: 'server', from: 'src', except: ['./core'] },
  { target: ['app', 'src', 'server', 'index.ts'], from: ['dev', 'test', 'bench'] },
];

const storageRestrictions = [
  {
    name: '@react-native-async-storage/async-storage',
    importNames: ['default'],
    message: 'The default store is limited to 6 MB on Android. Use createAsyncStorage.',
  },
  {
    name: 'zustand/middleware',
    importNames: ['persist'],
    message: 'persist publishes before it stores. Use openStoredValue.',
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The index bundles every icon. Import lucide-react-native/icons/<name>.',
  },
];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/'] },
  ...expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // tsc checks these, and the rules parse every imported package to do the same.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/__tests__/**', 'test/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: storageRestrictions }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/{core,db,repositories,services}/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: storageRestrictions,
          patterns: [
            {
              regex: '^@?(react|expo)',
              allowTypeImports: true,
              message: 'This layer has no React and no native module. Take a port.',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its parameter pattern, even an empty one.
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['src/core/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Take the value as a parameter.' },
      ],
    },
  },
];
