import { fireEvent, screen } from '@testing-library/react-native'
import { saveDeal } from '../../src/database/dealRepository'
import { closeEvent } from '../../src/database/eventRepository'
import { setVariantsHidden } from '../../src/database/variantRepository'
import { createEvent, createTestDatabase, createVariant } from '../factories'
import { enterText, openTab, press, renderEventTab } from '../renderApp'
import {
  CART_BUTTON,
  createSticker,
  getButton,
  pressInTurn,
  PRINT_CHIP,
  queryButton,
  renderSell,
  setUpSellTests,
  setWindowSize,
  STICKER_CHIP,
} from '../sellActions'

setUpSellTests()

async function createStickerDeal(fixture) {
  const sticker = await createSticker(fixture)
  const tiers = [
    { qty: 3, price: 1000 },
    { qty: 5, price: 1500 },
  ]
  await saveDeal(fixture.database, fixture.eventId, { tiers, variantIds: [sticker.id] })
}

async function typeTotal(text) {
  await pressInTurn(CART_BUTTON, 'Type a total')
  await enterText('Total', text)
  await press('Use this total')
}

describe('chips', () => {
  test('a chip names the product when it differs from the label', async () => {
    await renderSell({ seed: createSticker })

    expect(getButton('Sticker Frog 4.00 · 10 left')).toBeOnTheScreen()
  })

  test('a hidden variant has no chip', async () => {
    const seed = async (fixture) =>
      setVariantsHidden(fixture.database, [(await createSticker(fixture)).id], true)

    await renderSell({ seed })

    expect(queryButton(STICKER_CHIP)).toBeNull()
  })

  test('a chip shows the photo of its variant', async () => {
    await renderSell({ variant: { newPhoto: '/9j/AAAA' }, seed: createSticker })

    const photo = screen.getByTestId('photo', { includeHiddenElements: true })
    expect(photo.props.source.uri).toContain('/9j/AAAA')
  })

  test('search narrows the chips', async () => {
    await renderSell({ seed: createSticker })

    await enterText('Find an item', 'fro')

    expect(getButton(STICKER_CHIP)).toBeOnTheScreen()
    expect(queryButton(PRINT_CHIP)).toBeNull()
  })

  test('a search with no match says so', async () => {
    await renderSell()

    await enterText('Find an item', 'dinosaur')

    expect(screen.getByText('No item matches “dinosaur”')).toBeOnTheScreen()
  })

  test('a category narrows the chips', async () => {
    await renderSell({ seed: createSticker })

    await press('Stickers', 'radio')

    expect(getButton(STICKER_CHIP)).toBeOnTheScreen()
    expect(queryButton(PRINT_CHIP)).toBeNull()
  })

  test('a sold-out chip sells below zero after a confirmation', async () => {
    await renderSell({ variant: { openingQty: 0 } })

    await pressInTurn(PRINT_CHIP, 'Sell anyway', 'Card/other')

    expect(getButton('A5 Print 10.00 · −1 left')).toBeOnTheScreen()
  })

  test('the confirmation appears when the cart would take more than remains', async () => {
    await renderSell({ variant: { openingQty: 1 } })

    await pressInTurn(PRINT_CHIP, PRINT_CHIP)
    expect(screen.getByText('Only 1 left')).toBeOnTheScreen()
    await pressInTurn('Cancel')

    expect(getButton('Cart: 1 item, $10.00')).toBeOnTheScreen()
  })

  test('the confirmation ignores the second half of a double tap', async () => {
    await renderSell({ variant: { openingQty: 0 } })

    await press(PRINT_CHIP)
    fireEvent.press(getButton('Sell anyway'))

    expect(screen.getByText('Sold out')).toBeOnTheScreen()
  })
})

describe('the cart', () => {
  test('lines can be raised, lowered and removed', async () => {
    await renderSell({ seed: createSticker })
    await pressInTurn(PRINT_CHIP, STICKER_CHIP, CART_BUTTON)

    await enterText('quantity of A5 Print', '3')
    await pressInTurn('Decrease quantity of A5 Print', 'Remove Sticker · Frog', 'Done')

    expect(getButton('Cart: 2 items, $20.00')).toBeOnTheScreen()
  })

  test('a double tap on Remove removes one line', async () => {
    await renderSell({ seed: createSticker })

    await pressInTurn(PRINT_CHIP, STICKER_CHIP, CART_BUTTON, 'Remove Sticker · Frog')
    await press('Remove A5 Print')

    expect(getButton('Remove A5 Print')).toBeOnTheScreen()
  })

  test('raising a line past the stock asks first', async () => {
    await renderSell({ variant: { openingQty: 1 } })

    await pressInTurn(PRINT_CHIP, CART_BUTTON, 'Increase quantity of A5 Print')

    expect(getButton('Sell anyway')).toBeOnTheScreen()
  })

  test('a double tap on Done does not pay with the key beneath it', async () => {
    const { getSales } = await renderSell()

    await pressInTurn(PRINT_CHIP, CART_BUTTON, 'Done')
    await press('Card/other')

    expect(await getSales()).toEqual([])
  })

  test('it survives a tab switch', async () => {
    await renderSell()
    await press(PRINT_CHIP)

    await openTab('Queues')
    await openTab('Sell')

    expect(getButton('Cart: 1 item, $10.00')).toBeOnTheScreen()
  })

  test('leaving the event with items in it asks first', async () => {
    await renderSell()

    await pressInTurn(PRINT_CHIP, 'Back', 'Keep selling')
    expect(getButton(CART_BUTTON)).toBeOnTheScreen()
    await pressInTurn('Back', 'Leave')

    expect(screen.getByRole('heading', { name: 'Events' })).toBeOnTheScreen()
  })

  test('a tablet lists the lines beside the grid', async () => {
    setWindowSize(1024, 768)
    await renderSell()

    await pressInTurn(PRINT_CHIP, 'Increase quantity of A5 Print')

    expect(getButton('Cart: 2 items, $20.00')).toBeOnTheScreen()
  })
})

