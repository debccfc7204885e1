// Arranges and words sales for the sales history.
import { describeTender } from './cashText'
import { groupBy, sumBy } from './collections'
import { formatTime } from './dates'
import { sumCounts } from './denominationCounts'
import { getVariantName } from './stock'

/**
 * Returns one flat list, latest localDate first: { type: 'day', id, localDate, saleCount, total },
 * which leaves out voided sales, followed by that day's { type: 'sale', id, sale } in given order.
 */
export function listHistoryRows(sales) {
  return [...groupBy(sales, (sale) => sale.localDate)]
    .sort(([leftDate], [rightDate]) => (leftDate < rightDate ? 1 : -1))
    .flatMap(([localDate, daySales]) => {
      const countedSales = daySales.filter((sale) => sale.voidKind === null)
      const total = sumBy(countedSales, (sale) => sale.total)
      return [
        { type: 'day', id: localDate, localDate, saleCount: countedSales.length, total },
        ...daySales.map((sale) => ({ type: 'sale', id: sale.id, sale })),
      ]
    })
}

/** Returns the list price less the total. It is negative for a typed total above the list price. */
export function getSaleSavings({ lines, total }) {
  return sumBy(lines, (line) => line.qty * line.unitPrice) - total
}

/** "3 × Sticker · Frog Wizard" */
export function describeSaleLine(line) {
  return line.qty === 1 ? getVariantName(line) : `${line.qty} × ${getVariantName(line)}`
}

/** "1:05 pm · Cash 20.00 · change 10.00 · saved 2.00" */
export function describeSalePayment(sale, money) {
  const amountTexts = [
    ['change', sumCounts(sale.changeCounts)],
    ['tip', sale.tip],
    ['saved', getSaleSavings(sale)],
  ]
    .filter(([, amount]) => amount > 0)
    .map(([label, amount]) => `${label} ${money.formatAmount(amount)}`)
  return [formatTime(sale.localTime), describeTender(sale, money), ...amountTexts].join(' · ')
}
