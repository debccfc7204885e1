import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { updateStoredSettings } from '../../src/database/settingsStorage'
import { sumCounts } from '../../src/domain/denominationCounts'
import { enterText, flushUpdates, press } from '../renderApp'
import {
  advanceClock,
  CART_BUTTON,
  getButton,
  holdButton,
  pressInTurn,
  pressTwice,
  PRINT_CHIP,
  renderSell,
  setUpSellTests,
} from '../sellActions'

setUpSellTests()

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
