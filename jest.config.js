// Dates are tested in the users' time zone, whose offset exposes UTC mistakes.
process.env.TZ = 'America/Sao_Paulo';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

const PLAIN_TRANSFORMER = ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }];

const sharedConfig = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/empty-module.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: { '\\.mjs$': PLAIN_TRANSFORMER },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.tsx$'] : [],
    globalSetup: '<rootDir>/test/compile-native-css.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/set-up-screens.ts',
      '<rootDir>/test/set-up-native-styles.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each screen suite loads the whole app, and a worker does not release that memory.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      transform: { '\\.(m?js|ts)$': PLAIN_TRANSFORMER },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
