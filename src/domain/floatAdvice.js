// Suggests an opening float from an event's prices.
import { findFewestPieces } from './change'
import { getLowerMedian } from './changeCapacity'
import { addCounts, listPieces, subtractCounts, sumCounts } from './denominationCounts'
import { roundUp, sortAscending } from './integerMath'

export const TYPICAL_SALE_COUNT = 20

// Successive buyers pay with the largest bill up to this multiple of the price, or else with the
// nearest bill that covers it: a 4.00 sticker is paid with 20, 5, 10, 5 and 10.
const TENDER_RATIOS = [5, 1, 2.5, 1, 2.5]
// Coprime with TYPICAL_SALE_COUNT, so the sales visit every price quantile in a mixed order.
const QUANTILE_STRIDE = 7

// Counts are rounded up to these multiples, which are easy to ask a bank for.
const SMALL_PIECE_MULTIPLE = 5
const LARGE_BILL_MULTIPLE = 2

/**
 * Returns the sales that suggestFloat serves, in order, as [{ total, tenderedCounts, changeCounts }].
 * They are spread evenly over the non-zero prices. A sale whose change the denominations cannot form
 * is omitted, since no float serves it.
 */
export function listTypicalSales({ prices, denominations }) {
  const sortedPrices = sortAscending(prices.filter((price) => price > 0))
  if (sortedPrices.length === 0 || denominations.length === 0) return []

  return Array.from({ length: TYPICAL_SALE_COUNT }, (_, index) => {
    const quantile = (((index * QUANTILE_STRIDE) % TYPICAL_SALE_COUNT) + 0.5) / TYPICAL_SALE_COUNT
    const total = sortedPrices[Math.floor(quantile * sortedPrices.length)]
    const tenderRatio = TENDER_RATIOS[index % TENDER_RATIOS.length]
    const tenderedCounts = chooseTender(total, tenderRatio, denominations)
    const changeCounts = findFewestPieces(sumCounts(tenderedCounts) - total, denominations)
    return { total, tenderedCounts, changeCounts }
  }).filter(({ changeCounts }) => changeCounts !== null)
}

/** Returns the counts of a float that serves listTypicalSales; empty when they need no change. */
export function suggestFloat({ prices, denominations }) {
  const sales = listTypicalSales({ prices, denominations })
  const medianTotal = getLowerMedian(sales.map(({ total }) => total))
  const isLargeBill = (denomination) => denomination > medianTotal

  const floatCounts = {}
  let spentCounts = {}
  for (const { tenderedCounts, changeCounts } of sales) {
    spentCounts = addCounts(spentCounts, changeCounts)
    for (const { denomination, count } of listPieces(spentCounts)) {
      if (count <= (floatCounts[denomination] ?? 0)) continue
      const multiple = isLargeBill(denomination) ? LARGE_BILL_MULTIPLE : SMALL_PIECE_MULTIPLE
      floatCounts[denomination] = roundUp(count, multiple)
    }
    // Buyers reliably bring large bills, which break later ones. Small pieces are not relied on.
    if (listPieces(tenderedCounts).every(({ denomination }) => isLargeBill(denomination))) {
      spentCounts = subtractCounts(spentCounts, tenderedCounts)
    }
  }
  return floatCounts
}

function chooseTender(total, tenderRatio, denominations) {
  const coveringBills = denominations.filter((denomination) => denomination >= total)
  if (coveringBills.length === 0) {
    const largestBill = Math.max(...denominations)
    return { [largestBill]: Math.ceil(total / largestBill) }
  }
  const plausibleBills = coveringBills.filter((bill) => bill <= total * tenderRatio)
  return { [Math.max(Math.min(...coveringBills), ...plausibleBills)]: 1 }
}
