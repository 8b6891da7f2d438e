const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const SHIPPED_FILES = ['index.js', 'App.js', 'src/**', 'watch/**'];
const NODE_FILES = ['**/*.config.js', 'scripts/**', '**/plugins/**'];

const banDirectories = (...directories) => ({
  regex: `^(\\./|(\\.\\./)+)(src/)?(${directories.join('|')})(/|$)`,
  message: 'Imports run one way: screens, components and hooks, services, drawing, models. See docs/architecture.md.',
});
const TOOLING = banDirectories('dev', 'test');
const DEVICE = banDirectories('device');
const FRAMEWORKS = {
  regex: '^(react|expo|@react-|@expo|@tanstack|@shopify|@gorhom)',
  message: 'models, drawing and services are framework-free.',
};
const NATIVE_MODULES = {
  regex: '^(expo$|expo-(?!font$|status-bar$)|@react-native-async-storage|@react-native-community)',
  message: 'Native capabilities belong in src/device and are reached through the injected device.',
};
const PACKAGES = {
  regex: '^(react-dom|react-native-web|date-fns|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
  message: 'Web-only packages are not shipped; import date-fns, icons and fonts by sub-path.',
};
const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks', 'context', 'styles'];

const restrictImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, PACKAGES, ...patterns] }] },
});

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const hermesRules = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
    { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'], message: HERMES_MESSAGE },
  ],
  'no-restricted-globals': [
    'error',
    { name: 'Iterator', message: HERMES_MESSAGE },
    { name: 'crypto', message: HERMES_MESSAGE },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|reduce|find|some|every|flatMap|forEach|take|drop|toArray)$/]' +
        "[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']",
      message: 'Hermes does not implement iterator helpers. Spread the iterator into an array first.',
    },
  ],
};

const REACT_NATIVE_GLOBALS = [
  'require',
  'console',
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'TextDecoder',
  'TextEncoder',
  'atob',
  'btoa',
];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/', 'playwright-report/', 'coverage/'] },
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'max-lines': ['error', { max: 400, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      eqeqeq: 'error',
    },
  },
  { ...react.configs.flat.recommended, settings: { react: { version: 'detect' } } },
  react.configs.flat['jsx-runtime'],
  { rules: { 'react/prop-types': 'off' } },
  {
    ...reactHooks.configs.flat.recommended,
    files: ['App.js', '{src,watch,dev,test/native}/**/*.js'],
    // `todo` reports code that React Compiler would silently leave unmemoised.
    rules: { ...reactHooks.configs.flat.recommended.rules, 'react-hooks/todo': 'error' },
  },
  {
    files: SHIPPED_FILES,
    ignores: NODE_FILES,
    languageOptions: { globals: Object.fromEntries(REACT_NATIVE_GLOBALS.map((name) => [name, 'readonly'])) },
    rules: hermesRules,
  },
  restrictImports(SHIPPED_FILES, DEVICE, NATIVE_MODULES),
  restrictImports(['index.js', 'watch/index.js']),
  restrictImports(['src/device/**'], banDirectories(...UI_DIRECTORIES, 'services')),
  restrictImports(
    ['src/{components,hooks,context,styles,config}/**'],
    DEVICE,
    NATIVE_MODULES,
    banDirectories('screens', 'navigation'),
  ),
  restrictImports(['src/services/**'], DEVICE, FRAMEWORKS, banDirectories(...UI_DIRECTORIES)),
  restrictImports(['src/drawing/**'], DEVICE, FRAMEWORKS, banDirectories(...UI_DIRECTORIES, 'services')),
  restrictImports(
    ['src/{models,utils}/**'],
    DEVICE,
    FRAMEWORKS,
    banDirectories(...UI_DIRECTORIES, 'services', 'drawing'),
  ),
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  { files: ['dev/**'], languageOptions: { globals: { ...globals.browser, require: 'readonly' } } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['test/{e2e,bench}/**', 'test/**/*.spec.js'], languageOptions: { globals: globals.browser } },
];
