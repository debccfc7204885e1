// Dense bounded-knapsack table for change, in O(denominations × amount / GCD) time.
import { calculateGcd } from './greatestCommonDivisor'

const UNREACHABLE = 2 ** 29

/**
 * Returns the count used of each supply entry, minimising the shortfall and then the piece count.
 * supply is [{ denomination, count }].
 */
export function tabulateChange(amountDue, supply) {
  if (supply.length === 0) return []
  const gcd = supply.reduce((result, { denomination }) => calculateGcd(result, denomination), 0)
  let amount = Math.floor(amountDue / gcd)

  // rows[index][amount] is the fewest pieces that pay amount from the first index entries.
  const rows = [new Int32Array(amount + 1).fill(UNREACHABLE, 1)]
  supply.forEach(({ denomination, count }, index) => {
    const stride = denomination / gcd
    const isUnbounded = (count + 1) * stride > amount
    rows.push(
      isUnbounded
        ? buildUnboundedRow(rows[index], stride)
        : buildBoundedRow(rows[index], stride, count),
    )
  })

  while (rows[supply.length][amount] === UNREACHABLE) amount--
  const usedCounts = supply.map(() => 0)
  for (let index = supply.length - 1; index >= 0; index--) {
    const pieceCount = rows[index + 1][amount]
    while (rows[index][amount] + usedCounts[index] !== pieceCount) {
      usedCounts[index]++
      amount -= supply[index].denomination / gcd
    }
  }
  return usedCounts
}

function buildUnboundedRow(previousRow, stride) {
  const row = previousRow.slice()
  const { length } = row
  for (let amount = stride; amount < length; amount++) {
    const pieceCount = row[amount - stride] + 1
    if (pieceCount < row[amount]) row[amount] = pieceCount
  }
  return row
}

/** Takes a sliding-window minimum over each residue modulo stride, with a monotonic queue. */
function buildBoundedRow(previousRow, stride, maxCount) {
  const { length } = previousRow
  const row = new Int32Array(length)
  const queuedSteps = new Int32Array(Math.ceil(length / stride))
  const queuedCosts = new Int32Array(queuedSteps.length)
  for (let residue = 0; residue < stride; residue++) {
    let head = 0
    let tail = 0
    for (let step = 0, amount = residue; amount < length; step++, amount += stride) {
      const cost = previousRow[amount] - step
      while (tail > head && queuedCosts[tail - 1] >= cost) tail--
      queuedSteps[tail] = step
      queuedCosts[tail++] = cost
      if (step - queuedSteps[head] > maxCount) head++
      row[amount] = queuedCosts[head] + step
    }
  }
  return row
}
