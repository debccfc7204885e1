// Lint rules for the app, its tests and its tooling.
const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const jestPlugin = require('eslint-plugin-jest')
const globals = require('globals')
const { layerConfigs } = require('./scripts/eslint/layerConfigs')
const { phoneRuntimeRules } = require('./scripts/eslint/phoneRuntimeRules')

const APP_FILES = ['index.js', 'App.js', 'src/**/*.{js,jsx}']
const UNIT_TEST_FILES = ['**/*.test.{js,jsx}']
const JEST_FILES = [...UNIT_TEST_FILES, 'test/**/*.{js,jsx}']
const TOOLING_FILES = ['**/*.config.js', '{bench,e2e,plugins,scripts}/**/*.js']

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'output/', 'coverage/', 'android/', 'ios/'] },
  expoConfig,
  {
    files: ['**/*.{js,jsx}'],
    rules: { 'no-unused-vars': ['error', { args: 'after-used', ignoreRestSiblings: true }] },
  },
  { files: APP_FILES, ignores: UNIT_TEST_FILES, rules: phoneRuntimeRules },
  layerConfigs.map((config) => ({ ...config, ignores: UNIT_TEST_FILES })),
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
  { files: [...JEST_FILES, ...TOOLING_FILES], languageOptions: { globals: globals.node } },
  { files: ['bench/**/*.jest.js'], languageOptions: { globals: globals.jest } },
])
