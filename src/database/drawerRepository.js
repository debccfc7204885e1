// The drawer, derived from the latest count and the sales and cash movements after it.
import { addCounts, subtractCounts, sumCounts } from '../domain/denominationCounts'
import { getSaleNetCounts } from '../domain/payment'
import { RuleError } from '../domain/RuleError'
import { floatCountSchema } from '../domain/schemas/cash'
import { parseOrThrow } from '../domain/schemas/fields'
import { assertEventDenominations, requireEditableEvent, requireOpenEvent } from './eventGuards'
import {
  createTimestamps,
  findRecord,
  insertRecord,
  selectRecord,
  selectRecords,
  updateRecord,
} from './records'

// Sales repeat a small set of tender and change combinations, so grouping returns few rows.
// A refunded sale still counts: its cash leaves through the refund's own cash movement.
const SALE_PIECES_SQL = `
  SELECT tenderedCounts, changeCounts, COUNT(*) AS saleCount
  FROM sales INDEXED BY salesByPieces
  WHERE eventId = ? AND sequence > ? AND sequence < ? AND voidKind IS NOT 'mistake'
  GROUP BY tenderedCounts, changeCounts`

const MOVEMENT_PIECES_SQL = `
  SELECT inCounts, outCounts FROM cashMovements
  WHERE eventId = ? AND sequence > ? AND sequence < ? AND NOT isVoided`

/** Returns the sequence number for the event's next count, sale or cash movement. */
export async function selectNextSequence(connection, eventId) {
  const { sequence } = await selectRecord(
    connection,
    `SELECT 1 + MAX(
       COALESCE((SELECT MAX(sequence) FROM floatCounts WHERE eventId = ?1), 0),
       COALESCE((SELECT MAX(sequence) FROM sales WHERE eventId = ?1), 0),
       COALESCE((SELECT MAX(sequence) FROM cashMovements WHERE eventId = ?1), 0)
     ) AS sequence`,
    [eventId],
  )
  return sequence
}

/** Returns the pieces expected just before beforeSequence, or now. Counts can be negative. */
export async function selectDrawerCounts(
  connection,
  eventId,
  beforeSequence = Number.MAX_SAFE_INTEGER,
) {
  const latestCount = await selectRecord(
    connection,
    'SELECT sequence, counts FROM floatCounts WHERE eventId = ? AND sequence < ? ORDER BY sequence DESC LIMIT 1',
    [eventId, beforeSequence],
  )
  if (!latestCount) return {}

  const range = [eventId, latestCount.sequence, beforeSequence]
  let drawerCounts = latestCount.counts
  for (const group of await selectRecords(connection, SALE_PIECES_SQL, range)) {
    drawerCounts = addCounts(drawerCounts, getSaleNetCounts(group), group.saleCount)
  }
  for (const movement of await selectRecords(connection, MOVEMENT_PIECES_SQL, range)) {
    drawerCounts = subtractCounts(addCounts(drawerCounts, movement.inCounts), movement.outCounts)
  }
  return drawerCounts
}

/**
 * Returns the event's counts, oldest first, each with total, expectedCounts, expectedTotal and
 * difference (total − expectedTotal). The opening count is its own expectation.
 */
export async function selectFloatCounts(connection, eventId) {
  const records = await selectRecords(
    connection,
    'SELECT * FROM floatCounts WHERE eventId = ? ORDER BY sequence',
    [eventId],
  )
  const floatCounts = []
  for (const record of records) {
    const expectedCounts =
      record.kind === 'opening'
        ? record.counts
        : await selectDrawerCounts(connection, eventId, record.sequence)
    const total = sumCounts(record.counts)
    const expectedTotal = sumCounts(expectedCounts)
    const difference = total - expectedTotal
    floatCounts.push({ ...record, total, expectedCounts, expectedTotal, difference })
  }
  return floatCounts
}

export function getDrawerCounts(database, eventId) {
  return database.read((connection) => selectDrawerCounts(connection, eventId))
}

export function listFloatCounts(database, eventId) {
  return database.read((connection) => selectFloatCounts(connection, eventId))
}

/**
 * Records a count. The opening count comes first and moves the event from planning to open.
 * A repeated call with the same input.id records nothing. Returns the id.
 */
export function saveFloatCount(database, eventId, { id = database.createId(), ...input }) {
  return database.write(async (connection) => {
    if (await findRecord(connection, 'floatCounts', id)) return id
    const { kind, counts } = parseOrThrow(floatCountSchema, input)
    const requireEvent = kind === 'opening' ? requireEditableEvent : requireOpenEvent
    const event = await requireEvent(connection, eventId)
    assertEventDenominations(event, counts)
    if (kind === 'opening') {
      if (event.status === 'open') throw new RuleError('The float is already counted in')
      await updateRecord(connection, 'events', eventId, { status: 'open' })
    }
    await insertRecord(connection, 'floatCounts', {
      id,
      eventId,
      sequence: await selectNextSequence(connection, eventId),
      kind,
      counts,
      ...createTimestamps(database.getNow()),
    })
    return id
  })
}