describe('prices', () => {
  test('five 4.00 stickers under "3 for 10" and "5 for 15" cost 15.00', async () => {
    const { getSales } = await renderSell({ seed: createStickerDeal })

    await pressInTurn(...Array(5).fill(STICKER_CHIP))
    expect(screen.getByText('Deal saves 5.00')).toBeOnTheScreen()
    await press('Card/other')

    expect(await getSales()).toMatchObject([{ total: 1500 }])
  })

  test('the cart hints when one more item reaches a deal', async () => {
    await renderSell({ seed: createStickerDeal })

    await pressInTurn(STICKER_CHIP, STICKER_CHIP)

    expect(screen.getByText('One more makes 3 for 10.00')).toBeOnTheScreen()
  })

  test('a typed total is what the sale records', async () => {
    const { getSales } = await renderSell()
    await press(PRINT_CHIP)

    await typeTotal('7,50')
    await pressInTurn('Card/other')

    expect(await getSales()).toMatchObject([{ total: 750, lines: [{ unitPrice: 1000 }] }])
  })

  test('Undo returns the typed total to the cart', async () => {
    await renderSell()
    await press(PRINT_CHIP)
    await typeTotal('7')

    await pressInTurn('Card/other', 'Undo')

    expect(getButton('Cart: 1 item, $7.00')).toBeOnTheScreen()
  })

  test('a total above the limit is refused under its field', async () => {
    await renderSell()
    await press(PRINT_CHIP)

    await typeTotal('10001')

    expect(screen.getByText('Enter 10,000.00 or less')).toBeOnTheScreen()
  })

  test('a zero total records with one tap', async () => {
    const { getRemaining } = await renderSell()
    await press(PRINT_CHIP)
    await typeTotal('0')

    await pressInTurn('Record, no charge')

    expect(await getRemaining()).toBe(9)
  })

  test('a custom item is sold by name and amount, with no stock', async () => {
    const { getSales } = await renderSell()
    await press('Sell a custom item')

    await enterText('Name', 'Pet portrait')
    await enterText('Amount', '45')
    await pressInTurn('Add to cart', 'Card/other')

    expect(await getSales()).toMatchObject([
      { total: 4500, lines: [{ variantId: null, label: 'Pet portrait' }] },
    ])
  })

  test('a custom item needs a name', async () => {
    await renderSell()

    await pressInTurn('Sell a custom item', 'Add to cart')

    expect(screen.getByText('Enter a name')).toBeOnTheScreen()
  })
})

describe('the change banner', () => {
  test.each([
    [{ 1000: 8 }, 'Can break 20.00 eight times · 50.00 twice'],
    [{ 1000: 40 }, 'Can break 20.00 (9+ times) · 50.00 (9+ times)'],
    [{ 1000: 1 }, 'Can break 20.00 once · not 50.00'],
    [{}, 'Cannot break 20.00 or 50.00'],
  ])('with a float of %j it says "%s"', async (floatCounts, message) => {
    await renderSell({ floatCounts })

    expect(getButton(message)).toBeOnTheScreen()
  })

  test('it follows each sale', async () => {
    await renderSell({ floatCounts: { 1000: 1 } })

    await pressInTurn(PRINT_CHIP, 'Pay with 20')

    expect(getButton('Cannot break 20.00 or 50.00')).toBeOnTheScreen()
  })

  test('it opens Cash', async () => {
    await renderSell()

    await press(/^Can break/)

    expect(screen.getByTestId('tab-Cash')).toBeSelected()
  })
})

describe('states', () => {
  test('an event with no stock leads to the first product', async () => {
    const database = await createTestDatabase()
    await createEvent(database)

    await renderEventTab('Sell', { database })

    expect(screen.getByText('Nothing to sell yet')).toBeOnTheScreen()
    expect(getButton('Add a product')).toBeOnTheScreen()
  })

  test('before the float is counted, the panel leads to Cash and takes no payment', async () => {
    const database = await createTestDatabase()
    await createVariant(database, await createEvent(database))
    await renderEventTab('Sell', { database })

    await press(PRINT_CHIP)
    expect(queryButton('Card/other')).toBeNull()
    await press('Count the float')

    expect(screen.getByTestId('tab-Cash')).toBeSelected()
  })

  test('a closed event has no chips', async () => {
    await renderSell({ seed: ({ database, eventId }) => closeEvent(database, eventId) })

    expect(screen.getByText('This event is closed')).toBeOnTheScreen()
    expect(queryButton(PRINT_CHIP)).toBeNull()
  })

  test('a read error offers Retry and keeps the result of the sale', async () => {
    const { database } = await renderSell()
    await press(PRINT_CHIP)
    database.connection.onStatement = (sql) => {
      if (sql.includes('ORDER BY total')) throw new Error('SQLITE_IOERR: injected failure')
    }
    await press('Pay with 20')

    database.connection.onStatement = null
    await press('Retry')

    expect(screen.getByText('Sale saved')).toBeOnTheScreen()
  })

  test('the history button opens Sales history', async () => {
    await renderSell()

    await press('Sales history')

    expect(screen.getByRole('heading', { name: 'Sales history' })).toBeOnTheScreen()
  })

  test('the screen is kept awake only while Sell has focus', async () => {
    const { keepAwake } = (await renderSell()).services
    expect(keepAwake.activate).toHaveBeenCalledTimes(1)
    expect(keepAwake.deactivate).not.toHaveBeenCalled()

    await openTab('Queues')

    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1)
  })
})
