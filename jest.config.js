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
  // A worker's heap grows with each test file. Releasing gigabytes takes longer than the 500 ms that
  // Jest allows a worker to exit, which Jest reports as a leak.
  workerIdleMemoryLimit: '800MB',
  maxWorkers: '100%',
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
