import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { ALL_WRITES } from './writeOperations'

const DATABASE_DIRECTORY = join(__dirname, '../../src/database')
const EXPORTED_FUNCTION = /^export (?:async )?function (\w+)\(.*?^}$/gms

function listExportedWrites() {
  return readdirSync(DATABASE_DIRECTORY)
    .filter((fileName) => /(?<!\.test)\.js$/.test(fileName))
    .map((fileName) => readFileSync(join(DATABASE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(EXPORTED_FUNCTION)])
    .filter(([functionSource]) => functionSource.includes('database.write('))
    .map(([, functionName]) => functionName)
}

test('writeOperations.js has an entry for every exported function that calls database.write', () => {
  const coveredNames = Object.keys(ALL_WRITES).map((key) => key.split(' ')[0])

  // The failures of a migration are tested in openAppDatabase.test.js.
  expect(new Set(listExportedWrites())).toEqual(new Set([...coveredNames, 'openAppDatabase']))
})
