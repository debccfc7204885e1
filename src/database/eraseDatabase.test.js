import { readdirSync, readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { createTestConnection } from '../../test/createTestConnection'
import { dumpDatabase } from '../../test/databaseAssertions'
import { createEvent, createTestDatabase } from '../../test/factories'
import { createWriteFixture } from '../../test/reliability/writeFixture'
import { withDatabasePath } from '../../test/withDatabasePath'
import { eraseDatabase } from './eraseDatabase'
import { listEvents } from './eventRepository'

function readDirectoryText(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(directory, entry.name), 'latin1'))
    .join('')
}

test('an erased database equals a new one', async () => {
  const { database } = await createWriteFixture()

  await eraseDatabase(database)

  expect(await dumpDatabase(database)).toEqual(await dumpDatabase(await createTestDatabase()))
})

test('an erased database is usable at once', async () => {
  const { database } = await createWriteFixture()
  await eraseDatabase(database)

  const id = await createEvent(database)

  expect(await listEvents(database)).toMatchObject([{ id }])
})

test('erased text remains in neither the file nor its write-ahead log', () =>
  withDatabasePath(async (filePath) => {
    const { database } = await createWriteFixture(createTestConnection(filePath))
    const hasEventName = () => readDirectoryText(dirname(filePath)).includes('Winter Comic Fair')
    expect(hasEventName()).toBe(true)

    await eraseDatabase(database)

    expect(hasEventName()).toBe(false)
    await database.close()
  }))
