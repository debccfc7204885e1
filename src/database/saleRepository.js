// Sales and their lines.
import { sumBy } from '../domain/collections'
import { settlePayment } from '../domain/payment'
import { RuleError } from '../domain/RuleError'
import { saleLinesSchema } from '../domain/schemas/cash'
import { parseOrThrow } from '../domain/schemas/fields'
import { selectDrawerCounts, selectNextSequence } from './drawerRepository'
import { assertEventDenominations, requireEditableRecord, requireOpenEvent } from './eventGuards'
import {
  createTimestamps,
  deleteRecord,
  findRecord,
  insertRecord,
  insertRecords,
  requireRecord,
  selectRecords,
  updateRecord,
} from './records'

// Lines travel as one JSON cell per sale, because converting cells costs more than the query.
const SALES_WITH_LINES_SQL = `
  SELECT sales.*, (
    SELECT json_group_array(json_object(
      'variantId', variantId, 'qty', qty, 'unitPrice', unitPrice, 'unitCost', saleLines.unitCost,
      'lineTotal', lineTotal, 'category', products.category,
      'productName', COALESCE(products.name, customName),
      'label', COALESCE(variants.label, customName)
    ) ORDER BY lineIndex)
    FROM saleLines
      LEFT JOIN variants ON variants.id = variantId
      LEFT JOIN products ON products.id = productId
    WHERE saleId = sales.id
  ) AS lines
  FROM sales WHERE eventId = ? ORDER BY sequence DESC`

/**
 * Returns the event's sales with `lines`, newest first, voided ones included. A line has
 * productName, label and category; for a custom item both names are its customName.
 */
export function selectSales(connection, eventId) {
  return selectRecords(connection, SALES_WITH_LINES_SQL, [eventId])
}

function listVariantIds(lines) {
  return lines.map((line) => line.variantId).filter((variantId) => variantId !== null)
}

/** Copies each variant's current unit cost to its line, so later edits do not change the sale. */
async function addUnitCosts(connection, eventId, lines) {
  const variants = await selectRecords(
    connection,
    `SELECT variants.id, unitCost
     FROM json_each(?) CROSS JOIN variants ON variants.id = value
       CROSS JOIN products ON products.id = productId
     WHERE eventId = ?`,
    [JSON.stringify(listVariantIds(lines)), eventId],
  )
  const unitCosts = new Map(variants.map((variant) => [variant.id, variant.unitCost]))
  return lines.map((line) => {
    const unitCost = line.variantId === null ? 0 : unitCosts.get(line.variantId)
    if (unitCost === undefined) throw new RuleError('An item in this sale is no longer in Stock')
    return { ...line, unitCost }
  })
}

/** Settles against the drawer as it was just before the sale, read inside the transaction. */
async function settleSale(connection, event, { total, sequence }, payment) {
  const drawerCounts = await selectDrawerCounts(connection, event.id, sequence)
  const result = settlePayment({ total, payment, drawerCounts })
  const { settlement } = result
  if (settlement)
    assertEventDenominations(event, settlement.tenderedCounts, settlement.changeCounts)
  return result
}

/**
 * Records a sale of lines ({ variantId or customName, qty, unitPrice, lineTotal }) with a payment
 * as settlePayment takes. Returns { sale }, or { shortfall, changeDue } with nothing recorded.
 * A repeated call with the same id returns the sale that is already stored.
 */
export function recordSale(database, { id, eventId, lines, payment }) {
  return database.write(async (connection, change) => {
    const event = await requireOpenEvent(connection, eventId)
    const parsedLines = parseOrThrow(saleLinesSchema, lines)
    change.soldVariantIds = listVariantIds(parsedLines)
    const storedSale = await findRecord(connection, 'sales', id)
    if (storedSale) return { sale: storedSale }

    const total = sumBy(parsedLines, (line) => line.lineTotal)
    const sequence = await selectNextSequence(connection, eventId)
    const result = await settleSale(connection, event, { total, sequence }, payment)
    if (!result.settlement) return result

    const costedLines = await addUnitCosts(connection, eventId, parsedLines)
    const sale = {
      id,
      eventId,
      sequence,
      total,
      costOfGoods: sumBy(costedLines, (line) => line.qty * line.unitCost),
      ...result.settlement,
      voidKind: null,
      ...createTimestamps(database.getNow()),
    }
    await insertRecord(connection, 'sales', sale)
    const lineRecords = costedLines.map((line, lineIndex) => ({ saleId: id, lineIndex, ...line }))
    await insertRecords(connection, 'saleLines', lineRecords)
    return { sale }
  })
}

/** Replaces the payment of a sale: other bills, other change or a tip. Returns as recordSale does. */
export function updateSalePayment(database, saleId, payment) {
  return database.write(async (connection, change) => {
    change.soldVariantIds = []
    const sale = await requireRecord(connection, 'sales', saleId)
    const event = await requireOpenEvent(connection, sale.eventId)
    if (sale.voidKind !== null) throw new RuleError('This sale was voided')
    const result = await settleSale(connection, event, sale, payment)
    if (!result.settlement) return result
    await updateRecord(connection, 'sales', saleId, result.settlement)
    return { sale: { ...sale, ...result.settlement } }
  })
}

/** Deletes the sale, and its refund if it has one. Does nothing when it is already gone. */
export function undoSale(database, saleId) {
  return database.write(async (connection, change) => {
    const lines = await selectRecords(
      connection,
      'SELECT variantId FROM saleLines WHERE saleId = ?',
      [saleId],
    )
    change.soldVariantIds = listVariantIds(lines)
    if (lines.length === 0) return
    await requireEditableRecord(connection, 'sales', saleId)
    await deleteRecord(connection, 'sales', saleId)
  })
}

/** Voids a sale that was entered by mistake. It stays in the history and counts nowhere. */
export function voidSale(database, saleId) {
  return database.write(async (connection) => {
    const sale = await requireEditableRecord(connection, 'sales', saleId)
    if (sale.voidKind === null) {
      await updateRecord(connection, 'sales', saleId, { voidKind: 'mistake' })
    }
  })
}
