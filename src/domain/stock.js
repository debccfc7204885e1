// Rules about variants that screens, queues and reports share.
import { HUE_NAMES } from '../constants/theme'
import { normalizeText } from './text'

/** Returns the product name and the variant label, or one of them when they are the same. */
export function getVariantName({ productName, label }) {
  return productName === label ? label : `${productName} · ${label}`
}

export function isBelowThreshold({ remainingQty, restockThreshold }) {
  return restockThreshold > 0 && remainingQty < restockThreshold
}

/** Returns the chip colour that the product at productIndex starts with. */
export function getDefaultChipColor(productIndex) {
  return HUE_NAMES[productIndex % HUE_NAMES.length]
}

/** Returns the key under which names are compared. It ignores case and padding, but not accents. */
export function getNameKey(name) {
  return name.normalize('NFKC').trim().toLowerCase()
}

/** Returns the key under which two variants of an event count as the same. */
export function getVariantKey(productName, label) {
  return JSON.stringify([getNameKey(productName), getNameKey(label)])
}

/** Splits rows ({ productName, variantLabel }) by whether variants or an earlier row holds them. */
export function partitionStockRows(rows, variants) {
  const knownKeys = new Set(
    variants.map(({ productName, label }) => getVariantKey(productName, label)),
  )
  const newRows = []
  const existingRows = []
  for (const row of rows) {
    const key = getVariantKey(row.productName, row.variantLabel)
    const target = knownKeys.has(key) ? existingRows : newRows
    target.push(row)
    knownKeys.add(key)
  }
  return { newRows, existingRows }
}

/** Returns the variants whose product name, label and category together hold every word of query. */
export function filterVariants(variants, query) {
  const words = normalizeText(query).split(' ').filter(Boolean)
  if (words.length === 0) return variants
  return variants.filter(({ productName, label, category }) => {
    const searchText = normalizeText(`${productName} ${label} ${category ?? ''}`)
    return words.every((word) => searchText.includes(word))
  })
}

/** "3 for 10.00, 5 for 15.00" */
export function describeDealTiers(tiers, money) {
  return tiers.map(({ qty, price }) => `${qty} for ${money.formatAmount(price)}`).join(', ')
}

/** Returns the id of the deal that holds all of variants, or null when there is none. */
export function getSharedDealId(variants) {
  const dealIds = new Set(variants.map((variant) => variant.dealId))
  return dealIds.size === 1 ? [...dealIds][0] : null
}

/**
 * Returns the id of the deal that a product's new variant joins, or null: the deal shared by the
 * storedVariants of that price. A variant of another price joins none, as the deal could undersell it.
 */
export function getInheritedDealId(storedVariants, price) {
  return getSharedDealId(storedVariants.filter((variant) => variant.price === price))
}
