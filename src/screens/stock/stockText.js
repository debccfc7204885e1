// The wording of stock figures.
import { sumBy } from '../../domain/collections'
import { calculateSellThrough } from '../../domain/metrics'
import { formatPercent } from '../../domain/moneyFormat'
import { describeDealTiers } from '../../domain/stock'
import { formatCount, formatInteger } from '../../domain/text'

export const WRITE_OFF_REASON_LABELS = { damaged: 'Damaged', lost: 'Lost' }

/** Writes a quantity, with a true minus sign when it is negative. */
export function formatQty(qty) {
  return formatInteger(qty).replace('-', '−')
}

export function joinDetails(details) {
  return details.filter(Boolean).join(' · ')
}

/** "8 products · 162 of 318 left". An oversold variant counts as 0, not against the others. */
export function describeStock({ products, variants }) {
  const remainingQty = sumBy(variants, (variant) => Math.max(variant.remainingQty, 0))
  const availableQty = sumBy(variants, (variant) => variant.availableQty)
  return `${formatCount(products.length, 'product')} · ${formatQty(remainingQty)} of ${formatQty(availableQty)} left`
}

/** Returns the deal that covers every variant of the product, if there is one. */
export function findProductDeal({ variants }, deals) {
  const [{ dealId }] = variants
  if (variants.some((variant) => variant.dealId !== dealId)) return undefined
  return deals.find((deal) => deal.id === dealId)
}

/** "Stickers · 57% sold · 3 for 10.00" */
export function describeProduct({ category, variants }, deal, money) {
  const soldQty = sumBy(variants, (variant) => variant.soldQty)
  const availableQty = sumBy(variants, (variant) => variant.availableQty)
  const sellThrough = calculateSellThrough({ soldQty, availableQty })
  return joinDetails([
    category,
    sellThrough && `${formatPercent(sellThrough)} sold`,
    deal && describeDealTiers(deal.tiers, money),
  ])
}

/** "Opened 20 · added 5 · sold 11 · 1 written off · cost 1.80" */
export function describeVariantFigures(variant, money) {
  const { openingQty, restockedQty, soldQty, writtenOffQty, unitCost } = variant
  return joinDetails([
    `Opened ${formatQty(openingQty)}`,
    restockedQty && `added ${formatQty(restockedQty)}`,
    `sold ${formatQty(soldQty)}`,
    writtenOffQty && `${formatQty(writtenOffQty)} written off`,
    `cost ${money.formatAmount(unitCost)}`,
  ])
}
