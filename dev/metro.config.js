// Metro configuration of the preview.
const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
// The web build of expo-sqlite loads a .wasm asset.
config.resolver.assetExts.push('wasm')
// Expo watches only workspace directories, and the app's source is outside this one.
config.watchFolders.push(path.join(__dirname, '..', 'src'))

module.exports = config
