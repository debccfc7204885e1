// Exports the iOS and Android bundles, and fails if a bundle or its fonts exceed the size limit.
const fs = require('node:fs')
const path = require('node:path')
const { PROJECT_DIRECTORY, runExpo } = require('./expoCli')

const BYTES_PER_MB = 1_000_000
const MAX_BUNDLE_MB = 6
const MAX_FONTS_MB = 1
const FONT_EXTENSIONS = ['ttf', 'otf']
const PLATFORMS = ['ios', 'android']
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output', 'native')

function exportBundles() {
  // Release builds of both platforms move Hermes's debug tables into a source map, so this does too.
  const cliArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]
  for (const platform of PLATFORMS) cliArguments.push('--platform', platform)
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`hermesc has no Linux ${process.arch} build: measuring JavaScript, not bytecode`)
    cliArguments.push('--no-bytecode')
  }
  runExpo(cliArguments)
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'))
}

function checkSize(label, relativePaths, maxMegabytes) {
  const byteCount = [...new Set(relativePaths)]
    .map((relativePath) => fs.statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((sum, size) => sum + size, 0)
  const megabytes = byteCount / BYTES_PER_MB
  const isTooLarge = megabytes > maxMegabytes
  const comparison = isTooLarge ? 'EXCEEDS' : 'is within'
  console.log(`${label}: ${megabytes.toFixed(2)} MB ${comparison} the limit of ${maxMegabytes} MB`)
  if (isTooLarge) process.exitCode = 1
}

const { fileMetadata } = exportBundles()
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform]
  const fontPaths = assets
    .filter(({ ext }) => FONT_EXTENSIONS.includes(ext))
    .map((font) => font.path)
  checkSize(`${platform} bundle`, [bundle], MAX_BUNDLE_MB)
  checkSize(`${platform} fonts`, fontPaths, MAX_FONTS_MB)
}
