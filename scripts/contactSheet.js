// Composes a directory of screenshots into one labelled PNG.
const fs = require('node:fs')
const path = require('node:path')

const MAX_SHEET_WIDTH = 2100
const GAP = 16

function buildFigureHtml(filePath) {
  const imageUrl = `data:image/png;base64,${fs.readFileSync(filePath, 'base64')}`
  const caption = path.basename(filePath, '.png')
  return `<figure><figcaption>${caption}</figcaption><img src="${imageUrl}"></figure>`
}

/** Writes `${directory}.png` from the PNGs in directory, each imageWidth wide; returns its path. */
async function writeContactSheet(page, { directory, imageWidth }) {
  const filePaths = fs.readdirSync(directory).map((fileName) => path.join(directory, fileName))
  const columnCount = Math.min(filePaths.length, Math.floor(MAX_SHEET_WIDTH / (imageWidth + GAP)))
  await page.setContent(`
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
    <main>${filePaths.map(buildFigureHtml).join('')}</main>`)
  const sheetPath = `${directory}.png`
  await page.locator('main').screenshot({ path: sheetPath })
  return sheetPath
}

module.exports = { writeContactSheet }
