// Events and their status.
import { getCurrency } from '../constants/currencies'
import { calculateNet } from '../domain/metrics'
import { RuleError } from '../domain/RuleError'
import { eventSchema } from '../domain/schemas/event'
import { denominationsSchema, parseOrThrow } from '../domain/schemas/fields'
import { requireEditableEvent } from './eventGuards'
import { deleteUnusedPhotos } from './photoRepository'
import {
  deleteRecord,
  findRecord,
  insertRecord,
  requireRecord,
  selectRecord,
  selectRecords,
  updateRecord,
} from './records'

const EVENTS_WITH_TOTALS_SQL = `
  SELECT events.*,
    COUNT(sales.total) AS saleCount,
    COALESCE(SUM(sales.total), 0) AS revenue,
    COALESCE(SUM(sales.costOfGoods), 0) AS costOfGoods,
    (SELECT COALESCE(SUM(amount), 0) FROM expenses WHERE eventId = events.id) AS expenseTotal
  FROM events LEFT JOIN sales ON sales.eventId = events.id AND sales.voidKind IS NULL`

const USED_DENOMINATIONS_SQL = `
  SELECT DISTINCT CAST(key AS INTEGER) AS denomination
  FROM (
    SELECT counts FROM floatCounts WHERE eventId = ?1
    UNION SELECT tenderedCounts FROM sales WHERE eventId = ?1
    UNION SELECT changeCounts FROM sales WHERE eventId = ?1
    UNION SELECT inCounts FROM cashMovements WHERE eventId = ?1
    UNION SELECT outCounts FROM cashMovements WHERE eventId = ?1
  ), json_each(counts)
  ORDER BY denomination`

function addNet(event) {
  return { ...event, net: calculateNet(event) }
}

/** Returns every event with saleCount, revenue, costOfGoods, expenseTotal and net, newest first. */
export async function selectEventsWithTotals(connection) {
  const events = await selectRecords(
    connection,
    `${EVENTS_WITH_TOTALS_SQL} GROUP BY events.id ORDER BY startDate DESC, createdAt DESC`,
  )
  return events.map(addNet)
}

/** Returns one event in the form of selectEventsWithTotals, or null. */
export async function selectEventWithTotals(connection, eventId) {
  const event = await selectRecord(
    connection,
    `${EVENTS_WITH_TOTALS_SQL} WHERE events.id = ? GROUP BY events.id`,
    [eventId],
  )
  return event && addNet(event)
}

async function selectUsedDenominations(connection, eventId) {
  const rows = await selectRecords(connection, USED_DENOMINATIONS_SQL, [eventId])
  return rows.map((row) => row.denomination)
}

export function listEvents(database) {
  return database.read(selectEventsWithTotals)
}

/** Returns the event, or null. */
export function getEvent(database, eventId) {
  return database.read((connection) => findRecord(connection, 'events', eventId))
}

/** Returns the denominations that a count, a sale or a cash movement of the event holds. */
export function listUsedDenominations(database, eventId) {
  return database.read((connection) => selectUsedDenominations(connection, eventId))
}

async function updateEvent(connection, eventId, fields) {
  const event = await requireEditableEvent(connection, eventId)
  const changesCurrency = fields.currency !== event.currency
  if (changesCurrency && event.status !== 'planning') {
    throw new RuleError('The currency is fixed once the float is counted in', 'currency')
  }
  const usedDenominations = await selectUsedDenominations(connection, eventId)
  if (!usedDenominations.every((denomination) => fields.denominations.includes(denomination))) {
    throw new RuleError('A bill or coin that was already used cannot be removed', 'denominations')
  }
  const currencyExponent = changesCurrency
    ? getCurrency(fields.currency).exponent
    : event.currencyExponent
  await updateRecord(connection, 'events', eventId, { ...fields, currencyExponent })
}

/** Creates the event, or updates the one with input.id. Returns its id. */
export function saveEvent(database, { id = database.createId(), ...input }) {
  return database.write(async (connection) => {
    const fields = parseOrThrow(eventSchema, input)
    if (await findRecord(connection, 'events', id)) {
      await updateEvent(connection, id, fields)
    } else {
      await insertRecord(connection, 'events', {
        id,
        ...fields,
        currencyExponent: getCurrency(fields.currency).exponent,
        status: 'planning',
        createdAt: database.getNow().toISOString(),
      })
    }
    return id
  })
}

export function addDenomination(database, eventId, denomination) {
  return database.write(async (connection) => {
    const event = await requireEditableEvent(connection, eventId)
    const denominations = parseOrThrow(denominationsSchema, [...event.denominations, denomination])
    await updateRecord(connection, 'events', eventId, { denominations })
  })
}

export function closeEvent(database, eventId) {
  return database.write(async (connection) => {
    await requireEditableEvent(connection, eventId)
    const closedAt = database.getNow().toISOString()
    await updateRecord(connection, 'events', eventId, { status: 'closed', closedAt })
  })
}

/** An event that was closed before its float was counted returns to planning. */
export function reopenEvent(database, eventId) {
  return database.write(async (connection) => {
    await requireRecord(connection, 'events', eventId)
    const { hasCount } = await selectRecord(
      connection,
      'SELECT EXISTS (SELECT 1 FROM floatCounts WHERE eventId = ?) AS hasCount',
      [eventId],
    )
    const status = hasCount ? 'open' : 'planning'
    await updateRecord(connection, 'events', eventId, { status, closedAt: null })
  })
}

/** Deletes the event with all its records, and the photos that no other event uses. */
export function deleteEvent(database, eventId) {
  return database.write(async (connection) => {
    await deleteRecord(connection, 'events', eventId)
    await deleteUnusedPhotos(connection)
  })
}
