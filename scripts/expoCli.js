// Runs the Expo CLI so that it needs no network, on any operating system.
const { spawn, spawnSync } = require('node:child_process')
const path = require('node:path')

const PROJECT_DIRECTORY = path.join(__dirname, '..')
const EXPO_CLI_PATH = require.resolve('expo/bin/cli')

const SPAWN_OPTIONS = {
  cwd: PROJECT_DIRECTORY,
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Headless mode skips the download of the React Native DevTools shell.
    EXPO_UNSTABLE_HEADLESS: '1',
  },
}

/** Starts a long-running command on this terminal and returns its child process. */
function startExpo(cliArguments) {
  const options = { ...SPAWN_OPTIONS, stdio: 'inherit' }
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], options)
}

/** Runs a command to completion and returns its stdout; throws with its output if it fails. */
function runExpo(cliArguments, { cwd = PROJECT_DIRECTORY } = {}) {
  const options = { ...SPAWN_OPTIONS, cwd, encoding: 'utf8', maxBuffer: Infinity }
  const result = spawnSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], options)
  if (result.error) throw result.error
  if (result.status !== 0) {
    const exitReason = result.signal ?? `exit code ${result.status}`
    throw new Error(
      `expo ${cliArguments.join(' ')} failed with ${exitReason}\n${result.stdout}${result.stderr}`,
    )
  }
  return result.stdout
}

module.exports = { PROJECT_DIRECTORY, runExpo, startExpo }
