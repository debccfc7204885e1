// Composes a directory of screenshots into labelled contact sheets.
const fs = require('node:fs')
const path = require('node:path')

const MAX_SHEET_WIDTH = 2100
const MAX_SHEET_HEIGHT = 1300
const GAP = 16

function buildFigureHtml(filePath) {
  const imageUrl = `data:image/png;base64,${fs.readFileSync(filePath, 'base64')}`
  const caption = path.basename(filePath, '.png')
  return `<figure><figcaption>${caption}</figcaption><img src="${imageUrl}"></figure>`
}

function buildSheetHtml(filePaths, columnCount, imageWidth) {
  return `
    <style>
      body { margin: 0 }
      main {
        display: inline-grid; grid-template-columns: repeat(${columnCount}, ${imageWidth}px);
        gap: ${GAP}px; padding: ${GAP}px; background: #64748b; color: white;
        font: 600 15px/24px system-ui, sans-serif;
      }
      figure { margin: 0 }
      img { display: block; width: 100% }
    </style>
    <main>${filePaths.map(buildFigureHtml).join('')}</main>`
}

/** Adds sheet-1.png, sheet-2.png… to a directory of PNGs of imageSize, and returns their paths. */
async function writeContactSheets(page, { directory, imageSize: { width, height } }) {
  const filePaths = fs.readdirSync(directory).map((fileName) => path.join(directory, fileName))
  const columnCount = Math.min(filePaths.length, Math.floor(MAX_SHEET_WIDTH / (width + GAP)))
  const imagesPerSheet = columnCount * Math.floor(MAX_SHEET_HEIGHT / (height + GAP))
  const sheetPaths = []
  for (let start = 0; start < filePaths.length; start += imagesPerSheet) {
    const sheetPath = path.join(directory, `sheet-${sheetPaths.length + 1}.png`)
    const sheetFilePaths = filePaths.slice(start, start + imagesPerSheet)
    await page.setContent(buildSheetHtml(sheetFilePaths, columnCount, width))
    await page.locator('main').screenshot({ path: sheetPath })
    sheetPaths.push(sheetPath)
  }
  return sheetPaths
}

module.exports = { writeContactSheets }
