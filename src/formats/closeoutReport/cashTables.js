// The report's tables of expenses and of the cash drawer.
import { EXPENSE_CATEGORY_DETAILS } from '../../constants/expenseCategories'
import { COUNT_KIND_LABELS, MOVEMENT_KIND_LABELS } from '../../constants/recordLabels'
import { describeDifference, describePieces } from '../../domain/cashText'
import { sumBy } from '../../domain/collections'
import { formatDate } from '../../domain/dates'
import { joinDetails } from '../../domain/text'
import {
  bindSumColumn,
  createLabelColumn,
  createNumberColumn,
  createTextColumn,
  createTimeColumn,
} from './columns'
import { renderTable } from './table'

function getCategoryLabel(category) {
  return EXPENSE_CATEGORY_DETAILS[category].label
}

export function renderExpenseTable(report, money) {
  const records = [...report.expenses].reverse()
  const categoryTexts = report.expenseCategories.map(
    ({ category, amount }) => `${getCategoryLabel(category)} ${money.formatAmount(amount)}`,
  )
  return renderTable({
    title: 'Expenses',
    note: `By category: ${categoryTexts.join(' · ')}`,
    records,
    columns: [
      createLabelColumn('Date', (expense) => formatDate(expense.date), 'Total'),
      createLabelColumn('Category', (expense) => getCategoryLabel(expense.category)),
      createTextColumn('Note', (expense) => expense.note ?? ''),
      bindSumColumn(records, money.formatAmount)('Amount', (expense) => expense.amount),
    ],
  })
}

function describeMovement({ note, expenseCategory }) {
  const expenseText =
    expenseCategory && `Also in Expenses, under ${getCategoryLabel(expenseCategory)}`
  return joinDetails([note, expenseText])
}

export function renderCashMovementTable({ cashMovements: records }, money) {
  return renderTable({
    title: 'Cash movements',
    records,
    columns: [
      createTimeColumn('Total'),
      createLabelColumn('Kind', (movement) => MOVEMENT_KIND_LABELS[movement.kind]),
      createTextColumn('Note', describeMovement),
      bindSumColumn(records, money.formatAmount)('Amount', (movement) => movement.amount),
    ],
  })
}

function isRecounted({ lastCount }) {
  return lastCount.kind !== 'opening'
}

export function renderCountTable({ drawer }, money) {
  if (drawer === null) return null
  const formatUnlessOpening = (count, text) => (count.kind === 'opening' ? '' : text)
  return renderTable({
    title: 'Drawer counts',
    records: drawer.floatCounts,
    columns: [
      createTimeColumn('All counts'),
      createLabelColumn('Count', (count) => COUNT_KIND_LABELS[count.kind]),
      createTextColumn('Bills and coins', (count) => describePieces(count.counts, money)),
      createNumberColumn('Expected', (count) =>
        formatUnlessOpening(count, money.formatAmount(count.expectedTotal)),
      ),
      createNumberColumn('Counted', (count) => money.formatAmount(count.total)),
      createNumberColumn(
        'Difference',
        (count) => formatUnlessOpening(count, describeDifference(count.difference, money)),
        isRecounted(drawer) ? describeDifference(drawer.differenceTotal, money) : 'Not recounted',
      ),
    ],
  })
}

/** Leads from the opening float to the drawer now. A refund offsets the cash of its own sale. */
export function renderReconciliationTable({ drawer, cashRevenue, tipTotal, cashMovements }, money) {
  if (drawer === null) return null
  const getAmount = (row) => row.amount
  const refunds = cashMovements.filter((movement) => movement.kind === 'refund')
  const optionalRows = [
    { label: 'Cash sales that were later refunded', amount: -sumBy(refunds, getAmount) },
    { label: 'Tips', amount: tipTotal },
    { label: 'Cash movements', amount: sumBy(cashMovements, getAmount) },
    { label: 'Differences found by counting', amount: drawer.differenceTotal },
  ]
  const records = [
    { label: COUNT_KIND_LABELS.opening, amount: drawer.floatCounts[0].total },
    { label: 'Cash sales', amount: cashRevenue },
    ...optionalRows.filter((row) => row.amount !== 0),
  ]
  const isTotalCounted = isRecounted(drawer) && drawer.lastCount.total === drawer.expectedTotal
  const totalLabel = isTotalCounted ? 'Cash in the drawer' : 'Expected in the drawer'
  return renderTable({
    title: 'Cash reconciliation',
    records,
    columns: [
      createTextColumn('Source', (row) => row.label, totalLabel),
      bindSumColumn(records, money.formatAmount)('Amount', getAmount),
    ],
  })
}
