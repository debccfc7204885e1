// Deals. Membership is variants.dealId, so a variant is in at most one deal.
import { groupBy } from '../domain/collections'
import { RuleError } from '../domain/RuleError'
import { parseOrThrow } from '../domain/schemas/fields'
import { dealSchema } from '../domain/schemas/stock'
import { requireEditableEvent, requireEditableRecord } from './eventGuards'
import { deleteRecord, saveRecord, selectRecords } from './records'

/** Returns [{ id, tiers, variantIds }] in order of creation. */
export async function selectDeals(connection, eventId) {
  const deals = await selectRecords(
    connection,
    'SELECT id, tiers FROM deals WHERE eventId = ? ORDER BY rowid',
    [eventId],
  )
  const variants = await selectRecords(
    connection,
    'SELECT variants.id, dealId FROM variants JOIN deals ON deals.id = dealId WHERE eventId = ?',
    [eventId],
  )
  const variantsByDealId = groupBy(variants, (variant) => variant.dealId)
  return deals.map((deal) => ({
    ...deal,
    variantIds: variantsByDealId.get(deal.id).map((variant) => variant.id),
  }))
}

export async function deleteEmptyDeals(connection, eventId) {
  await connection.runAsync(
    'DELETE FROM deals WHERE eventId = ? AND NOT EXISTS (SELECT 1 FROM variants WHERE dealId = deals.id)',
    [eventId],
  )
}

/** Creates the deal, or updates the one with input.id. Its variants leave any other deal. */
export function saveDeal(database, eventId, { id = database.createId(), ...input }) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    const { tiers, variantIds } = parseOrThrow(dealSchema, input)
    await saveRecord(connection, 'deals', id, { tiers }, { eventId })
    await connection.runAsync('UPDATE variants SET dealId = NULL WHERE dealId = ?', [id])
    const { changes: variantCount } = await connection.runAsync(
      `UPDATE variants SET dealId = ?
       WHERE id IN (SELECT value FROM json_each(?))
         AND productId IN (SELECT id FROM products WHERE eventId = ?)`,
      [id, JSON.stringify(variantIds), eventId],
    )
    if (variantCount === 0) throw new RuleError('Those items are no longer in Stock', 'variantIds')
    await deleteEmptyDeals(connection, eventId)
    return id
  })
}

export function deleteDeal(database, dealId) {
  return database.write(async (connection) => {
    await requireEditableRecord(connection, 'deals', dealId)
    await deleteRecord(connection, 'deals', dealId)
  })
}
