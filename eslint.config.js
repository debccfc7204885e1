// Lint rules for the app, its tests and its tooling.
const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const jestPlugin = require('eslint-plugin-jest')
const globals = require('globals')

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'output/', 'android/', 'ios/'] },
  expoConfig,
  { files: ['**/*.test.{js,jsx}', 'test/**'], ...jestPlugin.configs['flat/recommended'] },
  {
    files: ['**/*.config.js', 'scripts/**', 'e2e/**', 'bench/**', 'test/**', '**/*.test.{js,jsx}'],
    languageOptions: { globals: globals.node },
  },
])
