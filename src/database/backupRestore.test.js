import * as fc from 'fast-check'
import {
  createBackupText,
  createFullEvent,
  dumpTables,
  listDisplayedRecords,
} from '../../test/backupData'
import {
  createEvent,
  createOpenEvent,
  createSale,
  createTestDatabase,
  createVariant,
  failNextWrite,
} from '../../test/factories'
import { operationsArbitrary, runOperations } from '../../test/randomOperations'
import { parseBackup } from '../formats/backup'
import { restoreBackup } from './backupRestore'
import { closeEvent, listEvents } from './eventRepository'
import { eraseDatabase } from './eraseDatabase'
import { getPhoto } from './photoRepository'
import { updateRecord } from './records'
import { listVariants } from './variantRepository'

async function createBackup(database, options) {
  const { backup } = await parseBackup(Buffer.from(await createBackupText(database, options)))
  return backup
}

async function readState(database) {
  return { tables: await dumpTables(database), ...(await listDisplayedRecords(database)) }
}

// Seeded ids repeat a failure, and are unordered so that sorting by id cannot pass for rowid order.
function createSeededIds() {
  const ids = fc.sample(fc.uuid(), { seed: 1, numRuns: 600, unbiased: true })
  return () => ids.pop()
}

test('backup, erase and restore give identical records and figures', async () => {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const database = { ...(await createTestDatabase()), createId: createSeededIds() }
    await createFullEvent(database)
    await createFullEvent(database, { name: 'Spring Zine Fest' })
    await runOperations(database, operations)
    const expectedState = await readState(database)

    const backup = await createBackup(database)
    await eraseDatabase(database)
    await restoreBackup(database, backup)

    expect(await readState(database)).toEqual(expectedState)
    await database.close()
  })
  await fc.assert(property, { seed: 1, numRuns: 30 })
})

test('a sale with more pieces of change than a count can hold is backed up', async () => {
  const { database, variant } = await createOpenEvent({
    event: { denominations: [1, 20_000] },
    variant: { price: 10_000 },
    floatCounts: { 1: 9_999 },
  })
  await createSale(database, { variant, payment: { tenderedCounts: { 1: 1, 20_000: 1 } } })
  await createSale(database, {
    variant,
    payment: { tenderedCounts: { 1: 100 }, paymentLabel: 'Card' },
  })
  await createSale(database, { variant, payment: { tenderedCounts: { 20_000: 1 } } })

  const { events } = await createBackup(database)

  expect(events[0].sales.at(-1).changeCounts).toEqual({ 1: 10_000 })
})

test('a backup of one event holds no other event or photo', async () => {
  const database = await createTestDatabase()
  const { eventId } = await createFullEvent(database)
  await createVariant(database, await createEvent(database), { newPhoto: '/9j/BBBB' })

  expect(await createBackup(database, { eventId })).toMatchObject({
    settings: null,
    events: [{ event: { id: eventId } }],
    photos: [{ jpegBase64: '/9j/AAAA' }],
  })
})

test('restoring replaces a closed event and keeps the other events', async () => {
  const database = await createTestDatabase()
  const { eventId, variant } = await createFullEvent(database)
  await createFullEvent(database, { name: 'Spring Zine Fest' })
  const expectedTables = await dumpTables(database)
  const backup = await createBackup(database, { eventId })
  await createSale(database, { variant })
  await createVariant(database, eventId, { label: 'Pin', newPhoto: '/9j/BBBB' })
  await closeEvent(database, eventId)

  await restoreBackup(database, backup)

  expect(await dumpTables(database)).toEqual(expectedTables)
})

test('a photo that is already stored under another id is not stored again', async () => {
  const [source, target] = [await createTestDatabase(), await createTestDatabase()]
  const { eventId } = await createFullEvent(source)
  const { variant } = await createFullEvent(target)

  await restoreBackup(target, await createBackup(source))

  expect((await dumpTables(target)).photos).toHaveLength(1)
  expect(await listVariants(target, eventId)).toMatchObject([{ photoId: variant.photoId }])
})

test('a photo whose id is in use keeps its own content', async () => {
  const database = await createTestDatabase()
  const { eventId, variant } = await createFullEvent(database)
  await createFullEvent(database)
  const backup = await createBackup(database, { eventId })
  backup.photos[0].jpegBase64 = '/9j/BBBB'

  await restoreBackup(database, backup)

  const [restoredVariant] = await listVariants(database, eventId)
  expect(await getPhoto(database, restoredVariant.photoId)).toBe('/9j/BBBB')
  expect(await getPhoto(database, variant.photoId)).toBe('/9j/AAAA')
})

test('a failed restore changes nothing', async () => {
  const database = await createTestDatabase()
  const { variant } = await createFullEvent(database)
  const backup = await createBackup(database)
  await createSale(database, { variant })
  const expectedState = await readState(database)
  failNextWrite(database)

  await expect(restoreBackup(database, backup)).rejects.toThrow('SQLITE_IOERR')

  expect(await readState(database)).toEqual(expectedState)
})

test('a record id that another stored event uses fails the whole restore', async () => {
  const database = await createTestDatabase()
  await createFullEvent(database)
  const backup = await createBackup(database)
  backup.events[0].event.id = 'other-event'

  await expect(restoreBackup(database, backup)).rejects.toThrow('UNIQUE')

  expect(await listEvents(database)).toHaveLength(1)
})

test('records that could not be restored are not written to a backup', async () => {
  const { database, variant } = await createOpenEvent()
  const sale = await createSale(database, { variant })
  await database.write((connection) => updateRecord(connection, 'sales', sale.id, { total: 1 }))

  await expect(createBackupText(database)).rejects.toThrow('Sale 1 of “Winter Comic Fair”')
})
