import { expectRefusal } from '../../test/databaseAssertions'
import { createOpenEvent } from '../../test/factories'
import { recordCashMovement } from './cashMovementRepository'
import { getDrawerCounts } from './drawerRepository'
import { listExpenses } from './expenseRepository'

const LUNCH = { kind: 'out', outCounts: { 500: 1 }, expenseCategory: 'food', note: 'Lunch' }

test('a repeated cash out with the same id moves cash and logs its expense once', async () => {
  const { database, eventId } = await createOpenEvent({ floatCounts: { 500: 3 } })
  const takeCash = () => recordCashMovement(database, eventId, { ...LUNCH, id: 'a' })

  await Promise.all([takeCash(), takeCash()])

  expect(await getDrawerCounts(database, eventId)).toEqual({ 500: 2 })
  expect(await listExpenses(database, eventId)).toMatchObject([
    { category: 'food', amount: 500, note: 'Lunch', cashMovementId: 'a' },
  ])
})

test.each([
  ['over the limit of an expense', { 1_000_000: 101 }, '100,000,000'],
  ['in a bill that the event lacks', { 300: 1 }, 'Add that bill or coin'],
])('a cash out %s is refused', async (_, outCounts, message) => {
  const event = { denominations: [100, 500, 1_000_000] }
  const { database, eventId } = await createOpenEvent({ event })

  const write = () => recordCashMovement(database, eventId, { ...LUNCH, outCounts })

  await expectRefusal(database, write, message)
})
