import { screen } from '@testing-library/react-native'
import {
  createEvent,
  createOpenEvent,
  createSale,
  createVariant,
  failNextWrite,
} from '../factories'
import { press } from '../renderApp'
import {
  createEmptyEvent,
  createProduct,
  readVariants,
  renderStock,
  SAVE_ERROR,
} from './stockHelpers'

/** The source event has 6 of 10 A5 Prints left. The returned eventId is the empty target. */
async function createEventPair(sourceFields, floatCounts) {
  const source = await createOpenEvent({
    event: { name: 'Autumn Con', ...sourceFields },
    floatCounts,
  })
  const { database, variant } = source
  await createSale(database, { variant, qty: 4 })
  return { database, source, eventId: await createEvent(database) }
}

async function openCopyScreen(seed) {
  await renderStock(seed)
  if ((await readVariants(seed)).length > 0) await press('More stock actions')
  await press('Copy from another event')
}

test.each([
  [/^What was left/, 6],
  [/^The same opening quantities/, 10],
  [/^Zero/, 0],
])('%s opens with %i', async (modeName, expectedQty) => {
  await openCopyScreen(await createEventPair())
  await press(modeName, 'radio')
  await press('Copy 1 item')

  expect(
    screen.getByRole('button', { name: `A5 Print, 10.00, ${expectedQty} left` }),
  ).toBeOnTheScreen()
})

test('what is already here is skipped and reported', async () => {
  const seed = await createEventPair()
  await createProduct(seed.source, 'Sticker', ['Frog', 'Cat'])
  await createVariant(seed.database, seed.eventId)
  await openCopyScreen(seed)
  expect(screen.getByText(/1 already here will be skipped/)).toBeOnTheScreen()
  await press('Copy 2 items')

  expect(screen.getByText('Added 2 items, skipped 1 already here')).toBeOnTheScreen()
})

test('a different currency shows what a price becomes', async () => {
  await openCopyScreen(await createEventPair({ currency: 'JPY' }, {}))

  expect(screen.getByText(/A5 Print at ¥1,000 becomes \$10\.00/)).toBeOnTheScreen()
})

test('choosing a source with no products disables Copy', async () => {
  const seed = await createEventPair()
  await createEvent(seed.database, { name: 'Spring Fest' })
  await openCopyScreen(seed)
  await press('Copy from, Autumn Con')
  await press(/^Spring Fest/, 'radio')

  expect(screen.getByText(/That event has no products/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled()
})

test('a failed copy keeps the choices and adds nothing', async () => {
  const seed = await createEventPair()
  await openCopyScreen(seed)
  await press(/^Zero/, 'radio')
  failNextWrite(seed.database)
  await press('Copy 1 item')

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
  expect(screen.getByRole('radio', { name: /^Zero/ })).toBeChecked()
  expect(await readVariants(seed)).toEqual([])
})

test('with no other event the screen leads to the product form', async () => {
  await openCopyScreen(await createEmptyEvent())
  expect(screen.getByText('No other events yet')).toBeOnTheScreen()
  await press('Add a product')

  expect(screen.getByRole('heading', { name: 'New product' })).toBeOnTheScreen()
})
