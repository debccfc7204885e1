// Flattens products into list rows, so that a product with hundreds of variants is virtualised too.
import { getVariantName } from '../../domain/stock'

function listProductRows({ id, name, variants, soldQty, availableQty }) {
  const productRow = { type: 'product', id, name, soldQty, availableQty }
  if (variants.length === 1) return [{ ...productRow, name: getVariantName(variants[0]) }]
  const variantRows = variants.map((variant) => ({
    type: 'variant',
    id: variant.id,
    name: variant.label,
    soldQty: variant.soldQty,
    availableQty: variant.availableQty,
  }))
  return [productRow, ...variantRows]
}

/** Returns a 'header' row, 'product' and 'variant' rows and a 'footer' row, or none with no products. */
export function listSellThroughRows(products) {
  if (products.length === 0) return []
  return [
    { type: 'header', id: 'header' },
    ...products.flatMap(listProductRows),
    { type: 'footer', id: 'footer' },
  ]
}
