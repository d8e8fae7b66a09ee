import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const UNIT_TESTS = ['**/*.test.{ts,tsx}'];

/** Matches a workspace by its package name, and by a relative path that reaches its directory. */
function forbidWorkspaces(names, message) {
  const alternatives = names.join('|');
  return { regex: `^(@call-link/|(\\.\\./)+(apps/)?)(${alternatives})(/|$)`, message };
}

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...UNIT_TESTS, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

// Imports run one way: test, bench -> dev -> apps/* -> packages/core.
const NO_TEST_CODE = forbidWorkspaces(['test', 'bench'], 'Only tests import test/ and bench/.');
const NO_TOOLING = [
  NO_TEST_CODE,
  forbidWorkspaces(['dev', 'dev-phone'], 'The product never imports dev/.'),
];
const forbidApps = (...names) => forbidWorkspaces(names, 'Apps share code through packages/core.');

const PHONE_RULES = [...NO_TOOLING, forbidApps('server', 'caller')];
const NO_NATIVE_ADAPTERS = {
  regex: '^\\.{1,2}/(.*/)?native/',
  message: 'Only an entry imports native/.',
};
const NO_DEVICE_LIBRARIES = {
  regex:
    '^(expo$|expo[-/]|@expo/|@livekit/|@op-engineering/|@react-native-(firebase|community)/|@speechmatics/|react-native-(ble-|multi-ble-|ssl-|nitro-))',
  message: 'Only native/ imports device libraries.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/test-results/',
    '{apps/phone,dev/device}/{ios,android}/',
  ]),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        module: 'readonly',
        process: 'readonly',
        require: 'readonly',
        URL: 'readonly',
      },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{packages,apps,dev}/**/*.{ts,tsx}'],
    ignores: UNIT_TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{apps,dev}/phone/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },

  restrictImports(
    ['packages/core/**'],
    [
      ...NO_TOOLING,
      forbidApps('server', 'caller', 'phone'),
      {
        regex: '^(node:|react|expo)',
        message: 'Core runs in browsers, Node and React Native alike.',
      },
    ],
  ),
  restrictImports(['apps/server/**'], [...NO_TOOLING, forbidApps('caller', 'phone')]),
  restrictImports(
    ['apps/caller/**'],
    [
      ...NO_TOOLING,
      forbidApps('server', 'phone'),
      {
        regex: '^(react|joi)|-schemas\\.ts$',
        message: "React and joi exceed the page's size budget.",
      },
    ],
  ),
  restrictImports(['apps/phone/**'], PHONE_RULES),
  restrictImports(
    ['apps/phone/**'],
    [...PHONE_RULES, NO_NATIVE_ADAPTERS, NO_DEVICE_LIBRARIES],
    ['apps/phone/{index,app.config}.ts', 'apps/phone/{native,config}/**'],
  ),
  restrictImports(['dev/**'], [NO_TEST_CODE]),
);
