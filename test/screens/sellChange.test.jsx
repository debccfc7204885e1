import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { getEvent } from '../../src/database/eventRepository'
import { PRESS_GUARD_MS } from '../../src/hooks/usePressGuard'
import { failNextWrite } from '../factories'
import { enterText, press } from '../renderApp'
import {
  advanceClock,
  getButton,
  holdButton,
  pressInTurn,
  PRINT_CHIP,
  queryButton,
  renderSell,
  setUpSellTests,
} from '../sellActions'

setUpSellTests()

const MANUAL_CHANGE = 'Record anyway, change given manually'

describe('when change cannot be made', () => {
  const options = { variant: { price: 1300 }, floatCounts: { 1000: 1 } }

  test('the warning is announced and plays the warning haptic', async () => {
    const { services } = await renderSell(options)

    await pressInTurn(PRINT_CHIP, 'Pay with 20')

    expect(services.haptics.playWarning).toHaveBeenCalledTimes(1)
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Cannot make change. $7.00 short',
    )
  })

  test('the warning ignores presses for its first 400 ms', async () => {
    const { getSales } = await renderSell(options)
    await pressInTurn(PRINT_CHIP, 'Pay with 20')

    await advanceClock(399)
    await press('Card/other')

    expect(await getSales()).toEqual([])
  })

  test('a button applies the advice', async () => {
    const { getDrawer } = await renderSell(options)

    await pressInTurn(PRINT_CHIP, 'Pay with 20', 'Record: Ask for 3.00 more and hand back a 10')

    expect(await getDrawer()).toEqual({ 2000: 1, 100: 3 })
  })

  test('Other bill clears the tender and keeps the cart', async () => {
    await renderSell(options)

    await pressInTurn(PRINT_CHIP, 'Pay with 20', 'Other bill')

    expect(getButton('Cart: 1 item, $13.00')).toBeOnTheScreen()
    expect(getButton('Exact 10 + 3 × 1')).toBeEnabled()
  })

  test('a held bill shows the shortfall and leaves the keys for more bills', async () => {
    const { getSales } = await renderSell({ ...options, variant: { price: 1100 } })
    await press(PRINT_CHIP)

    await holdButton('Pay with 20')
    expect(screen.getByText('9.00 short')).toBeOnTheScreen()
    await press('Pay with 1')

    expect(await getSales()).toMatchObject([{ changeCounts: { 1000: 1 } }])
  })

  test('manual change must match, and may use pieces that the drawer lacks', async () => {
    const { getDrawer } = await renderSell(options)
    await pressInTurn(PRINT_CHIP, 'Pay with 20', MANUAL_CHANGE, 'Increase count of 5')
    expect(getButton('Record sale')).toBeDisabled()

    await enterText('count of 1', '2')
    await press('Record sale')

    expect(await getDrawer()).toEqual({ 2000: 1, 1000: 1, 500: -1, 100: -2 })
  })

  test('manual change offers the coin that the event lacks', async () => {
    const { database, eventId, getSales } = await renderSell({ variant: { price: 990 } })
    await pressInTurn(PRINT_CHIP, 'Pay with 10', MANUAL_CHANGE)

    await pressInTurn('Add a 0.10 coin', 'Increase count of 0.10', 'Record sale')

    expect((await getEvent(database, eventId)).denominations).toContain(10)
    expect(await getSales()).toMatchObject([{ changeCounts: { 10: 1 } }])
  })

  test('the buyer can leave the change that cannot be made', async () => {
    const { getSales } = await renderSell(options)

    await pressInTurn(PRINT_CHIP, 'Pay with 20', MANUAL_CHANGE, 'Keep the change')

    expect(await getSales()).toMatchObject([{ total: 1300, tip: 700 }])
  })
})

describe('correcting the result', () => {
  test('Keep the change records a tip that stays in the drawer', async () => {
    const { getSales, getDrawer } = await renderSell()

    await pressInTurn(PRINT_CHIP, 'Pay with 20', 'Keep the change')

    expect(screen.getByText('Tip kept')).toBeOnTheScreen()
    expect(queryButton('Keep the change')).toBeNull()
    expect(await getSales()).toMatchObject([{ total: 1000, tip: 1000 }])
    expect(await getDrawer()).toEqual({ 2000: 1, 500: 5, 100: 5 })
  })

  test('Undo removes a tip with its sale', async () => {
    const { getDrawer } = await renderSell()

    await pressInTurn(PRINT_CHIP, 'Pay with 20', 'Keep the change', 'Undo')

    expect(await getDrawer()).toEqual({ 500: 5, 100: 5 })
  })

  test('editing the pieces taken recomputes the change', async () => {
    const { getSales } = await renderSell({ variant: { price: 1200 } })
    await pressInTurn(PRINT_CHIP, 'Pay with 20', 'Edit bills')

    await enterText('count of 1', '2')
    await press('Save')

    expect(screen.getByText('12.00 paid with 22.00')).toBeOnTheScreen()
    expect((await getSales())[0].changeCounts).toEqual({ 500: 2 })
  })

  test('the pieces handed back must still sum to the change due', async () => {
    const { getDrawer } = await renderSell()
    await pressInTurn(PRINT_CHIP, 'Pay with 20', 'Edit bills')
    await advanceClock(PRESS_GUARD_MS)
    await press('Handed back 10.00', 'radio')

    await press('Decrease count of 5')
    expect(getButton('Save')).toBeDisabled()
    await enterText('count of 1', '5')
    await press('Save')

    expect(await getDrawer()).toEqual({ 2000: 1, 500: 4 })
  })

  test('a failed edit keeps its input', async () => {
    const { database } = await renderSell()
    await pressInTurn(PRINT_CHIP, 'Pay with 20', 'Edit bills', 'Increase count of 1')

    failNextWrite(database)
    await press('Save')

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
    expect(screen.getByLabelText('count of 1')).toHaveDisplayValue('1')
  })
})
