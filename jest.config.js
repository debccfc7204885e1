// Runs code that imports no React Native once in Node, and the rest under both phone presets.
const NODE_TEST_DIRECTORIES = [
  '<rootDir>/src/constants/',
  '<rootDir>/src/domain/',
  '<rootDir>/src/formats/',
  '<rootDir>/src/database/',
  '<rootDir>/plugins/',
  '<rootDir>/test/reliability/',
]

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
]

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/output/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
}

function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true }
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setupPhoneMocks.js',
      '<rootDir>/test/setupTextDecoding.js',
    ],
    testMatch: ['<rootDir>/{src,test}/**/*.test.{js,jsx}'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
  }
}

module.exports = {
  testTimeout: 120_000,
  // V8 collects finished phone suites late, so a worker whose heap has passed this is restarted.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
}
