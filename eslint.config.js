const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.*', '**/test/**', 'e2e/**'];
const APP_PATHS = ['index.ts', 'App.tsx', 'src', 'modules'];

/** From top to bottom. A layer imports only from itself and from the layers below it. */
const UI_LAYERS = [['src/screens'], ['src/components', 'src/hooks']];
const CORE_LAYERS = [
  ['src/store'],
  ['src/storage', 'src/services'],
  ['src/domain'],
  ['src/schemas'],
];
const LAYERS = [['index.ts', 'App.tsx'], ...UI_LAYERS, ...CORE_LAYERS];
const UI_RESOURCES = ['src/i18n', 'src/constants'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer must not import from a layer above it.',
  })),
  {
    target: UI_LAYERS.flat(),
    from: 'src/navigation',
    except: ['./types.ts'],
    message: 'The navigators import the screens. Import only src/navigation/types.ts.',
  },
  {
    target: CORE_LAYERS.flat(),
    from: ['src/navigation', ...UI_RESOURCES],
    message: 'Only the UI layers import navigation, translations and theme constants.',
  },
  {
    target: [...UI_RESOURCES, 'server'],
    from: ['src/navigation', ...UI_LAYERS.flat(), 'src/store', 'src/storage', 'src/services'],
    message: 'This directory imports only the domain and schema layers.',
  },
  {
    target: APP_PATHS,
    from: ['server', 'scripts', 'config'],
    message: 'The app must not import code that runs in Node.',
  },
  {
    target: [...APP_PATHS, 'app.config.ts', 'config', 'server'],
    from: ['dev', 'test', 'e2e', 'server/test'],
    message: 'Production code must not import development or test code.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '{,dev/}{ios,android}',
    'screenshots',
    'test-results',
    'src/schemas/zod.js',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Only entry points choose implementations; see dev/index.ts.' },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: [...TEST_FILES, 'src/components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity'],
          message: 'Use Touchable, which ignores the second tap of a double tap.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,schemas}/**/*.ts'],
    ignores: [...TEST_FILES, 'src/schemas/zod.d.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|ts-fsrs$|es-toolkit/)',
              message: 'The domain and the schemas import no React, Expo or I/O.',
            },
          ],
        },
      ],
    },
  },
]);
