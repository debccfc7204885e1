// Renders assets/icon/mark.svg to the PNG icons and splash images that app.json names.
const fs = require('node:fs')
const path = require('node:path')
const { chromium } = require('@playwright/test')
const { getLaunchOptions } = require('./chromium')

const ICON_DIRECTORY = path.join(__dirname, '..', 'assets', 'icon')
const NAVY = '#0A1026'

// Android's launcher masks can hide everything outside the central 66 of 108 units.
const ADAPTIVE_SCALE = 0.68

const IMAGES = [
  { fileName: 'icon.png', size: 1024, scale: 1.04, background: NAVY },
  { fileName: 'adaptive-foreground.png', size: 1024, scale: ADAPTIVE_SCALE },
  { fileName: 'adaptive-monochrome.png', size: 1024, scale: ADAPTIVE_SCALE, isMonochrome: true },
  { fileName: 'splash-light.png', size: 768, scale: 0.92, background: NAVY, radius: '50%' },
  { fileName: 'splash-dark.png', size: 768, scale: 1.1 },
  { fileName: 'favicon.png', size: 96, scale: 1.15, background: NAVY, radius: '22%' },
]

// Android tints the monochrome icon by its alpha channel, so the mark is used as a luminance mask.
const MONOCHROME_STYLE = `
  mask * { fill: white }
  mask .cutout { fill: black }
  mask .outlined { stroke: black; stroke-width: 32px; paint-order: stroke }
  mask .shading { display: none }`

function buildHtml(markSvg, { scale, background = 'none', radius = '0', isMonochrome }) {
  const content = isMonochrome
    ? `<mask id="mark">${markSvg}</mask><rect width="100%" height="100%" mask="url(#mark)"/>`
    : markSvg
  return `
    <style>
      body { margin: 0 }
      div { height: 100vh; overflow: hidden; background: ${background}; border-radius: ${radius} }
      div > svg { display: block; scale: ${scale} }
      ${MONOCHROME_STYLE}
    </style>
    <div><svg viewBox="0 0 1024 1024">${content}</svg></div>`
}

async function renderIcons() {
  const markSvg = fs.readFileSync(path.join(ICON_DIRECTORY, 'mark.svg'), 'utf8')
  const browser = await chromium.launch(getLaunchOptions())
  try {
    const page = await browser.newPage()
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.size, height: image.size })
      await page.setContent(buildHtml(markSvg, image))
      const imagePath = path.join(ICON_DIRECTORY, image.fileName)
      await page.screenshot({ path: imagePath, omitBackground: true })
    }
  } finally {
    await browser.close()
  }
}

renderIcons()
