const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

/** `*.test.tsx` files render screens or call native modules, and run once for each platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/hermes.ts',
      '<rootDir>/test/setup/native-modules.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/hermes.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
