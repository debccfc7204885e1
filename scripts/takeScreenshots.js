// Draws the scenes of e2e/scenes/ into output/screenshots/, with contact sheets.
const { spawnSync } = require('node:child_process')
const fs = require('node:fs')
const path = require('node:path')
const { parseArgs } = require('node:util')
const { chromium } = require('@playwright/test')
const { getLaunchOptions } = require('./chromium')
const { writeContactSheets } = require('./contactSheet')
const { PROJECT_DIRECTORY } = require('./expoCli')
const { getScreenshotDirectory, SIZES, THEMES } = require('./screenshotLayout')

const USAGE = `Usage: npm run screenshots -- [options]

Each e2e/scenes/<area>.js has \`export const scenes = [{ name, sample, run(page) }]\`,
where sample is true, 'extreme' or false. Lists are comma-separated; the default is everything.

  --area <list>    scene files, without .js
  --scene <list>   scenes whose name contains one of these
  --theme <list>   ${THEMES.join(', ')}
  --size <list>    ${Object.entries(SIZES)
    .map(([name, { width, height }]) => `${name} (${width}x${height})`)
    .join(', ')}
  --scale <n>      device pixel ratio (default 1)
  --workers <n>    parallel browsers (default 1)
  --skip-export    reuse the previous export of the preview`

const OPTIONS = {
  area: { type: 'string' },
  scene: { type: 'string' },
  theme: { type: 'string' },
  size: { type: 'string' },
  scale: { type: 'string', default: '1' },
  workers: { type: 'string', default: '1' },
  'skip-export': { type: 'boolean' },
  help: { type: 'boolean' },
}

function parseList(optionName, text, allowedValues) {
  const values = text?.split(',') ?? allowedValues
  const unknownValue = values.find((value) => !allowedValues.includes(value))
  if (unknownValue !== undefined) {
    throw new Error(`--${optionName} "${unknownValue}" is not one of: ${allowedValues.join(', ')}`)
  }
  return values
}

function buildSelection(options) {
  const areas = fs
    .readdirSync(path.join(PROJECT_DIRECTORY, 'e2e', 'scenes'))
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => path.basename(fileName, '.js'))
  return {
    areas: parseList('area', options.area, areas),
    scenes: options.scene?.split(',') ?? [],
    themes: parseList('theme', options.theme, THEMES),
    sizes: parseList('size', options.size, Object.keys(SIZES)),
    scale: Number(options.scale),
  }
}

function listSheets({ areas, themes, sizes }) {
  return areas.flatMap((area) =>
    sizes.flatMap((size) =>
      themes.map((theme) => ({
        directory: getScreenshotDirectory({ area, theme, size }),
        imageSize: SIZES[size],
      })),
    ),
  )
}

function captureScenes(selection, options) {
  const env = { ...process.env, SCREENSHOT_SELECTION: JSON.stringify(selection) }
  if (options['skip-export']) env.SKIP_EXPORT = '1'
  const cliArguments = ['test', '--project', 'screenshots', '--workers', options.workers]
  const cliPath = require.resolve('@playwright/test/cli')
  const spawnOptions = { cwd: PROJECT_DIRECTORY, env, stdio: 'inherit' }
  return spawnSync(process.execPath, [cliPath, ...cliArguments], spawnOptions).status ?? 1
}

async function composeSheets(sheets) {
  const browser = await chromium.launch(getLaunchOptions())
  try {
    const page = await browser.newPage()
    for (const sheet of sheets) console.log((await writeContactSheets(page, sheet)).join('\n'))
  } finally {
    await browser.close()
  }
}

async function takeScreenshots() {
  const { values: options } = parseArgs({ options: OPTIONS })
  if (options.help) {
    console.log(USAGE)
    return
  }
  const selection = buildSelection(options)
  const sheets = listSheets(selection)
  // A stale image of a failed or removed scene must not appear on a new contact sheet.
  for (const { directory } of sheets) fs.rmSync(directory, { recursive: true, force: true })
  process.exitCode = captureScenes(selection, options)
  await composeSheets(sheets.filter(({ directory }) => fs.existsSync(directory)))
}

takeScreenshots().catch((error) => {
  console.error(`${error.message}\n\n${USAGE}`)
  process.exitCode = 1
})
