const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@noble',
  '@scure',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
  'marked',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

/** Screens, phone adapters and acceptance checks run once for each phone platform. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    testMatch: ['<rootDir>/(mobile|wear|test/acceptance|test/screens)/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/core.ts', '<rootDir>/test/setup/reactNative.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker with a larger heap spends its time collecting garbage, and exits too slowly.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'core',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['<rootDir>/(src|dev|desktop|native|scripts)/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/core.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
