const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Each layer may import only from the layers after it. */
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/services',
  'src/db',
  'src/lib',
  'src/constants',
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports go one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: LAYERS,
    from: 'src/adapters',
    except: ['./types.ts', './mapTypes.ts'],
    message: 'Only entry points import adapter implementations.',
  },
  {
    target: ['index.ts', 'app', 'src'],
    from: ['dev', 'test', 'e2e', 'bench'],
    message: 'The release must build without dev/, test/, e2e/ and bench/.',
  },
];

const PLATFORM_RESTRICTIONS = [
  {
    selector: "Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']",
    message: 'Stand-ins are handed in by an entry point, not selected at run time.',
  },
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy|formatToParts)$/]',
    message: 'Hermes does not implement this method on both platforms.',
  },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
    message: 'Hermes implements only Intl.Collator, Intl.NumberFormat and Intl.DateTimeFormat.',
  },
];

const THEME_RESTRICTIONS = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|(rgb|hsl)a?\\(|(white|black|red|gray|grey)$)/]',
    message: 'Use a colour token from constants/theme.ts.',
  },
  {
    selector: ":matches(Property[key.name='fontSize'], JSXAttribute[name.name='fontSize']) Literal",
    message: 'Use a text variant from constants/theme.ts.',
  },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const NETWORK_MESSAGE = 'The app makes no network request of its own.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(test)?/' },
    rules: {
      // TypeScript checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // Logs outlive the app's privacy controls, so no coordinate may reach one.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
        { name: 'date-fns', message: 'Import from a subpath, such as date-fns/addMonths.' },
      ],
      'no-restricted-syntax': ['error', ...PLATFORM_RESTRICTIONS, ...THEME_RESTRICTIONS],
    },
  },
  {
    files: ['src/constants/theme.ts'],
    rules: { 'no-restricted-syntax': ['error', ...PLATFORM_RESTRICTIONS] },
  },
]);
