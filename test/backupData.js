// Records and file helpers for the tests of backup and restore.
import { createBackupFile } from '../src/database/backupRepository'
import { recordCashMovement, refundSale } from '../src/database/cashMovementRepository'
import { saveDeal } from '../src/database/dealRepository'
import { saveFloatCount } from '../src/database/drawerRepository'
import { listEvents } from '../src/database/eventRepository'
import { listExpenses, saveExpense } from '../src/database/expenseRepository'
import { addQueueItems, listQueueItems } from '../src/database/queueRepository'
import { selectRecords, TABLE_NAMES } from '../src/database/records'
import { listVariants } from '../src/database/variantRepository'
import { listWriteOffs, recordWriteOff } from '../src/database/writeOffRepository'
import { createEvent, createSale, createVariant } from './factories'
import { listDeals, listFloatCounts, listSales } from './queries'

/** Creates an open event that has a row in every table, and returns { eventId, variant }. */
export async function createFullEvent(database, eventFields) {
  const eventId = await createEvent(database, eventFields)
  const variant = await createVariant(database, eventId, { unitCost: 180, newPhoto: '/9j/AAAA' })
  const variantId = variant.id
  await saveDeal(database, eventId, { tiers: [{ qty: 3, price: 2500 }], variantIds: [variantId] })
  await saveFloatCount(database, eventId, { kind: 'opening', counts: { 500: 5, 100: 5 } })
  const payment = { tenderedCounts: { 2000: 1 } }
  await createSale(database, { variant, payment })
  const refundedSale = await createSale(database, { variant, qty: 2, payment })
  await refundSale(database, refundedSale.id, { outCounts: { 2000: 1 } })
  const cashOut = { kind: 'out', outCounts: { 500: 1 }, expenseCategory: 'food' }
  await recordCashMovement(database, eventId, cashOut)
  await saveExpense(database, eventId, { category: 'booth', amount: 8500, date: '2027-01-08' })
  await recordWriteOff(database, { variantId, qty: 1, reason: 'damaged' })
  await addQueueItems(database, eventId, [{ queue: 'restock', text: 'Prints', variantId, qty: 5 }])
  return { eventId, variant }
}

/** Returns every row of every table, sorted by key. */
export function dumpTables(database) {
  return database.read(async (connection) => {
    const tables = {}
    for (const table of TABLE_NAMES) {
      tables[table] = await selectRecords(connection, `SELECT * FROM ${table} ORDER BY 1, 2`)
    }
    return tables
  })
}

/** Returns the lists and figures of every event, in the order that the screens show them. */
export async function listDisplayedRecords(database) {
  const queries = [
    listDeals,
    listExpenses,
    listFloatCounts,
    listQueueItems,
    listSales,
    listVariants,
    listWriteOffs,
  ]
  const events = await listEvents(database)
  const lists = events.flatMap(({ id }) => queries.map((query) => query(database, id)))
  return { events, lists: await Promise.all(lists) }
}

export async function createBackupText(database, options) {
  const { text } = await createBackupFile(database, options)
  return text
}

/** Returns what filePicker.pickFile resolves to for a file of this text or these bytes. */
export function buildPickedFile(content, name = 'file') {
  const bytes = new Uint8Array(Buffer.from(content))
  return { name, size: bytes.length, readBytes: async () => bytes }
}
