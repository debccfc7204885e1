// Damaged or lost units. They lower the remaining quantity and do not count as sold.
import { RuleError } from '../domain/RuleError'
import { parseOrThrow } from '../domain/schemas/fields'
import { writeOffSchema } from '../domain/schemas/stock'
import {
  createTimestamps,
  deleteRecord,
  findRecord,
  insertRecord,
  requireRecord,
  selectRecords,
} from './records'
import { requireEditableVariant } from './variantRepository'

/** Returns the event's write-offs, newest first, each with productName and label. */
export function selectWriteOffs(connection, eventId) {
  return selectRecords(
    connection,
    `SELECT writeOffs.*, products.name AS productName, variants.label
     FROM writeOffs
       JOIN variants ON variants.id = variantId
       JOIN products ON products.id = productId
     WHERE eventId = ? ORDER BY writeOffs.rowid DESC`,
    [eventId],
  )
}

export function listWriteOffs(database, eventId) {
  return database.read((connection) => selectWriteOffs(connection, eventId))
}

/** A repeated call with the same input.id records nothing. Returns the id. */
export function recordWriteOff(database, { id = database.createId(), ...input }) {
  return database.write(async (connection) => {
    if (await findRecord(connection, 'writeOffs', id)) return id
    const fields = parseOrThrow(writeOffSchema, input)
    const { remainingQty, unitCost } = await requireEditableVariant(connection, fields.variantId)
    if (fields.qty > remainingQty) {
      throw new RuleError(`Only ${Math.max(remainingQty, 0)} left to write off`, 'qty')
    }
    const timestamps = createTimestamps(database.getNow())
    await insertRecord(connection, 'writeOffs', { id, ...fields, unitCost, ...timestamps })
    return id
  })
}

export function deleteWriteOff(database, writeOffId) {
  return database.write(async (connection) => {
    const { variantId } = await requireRecord(connection, 'writeOffs', writeOffId)
    await requireEditableVariant(connection, variantId)
    await deleteRecord(connection, 'writeOffs', writeOffId)
  })
}
