// Seeds and drives the Stock tab for the stock, deal and photo tests.
import { importStock } from '../../src/database/stockTransferRepository'
import { listVariants } from '../../src/database/variantRepository'
import { createEvent, createTestDatabase } from '../factories'
import { renderEventTab } from '../renderApp'

export const SAVE_ERROR = 'Could not save, try again'

/** Returns { database, eventId } for an event in planning with no products. */
export async function createEmptyEvent(fields) {
  const database = await createTestDatabase()
  return { database, eventId: await createEvent(database, fields) }
}

/** Adds a product with a variant for each label, and returns those variants. */
export async function createProduct({ database, eventId }, productName, labels, fields) {
  const rows = labels.map((variantLabel) => ({
    productName,
    variantLabel,
    price: 400,
    openingQty: 10,
    ...fields,
  }))
  await importStock(database, eventId, rows)
  const variants = await listVariants(database, eventId)
  return variants.filter((variant) => variant.productName === productName)
}

export function readVariants({ database, eventId }) {
  return listVariants(database, eventId)
}

export function renderStock({ database }, services) {
  return renderEventTab('Stock', { database, services })
}
