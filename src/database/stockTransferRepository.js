// Adds many variants at once, from a file or from another event. Existing variants are skipped.
import { MAX_QTY } from '../constants/limits'
import { nameSchema, parseOrThrow } from '../domain/schemas/fields'
import { productSchema, variantSchema } from '../domain/schemas/stock'
import { getDefaultChipColor, getNameKey, getVariantKey, partitionStockRows } from '../domain/stock'
import { deleteEmptyDeals, selectDeals } from './dealRepository'
import { requireEditableEvent } from './eventGuards'
import { selectProductRecords } from './productRepository'
import { insertRecord, insertRecords, selectNextSortOrder } from './records'
import { assertVariantLimit, selectVariants } from './variantRepository'

const OPENING_QTY_BY_MODE = {
  opening: (variant) => variant.openingQty,
  leftover: (variant) => Math.min(Math.max(variant.remainingQty, 0), MAX_QTY),
  zero: () => 0,
}

/** Names are compared in the form in which they are stored. */
function parseRowNames(row) {
  const productName = parseOrThrow(nameSchema, row.productName)
  return { ...row, productName, variantLabel: parseOrThrow(nameSchema, row.variantLabel) }
}

async function insertStockRows(database, connection, eventId, rows) {
  const storedVariants = await selectVariants(connection, eventId)
  const { newRows, existingRows } = partitionStockRows(rows.map(parseRowNames), storedVariants)
  await assertVariantLimit(connection, eventId, newRows.length)

  const storedProducts = await selectProductRecords(connection, eventId)
  const productsByKey = new Map(
    storedProducts.map((product) => [getNameKey(product.name), product]),
  )
  const firstSortOrder = await selectNextSortOrder(connection, 'products', eventId)
  const newProducts = []

  function findOrCreateProduct({ productName, category, productPhotoId }) {
    const key = getNameKey(productName)
    if (!productsByKey.has(key)) {
      const product = {
        id: database.createId(),
        eventId,
        ...parseOrThrow(productSchema, { name: productName, category, photoId: productPhotoId }),
        sortOrder: firstSortOrder + newProducts.length,
      }
      productsByKey.set(key, product)
      newProducts.push(product)
    }
    return productsByKey.get(key)
  }

  const firstVariantSortOrder =
    Math.max(-1, ...storedVariants.map((variant) => variant.sortOrder)) + 1
  const newVariants = newRows.map((row, rowIndex) => {
    const product = findOrCreateProduct(row)
    const chipColor = row.chipColor ?? getDefaultChipColor(product.sortOrder)
    return {
      id: database.createId(),
      productId: product.id,
      ...parseOrThrow(variantSchema, { ...row, label: row.variantLabel, chipColor }),
      dealId: row.dealId ?? null,
      sortOrder: firstVariantSortOrder + rowIndex,
    }
  })

  await insertRecords(connection, 'products', newProducts)
  await insertRecords(connection, 'variants', newVariants)
  return { addedCount: newRows.length, skippedCount: existingRows.length }
}

/** Adds rows in the form that parseStockFile gives. Returns { addedCount, skippedCount }. */
export function importStock(database, eventId, rows) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    return insertStockRows(database, connection, eventId, rows)
  })
}

/** Returns the event's deals, each with memberKeys: a key of name and tiers for each variant. */
async function selectKeyedDeals(connection, eventId) {
  const variants = await selectVariants(connection, eventId)
  const keysById = new Map(
    variants.map(({ id, productName, label }) => [id, getVariantKey(productName, label)]),
  )
  const deals = await selectDeals(connection, eventId)
  return deals.map((deal) => ({
    ...deal,
    memberKeys: deal.variantIds.map((id) => keysById.get(id) + JSON.stringify(deal.tiers)),
  }))
}

/**
 * Returns a Map from the id of each source deal to the id of its copy. A stored deal with the same
 * tiers and a variant in common is reused, so that its old and new variants mix in one cart.
 */
async function copyDeals(database, connection, eventId, sourceEventId) {
  const storedDeals = await selectKeyedDeals(connection, eventId)
  const storedIdsByKey = new Map(
    storedDeals.flatMap(({ id, memberKeys }) => memberKeys.map((key) => [key, id])),
  )
  const dealIds = new Map()
  for (const { id, tiers, memberKeys } of await selectKeyedDeals(connection, sourceEventId)) {
    const storedId = memberKeys.map((key) => storedIdsByKey.get(key)).find(Boolean)
    const copyId = storedId ?? database.createId()
    if (!storedId) await insertRecord(connection, 'deals', { id: copyId, eventId, tiers })
    dealIds.set(id, copyId)
  }
  return dealIds
}

/**
 * Copies products with their deals and photos. qtyMode is 'opening', 'leftover' or 'zero'.
 * Returns { addedCount, skippedCount }.
 */
export function copyProducts(database, eventId, { sourceEventId, qtyMode }) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    const sourceVariants = await selectVariants(connection, sourceEventId)
    const dealIds = await copyDeals(database, connection, eventId, sourceEventId)
    const rows = sourceVariants.map((variant) => ({
      ...variant,
      variantLabel: variant.label,
      openingQty: OPENING_QTY_BY_MODE[qtyMode](variant),
      restockedQty: 0,
      dealId: dealIds.get(variant.dealId),
    }))
    const result = await insertStockRows(database, connection, eventId, rows)
    await deleteEmptyDeals(connection, eventId)
    return result
  })
}
