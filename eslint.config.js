import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { JEST_FOLDERS } from './scripts/support/testFolders.js';

const TESTS = ['**/*.test.js'];

// What each folder of src may import, besides itself.
const SHARED = ['core', 'config', 'locales', 'styles', 'utils'];
const MAY_IMPORT = {
  navigation: ['screens', 'components', 'hooks', 'context', ...SHARED],
  screens: ['components', 'hooks', ...SHARED],
  components: SHARED,
  hooks: ['context', 'services', ...SHARED],
  context: ['services', 'platform', ...SHARED],
  platform: SHARED,
  services: ['core', 'locales', 'utils'],
  styles: [],
  locales: ['core'],
  config: ['core'],
  utils: ['core'],
  core: [],
};

const layerZones = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map((folder) => `./${folder}`),
  message: `src/${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const zones = [
  ...layerZones,
  { target: './server', from: './src', except: ['./core'], message: 'The server imports only src/core.' },
  { target: './src', from: ['./server', './scripts', './bench'] },
  { target: ['./src', './server'], from: './test', message: 'Fakes never reach the product.' },
];

const WHOLE_LIBRARIES = [
  { name: 'lodash', message: 'Import one method, such as lodash/groupBy.js.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons: the index brings 19 fonts.' },
  {
    name: 'react-native-paper',
    importNames: ['MD2LightTheme', 'MD2DarkTheme', 'MD3LightTheme', 'MD3DarkTheme'],
    message: "Import DefaultTheme: Paper's Babel plugin doesn't know these names, and bundles all of Paper.",
  },
];
const DEVICE_LIBRARIES = {
  regex: '^(node:|@?react($|-)|@?expo($|-|/)|@gorhom)',
  message: 'This layer runs in plain Node and on every device. Take what it needs as an argument.',
};
const restrictImports = (...patterns) => ['error', { paths: WHOLE_LIBRARIES, patterns }];

const COLOUR = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()/i`;
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR}]`,
  'Property[key.name=/[cC]olor$/] > Literal.value[value=/^(?!transparent$)[a-z]+$/]',
].map((selector) => ({ selector, message: 'Take colours from src/styles.' }));

const IMPURE = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "MemberExpression[object.name='Date'][property.name='now']",
  "MemberExpression[object.name='Math'][property.name='random']",
  "CallExpression[callee.name='moment'][arguments.length=0]",
].map((selector) => ({ selector, message: 'src/core has no clock or randomness. Take it as an argument.' }));

const IO_GLOBALS = ['window', 'document', 'navigator', 'fetch', 'localStorage', 'process', 'crypto'];
const TIMER_GLOBALS = ['setTimeout', 'setInterval', 'performance'];

export default defineConfig([
  globalIgnores(['dist', 'android', '.expo', 'test-results']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // The resolver knows nothing of package exports, and a build fails on a missing package anyway.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['src/**', 'server/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': restrictImports() },
  },
  {
    files: ['App.js', 'src/{components,context,hooks,navigation,platform,screens}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...COLOUR_LITERALS] },
  },
  {
    files: ['src/{core,services}/**'],
    ignores: TESTS,
    // A service's use() is no React hook.
    rules: {
      'no-restricted-imports': restrictImports(DEVICE_LIBRARIES),
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['src/core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error', ...IMPURE],
      'no-restricted-globals': ['error', ...IO_GLOBALS, ...TIMER_GLOBALS],
    },
  },
  {
    files: ['src/{components,navigation,screens}/**'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only', words: { exclude: [/^\P{L}*$/u] } }],
      'no-restricted-syntax': [
        'error',
        ...COLOUR_LITERALS,
        {
          selector:
            'JSXAttribute[name.name=/^(accessibilityLabel|aria-label|label|placeholder|title)$/] > Literal[value=/[a-z]{2}/i]',
          message: 'Text that people read comes from src/locales.',
        },
      ],
    },
  },
  {
    files: ['*.config.{js,cjs}', '{bench,bin,scripts,server,test}/**', ...TESTS],
    languageOptions: { globals: globals.node },
    // Expo's rules about process.env are for bundled code, and a fixture's use() is no React hook.
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  { files: ['src/platform/*.worker.js'], languageOptions: { globals: globals.serviceworker } },
  {
    files: ['test/android/**', ...JEST_FOLDERS.map((folder) => `${folder}/**/*.test.js`)],
    languageOptions: { globals: globals.jest },
  },
]);
