import { screen } from '@testing-library/react-native'
import { saveDeal } from '../../src/database/dealRepository'
import { closeEvent } from '../../src/database/eventRepository'
import { createOpenEvent, failNextWrite } from '../factories'
import { fillFields, getFieldError } from '../formFields'
import { listDeals } from '../queries'
import { enterText, press } from '../renderApp'
import { createProduct, renderStock, SAVE_ERROR } from './stockHelpers'

const THREE_FOR_TEN = { qty: 3, price: 1000 }

async function createStickerEvent({ hasDeal = false } = {}) {
  const seed = await createOpenEvent()
  const stickers = await createProduct(seed, 'Sticker', ['Frog', 'Cat'], { category: 'Stickers' })
  await createProduct(seed, 'Holo', ['Holo'], { category: 'Stickers', price: 500 })
  const variantIds = stickers.map(({ id }) => id)
  if (hasDeal) await saveDeal(seed.database, seed.eventId, { tiers: [THREE_FOR_TEN], variantIds })
  return { ...seed, variantIds }
}

async function openDeals(seed) {
  await renderStock(seed)
  await press(/^Deals/)
}

function fillTier(tierNumber, qty, price) {
  return fillFields({ [`How many, price ${tierNumber}`]: qty, [`Deal price ${tierNumber}`]: price })
}

async function chooseItem(name) {
  await press(/^Items/)
  await press(name, 'checkbox')
  await press('Done')
}

async function fillNewDeal({ itemName = 'Sticker', qty = '3', price = '10', hasDeal } = {}) {
  const seed = await createStickerEvent({ hasDeal })
  await openDeals(seed)
  await press('Add a deal')
  if (itemName) await chooseItem(itemName)
  await fillTier(1, qty, price)
  return seed
}

test('a deal with two tiers covers a whole product', async () => {
  const { database, eventId, variantIds } = await fillNewDeal({ qty: '5', price: '15' })
  await press('Add another price')
  await fillTier(2, '3', '10')
  await press('Save')

  expect(screen.getByText('3 for 10.00, 5 for 15.00')).toBeOnTheScreen()
  expect(screen.getByText('Sticker: Frog, Cat')).toBeOnTheScreen()
  expect(screen.getByText('Saves 5.00 on 5')).toBeOnTheScreen()
  const [deal] = await listDeals(database, eventId)
  expect(deal.variantIds.sort()).toEqual(variantIds.sort())
})

test('a category chooses the variants of all its products', async () => {
  await fillNewDeal({ itemName: 'All Stickers' })

  expect(screen.getByText('3 items: Sticker (2), Holo')).toBeOnTheScreen()
  expect(screen.getByText('Saves up to 5.00 on 3')).toBeOnTheScreen()
})

test('a tier at the list price is said to save nothing', async () => {
  await fillNewDeal({ price: '12' })

  expect(screen.getByText('Saves nothing: 3 already cost 12.00')).toBeOnTheScreen()
})

test('a tier that another tier beats is said to save nothing', async () => {
  await fillNewDeal()
  await press('Add another price')
  await fillTier(2, '6', '21')

  expect(screen.getByText('Saves nothing: 6 already cost 20.00')).toBeOnTheScreen()
})

test('a variant leaves its other deal, with a notice first', async () => {
  await fillNewDeal({ itemName: 'Sticker · Frog', qty: '2', price: '7', hasDeal: true })
  expect(screen.getByText('Sticker · Frog will leave “3 for 10.00”.')).toBeOnTheScreen()
  await press('Save')

  expect(screen.getByText('1 item: Sticker · Cat')).toBeOnTheScreen()
  expect(screen.getByText('1 item: Sticker · Frog')).toBeOnTheScreen()
})

test('taking every variant of another deal says that it ends', async () => {
  await fillNewDeal({ hasDeal: true })

  expect(screen.getByText(/which ends that deal/)).toBeOnTheScreen()
})

test.each([
  [{ qty: '1' }, 'How many, price 1', 'Enter a whole number from 2 to 99'],
  [{ qty: '100' }, 'How many, price 1', 'Enter a whole number from 2 to 99'],
  [{ price: '10000.01' }, 'Deal price 1', 'Enter 10,000.00 or less'],
  [{ itemName: null }, 'Items, Choose items', 'Choose at least one item'],
])('%j gets a message under %s', async (fields, label, expectedError) => {
  await fillNewDeal(fields)
  await press('Save')

  expect(getFieldError(label)).toBe(expectedError)
})

test('two tiers with one quantity are refused until one changes', async () => {
  await fillNewDeal()
  await press('Add another price')
  await fillTier(2, '3', '9')
  await press('Save')
  expect(screen.getByText('Each quantity can have only one price')).toBeOnTheScreen()
  await enterText('How many, price 2', '4')

  expect(screen.queryByText('Each quantity can have only one price')).toBeNull()
})

test('a failed write keeps the deal on screen', async () => {
  const { database } = await fillNewDeal()
  failNextWrite(database)
  await press('Save')

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
  expect(screen.getByLabelText('Deal price 1')).toHaveDisplayValue('10')
})

test('a tier of a stored deal can be replaced', async () => {
  const seed = await createStickerEvent({ hasDeal: true })
  await openDeals(seed)
  await press(/^3 for 10.00/)
  await press('Add another price')
  await fillTier(2, '4', '12')
  await press('Remove price 1')
  await press('Save')

  expect(await listDeals(seed.database, seed.eventId)).toMatchObject([
    { tiers: [{ qty: 4, price: 1200 }] },
  ])
})

describe('a new variant of a product in a deal', () => {
  async function fillNewVariant(price) {
    await renderStock(await createStickerEvent({ hasDeal: true }))
    await press('Edit Sticker')
    await press('Add a variant')
    await fillFields({ 'Variant name': 'Toad', Price: price, 'Opening quantity': '5' })
  }

  test.each([
    ['4', /^Joins “3 for 10.00”/],
    ['9', /^Joins no deal/],
  ])('at %s is told whether it joins', async (price, expectedText) => {
    await fillNewVariant(price)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  test.each([
    ['joins at the same price', '4', 'Sticker: Frog, Cat, Toad'],
    ['stays out at another price', '9', 'Sticker: Frog, Cat'],
  ])('%s', async (_, price, expectedText) => {
    await fillNewVariant(price)
    await press('Save')
    await press(/^Deals/)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

test('a deal is deleted after confirmation', async () => {
  await openDeals(await createStickerEvent({ hasDeal: true }))
  await press(/^3 for 10.00/)
  await press('Delete deal')
  await press('Delete')

  expect(screen.getByText('No deals')).toBeOnTheScreen()
})

test('the deals of a closed event are read-only', async () => {
  const seed = await createStickerEvent({ hasDeal: true })
  await closeEvent(seed.database, seed.eventId)
  await openDeals(seed)

  expect(screen.getByText('3 for 10.00')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Add a deal|3 for/ })).toBeNull()
})
