// Cart totals with deals and a typed total, in minor units.
import { allocateAmount } from './allocateAmount'
import { findBestBundles } from './dealBundles'

/**
 * Returns { total, listTotal, dealSaving, lines, dealHints }. Each line gains a lineTotal, and these
 * sum to total. dealHints is [{ deal, tier }] for the deals where one more item reaches tier.
 * A typedTotal replaces the total and the deals, so dealSaving is then 0 and dealHints is empty.
 */
export function calculateCartTotals({ lines, deals = [], typedTotal = null }) {
  const pricedLines = lines.map((line) => ({ ...line, lineTotal: line.unitPrice * line.qty }))
  const listTotal = sumLineTotals(pricedLines)

  const dealHints = []
  for (const [deal, dealLines] of groupLinesByDeal(pricedLines, deals)) {
    const bundles = findBestBundles(dealLines, deal.tiers)
    if (bundles.saving > 0) distributeTotal(dealLines, sumLineTotals(dealLines) - bundles.saving)
    const tier = findNextTier(dealLines, deal.tiers, bundles)
    if (tier) dealHints.push({ deal, tier })
  }

  if (typedTotal !== null) {
    distributeTotal(pricedLines, typedTotal)
    return { total: typedTotal, listTotal, dealSaving: 0, lines: pricedLines, dealHints: [] }
  }
  const total = sumLineTotals(pricedLines)
  return { total, listTotal, dealSaving: listTotal - total, lines: pricedLines, dealHints }
}

function sumLineTotals(lines) {
  return lines.reduce((sum, { lineTotal }) => sum + lineTotal, 0)
}

function groupLinesByDeal(lines, deals) {
  const dealsByVariantId = new Map()
  for (const deal of deals) {
    if (deal.tiers.length === 0) continue
    for (const variantId of deal.variantIds) dealsByVariantId.set(variantId, deal)
  }
  const linesByDeal = new Map()
  for (const line of lines) {
    const deal = dealsByVariantId.get(line.variantId)
    if (!deal || line.qty === 0) continue
    if (!linesByDeal.has(deal)) linesByDeal.set(deal, [])
    linesByDeal.get(deal).push(line)
  }
  return linesByDeal
}

/** Rescales each lineTotal in place to sum to total; by quantity when every line is free. */
function distributeTotal(lines, total) {
  const weightField = sumLineTotals(lines) > 0 ? 'lineTotal' : 'qty'
  const weights = lines.map((line) => line[weightField])
  allocateAmount(total, weights).forEach((share, index) => {
    lines[index].lineTotal = share
  })
}

/** Returns the tier that one more item would complete with a larger saving, or undefined. */
function findNextTier(lines, tiers, currentBundles) {
  // The cheapest item saves least, so the hint holds for every item of the deal in the cart.
  const unitPrice = Math.min(...lines.map((line) => line.unitPrice))
  const nextBundles = findBestBundles([...lines, { unitPrice, qty: 1 }], tiers)
  if (nextBundles.saving <= currentBundles.saving) return undefined
  return tiers
    .filter((_, index) => nextBundles.bundleCounts[index] > currentBundles.bundleCounts[index])
    .sort((left, right) => right.qty - left.qty)
    .find(({ qty }) => qty > 1)
}
