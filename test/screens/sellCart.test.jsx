import { screen } from '@testing-library/react-native'
import { saveDeal } from '../../src/database/dealRepository'
import { enterText, openTab, press } from '../renderApp'
import {
  CART_BUTTON,
  createSticker,
  getButton,
  pressInTurn,
  PRINT_CHIP,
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
