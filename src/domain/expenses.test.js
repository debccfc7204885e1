import { sumExpensesByCategory } from './expenses'

test('categories are summed and ordered by amount, largest first', () => {
  const expenses = [
    { category: 'booth', amount: 500 },
    { category: 'food', amount: 300 },
    { category: 'food', amount: 400 },
  ]

  expect(sumExpensesByCategory(expenses)).toEqual([
    { category: 'food', amount: 700 },
    { category: 'booth', amount: 500 },
  ])
})
