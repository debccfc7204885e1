import { readFileSync, writeFileSync } from 'node:fs'
import { createTestConnection } from '../../test/createTestConnection'
import { dumpDatabase } from '../../test/databaseAssertions'
import { createEvent, createTestDatabase } from '../../test/factories'
import { withDatabasePath } from '../../test/withDatabasePath'
import { listEvents } from './eventRepository'
import { NewerDatabaseError, SCHEMA_VERSION } from './migrate'
import { TABLE_NAMES } from './records'

function openFile(filePath, onStatement = null) {
  const connection = Object.assign(createTestConnection(filePath), { onStatement })
  return createTestDatabase({ connection })
}

test('a new database has the current version and a STRICT table for each of TABLE_NAMES', async () => {
  const dump = await dumpDatabase(await createTestDatabase())

  const tables = dump.schema.filter(({ type, sql }) => type === 'table' && sql.includes(') STRICT'))
  expect(dump.user_version).toBe(SCHEMA_VERSION)
  expect(tables.map(({ name }) => name)).toEqual([...TABLE_NAMES].sort())
  expect(Object.keys(dump.tables)).toHaveLength(TABLE_NAMES.length)
})

test('a second start keeps the records and sets the connection pragmas again', () =>
  withDatabasePath(async (filePath) => {
    const firstDatabase = await openFile(filePath)
    const id = await createEvent(firstDatabase)
    await firstDatabase.close()

    const database = await openFile(filePath)

    const pragmas = await database.connection.getFirstAsync(
      'SELECT * FROM pragma_foreign_keys, pragma_journal_mode, pragma_synchronous',
    )
    expect(pragmas).toEqual({ foreign_keys: 1, journal_mode: 'wal', synchronous: 2 })
    expect(await listEvents(database)).toMatchObject([{ id }])
    await database.close()
  }))

test('opening fails when foreign keys stay off', async () => {
  const connection = createTestConnection()
  const { execAsync } = connection
  connection.execAsync = (sql) => execAsync(sql.replace('foreign_keys = ON', 'foreign_keys = OFF'))

  await expect(createTestDatabase({ connection })).rejects.toThrow('foreign_keys is 0')
})

test.each(['DELETE', 'WAL'])('a newer database in journal mode %s keeps every byte', (mode) =>
  withDatabasePath(async (filePath) => {
    const connection = createTestConnection(filePath)
    await connection.execAsync(`
      PRAGMA journal_mode = ${mode};
      CREATE TABLE future (id TEXT);
      PRAGMA user_version = ${SCHEMA_VERSION + 1}`)
    await connection.closeAsync()
    const bytes = readFileSync(filePath)

    await expect(openFile(filePath)).rejects.toThrow(NewerDatabaseError)

    expect(readFileSync(filePath).equals(bytes)).toBe(true)
  }),
)

test('a file that is not a database is not replaced', () =>
  withDatabasePath(async (filePath) => {
    const text = 'not a database '.repeat(100)
    writeFileSync(filePath, text)

    await expect(openFile(filePath)).rejects.toThrow('not a database')

    expect(readFileSync(filePath, 'utf8')).toBe(text)
  }))

test.each(['BEGIN', 'CREATE TABLE', 'user_version =', 'COMMIT'])(
  'a migration that fails at "%s" succeeds on the next start',
  (failingText) =>
    withDatabasePath(async (filePath) => {
      function failStatement(sql) {
        if (sql.includes(failingText)) throw new Error('SQLITE_IOERR')
      }
      await expect(openFile(filePath, failStatement)).rejects.toThrow('SQLITE_IOERR')

      const database = await openFile(filePath)

      expect(await listEvents(database)).toEqual([])
      await database.close()
    }),
)
