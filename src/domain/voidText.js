// Tells the vendor what a void or a refund will do. `money` is the result of createMoneyFormat.
import { describeDifference } from './cashText'
import { formatTime, formatWeekday } from './dates'
import { sumCounts } from './denominationCounts'

function findNextCount({ sequence }, floatCounts) {
  return floatCounts.find((floatCount) => floatCount.sequence > sequence)
}

function describeCount({ localDate, localTime }) {
  return `${formatWeekday(localDate)}’s ${formatTime(localTime)} count`
}

/** Describes the drawer after removing a record that changed its total by `amount`. */
function describeRemoval(record, amount, { drawerCounts, floatCounts }, money) {
  const nextCount = findNextCount(record, floatCounts)
  if (nextCount) {
    const drawerText = 'The drawer stays as it is, because you have counted it since.'
    if (amount === 0) return drawerText
    const [before, after] = [nextCount.difference, nextCount.difference + amount].map((value) =>
      describeDifference(value, money).toLowerCase(),
    )
    return `${drawerText} ${describeCount(nextCount)} goes from ${before} to ${after}.`
  }
  if (amount === 0) return 'The drawer goes back to the bills it had, with the same total.'
  const total = sumCounts(drawerCounts)
  return `The drawer goes from ${money.formatAmount(total)} to ${money.formatAmount(total - amount)}.`
}

/** cashState is { drawerCounts, floatCounts }. */
export function describeMovementVoid(movement, cashState, money) {
  return [
    describeRemoval(movement, movement.amount, cashState, money),
    movement.expenseCategory && 'Its expense is deleted too.',
    movement.kind === 'refund' && 'The sale counts again, in revenue and in stock.',
  ]
    .filter(Boolean)
    .join(' ')
}

/** cashState is { drawerCounts, floatCounts }. */
export function describeMistakeVoid(sale, cashState, money) {
  const amount = sale.cashAmount + sale.tip
  const drawerText =
    amount === 0 ? 'The drawer does not change.' : describeRemoval(sale, amount, cashState, money)
  return `The sale never happened, or was entered twice. ${drawerText}`
}

/** Returns the sentence about the part of a refund that is not cash, or null when there is none. */
export function describeNonCashRefund(sale, money) {
  const amount = sale.total - sale.cashAmount
  if (amount === 0) return null
  return `Send the ${money.formatAmount(amount)} paid by ${sale.paymentLabel} back yourself: Alley Desk moves no money.`
}

export function describeRefund(sale, { floatCounts }, money) {
  if (sale.cashAmount === 0) return 'The buyer returns it. The drawer does not change.'
  const nextCount = findNextCount(sale, floatCounts)
  return [
    `The buyer returns it, and ${money.formatAmount(sale.cashAmount)} leaves the drawer now.`,
    nextCount && `${describeCount(nextCount)} stays as it is.`,
    sale.tip > 0 && `The ${money.formatAmount(sale.tip)} tip stays in the drawer.`,
  ]
    .filter(Boolean)
    .join(' ')
}
