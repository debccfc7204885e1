// The lines of a sale in progress. A line is { id, variantId, name, unitPrice, qty }; variantId is
// null for a custom item.
import { MAX_QTY } from '../constants/limits'
import { groupBy, sumBy } from './collections'
import { calculateCartTotals } from './pricing'
import { getVariantName } from './stock'

export const EMPTY_CART = { lines: [], typedTotal: null }

export function createVariantItem(variant) {
  const { id, price } = variant
  return { id, variantId: id, name: getVariantName(variant), unitPrice: price }
}

export function isCartEmpty(cart) {
  return cart.lines.length === 0
}

export function getLineQty(cart, lineId) {
  return cart.lines.find((line) => line.id === lineId)?.qty ?? 0
}

export function countCartItems(cart) {
  return sumBy(cart.lines, (line) => line.qty)
}

/** A qty of 0 removes the line. typedTotal is reset, because it was agreed for the previous lines. */
export function setLineQty(cart, item, qty) {
  const changedLine = { ...item, qty: Math.min(qty, MAX_QTY) }
  const lines =
    getLineQty(cart, item.id) === 0
      ? [...cart.lines, changedLine]
      : cart.lines.map((line) => (line.id === item.id ? changedLine : line))
  return { lines: lines.filter((line) => line.qty > 0), typedTotal: null }
}

/** Applies current names and prices, and removes variants that are absent from variantsById. */
export function refreshCart(cart, variantsById) {
  return cart.lines.reduce((refreshedCart, line) => {
    if (line.variantId === null) return refreshedCart
    const variant = variantsById.get(line.variantId)
    if (!variant) return setLineQty(refreshedCart, line, 0)
    const item = createVariantItem(variant)
    const isCurrent = item.name === line.name && item.unitPrice === line.unitPrice
    return isCurrent ? refreshedCart : setLineQty(refreshedCart, item, line.qty)
  }, cart)
}

export function indexDealsByVariantId(deals) {
  return new Map(deals.flatMap((deal) => deal.variantIds.map((variantId) => [variantId, deal])))
}

/** Returns calculateCartTotals of the cart, at a cost that depends on its lines and not on the stock. */
export function priceCart(cart, dealsByVariantId) {
  const dealVariantIds = cart.lines
    .map((line) => line.variantId)
    .filter((variantId) => dealsByVariantId.has(variantId))
  const deals = [...groupBy(dealVariantIds, (variantId) => dealsByVariantId.get(variantId))].map(
    ([deal, variantIds]) => ({ ...deal, variantIds }),
  )
  return calculateCartTotals({ ...cart, deals })
}

/** Converts the lines of priceCart to those that recordSale takes. */
export function toSaleLines(pricedLines) {
  return pricedLines.map(({ variantId, name, qty, unitPrice, lineTotal }) => ({
    variantId,
    customName: variantId === null ? name : null,
    qty,
    unitPrice,
    lineTotal,
  }))
}
