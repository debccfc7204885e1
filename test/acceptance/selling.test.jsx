import { screen } from '@testing-library/react-native'
import { countAllRows, createEvent, createTestDatabase, createVariant } from '../factories'
import { renderEventTab } from '../renderApp'
import {
  advanceClock,
  setUpSellTests,
  pressInTurn,
  PRINT_CHIP,
  renderSell,
  switchRehearsal,
} from '../sellActions'

setUpSellTests()

test('acceptance 2: a chip shows the name, price and remaining stock', async () => {
  const database = await createTestDatabase()
  const eventId = await createEvent(database)
  await createVariant(database, eventId, { label: 'A5 Print', price: 1000, openingQty: 10 })

  await renderEventTab('Sell', { database })

  const chip = screen.getByRole('button', { name: 'A5 Print 10.00 · 10 left' })
  expect(chip).toHaveTextContent(/^A5 Print\s*10\.00\s*· 10 left$/)
})

test('acceptance 3: a chip and a bill record a cash sale with its change', async () => {
  const { getDrawer } = await renderSell({ floatCounts: { 500: 5, 100: 5 } })

  await pressInTurn(PRINT_CHIP, 'Pay with 20')

  expect(screen.getByText('Change due')).toBeOnTheScreen()
  expect(screen.getByText('$10.00')).toBeOnTheScreen()
  expect(screen.getByText('2 × 5')).toBeOnTheScreen()
  expect(await getDrawer()).toEqual({ 500: 3, 100: 5, 2000: 1 })
  expect(screen.getByRole('button', { name: 'A5 Print 10.00 · 9 left' })).toBeOnTheScreen()
})

test('acceptance 4: change that the drawer cannot make shows the shortfall', async () => {
  const { getSales } = await renderSell({ variant: { price: 300 }, floatCounts: { 2000: 1 } })

  await pressInTurn(PRINT_CHIP, 'Pay with 20')

  expect(screen.getByRole('alert', { name: 'Cannot make change' })).toBeOnTheScreen()
  expect(screen.getByText('$17.00')).toBeOnTheScreen()
  expect(await getSales()).toEqual([])
})

test('acceptance 5: three sales in Rehearsal change nothing', async () => {
  const { database, getSales, getDrawer } = await renderSell()
  const rowCount = await countAllRows(database)
  await switchRehearsal()

  for (const paymentName of ['Pay with 20', 'Exact 10', 'Card/other']) {
    await pressInTurn(PRINT_CHIP, paymentName)
    expect(screen.getByText('Practice, not saved')).toBeOnTheScreen()
  }

  expect(await getSales()).toEqual([])
  expect(await countAllRows(database)).toBe(rowCount)
  expect(await getDrawer()).toEqual({ 500: 5, 100: 5 })
  expect(screen.getByRole('button', { name: 'A5 Print 10.00 · 10 left' })).toBeOnTheScreen()
})

test('acceptance 6: Undo within 10 seconds restores the stock and the drawer', async () => {
  const { getSales, getDrawer } = await renderSell()
  await pressInTurn(PRINT_CHIP, 'Pay with 20')
  expect(await getSales()).toHaveLength(1)

  await advanceClock(9000)
  await pressInTurn('Undo')

  expect(await getSales()).toEqual([])
  expect(await getDrawer()).toEqual({ 500: 5, 100: 5 })
  expect(screen.getByRole('button', { name: 'A5 Print 10.00 · 10 left' })).toBeOnTheScreen()
})
