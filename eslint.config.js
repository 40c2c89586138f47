const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_DIRECTORIES = [
  'navigation',
  'screens',
  'features',
  'components',
  'services',
  'hooks',
  'constants',
  'locales',
  'utils',
];
const PRODUCTION_PATHS = [...APP_DIRECTORIES, 'engine', 'functions', 'App.js', 'index.js'];

/** Forbids each path in `targets` from importing anything in `sources`. */
function forbidImports(targets, sources) {
  return targets.flatMap((target) => sources.map((source) => ({ target: `./${target}`, from: `./${source}` })));
}

// Imports point one way: screens → features → components and services → engine.
const importZones = [
  ...forbidImports(PRODUCTION_PATHS, ['dev', 'tests', 'scripts']),
  ...forbidImports(APP_DIRECTORIES, ['functions']),
  ...forbidImports(['features'], ['screens', 'navigation']),
  ...forbidImports(
    ['components', 'services', 'hooks', 'constants', 'locales', 'utils'],
    ['features', 'screens', 'navigation'],
  ),
  ...forbidImports(['engine'], [...APP_DIRECTORIES, 'functions']),
  ...forbidImports(['functions'], APP_DIRECTORIES),
];

module.exports = defineConfig([
  { ignores: ['build/', 'screenshots/', '**/.expo/', 'dev/dist/', 'dev/.data/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-unused-vars': ['error', { args: 'after-used', varsIgnorePattern: '^_', argsIgnorePattern: '^_' }],
      'no-unreachable': 'error',
      'no-empty': 'error',
      'prefer-const': 'error',
      // These rules parse every imported package, which takes minutes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['engine/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|zod$|big\\.js$)', message: 'The engine imports only zod and big.js.' }] },
      ],
    },
  },
  {
    files: [...APP_DIRECTORIES.map((directory) => `${directory}/**`), 'App.js', 'index.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Identifier[name='__DEV__']",
          message: 'Pass stand-ins from the dev entry point instead of switching on __DEV__.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'scripts/**', 'functions/**', 'dev/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
