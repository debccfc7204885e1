// The report's tables of sales and stock.
import { WRITE_OFF_REASON_LABELS } from '../../constants/recordLabels'
import { formatWeekdayDate } from '../../domain/dates'
import { buildDayFigures, calculateWriteOffCost } from '../../domain/eventFigures'
import { listRevenueRows } from '../../domain/figureText'
import { calculateSellThrough } from '../../domain/metrics'
import { formatPercent } from '../../domain/moneyFormat'
import { getVariantName } from '../../domain/stock'
import { formatInteger } from '../../domain/text'
import {
  bindSumColumn,
  createLabelColumn,
  createNumberColumn,
  createTextColumn,
  createTimeColumn,
} from './columns'
import { renderTable } from './table'

export function renderPaymentTable(report, money) {
  const records = listRevenueRows(report)
  const formatShare = (amount) =>
    formatPercent(report.revenue === 0 ? null : amount / report.revenue)
  return renderTable({
    title: 'Payment methods',
    records,
    columns: [
      createTextColumn('Method', (row) => row.label, 'Revenue'),
      createNumberColumn('Share', (row) => formatShare(row.amount)),
      bindSumColumn(records, money.formatAmount)('Amount', (row) => row.amount),
    ],
  })
}

export function renderDayTable(report, money) {
  const records = report.dates.map((localDate) => buildDayFigures(report, localDate))
  const createCountColumn = bindSumColumn(records, formatInteger)
  const createAmountColumn = bindSumColumn(records, money.formatAmount)
  return renderTable({
    title: 'Days',
    records,
    columns: [
      createTextColumn('Day', (day) => formatWeekdayDate(day.localDate), 'Total'),
      createCountColumn('Sales', (day) => day.saleCount),
      createCountColumn('Items', (day) => day.itemCount),
      createAmountColumn('Cash', (day) => day.cashRevenue),
      createAmountColumn('Other', (day) => day.otherRevenue),
      createAmountColumn('Revenue', (day) => day.revenue),
      createAmountColumn('Cost of goods', (day) => day.costOfGoods),
      report.tipTotal > 0 && createAmountColumn('Tips', (day) => day.tipTotal),
    ],
  })
}

export function renderStockTable(report, money) {
  const records = report.variants
  const itemsByVariantId = new Map(report.items.map((item) => [item.variantId, item]))
  const getSold = (variant, fieldName) => itemsByVariantId.get(variant.id)?.[fieldName] ?? 0
  const createCountColumn = bindSumColumn(records, formatInteger)
  const createAmountColumn = bindSumColumn(records, money.formatAmount)
  const hasRestocks = records.some((variant) => variant.restockedQty > 0)
  return renderTable({
    title: 'Stock',
    note: 'Price is the current list price. Revenue is what buyers paid, after deals and discounts.',
    records,
    columns: [
      createTextColumn('Item', getVariantName, 'Total'),
      createNumberColumn('Price', (variant) => money.formatAmount(variant.price)),
      createCountColumn('Opened', (variant) => variant.openingQty),
      hasRestocks && createCountColumn('Added', (variant) => variant.restockedQty),
      createCountColumn('Sold', (variant) => variant.soldQty),
      report.writtenOffQty > 0 &&
        createCountColumn('Written off', (variant) => variant.writtenOffQty),
      createCountColumn('Left', (variant) => variant.remainingQty),
      createNumberColumn(
        '% sold',
        (variant) => formatPercent(calculateSellThrough(variant)),
        formatPercent(report.sellThrough),
      ),
      createAmountColumn('Revenue', (variant) => getSold(variant, 'revenue')),
      createAmountColumn('Cost of goods', (variant) => getSold(variant, 'costOfGoods')),
    ],
  })
}

export function renderCustomItemTable(report, money) {
  const records = report.items.filter((item) => item.variantId === null)
  return renderTable({
    title: 'Custom items',
    note: `Stock and custom items together make the revenue of ${money.formatAmount(report.revenue)}.`,
    records,
    columns: [
      createTextColumn('Item', (item) => item.name, 'Total'),
      bindSumColumn(records, formatInteger)('Sold', (item) => item.soldQty),
      bindSumColumn(records, money.formatAmount)('Revenue', (item) => item.revenue),
    ],
  })
}

export function renderWriteOffTable(report, money) {
  const records = [...report.writeOffs].reverse()
  return renderTable({
    title: 'Write-offs',
    note: 'Write-offs are not in cost of goods or net.',
    records,
    columns: [
      createTimeColumn('Total'),
      createTextColumn('Item', getVariantName),
      createLabelColumn('Reason', (writeOff) => WRITE_OFF_REASON_LABELS[writeOff.reason]),
      bindSumColumn(records, formatInteger)('Quantity', (writeOff) => writeOff.qty),
      bindSumColumn(records, money.formatAmount)('Cost', calculateWriteOffCost),
    ],
  })
}
