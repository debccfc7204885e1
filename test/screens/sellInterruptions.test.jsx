import { fireEvent, screen } from '@testing-library/react-native'
import { PRESS_GUARD_MS } from '../../src/hooks/usePressGuard'
import { failNextWrite } from '../factories'
import { enterText, openTab, press } from '../renderApp'
import {
  advanceClock,
  CART_BUTTON,
  createSticker,
  getButton,
  holdButton,
  pressInTurn,
  PRINT_CHIP,
  renderSell,
  setUpSellTests,
  STICKER_CHIP,
  switchRehearsal,
} from '../sellActions'
import { saveRecount } from './cashActions'

setUpSellTests()

describe('a held tender', () => {
  async function renderHeldTender() {
    const fixture = await renderSell()
    await press(PRINT_CHIP)
    await holdButton('Pay with 20')
    return fixture
  }

  test('survives a tab switch', async () => {
    const { getSales } = await renderHeldTender()

    await openTab('Queues')
    await openTab('Sell')
    await pressInTurn('Confirm')

    expect(await getSales()).toMatchObject([{ tenderedCounts: { 2000: 1 } }])
  })

  test('takes its change from a recount made meanwhile', async () => {
    await renderHeldTender()

    await openTab('Cash')
    await saveRecount({ 10: 1, 5: 3, 1: 5 })
    await openTab('Sell')

    expect(screen.getByText('Hand back 10')).toBeOnTheScreen()
  })

  test('pays the price that was edited meanwhile', async () => {
    const { getSales } = await renderHeldTender()

    await openTab('Stock')
    await press(/^Edit A5 Print/)
    await enterText('Price', '8')
    await press('Save')
    await openTab('Sell')
    await pressInTurn('Confirm')

    expect(await getSales()).toMatchObject([{ total: 800, changeCounts: { 500: 2, 100: 2 } }])
  })
})

test('a bill that could not be changed counts once when an added item makes it work', async () => {
  const { getSales } = await renderSell({ floatCounts: { 500: 1, 100: 1 }, seed: createSticker })
  await pressInTurn(PRINT_CHIP, 'Pay with 20')

  await pressInTurn(STICKER_CHIP, 'Pay with 20')

  expect(await getSales()).toMatchObject([{ total: 1400, tenderedCounts: { 2000: 1 } }])
})

describe('a sale that failed to save', () => {
  async function renderFailedSale() {
    const fixture = await renderSell({ seed: createSticker })
    failNextWrite(fixture.database)
    await pressInTurn(PRINT_CHIP, 'Pay with 20')
    return fixture
  }

  test('shows the bills to hand back', async () => {
    await renderFailedSale()

    expect(screen.getByLabelText('Hand back 2 × 5')).toBeOnTheScreen()
  })

  test('records those bills, although a later sale has changed the drawer', async () => {
    const { getSales } = await renderFailedSale()

    await pressInTurn(PRINT_CHIP, 'Pay with 10', 'Try again')

    const [retriedSale] = await getSales()
    expect(retriedSale.changeCounts).toEqual({ 500: 2 })
  })

  test('cannot be hidden by Rehearsal', async () => {
    await renderFailedSale()

    await switchRehearsal()

    expect(screen.getByText('Save or discard the unsaved sale first')).toBeOnTheScreen()
    expect(getButton('Try again')).toBeOnTheScreen()
  })

  test('is reported after the event is closed', async () => {
    await renderFailedSale()

    await pressInTurn('Close out', 'Close event', 'Close anyway', 'Back')

    expect(screen.getByText(/^A sale could not be saved/)).toBeOnTheScreen()
  })
})

describe('the second half of a double tap', () => {
  test('on the total does not remove a line from the sheet that opens', async () => {
    await renderSell()
    await pressInTurn(PRINT_CHIP, CART_BUTTON)

    await press('Remove A5 Print')

    expect(getButton('Remove A5 Print')).toBeOnTheScreen()
  })

  test('on Coins does not add a piece in the sheet that opens', async () => {
    await renderSell()
    await pressInTurn(PRINT_CHIP, 'Coins')

    await press('Increase count of 5')

    expect(screen.getByText('Taken 0.00')).toBeOnTheScreen()
  })

  test('is absorbed for 400 ms where the dock has shrunk', async () => {
    await renderSell()
    const dock = screen.getByTestId('shrink-guard-content')

    for (const height of [240, 180]) {
      fireEvent(dock, 'layout', { nativeEvent: { layout: { height } } })
    }
    expect(screen.getByTestId('shrink-guard')).toHaveStyle({ height: 240 })
    await advanceClock(PRESS_GUARD_MS)

    expect(screen.queryByTestId('shrink-guard')).toBeNull()
  })
})
