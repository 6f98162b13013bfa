// A zone far from UTC exposes code that treats a calendar date as an instant.
process.env.TZ = 'America/Los_Angeles';

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform, testFilePattern) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/**/${testFilePattern}`],
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/server/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  // A .test.ts file tests rules that do not depend on the platform, so it runs once.
  projects: [createProject('ios', '*.test.{ts,tsx}'), createProject('android', '*.test.tsx')],
  // With an empty cache, the first test that renders the app also waits for Babel to transform every route.
  testTimeout: 180_000,
};
