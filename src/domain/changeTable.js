// Dense bounded-knapsack table for change, in O(denominations × amount / GCD) time.
import { calculateGcd } from './integerMath'

const UNREACHABLE = 2 ** 29

/**
 * Returns the count used of each supply entry, minimising the shortfall and then the piece count.
 * supply is [{ denomination, count }], largest denomination first. Ties favour larger pieces.
 */
export function tabulateChange(amountDue, supply) {
  if (supply.length === 0) return []
  const gcd = supply.reduce((result, { denomination }) => calculateGcd(result, denomination), 0)
  let amount = Math.floor(amountDue / gcd)

  // rows[index][amount] is the fewest pieces that pay amount from the entries from index onwards.
  const rows = [new Int32Array(amount + 1).fill(UNREACHABLE, 1)]
  for (const { denomination, count } of [...supply].reverse()) {
    const stride = denomination / gcd
    const isUnbounded = (count + 1) * stride > amount
    rows.unshift(
      isUnbounded ? buildUnboundedRow(rows[0], stride) : buildBoundedRow(rows[0], stride, count),
    )
  }

  while (rows[0][amount] === UNREACHABLE) amount--
  return supply.map(({ denomination, count }, index) => {
    const stride = denomination / gcd
    let usedCount = Math.min(count, Math.floor(amount / stride))
    while (rows[index + 1][amount - usedCount * stride] + usedCount !== rows[index][amount]) {
      usedCount--
    }
    amount -= usedCount * stride
    return usedCount
  })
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
