import { setTimeZone } from '../../test/setTimeZone'
import {
  countEventDays,
  describeEventDay,
  formatDate,
  formatDateRange,
  formatHour,
  formatTime,
  formatWeekday,
  formatWeekdayDate,
  isLocalDate,
  listEventDates,
  parseLocalDate,
  toLocalDate,
  toLocalTime,
} from './dates'

const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'UTC',
  'Asia/Manila',
  'Pacific/Kiritimati',
]

test.each([
  ['Asia/Manila', '2027-09-05', '03:30'],
  ['America/Los_Angeles', '2027-09-04', '12:30'],
])(
  'an instant has the date and time of the clock in %s',
  (timeZone, expectedDate, expectedTime) => {
    setTimeZone(timeZone)
    const instant = new Date('2027-09-04T19:30:00Z')

    expect([toLocalDate(instant), toLocalTime(instant)]).toEqual([expectedDate, expectedTime])
  },
)

test.each(TIME_ZONES)('a stored date shows the same day in %s', (timeZone) => {
  setTimeZone(timeZone)

  expect(formatDate('2027-01-08')).toBe('Jan 8, 2027')
  expect(formatWeekdayDate('2027-01-08')).toBe('Fri, Jan 8')
  expect(formatWeekday('2027-01-08')).toBe('Friday')
})

test.each(TIME_ZONES)('a stored date parses to local noon in %s', (timeZone) => {
  setTimeZone(timeZone)
  const date = parseLocalDate('2027-09-05')

  expect([toLocalDate(date), toLocalTime(date)]).toEqual(['2027-09-05', '12:00'])
})

test.each([
  ['America/Los_Angeles', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['America/Los_Angeles', ['2027-11-06', '2027-11-07', '2027-11-08']],
  ['Australia/Sydney', ['2027-10-02', '2027-10-03', '2027-10-04']],
  ['America/Santiago', ['2027-09-04', '2027-09-05', '2027-09-06']],
])('an event across a daylight saving change in %s keeps its days: %j', (timeZone, dates) => {
  setTimeZone(timeZone)
  const event = { startDate: dates[0], endDate: dates[2] }

  expect(countEventDays(event)).toBe(3)
  expect(listEventDates(event)).toEqual(dates)
})

test('a leap day is a local date', () => {
  expect(isLocalDate('2028-02-29')).toBe(true)
})

test.each(['2027-02-29', '2027-13-01', '2027-1-8', '2027-01-08T10:00', '', null, 20270108])(
  '%j is not a local date',
  (value) => {
    expect(isLocalDate(value)).toBe(false)
  },
)

test.each([
  ['2027-12-05', '2027-12-05', 'Dec 5'],
  ['2027-01-08', '2027-01-10', 'Jan 8–10'],
  ['2027-01-30', '2027-02-01', 'Jan 30 – Feb 1'],
  ['2027-01-30', '2028-01-02', 'Jan 30 – Jan 2'],
])('the range %s to %s reads %s', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected)
})

test.each([
  ['00:00', '12:00 am'],
  ['09:30', '9:30 am'],
  ['12:00', '12:00 pm'],
  ['13:05', '1:05 pm'],
])('the time %s reads %s', (localTime, expected) => {
  expect(formatTime(localTime)).toBe(expected)
})

test('hours read on a 12-hour clock', () => {
  expect([0, 11, 12, 13, 24].map(formatHour)).toEqual(['12 am', '11 am', '12 pm', '1 pm', '12 am'])
})

test.each([
  ['2027-01-07', 'Jan 8–10'],
  ['2027-01-08', 'Day 1 of 3'],
  ['2027-01-10', 'Day 3 of 3'],
  ['2027-01-11', 'Jan 8–10'],
])('on %s the event is described as %s', (today, expected) => {
  expect(describeEventDay({ startDate: '2027-01-08', endDate: '2027-01-10' }, today)).toBe(expected)
})
