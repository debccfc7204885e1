import { screen } from '@testing-library/react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { failNextWrite } from '../factories'
import { flushUpdates, openTab, press } from '../renderApp'
import {
  advanceClock,
  createSticker,
  getButton,
  pressInTurn,
  PRINT_CHIP,
  queryButton,
  renderSell,
  setUpSellTests,
  STICKER_CHIP,
  suspendApp,
} from '../sellActions'

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}))

setUpSellTests()
beforeEach(() => useReducedMotion.mockReturnValue(false))

async function renderSale() {
  const fixture = await renderSell({ seed: createSticker })
  await pressInTurn(PRINT_CHIP, 'Pay with 20')
  return fixture
}

/** Suspends the next COMMIT, and returns the function that lets it run or fails it with an error. */
function deferNextCommit({ connection }) {
  let finishCommit
  const commit = new Promise((resolve, reject) => {
    finishCommit = (error) => (error ? reject(error) : resolve())
  })
  connection.onStatement = (sql) => {
    if (sql !== 'COMMIT') return undefined
    connection.onStatement = null
    return commit
  }
  return (error) => {
    finishCommit(error)
    return flushUpdates()
  }
}

describe('Undo', () => {
  test('returns the items to an empty cart, so a wrong bill costs two taps', async () => {
    const { getSales } = await renderSale()

    await pressInTurn('Undo', 'Pay with 10')

    expect(await getSales()).toMatchObject([{ tenderedCounts: { 1000: 1 } }])
  })

  test('ignores presses for the first 400 ms of the result', async () => {
    const { getSales } = await renderSale()

    await advanceClock(399)
    await press('Undo')

    expect(await getSales()).toHaveLength(1)
  })

  test('a double tap does not pay with the key that replaces it', async () => {
    const { getSales } = await renderSale()

    await pressInTurn('Undo')
    await press('Exact 10')

    expect(await getSales()).toEqual([])
  })

  test('the next chip shrinks the result to a strip that still undoes it', async () => {
    const { getSales } = await renderSale()

    await press(STICKER_CHIP)
    expect(screen.getByText('Change due $10.00')).toBeOnTheScreen()
    await pressInTurn('Undo')

    expect(await getSales()).toEqual([])
    expect(getButton('Cart: 1 item, $4.00')).toBeOnTheScreen()
  })

  test('the next sale needs no pause after the result', async () => {
    const { getSales } = await renderSale()

    await press(STICKER_CHIP)
    await press('Pay with 5')

    expect(await getSales()).toHaveLength(2)
  })

  test('survives a tab switch', async () => {
    const { getSales } = await renderSale()

    await openTab('Queues')
    await openTab('Sell')
    await pressInTurn('Undo')

    expect(await getSales()).toEqual([])
  })

  test.each([false, true])('lasts 10 seconds with Reduce Motion %s', async (isMotionReduced) => {
    useReducedMotion.mockReturnValue(isMotionReduced)
    await renderSale()

    await advanceClock(9999)
    expect(getButton('Undo')).toHaveTextContent(/Undo · 1$/)
    await advanceClock(1)

    expect(queryButton('Undo')).toBeNull()
    expect(screen.getByText('$10.00')).toBeOnTheScreen()
  })

  test('counts the time spent in the background', async () => {
    await renderSale()

    await suspendApp(6000)
    expect(getButton('Undo')).toHaveTextContent(/Undo · 4$/)
    await suspendApp(4000)

    expect(queryButton('Undo')).toBeNull()
  })

  test('is refused after the deadline even when no timer has fired', async () => {
    const { getSales } = await renderSale()
    await advanceClock(400)

    jest.setSystemTime(Date.now() + 10_000)
    await press('Undo')

    expect(screen.getByText(/Too late to undo/)).toBeOnTheScreen()
    expect(await getSales()).toHaveLength(1)
  })

  test('a failed Undo says so and can be repeated', async () => {
    const { database, getSales } = await renderSale()

    failNextWrite(database)
    await pressInTurn('Undo')
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
    await pressInTurn('Undo')

    expect(await getSales()).toEqual([])
  })
})

describe('saving', () => {
  async function renderPendingSale() {
    const fixture = await renderSell({ seed: createSticker })
    const finishCommit = deferNextCommit(fixture.database)
    await pressInTurn(PRINT_CHIP, 'Pay with 20')
    return { ...fixture, finishCommit }
  }

  test('a sale shows as saved only after its commit', async () => {
    const { finishCommit } = await renderPendingSale()
    expect(screen.queryByText('Sale saved')).toBeNull()

    await finishCommit()

    expect(screen.getByText('Sale saved')).toBeOnTheScreen()
  })

  test('a chip tapped meanwhile goes into the next cart', async () => {
    const { finishCommit, getSales } = await renderPendingSale()

    await press(STICKER_CHIP)
    await finishCommit()

    expect(getButton('Cart: 1 item, $4.00')).toBeOnTheScreen()
    expect(await getSales()).toMatchObject([{ total: 1000 }])
  })

  test('a failed sale stays apart from the next cart, and Try again records it', async () => {
    const { finishCommit, getSales } = await renderPendingSale()
    await press(STICKER_CHIP)

    await finishCommit(new Error('SQLITE_IOERR: injected failure'))
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
    await pressInTurn('Try again')

    expect(await getSales()).toMatchObject([{ total: 1000, tenderedCounts: { 2000: 1 } }])
    expect(getButton('Cart: 1 item, $4.00')).toBeOnTheScreen()
  })

  async function renderFailedSale() {
    const fixture = await renderPendingSale()
    await fixture.finishCommit(new Error('SQLITE_IOERR: injected failure'))
    return fixture
  }

  test('a failed sale stays on screen after the next sale is saved', async () => {
    const { getSales } = await renderFailedSale()

    await pressInTurn(STICKER_CHIP, 'Card/other')

    expect(screen.getByText('Change due 10.00 · 10.00 paid with 20.00')).toBeOnTheScreen()
    expect(await getSales()).toMatchObject([{ total: 400 }])
  })

  test('a failed sale can go back to the cart', async () => {
    await renderFailedSale()

    await pressInTurn('Back to cart')

    expect(getButton('Cart: 1 item, $10.00')).toBeOnTheScreen()
  })

  test('a failed sale is discarded after a confirmation', async () => {
    await renderFailedSale()

    await pressInTurn('Discard sale', 'Discard')

    expect(queryButton('Try again')).toBeNull()
  })

  test('leaving the event with a failed sale asks first', async () => {
    await renderFailedSale()

    await press('Back')

    expect(screen.getByText('Leave this sale?')).toBeOnTheScreen()
  })
})
