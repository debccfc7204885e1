import { screen } from '@testing-library/react-native'
import { recordCashMovement } from '../../src/database/cashMovementRepository'
import { closeEvent } from '../../src/database/eventRepository'
import { listExpenses, saveExpense } from '../../src/database/expenseRepository'
import { createOpenEvent, failNextWrite } from '../factories'
import { getFieldError } from '../formFields'
import { enterText, press, renderEventTab } from '../renderApp'

const TABLE_FEE = { category: 'booth', amount: 28000, date: '2027-01-08', note: 'Table fee' }
const TABLE_FEE_LABEL = 'Booth, $280.00, Fri, Jan 8, Table fee'

/** seed(database, eventId) runs after the expenses are saved and before the app mounts. */
async function renderExpenses({ expenses = [], event, seed } = {}) {
  const { database, eventId } = await createOpenEvent({ event, floatCounts: { 500: 5 } })
  for (const expense of expenses) await saveExpense(database, eventId, expense)
  await seed?.(database, eventId)
  await renderEventTab('Expenses', { database })
  return { database, eventId }
}

function payFromCashBox(database, eventId) {
  const movement = { kind: 'out', outCounts: { 500: 2 }, note: 'Lunch', expenseCategory: 'food' }
  return recordCashMovement(database, eventId, movement)
}

test('the first expense replaces the empty state', async () => {
  await renderExpenses()
  expect(screen.getByText('No costs logged')).toBeOnTheScreen()

  await press('Add an expense')
  await enterText('Amount', '64,50')
  await press('Travel', 'radio')
  await press(/^Date/)
  await enterText('Date picker', '2027-01-07')
  await enterText('Note', 'Train')
  await press('Save')

  expect(await screen.findByLabelText('Travel, $64.50, Thu, Jan 7, Train')).toBeOnTheScreen()
  expect(screen.queryByText('No costs logged')).toBeNull()
})

test('the summary totals all expenses and each category', async () => {
  const meals = [1850, 1225].map((amount) => ({ category: 'food', amount, date: '2027-01-09' }))
  await renderExpenses({ expenses: [TABLE_FEE, ...meals] })

  expect(screen.getByText('$310.75')).toBeOnTheScreen()
  expect(screen.getByLabelText('Booth total $280.00')).toBeOnTheScreen()
  expect(screen.getByLabelText('Food total $30.75')).toBeOnTheScreen()
})

test('editing an expense changes it and adds no second one', async () => {
  await renderExpenses({ expenses: [TABLE_FEE] })

  await press(TABLE_FEE_LABEL)
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('280.00')
  await enterText('Amount', '140')
  await press('Save')

  expect(await screen.findByLabelText('Booth, $140.00, Fri, Jan 8, Table fee')).toBeOnTheScreen()
  expect(screen.getByText('1 expense')).toBeOnTheScreen()
})

test('an expense is deleted only after confirmation', async () => {
  const { database, eventId } = await renderExpenses({ expenses: [TABLE_FEE] })
  await press(TABLE_FEE_LABEL)

  await press('Delete expense')
  await press('Cancel')
  expect(await listExpenses(database, eventId)).toHaveLength(1)

  await press('Delete expense')
  await press('Delete')
  expect(await screen.findByText('No costs logged')).toBeOnTheScreen()
})

test.each([
  ['Amount', '', /^Enter an amount/],
  ['Amount', '0', 'Enter an amount above 0'],
  ['Amount', '1,000', /1000|1,000/],
  ['Amount', '1000000.01', 'Enter 1,000,000.00 or less'],
  ['Note', 'x'.repeat(501), 'Use 500 characters or fewer'],
])('an invalid %s is refused under its field (case %#)', async (label, text, expectedMessage) => {
  const { database, eventId } = await renderExpenses()
  await press('Add an expense')
  await enterText('Amount', '5')

  await enterText(label, text)
  await press('Save')

  expect(getFieldError(label)).toMatch(expectedMessage)
  expect(await listExpenses(database, eventId)).toEqual([])
})

test('once the booth is logged, a new expense needs its category chosen', async () => {
  await renderExpenses({ expenses: [TABLE_FEE] })
  await press('Add an expense')
  await enterText('Amount', '5')

  await press('Save')

  expect(getFieldError('Category')).toBe('Choose a category')
})

test('the form warns against logging stock twice', async () => {
  await renderExpenses()
  await press('Add an expense')

  expect(screen.getByText(/Don’t log it again under Supplies/)).toBeOnTheScreen()
})

test('an amount in yen has no decimals', async () => {
  await renderExpenses({ event: { currency: 'JPY' } })
  await press('Add an expense')
  await enterText('Amount', '12,000')
  await press('Save')

  expect(await screen.findByLabelText('Booth total ¥12,000')).toBeOnTheScreen()
})

test('a failed save keeps the input, and saving again works', async () => {
  const { database } = await renderExpenses()
  await press('Add an expense')
  await enterText('Amount', '85')

  failNextWrite(database)
  await press('Save')
  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('85')

  await press('Save')
  expect(await screen.findByLabelText('Booth total $85.00')).toBeOnTheScreen()
})

test('a failed delete says so and keeps the form open', async () => {
  const { database } = await renderExpenses({ expenses: [TABLE_FEE] })
  await press(TABLE_FEE_LABEL)
  await press('Delete expense')

  failNextWrite(database)
  await press('Delete')

  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('280.00')
})

test('leaving the form with edits asks first', async () => {
  await renderExpenses()
  await press('Add an expense')
  await enterText('Amount', '85')

  await press('Back')
  await press('Keep editing')

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('85')
})

test('an expense paid from the cash box is marked and its amount is fixed', async () => {
  await renderExpenses({ seed: payFromCashBox })

  await press(/^Food, \$10\.00, .*Lunch, From cash box$/)
  expect(screen.getByLabelText('Amount')).toHaveProp('readOnly', true)
  await press('Other', 'radio')
  await press('Save')

  expect(await screen.findByLabelText(/^Other, \$10\.00, .*From cash box$/)).toBeOnTheScreen()
})

test('a closed event lists its expenses read-only', async () => {
  await renderExpenses({ expenses: [TABLE_FEE], seed: closeEvent })

  expect(screen.getByLabelText(TABLE_FEE_LABEL)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: TABLE_FEE_LABEL })).toBeNull()
  expect(screen.queryByRole('button', { name: 'Add an expense' })).toBeNull()
})
