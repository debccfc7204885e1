// The columns of the sales, stock and expenses exports. A row is a record with `event` and `money`.
import { EXPENSE_CATEGORY_DETAILS } from '../constants/expenseCategories'
import { VOID_KIND_LABELS } from '../constants/recordLabels'

function createTextColumn(header, getValue) {
  return { header, type: 'text', getValue }
}

function createNumberColumn(header, getValue) {
  return { header, type: 'number', getValue }
}

function createAmountColumn(header, getAmount) {
  return createNumberColumn(header, (row) => row.money.formatInput(getAmount(row)))
}

const EVENT_COLUMN = createTextColumn('Event', ({ event }) => event.name)
const CURRENCY_COLUMN = createTextColumn('Currency', ({ event }) => event.currency)

// A voided sale has 0 in the columns that add up to the event's figures.
function countUnlessVoided(getValue) {
  return (row) => (row.sale.voidKind === null ? getValue(row) : 0)
}

function countIfVoided(getValue) {
  return (row) => (row.sale.voidKind === null ? 0 : getValue(row))
}

// An amount of the whole sale is on its first line only, so that the column adds up.
function countOncePerSale(getValue) {
  return ({ sale, line }) => (line === sale.lines[0] ? getValue(sale) : 0)
}

function describePayment({ sale: { tenderType, paymentLabel } }) {
  if (tenderType === 'cash') return 'Cash'
  return tenderType === 'split' ? `Cash and ${paymentLabel}` : paymentLabel
}

const getQty = ({ line }) => line.qty
const getLineTotal = ({ line }) => line.lineTotal
const getDiscount = ({ line }) => line.qty * line.unitPrice - line.lineTotal
const getLineCost = ({ line }) => line.qty * line.unitCost
const getCashAmount = countOncePerSale((sale) => sale.cashAmount)
const getNonCashAmount = countOncePerSale((sale) => sale.total - sale.cashAmount)
// A refund pays back the price only, so its tip still counts.
const getTip = countOncePerSale((sale) => (sale.voidKind === 'mistake' ? 0 : sale.tip))

/** By kind of export: the columns, and listRows(records), which orders one event's rows. */
export const CSV_TABLES = {
  sales: {
    listRows: (sales) =>
      [...sales].reverse().flatMap((sale, index) => {
        return sale.lines.map((line) => ({ sale, line, saleNumber: index + 1 }))
      }),
    columns: [
      EVENT_COLUMN,
      createNumberColumn('Sale', ({ saleNumber }) => saleNumber),
      createTextColumn('Date', ({ sale }) => sale.localDate),
      createTextColumn('Time', ({ sale }) => sale.localTime),
      createTextColumn('Status', ({ sale }) => VOID_KIND_LABELS[sale.voidKind] ?? 'Sold'),
      createTextColumn('Product', ({ line }) => line.productName),
      createTextColumn('Variant', ({ line }) => line.label),
      createTextColumn('Category', ({ line }) => line.category),
      createNumberColumn('Quantity', countUnlessVoided(getQty)),
      createAmountColumn('Unit price', ({ line }) => line.unitPrice),
      createAmountColumn('Discount', countUnlessVoided(getDiscount)),
      createAmountColumn('Revenue', countUnlessVoided(getLineTotal)),
      createAmountColumn('Cost of goods', countUnlessVoided(getLineCost)),
      createTextColumn('Payment', describePayment),
      createAmountColumn('Paid in cash', countUnlessVoided(getCashAmount)),
      createAmountColumn('Paid otherwise', countUnlessVoided(getNonCashAmount)),
      createAmountColumn('Tip', getTip),
      createNumberColumn('Voided quantity', countIfVoided(getQty)),
      createAmountColumn('Voided amount', countIfVoided(getLineTotal)),
      CURRENCY_COLUMN,
    ],
  },
  stock: {
    listRows: (variants) => variants,
    columns: [
      EVENT_COLUMN,
      createTextColumn('Product', (variant) => variant.productName),
      createTextColumn('Variant', (variant) => variant.label),
      createTextColumn('Category', (variant) => variant.category),
      createAmountColumn('Price', (variant) => variant.price),
      createAmountColumn('Unit cost', (variant) => variant.unitCost),
      createNumberColumn('Opening quantity', (variant) => variant.openingQty),
      createNumberColumn('Restocked', (variant) => variant.restockedQty),
      createNumberColumn('Sold', (variant) => variant.soldQty),
      createNumberColumn('Written off', (variant) => variant.writtenOffQty),
      createNumberColumn('Remaining', (variant) => variant.remainingQty),
      CURRENCY_COLUMN,
    ],
  },
  expenses: {
    listRows: (expenses) => [...expenses].reverse(),
    columns: [
      EVENT_COLUMN,
      createTextColumn('Date', (expense) => expense.date),
      createTextColumn('Category', (expense) => EXPENSE_CATEGORY_DETAILS[expense.category].label),
      createAmountColumn('Amount', (expense) => expense.amount),
      createTextColumn('Note', (expense) => expense.note),
      createTextColumn('Paid from cash box', (expense) => (expense.cashMovementId ? 'Yes' : 'No')),
      CURRENCY_COLUMN,
    ],
  },
}
