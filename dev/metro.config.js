// Metro configuration of the preview. The web build of expo-sqlite loads a .wasm asset.
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push('wasm')

module.exports = config
