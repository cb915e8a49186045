const path = require('node:path');

// pnpm keeps packages under .pnpm/NAME@VERSION. These ship untranspiled or as ES modules only.
const UNTRANSPILED =
  'react-native|expo|@gorhom|@shopify|@sentry|standard-navigation|countries-and|country-to';
const icons = path.dirname(require.resolve('lucide-react-native/icons/x'));

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup.ts',
      '<rootDir>/test/finger.ts',
      '<rootDir>/test/fakeServer.ts',
    ],
    // Faked microtasks can clear a timer just as it fires, which breaks the fake clock.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
    transformIgnorePatterns: [`/node_modules/\\.pnpm/(?![^/]*(${UNTRANSPILED}))`],
    moduleNameMapper: {
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$': `${icons}/$1.js`,
      '^axios$': require.resolve('axios'),
    },
  };
}

// The first test of a file pays for transpiling the app.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
