import { expectRefusal } from '../../test/databaseAssertions'
import {
  buildEvent,
  countAllRows,
  createEvent,
  createOpenEvent,
  createSale,
  createTestDatabase,
} from '../../test/factories'
import { createWriteFixture } from '../../test/reliability/writeFixture'
import { recordCashMovement } from './cashMovementRepository'
import {
  addDenomination,
  deleteEvent,
  getEvent,
  listEvents,
  listUsedDenominations,
  saveEvent,
} from './eventRepository'
import { voidSale } from './saleRepository'
import { listVariants } from './variantRepository'

test('events are listed by start date, latest first', async () => {
  const database = await createTestDatabase()
  for (const day of ['02', '03', '01']) {
    await createEvent(database, { name: day, startDate: `2027-01-${day}`, endDate: '2027-01-04' })
  }

  expect((await listEvents(database)).map(({ name }) => name)).toEqual(['03', '02', '01'])
})

test('a repeated save with the same id creates one event', async () => {
  const database = await createTestDatabase()

  await Promise.all([createEvent(database, { id: 'a' }), createEvent(database, { id: 'a' })])

  expect(await listEvents(database)).toHaveLength(1)
})

test('a change of currency in planning changes the number of decimals', async () => {
  const database = await createTestDatabase()
  const id = await createEvent(database)

  await saveEvent(database, buildEvent({ id, currency: 'JPY' }))

  expect(await getEvent(database, id)).toMatchObject({ currency: 'JPY', currencyExponent: 0 })
})

test('the currency is fixed by a count, even of zero', async () => {
  const { database, eventId } = await createOpenEvent({ floatCounts: {} })

  const write = () => saveEvent(database, buildEvent({ id: eventId, currency: 'EUR' }))

  await expectRefusal(database, write, 'currency is fixed')
})

test('counts, tenders, change, movements and voided sales all use their denominations', async () => {
  const { database, eventId, variant } = await createOpenEvent({
    event: { denominations: [5, 25, 100, 500, 1000, 2000, 5000] },
    floatCounts: { 5: 1, 5000: 0 },
  })
  const payment = { tenderedCounts: { 2000: 1 }, changeCounts: { 1000: 1 } }
  await voidSale(database, (await createSale(database, { variant, payment })).id)
  const movement = { kind: 'break', inCounts: { 25: 4 }, outCounts: { 100: 1 } }
  await recordCashMovement(database, eventId, movement)

  expect(await listUsedDenominations(database, eventId)).toEqual([5, 25, 100, 1000, 2000])
})

test('a used denomination cannot be removed', async () => {
  const { database, eventId } = await createOpenEvent({ floatCounts: { 500: 1 } })

  const write = () => saveEvent(database, buildEvent({ id: eventId, denominations: [100] }))

  await expectRefusal(database, write, 'already used')
})

test('an unused denomination can be removed and another added', async () => {
  const { database, eventId } = await createOpenEvent({ floatCounts: { 500: 1 } })

  await saveEvent(database, buildEvent({ id: eventId, denominations: [500] }))
  await addDenomination(database, eventId, 10)

  expect(await getEvent(database, eventId)).toMatchObject({ denominations: [10, 500] })
})

test('a twenty-first denomination is refused', async () => {
  const database = await createTestDatabase()
  const denominations = Array.from({ length: 20 }, (_, index) => index + 1)
  const eventId = await createEvent(database, { denominations })

  await expectRefusal(database, () => addDenomination(database, eventId, 50), '20 bills and coins')
})

test('deleting every event leaves no row', async () => {
  const { database } = await createWriteFixture()

  for (const { id } of await listEvents(database)) await deleteEvent(database, id)

  expect(await countAllRows(database)).toBe(0)
})

test('deleting an event leaves the others unchanged', async () => {
  const { database, eventId, closedEventId } = await createWriteFixture()
  const variants = await listVariants(database, eventId)

  await deleteEvent(database, closedEventId)

  expect(await getEvent(database, closedEventId)).toBeNull()
  expect(await listVariants(database, eventId)).toEqual(variants)
})
