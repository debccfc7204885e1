import { getDefaultYear } from './yearFigures'

test.each([
  ['the latest closed event', ['planning', 'closed', 'closed'], '2026'],
  ['the earliest event when none is closed', ['planning', 'planning', 'open'], '2025'],
])('the default year is that of %s', (description, statuses, expected) => {
  const events = statuses.map((status, index) => ({ status, startDate: `${2027 - index}-03-07` }))

  expect(getDefaultYear(events)).toBe(expected)
})
