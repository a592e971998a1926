const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.tsx', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

// A layer may import its own directories and those of every layer below it.
const LAYERS = [
  ['index.tsx', 'src/AppRoot.tsx', 'src/phoneServices.ts', 'app'],
  ['src/components'],
  ['src/hooks', 'src/context'],
  ['src/stores'],
  ['src/services', 'src/db'],
  ['src/data', 'src/i18n', 'src/locales'],
  ['src/lib', 'src/theme.ts', 'src/types.ts', 'src/typography.ts'],
];

const RESTRICTED_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Import only from the same or a lower layer; see LAYERS in eslint.config.js.',
  })),
  {
    target: ['index.tsx', 'app', 'src', 'server', 'plugins'],
    from: ['dev', 'test', 'e2e'],
    message: 'Shipped code must work with dev/, test/ and e2e/ deleted.',
  },
  { target: ['index.tsx', 'app', 'src'], from: 'server', message: 'Share code through src/lib.' },
];

const APP_IMPORTS = [
  { regex: '^zod(/|$)', message: 'zod adds 743 KB to the bundle; it is for the server only.' },
  { regex: '^node:', message: 'Node modules do not exist on a phone.' },
  { regex: '^@react-navigation/', message: 'Use expo-router/react-navigation.' },
  {
    regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
    allowTypeImports: true,
    message: 'Import by subpath: Metro bundles everything that an index module exports.',
  },
];

const APP_GLOBALS = [
  { name: '__DEV__', message: 'Development-only code belongs in dev/.' },
  { name: 'crypto', message: 'Hermes has no global crypto; SQLite generates the ids.' },
  ...['Buffer', 'document', 'localStorage'].map((name) => ({
    name,
    message: 'Missing in Hermes.',
  })),
];

const APP_PROPERTIES = [
  { property: 'toSorted', message: 'Missing in Hermes; use [...items].sort().' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property, message: 'Missing in Hermes.' }),
  ),
  { property: 'absoluteFillObject', message: 'Removed from React Native; use absoluteFill.' },
  { object: 'Alert', property: 'prompt', message: 'It does nothing on Android.' },
  {
    property: 'canOpenURL',
    message: 'It fails for undeclared schemes such as tel:; call openURL.',
  },
];

const APP_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not compile the v flag; use u.' },
  {
    selector: 'BinaryExpression > Literal[value="AbortError"]',
    message: 'expo/fetch rejects with FetchError on abort; check signal.aborted.',
  },
  {
    selector: [
      ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
      'CallExpression[callee.object.name="Platform"] > ObjectExpression > Property[key.name="web"]',
    ].join(),
    message: 'Shipped code is phone code; pass a browser implementation from dev/index.tsx.',
  },
];

const LIB_MESSAGE = 'src/lib is pure: no React, no I/O, and the current time is a parameter.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'playwright-report/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: RESTRICTED_ZONES }],
      // fast-check and i18next document their default export as the way to call them.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Services are objects of closures, some of them async only to match their interface.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: APP_IMPORTS }],
      'no-restricted-globals': ['error', ...APP_GLOBALS],
      'no-restricted-properties': ['error', ...APP_PROPERTIES],
      'no-restricted-syntax': ['error', ...APP_SYNTAX],
    },
  },
  {
    files: ['src/lib/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...APP_IMPORTS, { regex: '^@?(react|expo|zustand)', message: LIB_MESSAGE }] },
      ],
      'no-restricted-globals': [
        'error',
        ...APP_GLOBALS,
        ...['console', 'fetch', 'process', 'setInterval', 'setTimeout'].map((name) => ({
          name,
          message: LIB_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...APP_SYNTAX,
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: LIB_MESSAGE,
        },
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: LIB_MESSAGE },
      ],
    },
  },
]);
