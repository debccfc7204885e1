// Seeds and drives the Stock tab for the stock, deal and photo tests.
import { screen, within } from '@testing-library/react-native'
import { importStock } from '../../src/database/stockTransferRepository'
import { listVariants } from '../../src/database/variantRepository'
import { createEvent, createTestDatabase } from '../factories'
import { enterText, renderEventTab } from '../renderApp'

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

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text)
}

/** Returns the error message that is rendered inside the field with this label, or undefined. */
export function getFieldError(label) {
  let node = screen.getByLabelText(label)
  while (node.type.name !== 'Field') node = node.parent
  return within(node).queryByRole('alert')?.props.children
}
