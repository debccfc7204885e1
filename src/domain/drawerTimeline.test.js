import { buildDrawerTimeline } from './drawerTimeline'

const FRIDAY = '2027-01-08'
const SATURDAY = '2027-01-09'

const timeline = buildDrawerTimeline({
  floatCounts: [
    { id: 'opening', sequence: 1, localDate: FRIDAY, total: 3000 },
    { id: 'recount', sequence: 7, localDate: SATURDAY, total: 4500 },
  ],
  movements: [
    { id: 'voided', sequence: 6, localDate: FRIDAY, amount: -500, isVoided: true },
    { id: 'lunch', sequence: 8, localDate: SATURDAY, amount: -700, isVoided: false },
  ],
  saleGroups: [{ sequence: 5, localDate: FRIDAY, amount: 2000 }],
})

test('entries are newest first under their day', () => {
  const types = timeline.map((entry) => (entry.type === 'day' ? entry.localDate : entry.type))

  expect(types).toEqual([SATURDAY, 'movement', 'count', FRIDAY, 'movement', 'sales', 'count'])
})

test('the balance restarts at each count and ignores voided movements', () => {
  const balances = timeline.filter((entry) => entry.type !== 'day').map((entry) => entry.balance)

  expect(balances).toEqual([3800, 4500, 5000, 5000, 3000])
})
