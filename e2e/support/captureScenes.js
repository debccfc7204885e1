// Runs the scenes that scripts/takeScreenshots.js selects, and saves one PNG per theme and size.
import fs from 'node:fs'
import path from 'node:path'
import { getScreenshotDirectory, SIZES } from '../../scripts/screenshotLayout'
import { openPreview, test } from '../fixtures'
import { simulateTextScale } from './simulateTextScale'

const SCENES_DIRECTORY = path.join(__dirname, '..', 'scenes')
const IDLE_DURATION_MS = 400
const IDLE_TIMEOUT_MS = 3000

const selection = JSON.parse(process.env.SCREENSHOT_SELECTION ?? '{ "areas": [], "sizes": [] }')

function loadScenes(area) {
  return require(path.join(SCENES_DIRECTORY, `${area}.js`)).scenes
}

function isSceneSelected({ name }) {
  return selection.scenes.length === 0 || selection.scenes.some((text) => name.includes(text))
}

/** Resolves when the DOM has stopped changing, or after a timeout for a running countdown. */
async function waitUntilIdle(page) {
  await page.evaluate(
    async ([idleDurationMs, timeoutMs]) => {
      await document.fonts.ready
      await new Promise((resolve) => {
        let idleTimeoutId = setTimeout(resolve, idleDurationMs)
        setTimeout(resolve, timeoutMs)
        new MutationObserver(() => {
          clearTimeout(idleTimeoutId)
          idleTimeoutId = setTimeout(resolve, idleDurationMs)
        }).observe(document.body, { childList: true, subtree: true })
      })
    },
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  )
}

async function captureScene(page, { area, scene, size }) {
  const { textScale, ...viewportSize } = SIZES[size]
  await page.setViewportSize(viewportSize)
  if (textScale) await simulateTextScale(page, textScale)
  await page.emulateMedia({ colorScheme: selection.themes[0] })
  await openPreview(page, { sample: scene.sample })
  await scene.run?.(page)
  await page.mouse.move(0, 0)
  // Switching the theme in place is much faster than loading the sample data again.
  for (const theme of selection.themes) {
    await page.emulateMedia({ colorScheme: theme })
    await waitUntilIdle(page)
    const directory = getScreenshotDirectory({ area, theme, size })
    fs.mkdirSync(directory, { recursive: true })
    const fileName = `${scene.name.replace(/[^\w-]+/g, '-')}.png`
    await page.screenshot({ path: path.join(directory, fileName), animations: 'disabled' })
  }
}

test.use({ deviceScaleFactor: selection.scale })

for (const area of selection.areas) {
  for (const scene of loadScenes(area).filter(isSceneSelected)) {
    for (const size of selection.sizes) {
      test(`${area}: ${scene.name} (${size})`, ({ page }) =>
        captureScene(page, { area, scene, size }))
    }
  }
}
