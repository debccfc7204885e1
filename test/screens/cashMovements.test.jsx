import { screen } from '@testing-library/react-native'
import { listExpenses } from '../../src/database/expenseRepository'
import { failNextWrite } from '../factories'
import { enterText, press } from '../renderApp'
import { setUpSellTests } from '../sellActions'
import { enterCounts, getDrawerPieces, renderCashTab, SAVE_ERROR, saveRecount } from './cashActions'

setUpSellTests()

/** Enters a 7.00 lunch: two 5s out and three 1s back. */
async function enterLunch() {
  await press('Cash out')
  await enterCounts({ 5: 2 })
  await press(/^Change back/, 'radio')
  await enterCounts({ 1: 3 })
  await press('Log as an expense', 'switch')
  await enterText('Note (optional)', 'Lunch')
}

async function renderWithLunch() {
  const context = await renderCashTab()
  await enterLunch()
  await press('Save')
  return context
}

test('Cash in adds its bills to the drawer', async () => {
  await renderCashTab()

  await press('Cash in')
  await enterCounts({ 10: 2 })
  await press('Save')

  expect(getDrawerPieces()).toEqual(['2 × 10', '5 × 5', '5 × 1'])
})

test('Cash out logs no expense unless asked', async () => {
  const { database, eventId } = await renderCashTab()

  await press('Cash out')
  await enterCounts({ 5: 2 })
  await press('Save')

  expect(getDrawerPieces()).toEqual(['3 × 5', '5 × 1'])
  expect(await listExpenses(database, eventId)).toEqual([])
})

test('Cash out logs what was spent after the change that came back', async () => {
  const { database, eventId } = await renderCashTab()
  await enterLunch()

  await press('Supplies', 'radio')
  await press('Save')

  expect(getDrawerPieces()).toEqual(['3 × 5', '8 × 1'])
  expect(await listExpenses(database, eventId)).toMatchObject([
    { category: 'supplies', amount: 700, note: 'Lunch' },
  ])
})

test('taking out more than the drawer holds is flagged', async () => {
  await renderCashTab()

  await press('Cash out')
  await enterCounts({ 5: 6 })

  expect(screen.getByText('Only 5 in the drawer')).toBeOnTheScreen()
})

test('Break a bill swaps the pieces and keeps the total', async () => {
  await renderCashTab({ floatCounts: { 2000: 2 } })

  await press('Break a bill')
  await press('Increase count of 20')
  await press('Get 4 × 5')
  await press('Save')

  expect(getDrawerPieces()).toEqual(['1 × 20', '4 × 5'])
})

test('an uneven break is refused', async () => {
  await renderCashTab()

  await press('Break a bill')
  await enterCounts({ 5: 1 })
  await press('Save')

  expect(screen.getByText('Both sides must add up the same')).toBeOnTheScreen()
})

test('a failed movement keeps its input and can be retried', async () => {
  const { database, eventId } = await renderCashTab()
  await enterLunch()
  failNextWrite(database)

  await press('Save')
  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
  await press('Save')

  expect(await listExpenses(database, eventId)).toMatchObject([{ amount: 700, note: 'Lunch' }])
})

test('Back asks before dropping a movement', async () => {
  await renderCashTab()
  await enterLunch()

  await press('Back')

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})

test('voiding a cash out takes its expense with it', async () => {
  const { database, eventId } = await renderWithLunch()

  await press(/^Cash out, /)
  await press('Void')
  expect(screen.getByText(/from 23\.00 to 30\.00\. Its expense is deleted too/)).toBeOnTheScreen()
  await press('Void entry')

  expect(getDrawerPieces()).toEqual(['5 × 5', '5 × 1'])
  expect(await listExpenses(database, eventId)).toEqual([])
  expect(screen.getByRole('button', { name: /^Cash out, .*Voided$/ })).toBeOnTheScreen()
})

test('voiding a movement older than a count changes that count and not the drawer', async () => {
  await renderWithLunch()
  await saveRecount({ 5: 5, 1: 5 })

  await press(/^Cash out, /)
  await press('Void')
  expect(screen.getByText(/count goes from 7\.00 over to balanced/)).toBeOnTheScreen()
  await press('Void entry')

  expect(getDrawerPieces()).toEqual(['5 × 5', '5 × 1'])
  expect(screen.getByRole('button', { name: /^Recount, .*Balanced$/ })).toBeOnTheScreen()
})

test('a failed void is reported in the sheet', async () => {
  const { database } = await renderWithLunch()
  await press(/^Cash out, /)
  failNextWrite(database)

  await press('Void')
  await press('Void entry')

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
})
