import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = [
  '**/test/**',
  '**/*.test.*',
  'e2e/**',
  'bench/{run.ts,suites/**,support/**}',
  '**/playwright.config.ts',
];

/** Imports run one way: routes, components, hooks, services, rules. */
const mayNotImport = (layer, above) => ({
  files: [`frontend/src/${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: above.map((name) => `@/${name}/*`) },
    ],
  },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/generated',
    '**/.expo',
    '.cache',
    'data*',
    'test-results',
    'frontend/android',
    'frontend/ios',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['frontend/src/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  mayNotImport('components', ['app']),
  mayNotImport('hooks', ['app', 'components']),
  mayNotImport('services', ['app', 'components', 'hooks']),
  {
    files: [...tests, '**/*.js'],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
    },
  },
);
