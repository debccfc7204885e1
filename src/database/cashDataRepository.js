// Everything that the Cash tab and the sales history read.
import { buildDrawerTimeline } from '../domain/drawerTimeline'
import { selectCashMovements } from './cashMovementRepository'
import { selectDrawerCounts, selectFloatCounts } from './drawerRepository'
import { selectRecord, selectRecords } from './records'
import { selectSales } from './saleRepository'
import { selectCashState } from './sellDataRepository'

// One row per run of cash sales that no count, cash movement or change of day interrupts.
// A refunded sale still counts: its cash leaves through the refund's own cash movement.
const CASH_SALE_GROUPS_SQL = `
  SELECT MAX(sequence) AS sequence, localDate, MIN(localTime) AS firstTime,
    MAX(localTime) AS lastTime, COUNT(*) AS saleCount, SUM(cashAmount + tip) AS amount
  FROM sales
  WHERE eventId = ?1 AND voidKind IS NOT 'mistake' AND cashAmount + tip > 0
  GROUP BY localDate,
    (SELECT MAX(sequence) FROM floatCounts WHERE eventId = ?1 AND sequence < sales.sequence),
    (SELECT MAX(sequence) FROM cashMovements WHERE eventId = ?1 AND sequence < sales.sequence)`

const VISIBLE_PRICES_SQL = `
  SELECT price FROM variants JOIN products ON products.id = productId
  WHERE eventId = ? AND NOT isHidden ORDER BY products.sortOrder, variants.sortOrder`

const HAS_SALES_SQL = 'SELECT EXISTS (SELECT 1 FROM sales WHERE eventId = ?) AS hasSales'

/**
 * Returns { drawerCounts, typicalTotal, prices, hasSales, floatCounts, timeline }. prices holds
 * those of the visible variants, and timeline is the result of buildDrawerTimeline.
 */
export function getCashData(database, eventId) {
  return database.read(async (connection) => {
    const variants = await selectRecords(connection, VISIBLE_PRICES_SQL, [eventId])
    const { drawerCounts, typicalTotal } = await selectCashState(connection, eventId, variants)
    const { hasSales } = await selectRecord(connection, HAS_SALES_SQL, [eventId])
    const floatCounts = await selectFloatCounts(connection, eventId)
    const timeline = buildDrawerTimeline({
      floatCounts,
      movements: await selectCashMovements(connection, eventId),
      saleGroups: await selectRecords(connection, CASH_SALE_GROUPS_SQL, [eventId]),
    })
    const prices = variants.map((variant) => variant.price)
    return { drawerCounts, typicalTotal, prices, hasSales, floatCounts, timeline }
  })
}

/** Returns { sales, drawerCounts, floatCounts }. */
export function getSalesHistory(database, eventId) {
  return database.read(async (connection) => ({
    sales: await selectSales(connection, eventId),
    drawerCounts: await selectDrawerCounts(connection, eventId),
    floatCounts: await selectFloatCounts(connection, eventId),
  }))
}
