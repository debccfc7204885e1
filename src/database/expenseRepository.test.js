import { expectRefusal } from '../../test/databaseAssertions'
import { createEvent, createOpenEvent } from '../../test/factories'
import { closeEvent } from './eventRepository'
import { listExpenses, saveExpense } from './expenseRepository'

const EXPENSE = { category: 'booth', amount: 5000, date: '2027-01-08' }

test('expenses are listed by date, and the latest entry first within a date', async () => {
  const { database, eventId } = await createOpenEvent()
  await saveExpense(database, eventId, { ...EXPENSE, id: 'newest', date: '2027-01-09' })
  await saveExpense(database, eventId, { ...EXPENSE, id: 'first' })
  await saveExpense(database, eventId, { ...EXPENSE, id: 'second' })

  const expenses = await listExpenses(database, eventId)

  expect(expenses.map(({ id }) => id)).toEqual(['newest', 'second', 'first'])
})

test.each([
  ['an amount of 0', { amount: 0 }, 'above 0'],
  ['an amount over the limit', { amount: 100_000_001 }, '100,000,000'],
  ['a note over the limit', { note: 'x'.repeat(501) }, '500 characters'],
  ['a date that does not exist', { date: '2027-02-30' }, 'Choose a date'],
  ['an unknown category', { category: 'fun' }, 'Choose a category'],
])('an expense with %s is refused', async (_, fields, message) => {
  const { database, eventId } = await createOpenEvent()

  const write = () => saveExpense(database, eventId, { ...EXPENSE, ...fields })

  await expectRefusal(database, write, message)
})

test('the expense of a closed event cannot be edited through another event', async () => {
  const { database, eventId } = await createOpenEvent()
  const id = await saveExpense(database, eventId, EXPENSE)
  await closeEvent(database, eventId)
  const otherEventId = await createEvent(database)

  const result = saveExpense(database, otherEventId, { ...EXPENSE, id, amount: 1 })

  await expect(result).rejects.toThrow('has eventId')
})
