const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const NON_PRODUCTION_FILES = [
  'mobile/{dev,scripts,test}/**',
  '**/*.test.{ts,tsx}',
  'mobile/*.config.ts',
];
const COLOR_PATTERN = '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(/i';

/** Matches an import of one of `directories` under mobile/, by alias or by relative path. */
function matchDirectories(directories) {
  return `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)`;
}

const devImports = {
  regex: matchDirectories(['dev', 'test']),
  message: 'Production code imports nothing from dev/ or test/.',
};
const featureImports = {
  regex: matchDirectories(['screens', 'App']),
  message: 'Only navigation/ and other screens import a screen.',
};
const ioImports = {
  regex: `${matchDirectories(['stores'])}|^(@/|(\\.\\./)+)lib/(?!domain/|api/ApiError$)`,
  allowTypeImports: true,
  message: 'Reach lib/ through a hook. Types, lib/domain and ApiError may be imported.',
};
const upwardImports = {
  regex: matchDirectories(['screens', 'App', 'hooks', 'navigation']),
  message: 'Imports point one way: screens → hooks → lib.',
};
const reactImports = {
  regex: `^(react|react-native|react-i18next|@tanstack/react-query)$|^(@tamagui/|@react-navigation/)|${matchDirectories(['components'])}`,
  message: 'In lib/, only services/ may use React.',
};
const domainImports = [
  {
    regex: '^(@/(?!lib/domain/|lib/api/generated$)|\\.\\./)',
    message: 'lib/domain imports only itself and generated API types.',
  },
  {
    regex: '^@/lib/api/generated$',
    allowTypeImports: true,
    message: 'lib/domain imports only types from the generated API client.',
  },
];

/** A later block replaces an earlier block's patterns for the files that both match. */
function restrictImports(directory, patterns) {
  return {
    files: [`mobile/${directory}/*.{ts,tsx}`],
    ignores: NON_PRODUCTION_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [devImports, ...patterns] },
      ],
    },
  };
}

const platformBranches = [
  { selector: 'Identifier[name="__DEV__"]', message: 'Development behaviour belongs in dev/.' },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Browser behaviour belongs in dev/.',
  },
];
const colorLiterals = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Colours are defined in constants/.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,.expo}/',
    '{server,test-results}/',
    'mobile/{android,ios}/',
    'mobile/lib/api/generated.ts',
  ]),
  expoConfig,
  {
    files: TYPESCRIPT_FILES,
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // These rules parse every imported package, to find faults that tsc also reports.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: NON_PRODUCTION_FILES,
    rules: { 'no-restricted-syntax': ['error', ...platformBranches, colorLiterals] },
  },
  {
    files: ['mobile/constants/**'],
    rules: { 'no-restricted-syntax': ['error', ...platformBranches] },
  },
  restrictImports('**', []),
  restrictImports('{screens,navigation}/**', [ioImports]),
  restrictImports('components/**', [featureImports, ioImports]),
  restrictImports('hooks/**', [featureImports]),
  restrictImports('{stores,constants,i18n}/**', [upwardImports]),
  restrictImports('lib/**', [upwardImports, reactImports]),
  restrictImports('lib/services/**', [upwardImports]),
  restrictImports('lib/domain/**', [reactImports, ...domainImports]),
]);
