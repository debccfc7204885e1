// Splits an amount into whole minor units by the largest remainder method.

/**
 * Returns shares in proportion to weights that sum to amount. Equal remainders favour the lower
 * index. The weights are non-negative integers with a positive sum.
 */
export function allocateAmount(amount, weights) {
  // amount × weight can exceed Number.MAX_SAFE_INTEGER.
  const totalWeight = BigInt(weights.reduce((sum, weight) => sum + weight, 0))
  const products = weights.map((weight) => BigInt(amount) * BigInt(weight))
  const shares = products.map((product) => Number(product / totalWeight))
  const unallocated = shares.reduce((rest, share) => rest - share, amount)

  products
    .map((product, index) => ({ index, remainder: Number(product % totalWeight) }))
    .sort((left, right) => right.remainder - left.remainder || left.index - right.index)
    .slice(0, unallocated)
    .forEach(({ index }) => shares[index]++)
  return shares
}
