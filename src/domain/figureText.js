// The words and rows that Numbers, Closeout, the PDF and the year use for the same figures.
import { COUNT_KIND_LABELS } from '../constants/recordLabels'
import { DEFAULT_PAYMENT_LABEL } from '../constants/records'
import { formatPercent } from './moneyFormat'
import { formatCount, formatInteger } from './text'

/** Returns formatAmount(amount), or a dash when amount is null. */
export function formatOptionalAmount(amount, formatAmount) {
  return amount === null ? '—' : formatAmount(amount)
}

/** "32% margin" or "Margin —" */
export function describeMargin(margin) {
  return margin === null ? 'Margin —' : `${formatPercent(margin)} margin`
}

/** "22.5 hours" */
export function describeHours(hours) {
  return formatCount(Number(hours.toFixed(2)), 'hour')
}

/** "156 of 318 sold" */
export function describeSoldShare({ soldQty, availableQty }) {
  return `${formatInteger(soldQty)} of ${formatInteger(availableQty)} sold`
}

/** Returns [{ label, amount }] for cash and each payment method; the amounts sum to revenue. */
export function listRevenueRows({ cashRevenue, paymentTotals }) {
  const otherRows =
    paymentTotals.length > 0 ? paymentTotals : [{ label: DEFAULT_PAYMENT_LABEL, amount: 0 }]
  return [{ label: 'Cash sales', amount: cashRevenue }, ...otherRows]
}

/** Returns the signed rows that, added to revenue, give net. */
export function listCostRows({ costOfGoods, expenseTotal }) {
  return [
    { label: 'Cost of goods', amount: -costOfGoods },
    { label: 'Expenses', amount: -expenseTotal },
  ]
}

export function listTipRows({ tipTotal }) {
  return tipTotal === 0 ? [] : [{ label: 'Tips, not in revenue', amount: tipTotal }]
}

export function listWriteOffRows({ writtenOffQty, writeOffCost, netAfterWriteOffs }) {
  if (writtenOffQty === 0) return []
  return [
    { label: `${formatCount(writtenOffQty, 'item')} written off`, amount: -writeOffCost },
    { label: 'Net after write-offs', amount: netAfterWriteOffs },
  ]
}

/** Returns the last count against its expectation. A row has an amount or a difference. */
export function listDrawerRows(drawer) {
  if (drawer === null) return []
  const { floatCounts, lastCount, expectedTotal, differenceTotal } = drawer
  const currentRow = { label: 'Drawer expected now', amount: expectedTotal }
  if (lastCount.kind === 'opening') {
    return [{ label: COUNT_KIND_LABELS.opening, amount: lastCount.total }, currentRow]
  }
  const isFinal = lastCount.kind === 'closing'
  const hasChanged = expectedTotal !== lastCount.total
  const hasEarlierRecount = floatCounts.length > 2
  return [
    {
      label: hasChanged ? 'Expected at the count' : 'Drawer expected',
      amount: lastCount.expectedTotal,
    },
    { label: isFinal ? COUNT_KIND_LABELS.closing : 'Last count', amount: lastCount.total },
    { label: 'Difference', difference: lastCount.difference },
    hasEarlierRecount && { label: 'All counts together', difference: differenceTotal },
    hasChanged && currentRow,
  ].filter(Boolean)
}

/** "2 sales and 1 cash movement came after the final count.", or null when nothing did. */
export function describeActivityAfterFinalCount(drawer) {
  if (!drawer?.finalCount) return null
  const { saleCount, movementCount } = drawer.activityAfterFinalCount
  const parts = [
    saleCount > 0 && formatCount(saleCount, 'sale'),
    movementCount > 0 && formatCount(movementCount, 'cash movement'),
  ].filter(Boolean)
  return parts.length === 0 ? null : `${parts.join(' and ')} came after the final count.`
}

function describeOtherPayments({ paymentTotals, otherRevenue }, money) {
  if (paymentTotals.length === 0) return 'these figures'
  const methodText = paymentTotals.length === 1 ? paymentTotals[0].label : 'non-cash payments'
  return `the ${money.formatAmount(otherRevenue)} in ${methodText}`
}

export function describeReminder(figures, money) {
  const subject = describeOtherPayments(figures, money)
  return `Check ${subject} against your payment processor, and follow current tax and venue rules.`
}
