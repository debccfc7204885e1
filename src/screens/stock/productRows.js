// Flattens products into list rows, so that a product with many variants is virtualised too.
import { groupBy } from '../../domain/collections'
import { filterVariants } from '../../domain/stock'

/**
 * Returns a { type: 'product', product, variants } row for each product with variants that match
 * searchText, followed by a { type: 'variant', variant, hasThumbnail, isLast } row for each.
 * hasThumbnail is the same throughout a product, so that its rows align.
 */
export function buildProductRows({ products, variants }, searchText) {
  const matchesByProductId = groupBy(
    filterVariants(variants, searchText),
    (variant) => variant.productId,
  )
  return products.flatMap((product) => {
    const matches = matchesByProductId.get(product.id)
    if (!matches) return []
    const hasThumbnail = product.variants.some((variant) => variant.photoId)
    const variantRows = matches.map((variant, index) => ({
      id: variant.id,
      type: 'variant',
      variant,
      hasThumbnail,
      isLast: index === matches.length - 1,
    }))
    return [{ id: product.id, type: 'product', product, variants: matches }, ...variantRows]
  })
}

export function getRowType(row) {
  return row.type
}

/** Returns the distinct categories of products, in order of first use. */
export function listCategories(products) {
  return [...new Set(products.map((product) => product.category).filter(Boolean))]
}
