// Creates records through the repositories, with defaults that a test overrides.
import { randomUUID } from 'node:crypto'
import { getCurrency } from '../src/constants/currencies'
import { saveFloatCount } from '../src/database/drawerRepository'
import { saveEvent } from '../src/database/eventRepository'
import { openAppDatabase } from '../src/database/openAppDatabase'
import { saveProduct } from '../src/database/productRepository'
import { selectRecord, TABLE_NAMES } from '../src/database/records'
import { recordSale } from '../src/database/saleRepository'
import { listVariants } from '../src/database/variantRepository'
import { toLocalDate } from '../src/domain/dates'
import { createTestConnection } from './createTestConnection'

/** Returns a migrated database whose test connection is exposed as database.connection. */
export async function createTestDatabase({ connection = createTestConnection(), getNow } = {}) {
  const openDatabase = async () => connection
  const database = await openAppDatabase({ openDatabase, createId: randomUUID, getNow })
  return { ...database, connection }
}

export function buildEvent({ currency = 'USD', ...fields } = {}) {
  const today = toLocalDate(new Date())
  return {
    name: 'Winter Comic Fair',
    startDate: today,
    endDate: today,
    sellingHoursPerDay: 8,
    currency,
    denominations: getCurrency(currency).defaultDenominations,
    ...fields,
  }
}

/** Returns the id of a new event in planning. */
export function createEvent(database, fields) {
  return saveEvent(database, buildEvent(fields))
}

/** Creates a product with one variant and returns that variant as listVariants gives it. */
export async function createVariant(database, eventId, fields = {}) {
  const { label = 'A5 Print', productName = label, category, ...variantFields } = fields
  const variant = { label, price: 1000, openingQty: 10, chipColor: 'violet', ...variantFields }
  const productId = await saveProduct(database, eventId, {
    name: productName,
    category,
    variants: [variant],
  })
  const variants = await listVariants(database, eventId)
  return variants.find((candidate) => candidate.productId === productId)
}

/** Returns { database, eventId, variant } for a new event with one variant and a counted float. */
export async function createOpenEvent({ event, variant, floatCounts = { 500: 5, 100: 5 } } = {}) {
  const database = await createTestDatabase()
  const eventId = await createEvent(database, event)
  const createdVariant = await createVariant(database, eventId, variant)
  await saveFloatCount(database, eventId, { kind: 'opening', counts: floatCounts })
  return { database, eventId, variant: createdVariant }
}

/** Returns the input of recordSale for qty of one variant, paid by card unless payment is given. */
export function buildSale({ variant, qty = 1, payment = { paymentLabel: 'Card/other' } }) {
  const line = {
    variantId: variant.id,
    qty,
    unitPrice: variant.price,
    lineTotal: variant.price * qty,
  }
  return { id: randomUUID(), eventId: variant.eventId, lines: [line], payment }
}

/** Records buildSale(options) and returns the stored sale. */
export async function createSale(database, options) {
  const { sale } = await recordSale(database, buildSale(options))
  return sale
}

export async function getRemainingQty(database, variant) {
  const variants = await listVariants(database, variant.eventId)
  return variants.find((candidate) => candidate.id === variant.id).remainingQty
}

/** Returns the number of rows in all tables together. */
export async function countAllRows(database) {
  const subqueries = TABLE_NAMES.map((table) => `(SELECT COUNT(*) FROM ${table})`)
  const { rowCount } = await database.read((connection) =>
    selectRecord(connection, `SELECT ${subqueries.join(' + ')} AS rowCount`),
  )
  return rowCount
}

/** Makes the next COMMIT fail, as a full disk does. */
export function failNextWrite({ connection }) {
  connection.onStatement = (sql) => {
    if (sql !== 'COMMIT') return
    connection.onStatement = null
    throw new Error('SQLITE_IOERR: injected failure')
  }
}
