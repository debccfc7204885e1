import { closeEvent } from '../../src/database/eventRepository'
import { dumpDatabase, expectRefusal } from '../databaseAssertions'
import { createWriteFixture } from './writeFixture'
import { EVENT_WRITES, UNRESTRICTED_WRITES } from './writeOperations'

async function createClosedFixture() {
  const fixture = await createWriteFixture()
  await closeEvent(fixture.database, fixture.eventId)
  await closeEvent(fixture.database, fixture.planningEventId)
  return fixture
}

test.each(Object.entries(EVENT_WRITES))('a closed event refuses %s', async (_, write) => {
  const fixture = await createClosedFixture()

  await expectRefusal(fixture.database, () => write(fixture), 'This event is closed')
})

test.each(Object.entries(UNRESTRICTED_WRITES))('a closed event allows %s', async (_, write) => {
  const fixture = await createClosedFixture()
  const dumpBefore = await dumpDatabase(fixture.database)

  await write(fixture)

  expect(await dumpDatabase(fixture.database)).not.toEqual(dumpBefore)
})
