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

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/server/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 60_000 };
