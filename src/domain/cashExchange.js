// Proposals for an exchange of pieces with the drawer: { outCounts, inCounts }.
import { calculateChange } from './change'
import { listPieces, sumCounts } from './denominationCounts'

const MAX_BREAK_OPTIONS = 3
const MAX_BREAK_PIECES = 50

/** Returns the change to the drawer total: negative when cash leaves. */
export function getExchangeAmount({ inCounts, outCounts }) {
  return sumCounts(inCounts) - sumCounts(outCounts)
}

/**
 * Returns the exchange that pays back sale.cashAmount: the fewest pieces from the drawer, or else
 * the sale's own pieces in reverse, or else the largest amount that the drawer can pay.
 */
export function proposeRefund(sale, drawerCounts) {
  const { changeCounts, shortfall } = calculateChange(sale.cashAmount, drawerCounts)
  const isReversible =
    sale.tip === 0 &&
    listPieces(sale.tenderedCounts).every(
      ({ denomination, count }) => (drawerCounts[denomination] ?? 0) >= count,
    )
  return shortfall > 0 && isReversible
    ? { outCounts: sale.tenderedCounts, inCounts: sale.changeCounts }
    : { outCounts: changeCounts, inCounts: {} }
}

/**
 * Returns up to three counts maps, each of one denomination below the largest in outCounts, that
 * balance the exchange when added to inCounts. Larger denominations come first.
 */
export function listBreakOptions(exchange, denominations) {
  const missingAmount = -getExchangeAmount(exchange)
  if (missingAmount <= 0) return []
  const [largestPiece] = listPieces(exchange.outCounts)
  return denominations
    .filter((denomination) => denomination < largestPiece.denomination)
    .map((denomination) => ({ denomination, count: missingAmount / denomination }))
    .filter(({ count }) => Number.isInteger(count) && count <= MAX_BREAK_PIECES)
    .sort((left, right) => right.denomination - left.denomination)
    .slice(0, MAX_BREAK_OPTIONS)
    .map(({ denomination, count }) => ({ [denomination]: count }))
}
