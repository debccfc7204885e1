import { deleteEvent } from '../../src/database/eventRepository'
import { TABLE_NAMES } from '../../src/database/records'
import { createTestConnection } from '../createTestConnection'
import { dumpDatabase } from '../databaseAssertions'
import { countAllRows, createEvent } from '../factories'
import { withDatabasePath } from '../withDatabasePath'
import { createWriteFixture } from './writeFixture'
import { ALL_WRITES } from './writeOperations'

const { eraseDatabase, ...ROW_WRITES } = ALL_WRITES
const PADDING_PAGE_COUNT = 8
const PAGE_BYTES = 4096

async function withFixture(platform, task) {
  await withDatabasePath(async (filePath) => {
    const fixture = await createWriteFixture(createTestConnection(filePath, { platform }))
    try {
      await task(fixture)
    } finally {
      await fixture.database.close()
    }
  })
}

/** Fails the statement at statementIndex of the next transaction, if it has that many. */
function injectFailure(connection, statementIndex) {
  const injection = { hasFailed: false }
  let statementCount = 0
  connection.onStatement = (sql) => {
    injection.hasFailed = statementCount++ === statementIndex
    if (injection.hasFailed || sql === 'COMMIT') connection.onStatement = null
    if (injection.hasFailed) throw new Error('SQLITE_IOERR: injected failure')
  }
  return injection
}

/** Makes each row write need new pages. A small row would otherwise fit in an existing page. */
async function padRowWrites(connection) {
  await connection.execAsync('CREATE TABLE padding (bytes BLOB)')
  for (const table of TABLE_NAMES) {
    for (const action of ['INSERT', 'UPDATE', 'DELETE']) {
      await connection.execAsync(`
        CREATE TRIGGER pad_${table}_${action} AFTER ${action} ON ${table}
        BEGIN INSERT INTO padding VALUES (zeroblob(${PADDING_PAGE_COUNT * PAGE_BYTES})); END`)
    }
  }
}

async function limitFreePages(connection, freePageCount) {
  const { page_count: pageCount } = await connection.getFirstAsync('PRAGMA page_count')
  await connection.execAsync(`PRAGMA max_page_count = ${pageCount + freePageCount}`)
}

/** Returns the error that write rejects with, or null. A failed write must leave no trace. */
async function attemptWrite(write, fixture) {
  const { database } = fixture
  const revision = database.getRevision()
  try {
    await write(fixture)
    return null
  } catch (error) {
    expect(database.getRevision()).toBe(revision)
    expect(await database.connection.isInTransactionAsync()).toBe(false)
    return error
  }
}

async function expectSoundDatabase({ connection }) {
  expect(await connection.getAllAsync('PRAGMA integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ])
  expect(await connection.getAllAsync('PRAGMA foreign_key_check')).toEqual([])
}

test.each(Object.entries(ALL_WRITES))('%s changes nothing when any statement fails', (_, write) =>
  withFixture('ios', async (fixture) => {
    const { database } = fixture
    const dumpBefore = await dumpDatabase(database)

    let failureCount = 0
    while (true) {
      const injection = injectFailure(database.connection, failureCount)
      const error = await attemptWrite(write, fixture)
      expect(error?.message).toBe(
        injection.hasFailed ? 'SQLITE_IOERR: injected failure' : undefined,
      )
      if (!error) break
      failureCount += 1
      await deleteEvent(database, await createEvent(database))
      expect(await dumpDatabase(database)).toEqual(dumpBefore)
    }

    // BEGIN, one statement and COMMIT.
    expect(failureCount).toBeGreaterThanOrEqual(3)
    expect(await dumpDatabase(database)).not.toEqual(dumpBefore)
    await expectSoundDatabase(database)
  }),
)

test.each(Object.entries(ROW_WRITES))('%s changes nothing when the disk fills', (_, write) =>
  withFixture('android', async (fixture) => {
    const { database } = fixture
    await padRowWrites(database.connection)
    await database.compact()
    const dumpBefore = await dumpDatabase(database)

    // Each attempt has room for about one more row than the one before it.
    let failureCount = 0
    while (true) {
      await limitFreePages(database.connection, failureCount * PADDING_PAGE_COUNT)
      const error = await attemptWrite(write, fixture)
      if (!error) break
      failureCount += 1
      expect(error.message).toContain('disk is full')
      expect(await dumpDatabase(database)).toEqual(dumpBefore)
    }

    expect(failureCount).toBeGreaterThan(0)
    await expectSoundDatabase(database)
  }),
)

test('eraseDatabase needs no new pages', () =>
  withFixture('android', async (fixture) => {
    await fixture.database.compact()
    await limitFreePages(fixture.database.connection, 0)

    await eraseDatabase(fixture)

    expect(await countAllRows(fixture.database)).toBe(0)
  }))
