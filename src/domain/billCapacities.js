// The change capacity of every bill, and the denomination that limits it.
// cashState is { denominations, typicalTotal, drawerCounts }.
import { countBreakableSales } from './changeCapacity'
import { sumBy } from './collections'
import { sortAscending } from './integerMath'
import { getPayableCounts } from './payment'

/** A capacity of this many sales or fewer is low. */
export const LOW_SALE_COUNT = 2

const TRIAL_PIECE_COUNT = 20

/** Returns [{ denomination, saleCount }] for each bill that covers typicalTotal, largest first. */
export function listBillCapacities({ denominations, typicalTotal, drawerCounts }) {
  return sortAscending(denominations)
    .reverse()
    .filter((denomination) => denomination >= typicalTotal)
    .map((denomination) => ({
      denomination,
      saleCount: countBreakableSales({ denomination, typicalTotal, drawerCounts }),
    }))
}

function sumCapacities(cashState) {
  return sumBy(listBillCapacities(cashState), (bill) => bill.saleCount)
}

/**
 * Returns the denomination of which twenty more pieces add the most capacity, the larger on a tie.
 * Returns null when no bill is low, or when no single denomination adds any.
 */
export function findScarceDenomination(cashState) {
  if (listBillCapacities(cashState).every((bill) => bill.saleCount > LOW_SALE_COUNT)) return null
  let best = { denomination: null, capacity: sumCapacities(cashState) }
  for (const denomination of sortAscending(cashState.denominations).reverse()) {
    const addedCounts = { [denomination]: TRIAL_PIECE_COUNT }
    const drawerCounts = getPayableCounts(cashState.drawerCounts, addedCounts)
    const capacity = sumCapacities({ ...cashState, drawerCounts })
    if (capacity > best.capacity) best = { denomination, capacity }
  }
  return best.denomination
}
