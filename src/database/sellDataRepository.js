// Everything that the Sell tab reads, and the cheaper reload that follows a sale.
import { getLowerMedian } from '../domain/changeCapacity'
import { selectDeals } from './dealRepository'
import { selectDrawerCounts } from './drawerRepository'
import { selectRecord } from './records'
import { selectVariants, selectVariantsById } from './variantRepository'

const MEDIAN_SALE_SQL = `
  SELECT total FROM sales WHERE eventId = ?1 AND voidKind IS NULL ORDER BY total LIMIT 1
  OFFSET (SELECT (COUNT(*) - 1) / 2 FROM sales WHERE eventId = ?1 AND voidKind IS NULL)`

/** Returns { drawerCounts, typicalTotal }. variants holds the visible ones, each with a price. */
export async function selectCashState(connection, eventId, variants) {
  const medianSale = await selectRecord(connection, MEDIAN_SALE_SQL, [eventId])
  return {
    drawerCounts: await selectDrawerCounts(connection, eventId),
    typicalTotal: medianSale?.total ?? getLowerMedian(variants.map((variant) => variant.price)),
  }
}

/**
 * Returns { eventId, variants, deals, drawerCounts, typicalTotal }. variants holds the visible ones.
 * typicalTotal is the median sale, or the median price before the first sale, or null.
 */
export async function selectSellData(connection, eventId) {
  const allVariants = await selectVariants(connection, eventId)
  const variants = allVariants.filter((variant) => !variant.isHidden)
  const deals = await selectDeals(connection, eventId)
  return { eventId, variants, deals, ...(await selectCashState(connection, eventId, variants)) }
}

export function getSellData(database, eventId) {
  return database.read((connection) => selectSellData(connection, eventId))
}

/** Reloads the cash state and soldVariantIds. Every other variant keeps its object identity. */
export function updateSellDataAfterSale(database, sellData, soldVariantIds) {
  return database.read(async (connection) => {
    const soldVariants = await selectVariantsById(connection, soldVariantIds)
    const soldVariantsById = new Map(soldVariants.map((variant) => [variant.id, variant]))
    const variants = sellData.variants.map((variant) => soldVariantsById.get(variant.id) ?? variant)
    const cashState = await selectCashState(connection, sellData.eventId, variants)
    return { ...sellData, variants, ...cashState }
  })
}
