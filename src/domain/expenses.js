// Totals over expenses.
import { groupBy, sumBy } from './collections'

/** Returns [{ category, amount }] for the categories that have expenses, largest amount first. */
export function sumExpensesByCategory(expenses) {
  return [...groupBy(expenses, (expense) => expense.category)]
    .map(([category, group]) => ({ category, amount: sumBy(group, (expense) => expense.amount) }))
    .sort((left, right) => right.amount - left.amount)
}
