// The drawer, derived from the latest count and the sales and cash movements after it.
import { sumCounts } from '../domain/denominationCounts'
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

// One statement, because every sale reads the drawer twice and each statement is several native
// calls. Sales repeat a small set of tender and change combinations, so grouping parses few maps.
// A refunded sale still counts: its cash leaves through the refund's own cash movement.
const DRAWER_COUNTS_SQL = `
  WITH latestCount AS (
    SELECT sequence AS countSequence, counts FROM floatCounts
    WHERE eventId = ?1 AND sequence < ?2 ORDER BY sequence DESC LIMIT 1
  ),
  flows (inCounts, outCounts, repeatCount) AS (
    SELECT counts, '{}', 1 FROM latestCount
    UNION ALL
    SELECT tenderedCounts, changeCounts, COUNT(*) FROM sales INDEXED BY salesByPieces
    WHERE eventId = ?1 AND sequence > (SELECT countSequence FROM latestCount) AND sequence < ?2
      AND voidKind IS NOT 'mistake'
    GROUP BY tenderedCounts, changeCounts
    UNION ALL
    SELECT inCounts, outCounts, 1 FROM cashMovements
    WHERE eventId = ?1 AND sequence > (SELECT countSequence FROM latestCount) AND sequence < ?2
      AND NOT isVoided
  )
  SELECT denomination, SUM(countDelta) AS pieceCount
  FROM (
    SELECT key AS denomination, value * repeatCount AS countDelta FROM flows, json_each(inCounts)
    UNION ALL
    SELECT key, -value * repeatCount FROM flows, json_each(outCounts)
  )
  GROUP BY denomination HAVING pieceCount <> 0`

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
  const rows = await selectRecords(connection, DRAWER_COUNTS_SQL, [eventId, beforeSequence])
  return Object.fromEntries(rows.map((row) => [row.denomination, row.pieceCount]))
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
