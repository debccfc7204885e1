// Reads the sums behind Year in numbers. Nothing here writes.
import { buildYearFigures, getEventYear } from '../domain/yearFigures'
import { selectEventsWithTotals } from './eventRepository'
import { selectRecords } from './records'
import { selectItemGroups } from './reportRepository'

const EXPENSE_GROUPS_SQL = `
  SELECT eventId, category, SUM(amount) AS amount
  FROM expenses WHERE eventId IN (SELECT value FROM json_each(?))
  GROUP BY eventId, category`

/** Returns the result of buildYearFigures for year ('YYYY'), with events in date order. */
export function getYearFigures(database, year) {
  return database.read(async (connection) => {
    const allEvents = await selectEventsWithTotals(connection)
    const events = allEvents.filter((event) => getEventYear(event) === year).reverse()
    const eventIds = events.map((event) => event.id)
    return buildYearFigures({
      events,
      itemGroups: await selectItemGroups(connection, eventIds, 'eventId'),
      expenseGroups: await selectRecords(connection, EXPENSE_GROUPS_SQL, [
        JSON.stringify(eventIds),
      ]),
    })
  })
}
