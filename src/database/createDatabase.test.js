import { createTestConnection } from '../../test/createTestConnection'
import { createDatabase } from './createDatabase'

async function createNotesDatabase() {
  const connection = createTestConnection()
  await connection.execAsync('CREATE TABLE notes (text TEXT)')
  return createDatabase({ connection })
}

function insertNote(database, text, error) {
  return database.write(async (connection) => {
    await connection.runAsync('INSERT INTO notes VALUES (?)', [text])
    if (error) throw error
  })
}

function listNotes(database) {
  return database.read((connection) => connection.getAllAsync('SELECT text FROM notes'))
}

test('a failed write does not roll back the writes that were started with it', async () => {
  const database = await createNotesDatabase()

  await Promise.allSettled([
    insertNote(database, 'before'),
    insertNote(database, 'failed', new Error('Task failed')),
    insertNote(database, 'after'),
  ])

  expect(await listNotes(database)).toEqual([{ text: 'before' }, { text: 'after' }])
})

test('a read never sees the rows of a write that fails', async () => {
  const database = await createNotesDatabase()

  const [, read] = await Promise.allSettled([
    insertNote(database, 'failed', new Error('Task failed')),
    listNotes(database),
  ])

  expect(read.value).toEqual([])
})

test('a listener is called once for each committed write until it unsubscribes', async () => {
  const database = await createNotesDatabase()
  const listener = jest.fn()
  const unsubscribe = database.subscribe(listener)

  await Promise.allSettled([
    insertNote(database, 'saved'),
    insertNote(database, 'failed', new Error('Task failed')),
  ])
  unsubscribe()
  await insertNote(database, 'unobserved')

  expect(listener).toHaveBeenCalledTimes(1)
})
