import { fireEvent, screen } from '@testing-library/react-native'
import { closeEvent } from '../../src/database/eventRepository'
import { setVariantsHidden } from '../../src/database/variantRepository'
import { createEvent, createTestDatabase, createVariant } from '../factories'
import { enterText, openTab, press, renderEventTab } from '../renderApp'
import {
  createSticker,
  getButton,
  pressInTurn,
  PRINT_CHIP,
  queryButton,
  renderSell,
  setUpSellTests,
  STICKER_CHIP,
} from '../sellActions'

setUpSellTests()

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
