// Figures that come from sales alone, for a whole event or for one of its days.
import { groupBy, sumBy, sumFields } from './collections'
import { calculateProfit } from './metrics'
import { getNameKey, getVariantName } from './stock'

const BEST_SELLER_COUNT = 5

function listPaymentTotals(saleGroups) {
  const labelledGroups = saleGroups.filter((group) => group.paymentLabel !== null)
  return [...groupBy(labelledGroups, (group) => group.paymentLabel)]
    .map(([label, groups]) => ({
      label,
      amount: sumBy(groups, (group) => group.revenue - group.cashRevenue),
    }))
    .sort((left, right) => right.amount - left.amount)
}

/** Returns every hour from the first sale to the last, hours without a sale included. */
function listHourlySales(saleGroups) {
  const groupsByHour = groupBy(saleGroups, (group) => group.hour)
  if (groupsByHour.size === 0) return []
  const firstHour = Math.min(...groupsByHour.keys())
  const hourCount = Math.max(...groupsByHour.keys()) - firstHour + 1
  return Array.from({ length: hourCount }, (_, index) => ({
    hour: firstHour + index,
    ...sumFields(groupsByHour.get(firstHour + index) ?? [], ['saleCount', 'revenue']),
  }))
}

/** Returns [{ id, variantId, name, soldQty, revenue, costOfGoods, profit }], one per getItemId. */
export function mergeItemGroups(itemGroups, getItemId) {
  return [...groupBy(itemGroups, getItemId)].map(([id, groups]) => {
    const [firstGroup] = groups
    const totals = sumFields(groups, ['soldQty', 'revenue', 'costOfGoods'])
    const name = getVariantName(firstGroup)
    return { id, variantId: firstGroup.variantId, name, ...totals, profit: calculateProfit(totals) }
  })
}

/** Returns the top items by fieldName, 'soldQty' or 'profit'. Revenue breaks a tie. */
export function listBestSellers(items, fieldName) {
  return [...items]
    .sort((left, right) => right[fieldName] - left[fieldName] || right.revenue - left.revenue)
    .slice(0, BEST_SELLER_COUNT)
}

/**
 * Sums salesGroups ({ saleGroups, itemGroups, tipGroups }, as reportRepository reads them) over
 * localDate, or over every date when localDate is null.
 */
export function summarizeSales(salesGroups, localDate = null) {
  const filterByDate = (groups) =>
    localDate === null ? groups : groups.filter((group) => group.localDate === localDate)
  const saleGroups = filterByDate(salesGroups.saleGroups)
  const totals = sumFields(saleGroups, ['saleCount', 'revenue', 'cashRevenue', 'costOfGoods'])
  const items = mergeItemGroups(
    filterByDate(salesGroups.itemGroups),
    (group) => group.variantId ?? `custom:${getNameKey(group.label)}`,
  )
  return {
    ...totals,
    otherRevenue: totals.revenue - totals.cashRevenue,
    paymentTotals: listPaymentTotals(saleGroups),
    tipTotal: sumBy(filterByDate(salesGroups.tipGroups), (group) => group.tipTotal),
    itemCount: sumBy(items, (item) => item.soldQty),
    items,
    hourlySales: listHourlySales(saleGroups),
  }
}
