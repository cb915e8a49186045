import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = [
  '**/*.{test,spec}.{ts,tsx}',
  '**/{test,__tests__,__mocks__}/**',
  'e2e/**',
  '**/jest.*',
];

const APPS = ['@roq/server', '@roq/merchant', '@roq/stand-in'];

/** The app's folders, from the top down. Each may import only from its own and those below. */
const APP_LAYERS = [['app'], ['components'], ['api'], ['sync'], ['state'], ['device']];

/** Forbids the source in `folder` the given packages, and whatever `more` matches. */
function forbid(folder, packages, ...more) {
  const upward = { group: packages, message: 'Imports point one way: apps, client, domain.' };
  const sideways = {
    regex: '^(\\.\\./)+(apps|packages|server|merchant|stand-in|client|domain)/(.+/)?src',
    message: 'Import another package by its name.',
  };
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [upward, sideways, ...more] }] },
  };
}

const appLayers = APP_LAYERS.flatMap((folders, depth) => {
  const above = APP_LAYERS.slice(0, depth).flat();
  if (above.length === 0) return [];
  return folders.map((folder) =>
    forbid(`apps/merchant/src/${folder}`, APPS, {
      regex: `^(@/|(\\.\\./)+)(${above.join('|')})/`,
      message: `Imports point downward: ${APP_LAYERS.flat().join(', ')}.`,
    }),
  );
});

export default defineConfig(
  globalIgnores([
    '**/{dist,coverage,test-results,playwright-report,.expo,.turbo,.data}/',
    '**/expo-env.d.ts',
    'apps/merchant/{ios,android}/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
  {
    // Metro, Babel and Jest are configured in CommonJS, and Metro finds assets through `require`.
    files: ['apps/merchant/**', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/merchant/src/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  forbid('packages/domain/src', [...APPS, '@roq/client'], {
    group: ['node:*', 'axios', 'pg', 'react', 'react-native'],
    message: 'The domain is pure rules, with no I/O.',
  }),
  forbid('packages/client/src', APPS),
  forbid('apps/server/src', [...APPS, '@roq/client']),
  forbid('apps/merchant/src', APPS),
  appLayers,
);
