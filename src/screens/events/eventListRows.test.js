import { buildEventListRows } from './eventListRows'

const TODAY = '2027-01-10'

function buildEvent(id, status, date) {
  return { id, status, startDate: date, endDate: date }
}

function listRowIds(events) {
  return buildEventListRows(events, TODAY).map((row) => row.id)
}

test('open events lead, then upcoming ones soonest first, then past years', () => {
  const events = [
    buildEvent('june', 'planning', '2027-06-01'),
    buildEvent('march', 'planning', '2027-03-01'),
    buildEvent('open', 'open', '2027-01-09'),
    buildEvent('december', 'closed', '2026-12-05'),
    buildEvent('oldest', 'closed', '2025-05-05'),
  ]

  expect(listRowIds(events)).toEqual([
    'open',
    'Coming up',
    'march',
    'june',
    '2026',
    'december',
    '2025',
    'oldest',
  ])
})

test('an event in planning is upcoming until its last day has passed', () => {
  const events = [
    buildEvent('today', 'planning', TODAY),
    buildEvent('yesterday', 'planning', '2027-01-09'),
  ]

  expect(listRowIds(events)).toEqual(['Coming up', 'today', '2027', 'yesterday'])
})

test('only the first year carries the link to Year in numbers', () => {
  const events = [buildEvent('a', 'closed', '2026-12-05'), buildEvent('b', 'closed', '2025-05-05')]

  const linkRows = buildEventListRows(events, TODAY).filter((row) => row.hasYearLink)

  expect(linkRows.map((row) => row.title)).toEqual(['2026'])
})

test('the link gets a row of its own when there is no past event', () => {
  expect(listRowIds([buildEvent('open', 'open', TODAY)])).toEqual(['open', 'yearLink'])
})
