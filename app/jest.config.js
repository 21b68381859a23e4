const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'victory',
  'd3-',
  'internmap',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`,
      'node_modules/react-native-(reanimated|worklets)/plugin/',
      'node_modules/@react-native/babel-preset/',
    ],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@kaurimi/core/(.*)$': '<rootDir>/../core/src/$1',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
  // A worker's heap grows with each file, and Jest force-exits a worker that needs over 500 ms to stop.
  workerIdleMemoryLimit: '700MB',
};
