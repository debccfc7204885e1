// An event's expenses.
import { expenseSchema } from '../domain/schemas/expense'
import { parseOrThrow } from '../domain/schemas/fields'
import { requireEditableEvent, requireEditableRecord } from './eventGuards'
import { deleteRecord, saveRecord, selectRecords } from './records'

/** Returns the event's expenses, newest first. cashMovementId is set for one paid from the drawer. */
export function selectExpenses(connection, eventId) {
  return selectRecords(
    connection,
    'SELECT * FROM expenses WHERE eventId = ? ORDER BY date DESC, rowid DESC',
    [eventId],
  )
}

export function listExpenses(database, eventId) {
  return database.read((connection) => selectExpenses(connection, eventId))
}

/** Creates the expense, or updates the one with input.id. Returns its id. */
export function saveExpense(database, eventId, { id = database.createId(), ...input }) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    await saveRecord(connection, 'expenses', id, parseOrThrow(expenseSchema, input), { eventId })
    return id
  })
}

export function deleteExpense(database, expenseId) {
  return database.write(async (connection) => {
    await requireEditableRecord(connection, 'expenses', expenseId)
    await deleteRecord(connection, 'expenses', expenseId)
  })
}
