import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { getEvent } from '../../src/database/eventRepository'
import { updateStoredSettings } from '../../src/database/settingsStorage'
import { sumCounts } from '../../src/domain/denominationCounts'
import { PRESS_GUARD_MS } from '../../src/hooks/usePressGuard'
import { failNextWrite } from '../factories'
import { enterText, flushUpdates, press } from '../renderApp'
import {
  advanceClock,
  CART_BUTTON,
  getButton,
  holdButton,
  pressInTurn,
  pressTwice,
  PRINT_CHIP,
  queryButton,
  renderSell,
  setUpSellTests,
} from '../sellActions'

setUpSellTests()

const MANUAL_CHANGE = 'Record anyway, change given manually'

describe('bills', () => {
  test('two taps 50 ms apart on the paying bill record one sale', async () => {
    const { getSales } = await renderSell()
    await press(PRINT_CHIP)

    await pressTwice('Pay with 20')

    expect(await getSales()).toMatchObject([{ tenderedCounts: { 2000: 1 } }])
  })

  test('a 75.00 sale paid with 100.00 grows the drawer by 75.00', async () => {
    const { getDrawer } = await renderSell({
      event: { denominations: [500, 2000, 10000] },
      variant: { price: 7500 },
      floatCounts: { 2000: 1, 500: 1 },
    })

    await pressInTurn(PRINT_CHIP, 'Pay with 100')

    expect(sumCounts(await getDrawer())).toBe(2500 + 7500)
  })

  test('a bill below the total shows what is owed, and the next one records', async () => {
    const { getSales } = await renderSell()

    await pressInTurn(PRINT_CHIP, 'Pay with 5')
    expect(screen.getByText('5.00 still owed · Took 5')).toBeOnTheScreen()
    expect(await getSales()).toEqual([])
    await press('Pay with 5')

    expect(await getSales()).toMatchObject([{ tenderedCounts: { 500: 2 } }])
  })

  test('a long press shows the change, and two taps on Confirm record one sale', async () => {
    const { getSales } = await renderSell()
    await press(PRINT_CHIP)

    await holdButton('Pay with 20')
    expect(screen.getByText('Change due 10.00')).toBeOnTheScreen()
    expect(await getSales()).toEqual([])
    await pressTwice('Confirm')

    expect(await getSales()).toMatchObject([{ changeCounts: { 500: 2 } }])
  })

  test('the accessibility action adds a bill without recording', async () => {
    const { getSales } = await renderSell()
    await press(PRINT_CHIP)
    const [{ name: actionName, label }] = getButton('Pay with 10').props.accessibilityActions

    fireEvent(getButton('Pay with 10'), 'accessibilityAction', { nativeEvent: { actionName } })
    await flushUpdates()

    expect(label).toBe('Add another bill')
    expect(getButton('Confirm')).toBeOnTheScreen()
    expect(await getSales()).toEqual([])
  })

  test('the Coins key takes several bills and coins', async () => {
    const { getSales } = await renderSell({ variant: { price: 1025 } })

    await pressInTurn(PRINT_CHIP, 'Coins', 'Increase count of 10', 'Increase count of 0.25')
    await press('Confirm')

    expect(await getSales()).toMatchObject([{ tenderedCounts: { 1000: 1, 25: 1 } }])
  })

  test('pieces below the total return from the sheet as a partial tender', async () => {
    await renderSell()

    await pressInTurn(PRINT_CHIP, CART_BUTTON, 'Several bills', 'Increase count of 1', 'Take these')

    expect(screen.getByText('9.00 still owed · Took 1')).toBeOnTheScreen()
  })

  test('the Coins sheet names a shortfall of the drawer', async () => {
    await renderSell()

    await pressInTurn(PRINT_CHIP, 'Coins', 'Increase count of 50')

    expect(screen.getByText('Cannot make change · 10.00 short')).toBeOnTheScreen()
  })

  test('a 101st piece of one denomination is refused with the limit', async () => {
    await renderSell({ variant: { price: 20000 } })
    await pressInTurn(PRINT_CHIP, 'Coins')
    await enterText('count of 1', '100')

    await pressInTurn('Take these', 'Pay with 1')

    expect(screen.getByText(/at most 100 of one bill/)).toBeOnTheScreen()
    expect(screen.getByText('100.00 still owed · Took 100 × 1')).toBeOnTheScreen()
  })

  test('clearing the tender keeps the cart', async () => {
    await renderSell()

    await pressInTurn(PRINT_CHIP, 'Pay with 5', 'Clear the payment')

    expect(getButton('Cart: 1 item, $10.00')).toBeOnTheScreen()
    expect(screen.queryByText(/still owed/)).toBeNull()
  })

  test('Exact names its pieces and records them', async () => {
    const { getSales } = await renderSell({ variant: { price: 1500 } })

    await pressInTurn(PRINT_CHIP, 'Exact 10 + 5')

    expect(await getSales()).toMatchObject([{ tenderedCounts: { 1000: 1, 500: 1 } }])
  })

  test('Exact is disabled when the denominations cannot form the total', async () => {
    await renderSell({ variant: { price: 999 } })

    await press(PRINT_CHIP)

    expect(getButton('Exact')).toBeDisabled()
  })

  test('a sale plays the success haptic and announces the change and Undo', async () => {
    const { services } = await renderSell()

    await pressInTurn(PRINT_CHIP, 'Pay with 20')

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1)
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Sale saved. Change due $10.00. Hand back 2 × 5. Undo is available for 10 seconds',
    )
  })
})

