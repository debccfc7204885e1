// What a deal covers and saves, in words.
import { groupBy } from '../../../domain/collections'
import { calculateCartTotals } from '../../../domain/pricing'
import { describeDealTiers, getVariantName } from '../../../domain/stock'
import { formatCount, formatInteger } from '../../../domain/text'

const MAX_LISTED_NAMES = 3

function joinNames(names) {
  const listedText = names.slice(0, MAX_LISTED_NAMES).join(', ')
  const unlistedCount = names.length - MAX_LISTED_NAMES
  return unlistedCount > 0 ? `${listedText} and ${formatInteger(unlistedCount)} more` : listedText
}

export function filterVariantsByIds(variants, variantIds) {
  const idSet = new Set(variantIds)
  return variants.filter((variant) => idSet.has(variant.id))
}

/** "Sticker: Frog, Cat" within one product, or "4 items: Sticker (3), Koi Pond · A5 Print". */
export function describeDealVariants(variants) {
  const groups = [...groupBy(variants, (variant) => variant.productId).values()]
  if (groups.length === 1 && variants.length > 1) {
    return `${variants[0].productName}: ${joinNames(variants.map((variant) => variant.label))}`
  }
  const names = groups.map((group) =>
    group.length === 1
      ? getVariantName(group[0])
      : `${group[0].productName} (${formatInteger(group.length)})`,
  )
  return `${formatCount(variants.length, 'item')}: ${joinNames(names)}`
}

/**
 * Returns { isSaving, message } for one of `tiers`. A tier saves nothing when the list price or
 * the other tiers already match it, even for the most expensive of the variants, which is not empty.
 */
export function describeTierSaving({ tier, tiers, variants, money }) {
  const unitPrice = Math.max(...variants.map((variant) => variant.price))
  const otherTiers = tiers.filter((other) => other !== tier)
  const { total } = calculateCartTotals({
    lines: [{ variantId: 'item', unitPrice, qty: tier.qty }],
    deals: otherTiers.length > 0 ? [{ variantIds: ['item'], tiers: otherTiers }] : [],
  })
  const hasOnePrice = variants.every((variant) => variant.price === unitPrice)
  if (total <= tier.price) {
    const totalText = `${hasOnePrice ? '' : 'at most '}${money.formatAmount(total)}`
    return { isSaving: false, message: `Saves nothing: ${tier.qty} already cost ${totalText}` }
  }
  const savingText = money.formatAmount(unitPrice * tier.qty - tier.price)
  return {
    isSaving: true,
    message: `Saves ${hasOnePrice ? '' : 'up to '}${savingText} on ${tier.qty}`,
  }
}

/** Returns a sentence for each of otherDeals that loses some of the variants, or '' for none. */
export function describeMovedVariants(variants, otherDeals, money) {
  return otherDeals
    .flatMap((deal) => {
      const movedVariants = variants.filter((variant) => variant.dealId === deal.id)
      if (movedVariants.length === 0) return []
      const ending = movedVariants.length === deal.variantIds.length ? ', which ends that deal' : ''
      return `${joinNames(movedVariants.map(getVariantName))} will leave “${describeDealTiers(deal.tiers, money)}”${ending}.`
    })
    .join(' ')
}
