const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@jsamr',
  '@shopify/flash-list',
  'github-slugger',
  'marked',
  'mime',
  'standard-navigation',
];

module.exports = {
  // The first render of a test file loads every screen.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/dev'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  })),
};
