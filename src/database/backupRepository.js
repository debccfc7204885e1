// Reads the records of a backup. Lists are in rowid order, which several screens sort by.
import { groupBy } from '../domain/collections'
import { toLocalDate } from '../domain/dates'
import { formatBackup } from '../formats/backup'
import { COLLECTION_NAMES } from '../formats/backup/schemas'
import { requireRecord, selectRecords } from './records'

const EVENT_PRODUCT_IDS_SQL = 'SELECT id FROM products WHERE eventId = ?'

/** The condition that selects an event's rows, for the tables that have no eventId column. */
export const INDIRECT_EVENT_CONDITIONS = {
  variants: `productId IN (${EVENT_PRODUCT_IDS_SQL})`,
  writeOffs: `variantId IN (SELECT id FROM variants WHERE productId IN (${EVENT_PRODUCT_IDS_SQL}))`,
}

async function selectCollection(connection, table, eventId) {
  const condition = INDIRECT_EVENT_CONDITIONS[table] ?? 'eventId = ?'
  const records = await selectRecords(
    connection,
    `SELECT * FROM ${table} WHERE ${condition} ORDER BY rowid`,
    [eventId],
  )
  return records.map(({ eventId: _eventId, ...record }) => record)
}

async function selectEventData(connection, event) {
  const eventData = { event }
  for (const table of COLLECTION_NAMES) {
    eventData[table] = await selectCollection(connection, table, event.id)
  }
  const lines = await selectRecords(
    connection,
    `SELECT saleLines.* FROM sales JOIN saleLines ON saleId = sales.id
     WHERE eventId = ? ORDER BY sequence, lineIndex`,
    [event.id],
  )
  const linesBySaleId = groupBy(lines, (line) => line.saleId)
  for (const sale of eventData.sales) {
    sale.lines = linesBySaleId.get(sale.id).map(({ saleId, lineIndex, ...line }) => line)
  }
  return eventData
}

/** Returns the ids of the photos that the products and variants of events use. */
export function listUsedPhotoIds(events) {
  const records = events.flatMap(({ products, variants }) => [...products, ...variants])
  return [...new Set(records.map((record) => record.photoId).filter(Boolean))]
}

async function selectBackupRecords(connection, eventId) {
  const eventRecords = eventId
    ? [await requireRecord(connection, 'events', eventId)]
    : await selectRecords(connection, 'SELECT * FROM events ORDER BY rowid')
  const events = []
  for (const event of eventRecords) events.push(await selectEventData(connection, event))
  const photos = await selectRecords(
    connection,
    'SELECT * FROM photos WHERE id IN (SELECT value FROM json_each(?)) ORDER BY rowid',
    [JSON.stringify(listUsedPhotoIds(events))],
  )
  return { photos, events }
}

/**
 * Returns { fileName, text } of the backup of one event, or of every event when eventId is
 * omitted. Throws a RuleError when the file could not be restored.
 */
export async function createBackupFile(database, { eventId, settings = null, onProgress } = {}) {
  const now = database.getNow()
  // One read task holds the queue, so no write falls between two tables.
  const records = await database.read((connection) => selectBackupRecords(connection, eventId))
  const text = await formatBackup(
    { createdAt: now.toISOString(), settings, ...records },
    onProgress,
  )
  const title = eventId ? records.events[0].event.name : 'Alley Desk'
  return { fileName: `${title} backup ${toLocalDate(now)}.json`, text }
}
