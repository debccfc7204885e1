// The themes, sizes and output paths of screenshots.
const path = require('node:path')

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'output', 'screenshots')

const THEMES = ['light', 'dark']

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
  landscape: { width: 844, height: 390 },
  largeText: { width: 390, height: 844, textScale: 1.5 },
}

function getScreenshotDirectory({ area, theme, size }) {
  return path.join(OUTPUT_DIRECTORY, `${area}-${size}-${theme}`)
}

module.exports = { getScreenshotDirectory, SIZES, THEMES }
