// Changes the time zone for one test. Importing this file restores the zone after each test.
import { runInThisContext } from 'node:vm'

// Jest gives tests a copy of process.env, and only the real one resets the engine's time zone.
const hostEnvironment = runInThisContext('process.env')
const originalTimeZone = hostEnvironment.TZ

/** Sets an IANA time zone, such as 'Asia/Manila', until the current test ends. */
export function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone
}

afterEach(() => {
  if (originalTimeZone === undefined) delete hostEnvironment.TZ
  else hostEnvironment.TZ = originalTimeZone
})
