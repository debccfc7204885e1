import { screen } from '@testing-library/react-native'
import { failNextWrite } from '../factories'
import { openTab, press } from '../renderApp'
import { setUpSellTests } from '../sellActions'
import { enterCounts, getDrawerPieces, renderCashTab, SAVE_ERROR, saveRecount } from './cashActions'

setUpSellTests()

async function startRecount(countsByLabel) {
  const context = await renderCashTab()
  await press('Recount')
  await enterCounts(countsByLabel)
  return context
}

test('a recount shows its difference per denomination and in total', async () => {
  await startRecount({ 5: 4, 1: 5 })

  expect(screen.getByText('Expected 5 · 1 short')).toBeOnTheScreen()
  expect(screen.getByText('Matches')).toBeOnTheScreen()
  expect(screen.getByText('5.00 short')).toBeOnTheScreen()
})

test('a saved recount becomes the drawer', async () => {
  await renderCashTab()

  await saveRecount({ 5: 4, 1: 7 })

  expect(getDrawerPieces()).toEqual(['4 × 5', '7 × 1'])
})

test('a past count keeps its difference per denomination', async () => {
  await renderCashTab()
  await saveRecount({ 5: 4, 1: 7 })

  await press(/^Recount, .*3\.00 short$/)

  expect(screen.getByLabelText('5: 4 counted, 5 expected, 1 short')).toBeOnTheScreen()
  expect(screen.getByLabelText('1: 7 counted, 5 expected, 2 over')).toBeOnTheScreen()
})

test('a recount can start from the expected numbers', async () => {
  await startRecount({})

  await press('Start from the expected numbers')

  expect(screen.getByText('Balanced')).toBeOnTheScreen()
})

test('saving asks about a denomination that was skipped', async () => {
  await startRecount({ 5: 5 })

  await press('Save recount')
  expect(screen.getByText(/you counted none: 1\./)).toBeOnTheScreen()
  await press('Save with none')

  expect(getDrawerPieces()).toEqual(['5 × 5'])
})

test('a half-finished count survives a tab switch', async () => {
  await startRecount({ 5: 4 })

  await openTab('Stock')
  await openTab('Cash')

  expect(screen.getByLabelText('count of 5')).toHaveDisplayValue('4')
})

test.each(['Cancel', 'Back'])('%s asks before dropping a count', async (name) => {
  await startRecount({ 5: 4 })

  await press(name)
  await press('Keep counting')

  expect(screen.getByLabelText('count of 5')).toHaveDisplayValue('4')
})

test('a cancelled count leaves the drawer alone', async () => {
  await startRecount({ 5: 4 })

  await press('Cancel')
  await press('Discard')

  expect(getDrawerPieces()).toEqual(['5 × 5', '5 × 1'])
})

test('discarding a count from another tab leaves the event', async () => {
  await startRecount({ 5: 4 })
  await openTab('Stock')

  await press('Back')
  await press('Discard')

  expect(screen.getByRole('heading', { name: 'Events' })).toBeOnTheScreen()
})

test('a failed recount keeps the numbers', async () => {
  const { database } = await startRecount({ 5: 4, 1: 5 })
  failNextWrite(database)

  await press('Save recount')

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
  expect(screen.getByLabelText('count of 5')).toHaveDisplayValue('4')
})