describe('Confirm each sale', () => {
  beforeEach(() => updateStoredSettings({ confirmsEachSale: true }))

  test.each(['Pay with 20', 'Exact 10', 'Card/other'])('%s waits for Confirm', async (name) => {
    const { getSales } = await renderSell()

    await pressInTurn(PRINT_CHIP, name)
    expect(await getSales()).toEqual([])
    await pressInTurn('Confirm')

    expect(await getSales()).toHaveLength(1)
  })

  test('a double tap neither adds a second bill nor confirms', async () => {
    const { getSales } = await renderSell()
    await pressInTurn(PRINT_CHIP, 'Pay with 20')

    await advanceClock(50)
    await press('Pay with 20')
    await press('Confirm')

    expect(screen.getByText('Took 20')).toBeOnTheScreen()
    expect(await getSales()).toEqual([])
  })
})

describe('other methods', () => {
  const event = { paymentLabels: ['Card', 'Venmo'] }

  test('each payment label is one tap', async () => {
    const { getSales } = await renderSell({ event })

    await pressInTurn(PRINT_CHIP, 'Venmo')

    expect(await getSales()).toMatchObject([{ tenderType: 'other', paymentLabel: 'Venmo' }])
  })

  test('a split keeps the bills and puts the rest on the method', async () => {
    const { getSales } = await renderSell({ event })

    await pressInTurn(PRINT_CHIP, 'Pay with 5', 'Venmo', 'Split the payment')

    expect(screen.getByText('5.00 cash + 5.00 by Venmo')).toBeOnTheScreen()
    expect(await getSales()).toMatchObject([{ tenderType: 'split', cashAmount: 500 }])
  })

  test('Undo of a split takes its bills out of the drawer', async () => {
    const { getDrawer } = await renderSell({ event })

    await pressInTurn(PRINT_CHIP, 'Pay with 5', 'Venmo', 'Split the payment', 'Undo')

    expect(await getDrawer()).toEqual({ 500: 5, 100: 5 })
  })

  test('putting the bills back records the whole total on the method', async () => {
    const { getSales } = await renderSell({ event })

    await pressInTurn(PRINT_CHIP, 'Pay with 5', 'Card', 'Put the bills back')

    expect(await getSales()).toMatchObject([{ tenderType: 'other', cashAmount: 0 }])
  })

  test('the warning asks which method when there are several', async () => {
    const { getSales } = await renderSell({ event, floatCounts: {} })

    await pressInTurn(PRINT_CHIP, 'Pay with 20', 'Card/other', 'Venmo')

    expect(await getSales()).toMatchObject([{ tenderType: 'other', paymentLabel: 'Venmo' }])
  })
})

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
