// Change making: the fewest pieces that pay an amount from a limited supply.
import { MAX_CHANGE_DUE } from '../constants/limits'
import { searchChange } from './changeSearch'
import { tabulateChange } from './changeTable'

// One search step costs several table cells, so an abandoned search adds only a fraction.
const TABLE_CELLS_PER_SEARCH_STEP = 20
const MIN_SEARCH_STEPS = 1_000

/**
 * Returns { changeCounts, shortfall }: the fewest pieces that pay the largest payable amount not
 * above amountDue, and the unpaid remainder. Ties favour larger pieces. Negative counts are 0.
 */
export function calculateChange(amountDue, denominationCounts) {
  if (!Number.isSafeInteger(amountDue) || amountDue < 0) {
    throw new RangeError(`amountDue must be a non-negative integer, received ${amountDue}`)
  }
  const supply = listUsableSupply(amountDue, denominationCounts)
  const usedCounts = findUsedCounts(amountDue, supply)

  const changeCounts = {}
  let shortfall = amountDue
  for (let index = supply.length - 1; index >= 0; index--) {
    if (usedCounts[index] === 0) continue
    changeCounts[supply[index].denomination] = usedCounts[index]
    shortfall -= supply[index].denomination * usedCounts[index]
  }
  return { changeCounts, shortfall }
}

/** Returns the fewest pieces that sum to amount from an unlimited supply, or null if none do. */
export function findFewestPieces(amount, denominations) {
  const unlimitedCounts = Object.fromEntries(denominations.map((value) => [value, Infinity]))
  const { changeCounts, shortfall } = calculateChange(amount, unlimitedCounts)
  return shortfall === 0 ? changeCounts : null
}

/** Returns [{ denomination, count }], largest first, limited to the pieces that fit in amountDue. */
function listUsableSupply(amountDue, denominationCounts) {
  const supply = []
  for (const key of Object.keys(denominationCounts)) {
    const denomination = Number(key)
    const count = Math.min(denominationCounts[key], Math.floor(amountDue / denomination))
    if (count > 0) supply.push({ denomination, count })
  }
  // Integer keys enumerate in ascending order.
  return supply.reverse()
}

/** Returns the count used of each supply entry. */
function findUsedCounts(amountDue, supply) {
  if (isDivisorChain(supply)) return takeLargestFirst(amountDue, supply)
  // The search solves real currencies in microseconds but has no useful worst-case bound. The table
  // is always linear in amountDue, so it takes over when the search reaches its step limit.
  return (
    searchChange(amountDue, supply, getStepLimit(amountDue, supply.length)) ??
    tabulateChange(amountDue, supply)
  )
}

/**
 * When each denomination divides the one before, as in 20, 10, 5, 1, greedy is optimal: smaller
 * pieces that reach a larger one include a subset that equals it, and can be swapped for it.
 */
function isDivisorChain(supply) {
  return supply.every(
    (entry, index) => index === 0 || supply[index - 1].denomination % entry.denomination === 0,
  )
}

function takeLargestFirst(amountDue, supply) {
  let remaining = amountDue
  return supply.map(({ denomination, count }) => {
    const usedCount = Math.min(count, Math.floor(remaining / denomination))
    remaining -= usedCount * denomination
    return usedCount
  })
}

function getStepLimit(amountDue, denominationCount) {
  // A cart total can exceed MAX_CHANGE_DUE, where the table would not fit in memory.
  if (amountDue > MAX_CHANGE_DUE) return Infinity
  return MIN_SEARCH_STEPS + (amountDue * denominationCount) / TABLE_CELLS_PER_SEARCH_STEP
}
