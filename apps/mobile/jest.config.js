const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only as ES modules, so Babel must see them.
const untranspiled = [
  '@gorhom',
  'gifted-charts-core',
  'htmlparser2',
  'entities',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
];
const [skipPackages, ...otherSkips] = transformIgnorePatterns;

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [skipPackages.replace('(?!(', `(?!(${untranspiled.join('|')}|`), ...otherSkips],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
