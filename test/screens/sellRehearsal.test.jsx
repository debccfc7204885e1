import { screen } from '@testing-library/react-native'
import { loadRehearsal, storeRehearsal } from '../../src/database/rehearsalStorage'
import { REHEARSAL_IDLE_TIMEOUT_MS } from '../../src/domain/rehearsal'
import { createEvent, createTestDatabase, createVariant } from '../factories'
import { enterText, openTab, press, renderEventTab } from '../renderApp'
import {
  advanceClock,
  CART_BUTTON,
  getButton,
  pressInTurn,
  PRINT_CHIP,
  queryButton,
  renderSell,
  setUpSellTests,
  suspendApp,
  switchRehearsal,
} from '../sellActions'

setUpSellTests()

function getSwitch() {
  return screen.getByRole('switch', { name: 'Rehearsal' })
}

/** Returns the SQL statements that run from now on. */
async function renderRehearsal(options) {
  const { database } = await renderSell(options)
  await switchRehearsal()
  const statements = []
  database.connection.onStatement = (sql) => statements.push(sql)
  return statements
}

async function renderPlannedEvent() {
  const database = await createTestDatabase()
  await createVariant(database, await createEvent(database))
  await renderEventTab('Sell', { database })
}

describe('a practice sale runs no SQL', () => {
  test.each([
    ['a tip', ['Pay with 20', 'Keep the change'], 'Tip kept'],
    ['a split', ['Pay with 5', 'Card/other', 'Split the payment'], /5\.00 cash \+ 5\.00/],
    ['edited bills', ['Pay with 20', 'Edit bills', 'Increase count of 1', 'Save'], '$11.00'],
    ['Undo', ['Pay with 20', 'Undo'], '1 item'],
    ['advice', ['Pay with 50', /^Record: Ask for exactly/], '10.00 paid with 10.00'],
  ])('with %s', async (_, buttonNames, expectedText) => {
    const statements = await renderRehearsal()

    await pressInTurn(PRINT_CHIP, ...buttonNames)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(statements).toEqual([])
  })

  test('with a custom item and a typed total', async () => {
    const statements = await renderRehearsal()
    await press('Sell a custom item')
    await enterText('Name', 'Sketch')
    await enterText('Amount', '30')
    await pressInTurn('Add to cart', CART_BUTTON, 'Type a total')
    await enterText('Total', '20')

    await pressInTurn('Use this total', 'Pay with 20')

    expect(screen.getByText('20.00 paid with 20.00')).toBeOnTheScreen()
    expect(statements).toEqual([])
  })

  test('with manual change and an added coin', async () => {
    const statements = await renderRehearsal({ variant: { price: 990 } })
    await pressInTurn(PRINT_CHIP, 'Pay with 10', /^Record anyway/)

    await pressInTurn('Add a 0.10 coin', 'Increase count of 0.10', 'Record sale')

    expect(screen.getByText('Practice, not saved')).toBeOnTheScreen()
    expect(statements).toEqual([])
  })
})

test('it works before the float is counted, with a practice float', async () => {
  await renderPlannedEvent()
  await switchRehearsal()

  await pressInTurn(PRINT_CHIP, 'Pay with 20')

  expect(screen.getByText('Rehearsal: nothing is saved · practice float')).toBeOnTheScreen()
  expect(screen.getByText('Practice, not saved')).toBeOnTheScreen()
})

test('the real cart waits, and the practice cart is dropped', async () => {
  await renderSell()
  await press(PRINT_CHIP)

  await switchRehearsal()
  expect(queryButton(CART_BUTTON)).toBeNull()
  await pressInTurn(PRINT_CHIP, PRINT_CHIP)
  await switchRehearsal()

  expect(getButton('Cart: 1 item, $10.00')).toBeOnTheScreen()
})

test('it is still on when the event is opened again', async () => {
  await renderRehearsal()

  await press('Back')
  await press(/^Winter Comic Fair,/)

  expect(getSwitch()).toBeChecked()
})

describe('it switches itself off, and says so,', () => {
  test('after five idle minutes, so the next sale is saved', async () => {
    const { getSales } = await renderSell()
    await switchRehearsal()

    await advanceClock(REHEARSAL_IDLE_TIMEOUT_MS)
    await pressInTurn(PRINT_CHIP, 'Pay with 20')

    expect(screen.getByText(/switched off after five idle minutes/)).toBeOnTheScreen()
    expect(await getSales()).toHaveLength(1)
    expect(await loadRehearsal()).toBeNull()
  })

  test('five minutes after its last use, in the background too', async () => {
    await renderRehearsal()
    await suspendApp(REHEARSAL_IDLE_TIMEOUT_MS - 1000)
    await press(PRINT_CHIP)

    await suspendApp(REHEARSAL_IDLE_TIMEOUT_MS - 1000)
    expect(getSwitch()).toBeChecked()
    await suspendApp(1000)

    expect(getSwitch()).not.toBeChecked()
  })

  test('in another event', async () => {
    await storeRehearsal({ eventId: 'other', eventStatus: 'open', lastUsedAt: Date.now() })

    await renderSell()

    expect(getSwitch()).not.toBeChecked()
    expect(screen.getByText(/it was for another event/)).toBeOnTheScreen()
  })

  test('when the float is counted in', async () => {
    await renderPlannedEvent()
    await switchRehearsal()

    await openTab('Cash')
    await pressInTurn('Increase count of 5', /^Count in/)
    await openTab('Sell')

    expect(getSwitch()).not.toBeChecked()
    expect(screen.getByText(/your float is counted in/)).toBeOnTheScreen()
  })
})
