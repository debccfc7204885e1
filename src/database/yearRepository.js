// Reads the sums behind Year in numbers. Nothing here writes.
import { buildYearFigures, getEventYear } from '../domain/yearFigures'
import { selectEventsWithTotals } from './eventRepository'
import { selectRecords } from './records'
import { LINE_SUMS_SQL, selectNamedItemGroups } from './reportRepository'
import { IS_COUNTED_LINE_SQL } from './variantRepository'

// Variants are summed in index order without their sales. Only custom items need the sale's event.
const YEAR_ITEM_GROUPS_SQL = `
  WITH yearEventIds AS (SELECT value FROM json_each(?))
  SELECT
    (SELECT eventId FROM variants JOIN products ON products.id = productId
      WHERE variants.id = variantId) AS eventId,
    variantId, NULL AS customName, ${LINE_SUMS_SQL}
  FROM saleLines
  WHERE ${IS_COUNTED_LINE_SQL} AND variantId IN (
    SELECT variants.id FROM products JOIN variants ON productId = products.id
    WHERE eventId IN yearEventIds
  )
  GROUP BY variantId
  UNION ALL
  SELECT eventId, variantId, customName, ${LINE_SUMS_SQL}
  FROM saleLines CROSS JOIN sales ON sales.id = saleId
  WHERE variantId IS NULL AND ${IS_COUNTED_LINE_SQL} AND eventId IN yearEventIds
  GROUP BY eventId, customName`

const EXPENSE_GROUPS_SQL = `
  SELECT eventId, category, SUM(amount) AS amount
  FROM expenses WHERE eventId IN (SELECT value FROM json_each(?))
  GROUP BY eventId, category`

/** Returns the result of buildYearFigures for year ('YYYY'), with events in date order. */
export function getYearFigures(database, year) {
  return database.read(async (connection) => {
    const allEvents = await selectEventsWithTotals(connection)
    const events = allEvents.filter((event) => getEventYear(event) === year).reverse()
    const parameters = [JSON.stringify(events.map((event) => event.id))]
    return buildYearFigures({
      events,
      itemGroups: await selectNamedItemGroups(connection, YEAR_ITEM_GROUPS_SQL, parameters),
      expenseGroups: await selectRecords(connection, EXPENSE_GROUPS_SQL, parameters),
    })
  })
}
