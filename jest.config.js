process.env.TZ = 'UTC';

const ESM_PACKAGES = [
  '.*react-native.*',
  '@?expo.*',
  '@noble',
  '@sentry',
  '@shopify',
  'gifted-charts-core',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(server|training|dist)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.map((name) => name.replaceAll('.*', '[^/]*')).join('|')})/)`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

/** Tests that need React Native run once for each platform. The others run in plain Node. */
const PLATFORM_TESTS = '<rootDir>/__tests__/(screens|services|context)/';

function definePlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/__tests__/(screens|services|context)/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpPlatform.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: '<rootDir>/__tests__/support/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: [PLATFORM_TESTS],
    },
    definePlatformProject('ios'),
    definePlatformProject('android'),
  ],
};
