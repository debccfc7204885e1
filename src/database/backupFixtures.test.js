// The fixtures are files as version 1 wrote them. Every later version must still open both.
import { copyFileSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { dumpTables } from '../../test/backupData'
import { createTestConnection } from '../../test/createTestConnection'
import { createTestDatabase } from '../../test/factories'
import { listFloatCounts } from '../../test/queries'
import { withDatabasePath } from '../../test/withDatabasePath'
import { parseBackup } from '../formats/backup'
import { restoreBackup } from './backupRestore'
import { listEvents } from './eventRepository'

const FIXTURE_DIRECTORY = join(__dirname, '../../test/fixtures/version1')

function withFixtureDatabase(runTest) {
  return withDatabasePath(async (databasePath) => {
    copyFileSync(join(FIXTURE_DIRECTORY, 'database.sqlite'), databasePath)
    const database = await createTestDatabase({ connection: createTestConnection(databasePath) })
    await runTest(database).finally(database.close)
  })
}

function parseFixtureBackup() {
  return parseBackup(readFileSync(join(FIXTURE_DIRECTORY, 'backup.json')))
}

test('a version 1 database opens with its figures', () =>
  withFixtureDatabase(async (database) => {
    const events = await listEvents(database)

    expect(events).toMatchObject([
      { name: '東京コミック', status: 'planning', currencyExponent: 0 },
      { status: 'closed', saleCount: 3, revenue: 6000, costOfGoods: 900, expenseTotal: 9000 },
    ])
    expect((await listFloatCounts(database, events[1].id)).at(-1).difference).toBe(-100)
  }))

test('the version 1 database has rows in every table', () =>
  withFixtureDatabase(async (database) => {
    const tables = Object.entries(await dumpTables(database))

    expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([])
  }))

test('a version 1 backup restores to the records of the version 1 database', () =>
  withFixtureDatabase(async (expectedDatabase) => {
    const database = await createTestDatabase()

    await restoreBackup(database, (await parseFixtureBackup()).backup)

    expect(await dumpTables(database)).toEqual(await dumpTables(expectedDatabase))
  }))

test('a version 1 backup gives its settings', async () => {
  const { backup } = await parseFixtureBackup()

  expect(backup.settings).toMatchObject({ defaultCurrency: 'JPY', themeMode: 'dark' })
})
