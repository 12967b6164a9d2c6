const { builtinModules } = require('node:module');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['**/*.test.*', '**/testing/**'];

/** Each top folder, and the others that it may import. */
const LAYERS = {
  app: ['components', 'src', 'widgets', 'core'],
  components: ['src', 'widgets', 'core'],
  src: ['widgets', 'core'],
  widgets: ['core'],
  server: ['core'],
  core: [],
};
const FOLDERS = [...Object.keys(LAYERS), 'e2e', 'bench', 'scripts'];

const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: layer,
  from: FOLDERS.filter((folder) => folder !== layer && !allowed.includes(folder)),
  message: 'Imports run one way: app > components > src > widgets > core, server > core.',
}));

const BARRELS = {
  regex: '^(date-fns(/locale|/fp)?|@expo/vector-icons|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: "Import the one part, such as 'date-fns/addDays': the whole package would enter the bundle.",
};
const REACT = {
  regex: '^(react($|[-/])|expo($|[-/])|@(expo|react-native[^/]*|react-navigation)/|zustand($|/react))',
  message: 'This folder also runs outside the app, so it knows no React, React Native or Expo.',
};
const NODE = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This folder runs on the phone, which has no Node modules.',
};
const RANDOM_IDS = { regex: '^nanoid($|/)', message: 'core takes random ids as arguments.' };
const IMPURE = 'core takes the time, randomness and settings as arguments.';

/** The floors of `core/`, lowest first. */
const FLOORS = ['basics', 'features', 'whole'];
const floorsAbove = (floor) => ({
  regex: `^(@/core/|(\\.\\./)+)(${FLOORS.slice(FLOORS.indexOf(floor) + 1).join('|')})/`,
  allowTypeImports: true,
  message: `No value comes from a higher floor of core: ${FLOORS.join(' < ')}.`,
});

const banImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [BARRELS, ...patterns] }],
});

module.exports = defineConfig([
  globalIgnores([
    ...['dist', '.expo', 'ios', 'android', 'data', 'test-results', 'playwright-report'],
    'expo-env.d.ts',
  ]),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      ...banImports(),
      // These parse every imported package, which is most of a run's time, and tsc checks the same.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // A schema and its inferred type share a name; tsc reports the real clashes.
    rules: { '@typescript-eslint/no-redeclare': 'off' },
  },
  {
    files: ['*.js', '**/*.mjs', '{widgets,native}/**/*.js', 'src/testing/**/*.js'],
    languageOptions: { ecmaVersion: 'latest', globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: TESTS,
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly', afterEach: 'readonly' } },
  },
  // A jest.mock factory can only require.
  {
    files: ['**/*.test.tsx', '**/testing/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Settings are read at run time here, and Playwright's `use` is not a React hook.
    files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: Object.keys(LAYERS).map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: 'components/ui', from: 'src/store', message: 'components/ui takes its data as props.' },
          ],
        },
      ],
    },
  },
  { files: ['{app,components,src,widgets}/**/*.{ts,tsx}'], ignores: TESTS, rules: banImports(NODE) },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportExpression',
          message: 'Add it to later.ts: a browser loads whatever two lazy files share before Home.',
        },
      ],
    },
  },
  { files: ['src/sync/**/*.{ts,tsx}'], ignores: TESTS, rules: banImports(NODE, REACT) },
  {
    files: ['core/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      ...banImports(NODE, REACT, RANDOM_IDS),
      'no-restricted-globals': [
        'error',
        ...['process', 'Buffer', 'crypto', 'performance', 'fetch'].map((name) => ({ name, message: IMPURE })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: IMPURE },
        { object: 'Math', property: 'random', message: IMPURE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: IMPURE },
        { selector: "CallExpression[callee.name='Date']", message: IMPURE },
      ],
    },
  },
  ...FLOORS.slice(0, -1).map((floor) => ({
    files: [`core/${floor}/**/*.ts`],
    ignores: TESTS,
    rules: banImports(NODE, REACT, RANDOM_IDS, floorsAbove(floor)),
  })),
]);
