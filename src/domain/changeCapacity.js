// How many typical sales the drawer can still make change for.
import { calculateChange } from './change'
import { subtractCounts } from './denominationCounts'
import { sortAscending } from './integerMath'

/** A sale count of this value means "this many or more". */
export const MAX_BREAK_COUNT = 9

const TESTED_BILL_COUNT = 2

/**
 * Returns how many consecutive sales of typicalTotal, each paid with one piece of denomination, the
 * drawer can serve, up to MAX_BREAK_COUNT. It is 0 when denomination is below typicalTotal.
 */
export function countBreakableSales({ denomination, typicalTotal, drawerCounts }) {
  if (denomination < typicalTotal) return 0
  if (typicalTotal === 0) return MAX_BREAK_COUNT
  let remainingCounts = drawerCounts
  for (let saleCount = 0; saleCount < MAX_BREAK_COUNT; saleCount++) {
    // The tendered piece exceeds the change due, so it is never part of the change.
    const { changeCounts, shortfall } = calculateChange(
      denomination - typicalTotal,
      remainingCounts,
    )
    if (shortfall > 0) return saleCount
    remainingCounts = subtractCounts(remainingCounts, changeCounts)
  }
  return MAX_BREAK_COUNT
}

/**
 * Tests the two largest denominations, skipping any below typicalTotal. Returns { level, bills }:
 * level is 'ok', 'partial', 'none' or 'unknown', and bills is [{ denomination, saleCount }] ascending.
 */
export function getChangeStatus({ denominations, typicalTotal, drawerCounts }) {
  if (typicalTotal === null) return { level: 'unknown', bills: [] }
  const bills = sortAscending(denominations)
    .slice(-TESTED_BILL_COUNT)
    .filter((denomination) => denomination >= typicalTotal)
    .map((denomination) => ({
      denomination,
      saleCount: countBreakableSales({ denomination, typicalTotal, drawerCounts }),
    }))
  return { level: getLevel(bills), bills }
}

/** Returns the lower middle value, or null when values is empty. */
export function getLowerMedian(values) {
  return values.length === 0 ? null : sortAscending(values)[Math.floor((values.length - 1) / 2)]
}

function getLevel(bills) {
  if (bills.length === 0) return 'unknown'
  if (bills.every(({ saleCount }) => saleCount > 0)) return 'ok'
  return bills.some(({ saleCount }) => saleCount > 0) ? 'partial' : 'none'
}
