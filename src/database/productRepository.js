// Products, each saved together with its variants.
import { groupBy } from '../domain/collections'
import { RuleError } from '../domain/RuleError'
import { hasUniqueValues, parseOrThrow } from '../domain/schemas/fields'
import { productSchema, variantSchema } from '../domain/schemas/stock'
import { getInheritedDealId, getNameKey } from '../domain/stock'
import { deleteEmptyDeals } from './dealRepository'
import { requireEditableEvent, requireEditableRecord } from './eventGuards'
import { deleteUnusedPhotos, storePhoto } from './photoRepository'
import { deleteRecord, findRecord, saveRecord, selectNextSortOrder, selectRecords } from './records'
import { assertVariantLimit, selectProductVariants, selectVariants } from './variantRepository'

export function selectProductRecords(connection, eventId) {
  return selectRecords(connection, 'SELECT * FROM products WHERE eventId = ? ORDER BY sortOrder', [
    eventId,
  ])
}

/** Returns the event's products in display order, each with `variants` as selectVariants gives. */
export async function selectProducts(connection, eventId) {
  const products = await selectProductRecords(connection, eventId)
  const variants = await selectVariants(connection, eventId)
  const variantsByProductId = groupBy(variants, (variant) => variant.productId)
  return products.map((product) => ({ ...product, variants: variantsByProductId.get(product.id) }))
}

async function assertUniqueProductName(connection, eventId, productId, name) {
  const products = await selectProductRecords(connection, eventId)
  const nameKey = getNameKey(name)
  if (
    products.some((product) => product.id !== productId && getNameKey(product.name) === nameKey)
  ) {
    throw new RuleError('Another product has this name. Add a variant to it instead.', 'name')
  }
}

function assertNoSales(variants) {
  const soldVariant = variants.find((variant) => variant.hasSales)
  if (soldVariant) {
    throw new RuleError(`${soldVariant.label} has sales, so it cannot be deleted. Hide it instead.`)
  }
}

/** Validates input, and stores input.newPhoto (a base64 JPEG) in place of input.photoId. */
async function parseWithPhoto(database, connection, schema, input) {
  const fields = parseOrThrow(schema, input)
  if (!input.newPhoto) return fields
  return { ...fields, photoId: await storePhoto(connection, input.newPhoto, database.createId()) }
}

async function replaceVariants(database, connection, productId, inputs) {
  if (inputs.length === 0) throw new RuleError('Add at least one variant', 'variants')
  const keptIds = new Set(inputs.map((input) => input.id))
  const storedVariants = await selectProductVariants(connection, productId)
  const removedVariants = storedVariants.filter((variant) => !keptIds.has(variant.id))
  assertNoSales(removedVariants)
  for (const variant of removedVariants) await deleteRecord(connection, 'variants', variant.id)

  const labelKeys = []
  for (const [sortOrder, { id = database.createId(), ...input }] of inputs.entries()) {
    const storedVariant = storedVariants.find((variant) => variant.id === id)
    const mergedInput = { ...storedVariant, ...input }
    const fields = await parseWithPhoto(database, connection, variantSchema, mergedInput)
    labelKeys.push(getNameKey(fields.label))
    if (!hasUniqueValues(labelKeys)) {
      throw new RuleError('Another variant has this name', `variants.${sortOrder}.label`)
    }
    const dealId = getInheritedDealId(storedVariants, fields.price)
    await saveRecord(connection, 'variants', id, { ...fields, sortOrder }, { productId, dealId })
  }
}

/**
 * Creates the product, or updates the one with input.id. input.variants is the whole list: a stored
 * variant that it omits is deleted. A field that a stored product or variant omits keeps its value.
 * A new variant joins the deal that getInheritedDealId gives. The product and each variant may carry
 * newPhoto. Returns the id.
 */
export function saveProduct(database, eventId, { id = database.createId(), variants, ...input }) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    const mergedInput = { ...(await findRecord(connection, 'products', id)), ...input }
    const fields = await parseWithPhoto(database, connection, productSchema, mergedInput)
    await assertUniqueProductName(connection, eventId, id, fields.name)
    const sortOrder = await selectNextSortOrder(connection, 'products', eventId)
    await saveRecord(connection, 'products', id, fields, { eventId, sortOrder })
    await replaceVariants(database, connection, id, variants)
    await assertVariantLimit(connection, eventId, 0)
    await deleteEmptyDeals(connection, eventId)
    await deleteUnusedPhotos(connection)
    return id
  })
}

export function deleteProduct(database, productId) {
  return database.write(async (connection) => {
    const { eventId } = await requireEditableRecord(connection, 'products', productId)
    assertNoSales(await selectProductVariants(connection, productId))
    await deleteRecord(connection, 'products', productId)
    await deleteEmptyDeals(connection, eventId)
    await deleteUnusedPhotos(connection)
  })
}
