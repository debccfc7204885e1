// Set-up and queries that the product form tests share.
import { recordWriteOff } from '../../src/database/writeOffRepository'
import { createOpenEvent, createSale } from '../factories'
import { fillFields } from '../formFields'
import { press } from '../renderApp'
import { createEmptyEvent, createProduct, readVariants, renderStock } from './stockHelpers'

const VALID_FIELDS = { Name: 'Fern', Price: '12', 'Opening quantity': '15' }

export async function fillNewProduct(fields, seed) {
  const eventSeed = seed ?? (await createEmptyEvent())
  await renderStock(eventSeed)
  await press('Add a product')
  await fillFields({ ...VALID_FIELDS, ...fields })
  return eventSeed
}

export async function editProduct(seed, name = 'A5 Print') {
  await renderStock(seed)
  await press(`Edit ${name}`)
}

export async function createSoldEvent() {
  const seed = await createOpenEvent()
  await createSale(seed.database, { variant: seed.variant })
  return seed
}

export async function createStickerEvent(labels = ['Frog', 'Cat']) {
  const seed = await createOpenEvent()
  return { ...seed, stickers: await createProduct(seed, 'Sticker', labels) }
}

export async function createEventWithWriteOff() {
  const seed = await createStickerEvent()
  await recordWriteOff(seed.database, { variantId: seed.stickers[0].id, qty: 2, reason: 'lost' })
  return seed
}

export async function readStickers(seed) {
  return (await readVariants(seed)).filter(({ productName }) => productName === 'Sticker')
}
