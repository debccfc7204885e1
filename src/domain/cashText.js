// Words for pieces, tenders and count differences. `money` is the result of createMoneyFormat.
import { listPieces, sumCounts } from './denominationCounts'

/** "10 + 2 × 1" */
export function describePieces(counts, money) {
  return listPieces(counts)
    .map(({ denomination, count }) => {
      const denominationText = money.formatDenomination(denomination)
      return count === 1 ? denominationText : `${count} × ${denominationText}`
    })
    .join(' + ')
}

/** "Cash 20.00", "Venmo", "Cash 10.00 + Venmo 15.00" or "No charge" */
export function describeTender(sale, money) {
  if (sale.tenderType === 'other') return sale.paymentLabel
  const tendered = sumCounts(sale.tenderedCounts)
  if (tendered === 0) return 'No charge'
  const cashText = `Cash ${money.formatAmount(tendered)}`
  if (sale.tenderType === 'cash') return cashText
  return `${cashText} + ${sale.paymentLabel} ${money.formatAmount(sale.total - sale.cashAmount)}`
}

/** "5.00 short", "5.00 over" or "Balanced" */
export function describeDifference(difference, money) {
  if (difference === 0) return 'Balanced'
  return `${money.formatAmount(Math.abs(difference))} ${difference < 0 ? 'short' : 'over'}`
}
