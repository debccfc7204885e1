import { createTestConnection } from '../../test/createTestConnection'
import { insertRecord, insertRecords, selectRecord, selectRecords } from './records'

async function createConnection(platform) {
  const connection = createTestConnection(':memory:', { platform })
  await connection.execAsync(
    'CREATE TABLE items (amount INTEGER, counts TEXT, isDone INTEGER) STRICT',
  )
  return connection
}

test.each([
  ['ios', 'real'],
  ['android', 'integer'],
])('under %s binding a number is bound as %s and stored as an integer', async (platform, type) => {
  const connection = await createConnection(platform)
  const record = { amount: 100_000_000, counts: { 500: 2 }, isDone: true }
  await insertRecord(connection, 'items', record)

  const row = await selectRecord(
    connection,
    'SELECT *, typeof(?1) AS boundType, typeof(amount) AS storedType FROM items WHERE amount = ?1',
    [record.amount],
  )

  expect(row).toEqual({ ...record, boundType: type, storedType: 'integer' })
})

test('an undefined value is an error, where expo-sqlite would store NULL', async () => {
  const connection = await createConnection()

  await expect(insertRecord(connection, 'items', { amount: undefined })).rejects.toThrow(
    'Column amount is undefined',
  )
})

test('insertRecords stores more values than one statement can bind', async () => {
  const connection = await createConnection()
  const records = Array.from({ length: 33_001 }, (_, amount) => ({ amount }))

  await insertRecords(connection, 'items', records)

  expect(await selectRecords(connection, 'SELECT amount FROM items')).toEqual(records)
})
