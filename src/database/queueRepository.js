// The Restock, Packing and Load-out queues.
import { MAX_QTY } from '../constants/limits'
import { groupBy } from '../domain/collections'
import { RuleError } from '../domain/RuleError'
import { parseOrThrow } from '../domain/schemas/fields'
import { queueItemSchema } from '../domain/schemas/queueItem'
import { getVariantName, isBelowThreshold } from '../domain/stock'
import { requireEditableEvent, requireEditableRecord } from './eventGuards'
import {
  deleteRecord,
  insertRecord,
  insertRecords,
  selectNextSortOrder,
  selectRecords,
  updateRecord,
} from './records'
import { adjustRestockedQty, selectVariants, selectVariantsById } from './variantRepository'

function selectQueueItems(connection, eventId) {
  return selectRecords(
    connection,
    'SELECT * FROM queueItems WHERE eventId = ? ORDER BY sortOrder, rowid',
    [eventId],
  )
}

/** Returns the items of all three queues in order, each with its linked `variant` or null. */
export function listQueueItems(database, eventId) {
  return database.read(async (connection) => {
    const items = await selectQueueItems(connection, eventId)
    const variantIds = items.map((item) => item.variantId)
    const variants = await selectVariantsById(connection, variantIds)
    const variantsById = new Map(variants.map((variant) => [variant.id, variant]))
    return items.map((item) => ({ ...item, variant: variantsById.get(item.variantId) ?? null }))
  })
}

/**
 * Returns the Packing and Load-out lists of every other event, latest event first, as
 * [{ eventId, eventName, startDate, queue, texts }].
 */
export function listEarlierChecklists(database, eventId) {
  return database.read(async (connection) => {
    const rows = await selectRecords(
      connection,
      `SELECT eventId, name AS eventName, startDate, queue, text
       FROM queueItems JOIN events ON events.id = eventId
       WHERE eventId != ? AND queue != 'restock'
       ORDER BY startDate DESC, eventId, sortOrder, queueItems.rowid`,
      [eventId],
    )
    return [...groupBy(rows, (row) => `${row.eventId} ${row.queue}`).values()].map((group) => {
      const { eventId: sourceId, eventName, startDate, queue } = group[0]
      return { eventId: sourceId, eventName, startDate, queue, texts: group.map((row) => row.text) }
    })
  })
}

async function appendQueueItems(database, connection, eventId, inputs) {
  const firstSortOrder = await selectNextSortOrder(connection, 'queueItems', eventId)
  const items = inputs.map((input, index) => ({
    id: database.createId(),
    eventId,
    ...parseOrThrow(queueItemSchema, input),
    isDone: false,
    sortOrder: firstSortOrder + index,
  }))
  const variantIds = items.map((item) => item.variantId)
  const variants = await selectVariantsById(connection, variantIds)
  if (variants.some((variant) => variant.eventId !== eventId)) {
    throw new RuleError('That item is not in this event’s stock')
  }
  await insertRecords(connection, 'queueItems', items)
}

/** Appends items ({ queue, text, variantId, qty }) to their queues. */
export function addQueueItems(database, eventId, inputs) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    await appendQueueItems(database, connection, eventId, inputs)
  })
}

/** Adds one item per text. A queue that has items is left unchanged, so a repeat adds nothing. */
export function fillEmptyQueue(database, eventId, queue, texts) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    const items = await selectQueueItems(connection, eventId)
    if (items.some((item) => item.queue === queue)) return
    const inputs = texts.map((text) => ({ queue, text }))
    await appendQueueItems(database, connection, eventId, inputs)
  })
}

/** Returns the units that a queue item has added to its variant's stock. */
function getAddedQty({ isDone, qty }) {
  return isDone ? (qty ?? 0) : 0
}

/** Changes any of text, qty and isDone. A linked item's qty is in stock exactly while it is done. */
export function updateQueueItem(database, itemId, changes) {
  return database.write(async (connection) => {
    const item = await requireEditableRecord(connection, 'queueItems', itemId)
    const { text, qty } = parseOrThrow(queueItemSchema, { ...item, ...changes })
    const fields = { text, qty, isDone: changes.isDone ?? item.isDone }
    await updateRecord(connection, 'queueItems', itemId, fields)
    if (item.variantId) {
      await adjustRestockedQty(connection, item.variantId, getAddedQty(fields) - getAddedQty(item))
    }
  })
}

/** Stock that a done item added stays. */
export function deleteQueueItem(database, itemId) {
  return database.write(async (connection) => {
    await requireEditableRecord(connection, 'queueItems', itemId)
    await deleteRecord(connection, 'queueItems', itemId)
  })
}

/** Reverses deleteQueueItem for an item that listQueueItems returned. */
export function restoreQueueItem(database, { id, eventId, isDone, sortOrder, ...input }) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    const fields = parseOrThrow(queueItemSchema, input)
    await insertRecord(connection, 'queueItems', { id, eventId, ...fields, isDone, sortOrder })
  })
}

/** Deletes a queue's done items, or with scope 'all' every item. Stock that they added stays. */
export function clearQueue(database, eventId, queue, scope) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    await connection.runAsync(
      `DELETE FROM queueItems WHERE eventId = ? AND queue = ? AND (isDone OR ? = 'all')`,
      [eventId, queue, scope],
    )
  })
}

/** itemIds lists every item of one queue in its new order. */
export function reorderQueueItems(database, eventId, itemIds) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    await connection.runAsync(
      `UPDATE queueItems SET sortOrder = positions.key FROM json_each(?) AS positions
       WHERE queueItems.id = positions.value AND eventId = ?`,
      [JSON.stringify(itemIds), eventId],
    )
  })
}

/** Returns the quantity that refills a variant to its opening quantity, or to its threshold. */
function getSuggestedQty({ openingQty, restockThreshold, remainingQty }) {
  return Math.min(Math.max(openingQty, restockThreshold) - remainingQty, MAX_QTY)
}

/** Adds a Restock item for each low, visible variant that has no open one. Returns how many. */
export function suggestRestock(database, eventId) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    const items = await selectQueueItems(connection, eventId)
    const queuedIds = new Set(items.filter((item) => !item.isDone).map((item) => item.variantId))
    const variants = await selectVariants(connection, eventId)
    const inputs = variants
      .filter((variant) => !variant.isHidden && isBelowThreshold(variant))
      .filter((variant) => !queuedIds.has(variant.id))
      .map((variant) => ({
        queue: 'restock',
        text: getVariantName(variant),
        variantId: variant.id,
        qty: getSuggestedQty(variant),
      }))
    await appendQueueItems(database, connection, eventId, inputs)
    return inputs.length
  })
}
