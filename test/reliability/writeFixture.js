// A database that holds a record of every kind, for the operations of writeOperations.js.
import { createBackupFile } from '../../src/database/backupRepository'
import { recordCashMovement, refundSale } from '../../src/database/cashMovementRepository'
import { saveDeal } from '../../src/database/dealRepository'
import { saveFloatCount } from '../../src/database/drawerRepository'
import { closeEvent } from '../../src/database/eventRepository'
import { saveExpense } from '../../src/database/expenseRepository'
import { addQueueItems, listQueueItems } from '../../src/database/queueRepository'
import { recordWriteOff } from '../../src/database/writeOffRepository'
import { parseBackup } from '../../src/formats/backup'
import { createEvent, createSale, createTestDatabase, createVariant } from '../factories'

export const CASH_PAYMENT = { tenderedCounts: { 2000: 1 } }
export const EXPENSE = { category: 'booth', amount: 5000, date: '2027-01-08' }
export const TIERS = [{ qty: 3, price: 2500 }]

/** Returns base64 that starts as a JPEG does and differs for each four-character suffix. */
export function buildPhoto(suffix) {
  return `/9j/4AAQ${suffix}`
}

/** Returns the backup of every event, as restoreBackup takes it. */
export async function createParsedBackup(database) {
  const { text } = await createBackupFile(database)
  const { backup, refusal } = await parseBackup(new TextEncoder().encode(text))
  if (refusal) throw new Error(`parseBackup refused the file: ${refusal.message}`)
  return backup
}

async function createEventWithDeal(database, variantFields) {
  const eventId = await createEvent(database)
  const variant = await createVariant(database, eventId, variantFields)
  const dealId = await saveDeal(database, eventId, { tiers: TIERS, variantIds: [variant.id] })
  return { eventId, variant, dealId }
}

async function createCashRecords(database, eventId, variant) {
  await saveFloatCount(database, eventId, { kind: 'opening', counts: { 500: 9, 100: 9 } })
  const refundedSale = await createSale(database, { variant, payment: CASH_PAYMENT })
  await refundSale(database, refundedSale.id, { outCounts: { 500: 2 } })
  const { id: refundId } = await database.read((connection) =>
    connection.getFirstAsync('SELECT id FROM cashMovements'),
  )
  const cashOut = { kind: 'out', outCounts: { 100: 2 }, expenseCategory: 'food' }
  return {
    refundId,
    movementId: await recordCashMovement(database, eventId, cashOut),
    sale: await createSale(database, { variant, payment: CASH_PAYMENT }),
  }
}

/** eventId is open. planningEventId has no count, and closedEventId is a source to copy from. */
export async function createWriteFixture(connection) {
  const database = await createTestDatabase({ connection })
  const source = await createEventWithDeal(database, {
    label: 'Zine',
    newPhoto: buildPhoto('AAAA'),
  })
  await closeEvent(database, source.eventId)

  const { eventId, variant, dealId } = await createEventWithDeal(database)
  const lowStockFields = { label: 'Pin', openingQty: 1, newPhoto: buildPhoto('BBBB') }
  const unsoldVariant = await createVariant(database, eventId, lowStockFields)
  await addQueueItems(database, eventId, [
    { queue: 'restock', text: 'Prints', variantId: variant.id, qty: 5 },
    { queue: 'restock', text: 'Sleeves' },
  ])
  const writeOff = { variantId: variant.id, qty: 1, reason: 'lost' }
  const fixture = {
    database,
    eventId,
    planningEventId: await createEvent(database),
    closedEventId: source.eventId,
    variant,
    unsoldVariant,
    dealId,
    queueItems: await listQueueItems(database, eventId),
    writeOffId: await recordWriteOff(database, writeOff),
    ...(await createCashRecords(database, eventId, variant)),
    backup: await createParsedBackup(database),
  }
  // Saved after the backup, so that restoring changes the database.
  return { ...fixture, expenseId: await saveExpense(database, eventId, EXPENSE) }
}
