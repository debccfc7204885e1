import { screen } from '@testing-library/react-native'
import { getRemainingQty } from '../factories'
import { openTab, press } from '../renderApp'
import { setUpSellTests, pressInTurn, PRINT_CHIP } from '../sellActions'
import { enterCounts, getDrawerPieces, renderCashTab } from './cashActions'

setUpSellTests()

/** Counts the 5s and the 1s, sells for a 20 with 2 × 5 in change, then counts the 20. */
async function sellDuringRecount() {
  await renderCashTab()
  await press('Recount')
  await enterCounts({ 5: 5, 1: 5 })
  await openTab('Sell')
  await pressInTurn(PRINT_CHIP, 'Pay with 20')
  await openTab('Cash')
  await enterCounts({ 20: 1 })
}

test('a sale during a count can be applied to what was already counted', async () => {
  await sellDuringRecount()
  expect(screen.getByText('2 × 5 went out.')).toBeOnTheScreen()

  await press('Update my count')

  expect(screen.getByLabelText('count of 5')).toHaveDisplayValue('3')
  expect(screen.getByText('Balanced')).toBeOnTheScreen()
})

test.each([
  ['Update my count and save', '3 × 5'],
  ['Save as counted', '5 × 5'],
])('saving after a sale asks, and "%s" leaves %s', async (answer, expectedPieces) => {
  await sellDuringRecount()

  await pressInTurn('Save recount', answer)

  expect(getDrawerPieces()).toEqual(['1 × 20', expectedPieces, '5 × 1'])
})

test('stock 15, sell 3, void in the history, then Undo leaves 15', async () => {
  const { database, variant } = await renderCashTab({ variant: { openingQty: 15 } })
  await openTab('Sell')
  await pressInTurn(PRINT_CHIP, PRINT_CHIP, PRINT_CHIP, 'Card/other')
  expect(await getRemainingQty(database, variant)).toBe(12)

  await pressInTurn('Sales history', /^3 × A5 Print, /, 'Void', 'It was a mistake', 'Back', 'Undo')

  expect(screen.getByRole('button', { name: /^A5 Print 10\.00 · 15 left/ })).toBeOnTheScreen()
})
