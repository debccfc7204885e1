// Finds the installed Chromium and gives Playwright's launch options for it.
const fs = require('node:fs')
const path = require('node:path')

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH
  const directories = process.env.PATH.split(path.delimiter)
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => fs.existsSync(candidatePath))
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  }
  return executablePath
}

function getLaunchOptions() {
  // Font hinting makes word spacing uneven in screenshots.
  return { executablePath: findChromium(), args: ['--font-render-hinting=none', '--disable-gpu'] }
}

module.exports = { getLaunchOptions }
