import { expectRefusal } from '../../test/databaseAssertions'
import { createEvent, createOpenEvent, createTestDatabase } from '../../test/factories'
import { listFloatCounts } from '../../test/queries'
import { saveFloatCount } from './drawerRepository'

test('a repeated opening count with the same id is recorded once', async () => {
  const database = await createTestDatabase()
  const eventId = await createEvent(database)
  const countIn = () => saveFloatCount(database, eventId, { id: 'a', kind: 'opening', counts: {} })

  await Promise.all([countIn(), countIn()])

  expect(await listFloatCounts(database, eventId)).toMatchObject([{ id: 'a', total: 0 }])
})

test.each([
  ['10,000 of one bill', { 100: 10_000 }, 'at most 9,999'],
  ['a bill that the event lacks', { 300: 1 }, 'Add that bill or coin'],
])('a count of %s is refused', async (_, counts, message) => {
  const { database, eventId } = await createOpenEvent()

  const write = () => saveFloatCount(database, eventId, { kind: 'recount', counts })

  await expectRefusal(database, write, message)
})
