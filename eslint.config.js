const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

/** A directory of src/ may import only from its own layer and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['logger', 'database', 'api'],
  ['formats', 'analysis', 'adapters'],
  ['i18n', 'types', 'constants', 'utils'],
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map((directory) => `./src/${directory}`),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map((directory) => `./src/${directory}`),
  })),
  { target: './src', from: './dev' },
  {
    target: ['./src/App.tsx', './src/!(adapters)/**/*', './src/adapters/*.ts'],
    from: './src/adapters/native',
    message: 'Only an entry point imports the native adapters.',
  },
];

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Uint8Array', property: 'fromBase64' },
].map((api) => ({ ...api, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  {
    ignores: [
      'server/',
      '**/.expo/',
      '**/dist/',
      'dev/.data/',
      'android/',
      'ios/',
      '**/*.generated.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibilityLabel',
              '.*[lL]abel',
              'title',
              'subtitle',
              'message',
              'placeholder',
              '.*[hH]int',
              'description',
            ],
          },
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'Buffer'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import one icon file: the index adds thousands of modules to the bundle.',
        },
      ],
    },
  },
  {
    files: ['src/{analysis,formats,services,logger,database,api}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    files: ['dev/index.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
