import {
  calculateBreakEvenRatio,
  calculateMargin,
  calculateNet,
  calculatePerHour,
  calculateSellingHours,
  calculateSellThrough,
} from './metrics'

test('net is revenue less cost of goods and expenses', () => {
  expect(calculateNet({ revenue: 20000, costOfGoods: 5000, expenseTotal: 10000 })).toBe(5000)
})

test.each([
  [5000, 20000, 0.25],
  [-3000, 1000, -3],
  [-3000, 0, null],
])('a net of %d on a revenue of %d is a margin of %p', (net, revenue, expected) => {
  expect(calculateMargin({ net, revenue })).toBe(expected)
})

test.each([
  [10, 40, 0.25],
  [6, 4, 1.5],
  [2, 0, null],
])('%d sold of %d is a sell-through of %p', (soldQty, availableQty, expected) => {
  expect(calculateSellThrough({ soldQty, availableQty })).toBe(expected)
})

test('selling hours count the first and the last day', () => {
  const event = { startDate: '2025-03-07', endDate: '2025-03-09', sellingHoursPerDay: 7.5 }
  expect(calculateSellingHours(event)).toBe(22.5)
})

test.each([
  [20000, 8, 2500],
  [5, 2, 3],
  [-5, 2, -3],
  [20000, 0, null],
])('%d over %d hours is %p per hour', (amount, hours, expected) => {
  expect(calculatePerHour(amount, hours)).toBe(expected)
})

test.each([
  [6000, 1000, 10000, 0.5],
  [50000, 1000, 10000, 1],
  [500, 1000, 10000, 0],
  [6000, 1000, 0, null],
])(
  'revenue %d, cost %d and expenses %d give break-even progress %p',
  (revenue, costOfGoods, expenseTotal, expected) => {
    expect(calculateBreakEvenRatio({ revenue, costOfGoods, expenseTotal })).toBe(expected)
  },
)
