// Reads the sums behind an event's figures. Nothing here writes, and no query returns a row per sale.
import { sumCounts } from '../domain/denominationCounts'
import { buildEventFigures } from '../domain/eventFigures'
import { selectCashMovements } from './cashMovementRepository'
import { selectDrawerCounts, selectFloatCounts } from './drawerRepository'
import { selectEventWithTotals } from './eventRepository'
import { selectExpenses } from './expenseRepository'
import { assertFound, selectRecord, selectRecords } from './records'
import { selectVariants } from './variantRepository'
import { selectWriteOffs } from './writeOffRepository'

const SALE_GROUPS_SQL = `
  SELECT localDate, CAST(substr(localTime, 1, 2) AS INTEGER) AS hour, paymentLabel,
    COUNT(*) AS saleCount,
    SUM(total) AS revenue,
    SUM(cashAmount) AS cashRevenue,
    SUM(costOfGoods) AS costOfGoods
  FROM sales WHERE eventId = ? AND voidKind IS NULL
  GROUP BY localDate, hour, paymentLabel`

// A refund pays back the price only, so the tip of a refunded sale still counts.
const TIP_GROUPS_SQL = `
  SELECT localDate, SUM(tip) AS tipTotal
  FROM sales WHERE eventId = ? AND tip > 0 AND voidKind IS NOT 'mistake'
  GROUP BY localDate`

// Sales below cost can undo an earlier crossing, so the latest one is taken.
const BREAK_EVEN_SALE_SQL = `
  SELECT localDate, localTime
  FROM (
    SELECT sequence, localDate, localTime, total - costOfGoods AS profit,
      SUM(total - costOfGoods) OVER (ORDER BY sequence) AS runningProfit
    FROM sales WHERE eventId = ?1 AND voidKind IS NULL
  )
  WHERE runningProfit >= ?2 AND runningProfit - profit < ?2
  ORDER BY sequence DESC LIMIT 1`

const ACTIVITY_AFTER_FINAL_COUNT_SQL = `
  SELECT
    (SELECT COUNT(*) FROM sales
      WHERE eventId = ?1 AND sequence > finalSequence AND voidKind IS NULL) AS saleCount,
    (SELECT COUNT(*) FROM cashMovements
      WHERE eventId = ?1 AND sequence > finalSequence AND NOT isVoided) AS movementCount
  FROM (
    SELECT MAX(sequence) AS finalSequence FROM floatCounts WHERE eventId = ?1 AND kind = 'closing'
  )`

/** The result columns that sum a group of saleLines. */
export const LINE_SUMS_SQL =
  'SUM(qty) AS soldQty, SUM(lineTotal) AS revenue, SUM(qty * unitCost) AS costOfGoods'

const DAILY_ITEM_GROUPS_SQL = `
  SELECT localDate, variantId, customName, ${LINE_SUMS_SQL}
  FROM sales JOIN saleLines ON saleId = sales.id
  WHERE eventId = ? AND voidKind IS NULL
  GROUP BY variantId, customName, localDate`

/** Returns the rows of groupsSql with productName and label, both customName for a custom item. */
export function selectNamedItemGroups(connection, groupsSql, parameters) {
  return selectRecords(
    connection,
    `SELECT itemGroups.*,
       COALESCE(products.name, customName) AS productName,
       COALESCE(variants.label, customName) AS label
     FROM (${groupsSql}) AS itemGroups
       LEFT JOIN variants ON variants.id = variantId
       LEFT JOIN products ON products.id = productId
     ORDER BY productName, label`,
    parameters,
  )
}

async function selectEventFigures(connection, eventId) {
  const event = assertFound(await selectEventWithTotals(connection, eventId))
  return buildEventFigures({
    event,
    salesGroups: {
      saleGroups: await selectRecords(connection, SALE_GROUPS_SQL, [eventId]),
      tipGroups: await selectRecords(connection, TIP_GROUPS_SQL, [eventId]),
      itemGroups: await selectNamedItemGroups(connection, DAILY_ITEM_GROUPS_SQL, [eventId]),
    },
    breakEvenSale: await selectRecord(connection, BREAK_EVEN_SALE_SQL, [
      eventId,
      event.expenseTotal,
    ]),
    variants: await selectVariants(connection, eventId),
    expenses: await selectExpenses(connection, eventId),
    writeOffs: await selectWriteOffs(connection, eventId),
    floatCounts: await selectFloatCounts(connection, eventId),
    expectedTotal: sumCounts(await selectDrawerCounts(connection, eventId)),
    activityAfterFinalCount: await selectRecord(connection, ACTIVITY_AFTER_FINAL_COUNT_SQL, [
      eventId,
    ]),
  })
}

/** Returns the result of buildEventFigures for the event. */
export function getEventFigures(database, eventId) {
  return database.read((connection) => selectEventFigures(connection, eventId))
}

/** Returns getEventFigures with what only the PDF lists: cashMovements that stand, and createdAt. */
export function getCloseoutReport(database, eventId) {
  return database.read(async (connection) => {
    const figures = await selectEventFigures(connection, eventId)
    const movements = await selectCashMovements(connection, eventId)
    const cashMovements = movements.filter((movement) => !movement.isVoided)
    return { ...figures, cashMovements, createdAt: database.getNow() }
  })
}
