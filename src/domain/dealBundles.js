// Chooses the cheapest bundles for the cart lines of one deal. A bundle is one use of a tier.

/**
 * Returns { saving, bundleCounts } for the combination that saves most on the list price.
 * bundleCounts[index] is the number of bundles of tiers[index]. A bundle is always full.
 */
export function findBestBundles(lines, tiers) {
  // A bundle costs the same whatever it holds, so bundles take the most expensive items.
  const sortedLines = [...lines].sort((left, right) => right.unitPrice - left.unitPrice)
  const baseTier = tiers.reduce((best, tier) =>
    tier.price * best.qty < best.price * tier.qty ? tier : best,
  )
  const maxTierQty = Math.max(...tiers.map(({ qty }) => qty))
  const discountableQty = sumQty(
    lines.filter(({ unitPrice }) => unitPrice * baseTier.qty > baseTier.price),
  )

  // baseTier has the lowest price per item. Among any baseTier.qty other bundles, some subset holds
  // a multiple of baseTier.qty items and can be replaced at no loss. All but the last items
  // therefore go to baseTier, and the table below is small whatever the quantity.
  const baseBundleCount = Math.max(0, Math.floor(discountableQty / baseTier.qty) - maxTierQty)
  const baseQty = baseBundleCount * baseTier.qty
  const maxBundledQty = Math.min(sumQty(lines), discountableQty + maxTierQty)
  const { skippedValue, unitPrices } = sliceItems(sortedLines, baseQty, maxBundledQty)
  const { costs, lastTierIndexes } = tabulateBundleCosts(tiers, unitPrices.length)

  let best = { qty: 0, saving: 0 }
  let listValue = 0
  unitPrices.forEach((unitPrice, index) => {
    listValue += unitPrice
    const saving = listValue - costs[index + 1]
    if (saving > best.saving) best = { qty: index + 1, saving }
  })

  const bundleCounts = tiers.map((tier) => (tier === baseTier ? baseBundleCount : 0))
  for (let qty = best.qty; qty > 0; qty -= tiers[lastTierIndexes[qty]].qty) {
    bundleCounts[lastTierIndexes[qty]]++
  }
  return { saving: best.saving + skippedValue - baseBundleCount * baseTier.price, bundleCounts }
}

function sumQty(lines) {
  return lines.reduce((sum, { qty }) => sum + qty, 0)
}

/** Returns the unit price of each item in [startIndex, endIndex), and the value of those before. */
function sliceItems(lines, startIndex, endIndex) {
  const unitPrices = []
  let skippedValue = 0
  let offset = 0
  for (const { unitPrice, qty } of lines) {
    const skippedQty = Math.min(qty, Math.max(0, startIndex - offset))
    skippedValue += skippedQty * unitPrice
    const takenQty = Math.min(qty, endIndex - offset) - skippedQty
    for (let index = 0; index < takenQty; index++) unitPrices.push(unitPrice)
    offset += qty
  }
  return { skippedValue, unitPrices }
}

/** costs[qty] is the lowest price of bundles that hold exactly qty items, or Infinity. */
function tabulateBundleCosts(tiers, maxQty) {
  const costs = new Array(maxQty + 1).fill(Infinity)
  const lastTierIndexes = new Array(maxQty + 1).fill(-1)
  costs[0] = 0
  tiers.forEach((tier, tierIndex) => {
    for (let qty = tier.qty; qty <= maxQty; qty++) {
      const cost = costs[qty - tier.qty] + tier.price
      if (cost < costs[qty]) {
        costs[qty] = cost
        lastTierIndexes[qty] = tierIndex
      }
    }
  })
  return { costs, lastTierIndexes }
}
