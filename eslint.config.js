const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** A directory may import from its own layer and from the layers listed after it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['containers'],
  ['components'],
  ['hooks'],
  ['store', 'services'],
  ['database', 'core'],
  ['domain'],
  ['theme', 'types'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `src/${directory}`),
  message: 'Imports run one way; see docs/architecture.md.',
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'A feature navigates to another feature; move shared code to a lower layer.',
}));

const developmentZone = {
  target: ['src', 'index.tsx'],
  from: ['dev', 'test', 'e2e', 'bench'],
  message: 'Production code must not import development code.',
};

const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';
const UNSUPPORTED_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const UNSUPPORTED_METHODS = ['formatToParts', 'formatRange', 'formatRangeToParts', 'toSorted'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'server',
    'src/core/api/schema.d.ts',
    'src/database/migrations',
  ]),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, developmentZone] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_INTL_MEMBERS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...UNSUPPORTED_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|compactDisplay|signDisplay)$/]',
          message: HERMES_MESSAGE,
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser stand-ins belong in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/services/**', 'src/database/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-native*'] }] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo', 'expo-*', 'drizzle-orm'] },
      ],
    },
  },
]);
