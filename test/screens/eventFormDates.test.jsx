import { screen } from '@testing-library/react-native'
import { chooseDate, renderEventDetails, renderNewEventForm } from '../eventFormActions'
import { createEvent, createTestDatabase } from '../factories'
import { setTimeZone } from '../setTimeZone'

afterEach(() => jest.useRealTimers())

function getDateField(label) {
  return screen.getByRole('button', { name: new RegExp(`^${label},`) })
}

async function renderThreeDayEvent() {
  const database = await createTestDatabase()
  await createEvent(database, { startDate: '2027-09-05', endDate: '2027-09-07' })
  await renderEventDetails(database)
}

test('a new event at 03:30 on 5 September in Manila starts on 5 September', async () => {
  setTimeZone('Asia/Manila')
  const now = new Date('2027-09-04T19:30:00Z')
  jest.useFakeTimers({ now, doNotFake: ['setImmediate', 'nextTick'] })

  await renderNewEventForm()

  expect(getDateField('Start date')).toHaveTextContent(/Sep 5, 2027/)
})

test('a stored date shows the same day in Los Angeles', async () => {
  setTimeZone('America/Los_Angeles')

  await renderThreeDayEvent()

  expect(getDateField('Start date')).toHaveTextContent(/Sep 5, 2027/)
  expect(getDateField('End date')).toHaveTextContent(/Sep 7, 2027/)
})

test.each([
  ['2027-10-30', /Nov 1, 2027/],
  ['2027-08-01', /Aug 3, 2027/],
])('moving the start to %s keeps the length of the event', async (startDate, expectedEnd) => {
  await renderThreeDayEvent()

  await chooseDate('Start date', startDate)

  expect(getDateField('End date')).toHaveTextContent(expectedEnd)
})

test.each([
  ['2027-10-09', /Oct 10, 2027/],
  ['2027-10-12', /Oct 12, 2027/],
])('a chosen end date moves only when the start %s passes it', async (startDate, expectedEnd) => {
  await renderThreeDayEvent()
  await chooseDate('End date', '2027-10-10')

  await chooseDate('Start date', startDate)

  expect(getDateField('End date')).toHaveTextContent(expectedEnd)
})
