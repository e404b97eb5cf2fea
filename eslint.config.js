const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.ts', 'App.tsx', '{src,modules}/**/*.{ts,tsx}'];
const SOURCE_FILES = [...APP_FILES, 'dev/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** The directories of src/ that each directory of src/ may import, besides itself. */
const ALLOWED_IMPORTS = {
  lib: [],
  services: ['lib'],
  api: ['lib', 'services'],
  store: ['lib', 'services'],
  device: ['lib', 'services', 'api', 'store/storedReminderSource.ts'],
  theme: ['lib'],
  hooks: ['lib', 'services', 'store', 'theme'],
  components: ['lib', 'services', 'store', 'theme', 'hooks'],
  widgets: ['lib', 'services', 'store', 'theme', 'hooks', 'components'],
  screens: ['lib', 'services', 'store', 'theme', 'hooks', 'components', 'widgets', 'navigation/types.ts'],
  navigation: ['lib', 'services', 'store', 'theme', 'hooks', 'components', 'screens'],
};

const importZones = [
  { target: ['./src', './modules', './App.tsx', './index.ts'], from: ['./dev', './test', './e2e'] },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowed].map((path) => `./${path}`),
  })),
];

const bundleSizeRestrictions = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
  name,
  message: 'The package root bundles every member. Import one member by its path.',
}));

const primitiveRestriction = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Button', 'TouchableOpacity', 'Modal', 'Alert'],
  message: 'Use the primitive in src/components or the member of Services.',
};

const HERMES_MESSAGE = 'Hermes does not implement this.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Temporal', 'crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
    ...['window', 'document', 'localStorage'].map((name) => ({ name, message: 'A device has no DOM.' })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { property: 'formatToParts', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
    {
      object: 'Intl',
      allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
      message: HERMES_MESSAGE,
    },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name="Object"])',
      message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'max-lines': ['error', 400],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    // eslint-config-expo has already registered the plugin, so only the rules are taken.
    extends: typescriptEslint.configs.strictTypeChecked.map(({ rules = {} }) => ({ rules })),
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    plugins: { 'react-native': reactNative },
    rules: {
      ...hermesRules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-unnecessary-type-annotations': 'off',
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: [...bundleSizeRestrictions, primitiveRestriction] }],
      // Reports syntax that makes React Compiler skip a component.
      'react-hooks/todo': 'error',
      'react-native/no-raw-text': 'error',
      'react-native/no-unused-styles': 'error',
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
    },
  },
  {
    files: ['src/device/**', 'src/components/{Text,TextField}.tsx', 'dev/controlPanel/PlainTextInput.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: bundleSizeRestrictions }] },
  },
  {
    files: ['src/{lib,api}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: bundleSizeRestrictions,
          patterns: [{ regex: '^(@?react|@?expo)', message: 'src/lib and src/api are plain TypeScript.' }],
        },
      ],
    },
  },
]);
