// The wording of stock figures.
import { sumBy } from '../../domain/collections'
import { calculateSellThrough } from '../../domain/metrics'
import { formatPercent } from '../../domain/moneyFormat'
import { describeDealTiers } from '../../domain/stock'
import { formatCount, formatInteger, joinDetails } from '../../domain/text'

/** Joins short details so that a line breaks between two of them, never inside one. */
function joinUnbrokenDetails(details) {
  return joinDetails(details.map((detail) => detail && detail.replaceAll(' ', '\u00a0')))
}

/** "8 products · 162 of 318 left". An oversold variant counts as 0, not against the others. */
export function describeStock({ products, variants }) {
  const remainingQty = sumBy(variants, (variant) => Math.max(variant.remainingQty, 0))
  const availableQty = sumBy(variants, (variant) => variant.availableQty)
  return `${formatCount(products.length, 'product')} · ${formatInteger(remainingQty)} of ${formatInteger(availableQty)} left`
}

/** "Stickers · 57% sold · 3 for 10.00" */
export function describeProduct({ category, variants }, deal, money) {
  const soldQty = sumBy(variants, (variant) => variant.soldQty)
  const availableQty = sumBy(variants, (variant) => variant.availableQty)
  const sellThrough = calculateSellThrough({ soldQty, availableQty })
  const soldText = sellThrough && `${formatPercent(sellThrough)} sold`
  const tierTexts = deal?.tiers.map((tier) => describeDealTiers([tier], money)) ?? []
  return joinDetails([category, joinUnbrokenDetails([soldText, ...tierTexts])])
}

/** "Opened 20 · added 5 · sold 11 · 1 written off · cost 1.80" */
export function describeVariantFigures(variant, money) {
  const { openingQty, restockedQty, soldQty, writtenOffQty, unitCost } = variant
  return joinUnbrokenDetails([
    `Opened ${formatInteger(openingQty)}`,
    restockedQty && `added ${formatInteger(restockedQty)}`,
    `sold ${formatInteger(soldQty)}`,
    writtenOffQty && `${formatInteger(writtenOffQty)} written off`,
    `cost ${money.formatAmount(unitCost)}`,
  ])
}

/** Says what deleting the variants does to their write-offs. Returns null when they have none. */
export function describeDeletedWriteOffs(variants) {
  const writtenOffQty = sumBy(variants, (variant) => variant.writtenOffQty)
  if (writtenOffQty === 0) return null
  return `Its write-offs (${formatCount(writtenOffQty, 'item')}) are deleted too, and their cost leaves your figures.`
}
