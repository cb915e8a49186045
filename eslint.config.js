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

/** The server's folders, from the bottom up. Each may import only from those before it. */
const SERVER_ORDER = [
  // Plumbing
  'storage',
  'backup',
  'mail',
  'db',
  'services',
  'http',
  'realtime',
  'outbox',
  'push',
  // Areas
  'accounts',
  'stores',
  'staff',
  'media',
  'announcements',
  'menu',
  'menu-import',
  'unanswered',
  'tickets',
  'sittings',
  'bills',
  'orders',
  'tables',
  'intake',
  'kitchen',
  'queue',
  'reservations',
  // What spans several areas
  'floor',
  'checkout',
  'junk',
  'store-setup',
  'reports',
  'history',
  'customers',
  'broadcast',
  'jobs',
  'areas',
  'server',
  'cli',
];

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

const serverOrder = ['*', ...SERVER_ORDER].map((folder) => {
  // A folder that is not in the list can import from no other, and no other from it.
  const place = Math.max(SERVER_ORDER.indexOf(folder), 0);
  const [below, above] = [SERVER_ORDER.slice(0, place), SERVER_ORDER.slice(place + 1)];
  return forbid(`apps/server/src/${folder}`, [...APPS, '@roq/client'], {
    regex: `^(\\.\\./)+((?!(${below.join('|')})/)[\\w-]+/|(${above.join('|')})$)`,
    message: 'Import only from the folders before this one in SERVER_ORDER, in eslint.config.js.',
  });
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
  serverOrder,
  forbid('apps/merchant/src', APPS),
  appLayers,
);
