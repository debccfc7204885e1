// Memoised branch-and-bound search for change over (denomination index, remaining amount).
import { calculateGcd } from './integerMath'

/**
 * Returns the count used of each supply entry, minimising the shortfall and then the piece count,
 * or null after stepLimit steps. supply is [{ denomination, count }], largest denomination first.
 */
export function searchChange(amountDue, supply, stepLimit) {
  const { smallerValues, minShortfall } = calculateBounds(amountDue, supply)
  const maxSkippedCounts = listMaxSkippedCounts(amountDue, supply)
  const fewestPiecesByState = new Map()
  const usedCounts = supply.map(() => 0)
  let best = { shortfall: Infinity, pieceCount: Infinity, usedCounts }
  let stepCount = 0

  function visitState(index, remaining, pieceCount) {
    if (index === supply.length) {
      // The bounds below admit only a result that beats the best one.
      best = { shortfall: remaining, pieceCount, usedCounts: usedCounts.slice() }
      return
    }
    const stateKey = remaining * supply.length + index
    if (fewestPiecesByState.get(stateKey) <= pieceCount) return
    fewestPiecesByState.set(stateKey, pieceCount)

    const { denomination, count: availableCount } = supply[index]
    const nextDenomination = supply[index + 1]?.denomination ?? 1
    const maxCount = Math.min(availableCount, Math.floor(remaining / denomination))
    const minCount = Math.max(0, maxCount - maxSkippedCounts[index])
    // Both lower bounds grow as count falls, so the first count that fails one ends the loop.
    for (let count = maxCount; count >= minCount && ++stepCount <= stepLimit; count--) {
      const rest = remaining - count * denomination
      const shortfallBound = Math.max(minShortfall, rest - smallerValues[index])
      if (shortfallBound > best.shortfall) break
      if (shortfallBound === best.shortfall) {
        const restPieceBound = Math.ceil((rest - shortfallBound) / nextDenomination)
        if (pieceCount + count + restPieceBound >= best.pieceCount) break
      }
      usedCounts[index] = count
      visitState(index + 1, rest, pieceCount + count)
    }
  }

  visitState(0, amountDue, 0)
  return stepCount > stepLimit ? null : best.usedCounts
}

/**
 * smallerValues[index] is the value of the supply after index. minShortfall is a lower bound: the
 * entries up to any index pay a multiple of their GCD, and only smaller pieces can pay the residue.
 */
function calculateBounds(amountDue, supply) {
  let smallerValue = 0
  for (const { denomination, count } of supply) smallerValue += denomination * count

  const smallerValues = []
  let minShortfall = Math.max(0, amountDue - smallerValue)
  let gcd = 0
  for (const { denomination, count } of supply) {
    smallerValue -= denomination * count
    smallerValues.push(smallerValue)
    gcd = calculateGcd(gcd, denomination)
    minShortfall = Math.max(minShortfall, (amountDue % gcd) - smallerValue)
  }
  return { smallerValues, minShortfall }
}

/**
 * Returns, for each entry, how far below the greedy count an optimal result can be. While pieces of
 * an entry are left over, no smaller denomination pays their common multiple or more, because the
 * larger pieces would pay that part with fewer.
 */
function listMaxSkippedCounts(amountDue, supply) {
  const maxSkippedCounts = supply.map(() => Infinity)
  let commonMultiple = 1
  for (let index = supply.length - 1; index >= 0 && commonMultiple <= amountDue; index--) {
    const { denomination } = supply[index]
    commonMultiple *= denomination / calculateGcd(denomination, commonMultiple)
    maxSkippedCounts[index] = ((supply.length - 1 - index) * commonMultiple) / denomination
  }
  return maxSkippedCounts
}
