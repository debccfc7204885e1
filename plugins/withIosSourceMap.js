// Config plugin that makes iOS release builds write a source map, as Android release builds do.
const { withXcodeProject } = require('expo/config-plugins')

const SOURCE_MAP_PATH = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"'

// With SOURCEMAP_FILE set, hermesc writes its debug tables to the map and not into the bundle.
function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', SOURCE_MAP_PATH, 'Release')
    return modConfig
  })
}

module.exports = withIosSourceMap
