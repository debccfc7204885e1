// Variants with their derived quantities, and the writes that change one variant.
import { MAX_QTY, MAX_VARIANTS_PER_EVENT } from '../constants/limits'
import { RuleError } from '../domain/RuleError'
import { parseOrThrow, positiveQtySchema } from '../domain/schemas/fields'
import { requireEditableEvent } from './eventGuards'
import { assertFound, selectRecord, selectRecords, updateRecord } from './records'

/** The condition on saleLines that leaves out voided sales. */
export const IS_COUNTED_LINE_SQL = 'saleId NOT IN (SELECT id FROM sales WHERE voidKind IS NOT NULL)'

const VARIANTS_SQL = `
  SELECT variants.*,
    products.eventId,
    products.name AS productName,
    products.category,
    products.photoId AS productPhotoId,
    openingQty + restockedQty AS availableQty,
    (SELECT COALESCE(SUM(qty), 0) FROM saleLines
      WHERE variantId = variants.id AND ${IS_COUNTED_LINE_SQL}) AS soldQty,
    (SELECT COALESCE(SUM(qty), 0) FROM writeOffs WHERE variantId = variants.id) AS writtenOffQty,
    EXISTS (SELECT 1 FROM saleLines WHERE variantId = variants.id) AS hasSales
  FROM variants JOIN products ON products.id = variants.productId`

async function selectVariantsWhere(connection, condition, parameters) {
  const variants = await selectRecords(
    connection,
    `${VARIANTS_SQL} WHERE ${condition} ORDER BY products.sortOrder, variants.sortOrder`,
    parameters,
  )
  for (const variant of variants) {
    variant.remainingQty = variant.availableQty - variant.soldQty - variant.writtenOffQty
  }
  return variants
}

/**
 * Returns the event's variants in display order, hidden ones included. Each has its stored fields,
 * eventId, productName, category, productPhotoId, availableQty, soldQty, writtenOffQty,
 * remainingQty and hasSales (voided sales count).
 */
export function selectVariants(connection, eventId) {
  return selectVariantsWhere(connection, 'products.eventId = ?', [eventId])
}

export function selectProductVariants(connection, productId) {
  return selectVariantsWhere(connection, 'products.id = ?', [productId])
}

export function selectVariantsById(connection, variantIds) {
  return selectVariantsWhere(connection, 'variants.id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(variantIds),
  ])
}

/** Returns the variant, or throws a RuleError when its event is closed. */
export async function requireEditableVariant(connection, variantId) {
  const [variant] = await selectVariantsById(connection, [variantId])
  await requireEditableEvent(connection, assertFound(variant).eventId)
  return variant
}

/** Throws a RuleError when the event's variants, plus addedCount, exceed the limit. */
export async function assertVariantLimit(connection, eventId, addedCount) {
  const { variantCount } = await selectRecord(
    connection,
    'SELECT COUNT(*) AS variantCount FROM variants JOIN products ON products.id = productId WHERE eventId = ?',
    [eventId],
  )
  if (variantCount + addedCount > MAX_VARIANTS_PER_EVENT) {
    throw new RuleError('An event can hold at most 2,000 variants')
  }
}

/** Adds qtyDelta, which can be negative, to the variant's restockedQty. The result is at least 0. */
export async function adjustRestockedQty(connection, variantId, qtyDelta) {
  const variant = await requireEditableVariant(connection, variantId)
  const restockedQty = Math.max(0, variant.restockedQty + qtyDelta)
  if (restockedQty > MAX_QTY) {
    throw new RuleError('At most 9,999 can be added to one item in an event', 'qty')
  }
  await updateRecord(connection, 'variants', variantId, { restockedQty })
}

export function listVariants(database, eventId) {
  return database.read((connection) => selectVariants(connection, eventId))
}

export function addStock(database, variantId, qty) {
  return database.write((connection) =>
    adjustRestockedQty(connection, variantId, parseOrThrow(positiveQtySchema, qty)),
  )
}

export function setVariantsHidden(database, variantIds, isHidden) {
  return database.write(async (connection) => {
    for (const variantId of variantIds) {
      await requireEditableVariant(connection, variantId)
      await updateRecord(connection, 'variants', variantId, { isHidden })
    }
  })
}
