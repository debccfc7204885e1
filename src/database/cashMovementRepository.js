// Cash that enters or leaves the drawer outside a sale.
import { getExchangeAmount } from '../domain/cashExchange'
import { RuleError } from '../domain/RuleError'
import { cashMovementSchema } from '../domain/schemas/cash'
import { expenseSchema } from '../domain/schemas/expense'
import { parseOrThrow } from '../domain/schemas/fields'
import { selectNextSequence } from './drawerRepository'
import { assertEventDenominations, requireEditableRecord, requireOpenEvent } from './eventGuards'
import {
  createTimestamps,
  findRecord,
  insertRecord,
  requireRecord,
  selectRecords,
  updateRecord,
} from './records'

/** Returns the event's movements, oldest first, each with a signed amount and expenseCategory. */
export async function selectCashMovements(connection, eventId) {
  const movements = await selectRecords(
    connection,
    `SELECT cashMovements.*, expenses.category AS expenseCategory
     FROM cashMovements LEFT JOIN expenses ON cashMovementId = cashMovements.id
     WHERE cashMovements.eventId = ? ORDER BY sequence`,
    [eventId],
  )
  return movements.map((movement) => ({ ...movement, amount: getExchangeAmount(movement) }))
}

async function insertMovement(database, connection, eventId, { id, saleId = null, ...input }) {
  const event = await requireOpenEvent(connection, eventId)
  const fields = parseOrThrow(cashMovementSchema, input)
  assertEventDenominations(event, fields.inCounts, fields.outCounts)
  const movement = {
    id,
    eventId,
    sequence: await selectNextSequence(connection, eventId),
    ...fields,
    saleId,
    isVoided: false,
    ...createTimestamps(database.getNow()),
  }
  await insertRecord(connection, 'cashMovements', movement)
  return movement
}

/**
 * Records a movement of kind 'in', 'out' or 'break'. With expenseCategory, a cash out is also logged
 * as an expense. A repeated call with the same input.id records nothing. Returns the id.
 */
export function recordCashMovement(
  database,
  eventId,
  { id = database.createId(), expenseCategory = null, ...input },
) {
  return database.write(async (connection) => {
    if (await findRecord(connection, 'cashMovements', id)) return id
    const movement = await insertMovement(database, connection, eventId, { id, ...input })
    if (movement.kind === 'out' && expenseCategory !== null) {
      const expense = parseOrThrow(expenseSchema, {
        category: expenseCategory,
        amount: -getExchangeAmount(movement),
        date: movement.localDate,
        note: movement.note,
      })
      const links = { id: database.createId(), eventId, cashMovementId: id }
      await insertRecord(connection, 'expenses', { ...links, ...expense })
    }
    return id
  })
}

/**
 * Voids a sale that really happened and pays its cash part back now. outCounts less inCounts must
 * equal sale.cashAmount; both are ignored when that is 0. A tip stays in the drawer.
 */
export function refundSale(database, saleId, { outCounts = {}, inCounts = {} } = {}) {
  return database.write(async (connection) => {
    const sale = await requireEditableRecord(connection, 'sales', saleId)
    if (sale.voidKind !== null) return
    if (sale.cashAmount > 0) {
      if (getExchangeAmount({ inCounts, outCounts }) !== -sale.cashAmount) {
        throw new RuleError('The bills handed back must add up to the refund')
      }
      const refund = { id: database.createId(), kind: 'refund', saleId, inCounts, outCounts }
      await insertMovement(database, connection, sale.eventId, refund)
    }
    await updateRecord(connection, 'sales', saleId, { voidKind: 'refund' })
  })
}

/** Voids the movement and deletes its expense. Voiding a refund makes its sale count again. */
export function voidCashMovement(database, movementId) {
  return database.write(async (connection) => {
    const movement = await requireRecord(connection, 'cashMovements', movementId)
    await requireOpenEvent(connection, movement.eventId)
    if (movement.isVoided) return
    await updateRecord(connection, 'cashMovements', movementId, { isVoided: true })
    await connection.runAsync('DELETE FROM expenses WHERE cashMovementId = ?', [movementId])
    if (movement.saleId)
      await updateRecord(connection, 'sales', movement.saleId, { voidKind: null })
  })
}
