// Converts between records and rows. Table and column names always come from code, never from input.
import { toLocalDate, toLocalTime } from '../domain/dates'
import { RuleError } from '../domain/RuleError'

/** Every table, parents before children. */
export const TABLE_NAMES = [
  'photos',
  'events',
  'deals',
  'products',
  'variants',
  'writeOffs',
  'floatCounts',
  'sales',
  'saleLines',
  'cashMovements',
  'expenses',
  'queueItems',
]

const JSON_COLUMNS = new Set([
  'denominations',
  'paymentLabels',
  'tiers',
  'counts',
  'tenderedCounts',
  'changeCounts',
  'inCounts',
  'outCounts',
  'lines',
])
const BOOLEAN_COLUMN_PATTERN = /^(is|has)[A-Z]/
const PARENT_COLUMNS = ['eventId', 'productId']

// Keeps a multi-row INSERT far below SQLite's limit of 32,766 parameters.
const INSERT_BATCH_SIZE = 200

function encodeValue(column, value) {
  if (value === undefined) throw new TypeError(`Column ${column} is undefined`)
  if (JSON_COLUMNS.has(column)) return JSON.stringify(value)
  return typeof value === 'boolean' ? Number(value) : value
}

/** Returns the rows of a query, with JSON columns parsed and is… and has… columns as booleans. */
export async function selectRecords(connection, sql, parameters = []) {
  const rows = await connection.getAllAsync(sql, parameters)
  const columns = Object.keys(rows[0] ?? {})
  const jsonColumns = columns.filter((column) => JSON_COLUMNS.has(column))
  const booleanColumns = columns.filter((column) => BOOLEAN_COLUMN_PATTERN.test(column))
  for (const row of rows) {
    for (const column of jsonColumns) row[column] = JSON.parse(row[column])
    for (const column of booleanColumns) row[column] = row[column] === 1
  }
  return rows
}

/** Returns the first row of a query, or null. */
export async function selectRecord(connection, sql, parameters) {
  const [record = null] = await selectRecords(connection, sql, parameters)
  return record
}

/** Returns the record with this id, or null. */
export function findRecord(connection, table, id) {
  return selectRecord(connection, `SELECT * FROM ${table} WHERE id = ?`, [id])
}

/** Returns the record with this id, or throws a RuleError. */
export async function requireRecord(connection, table, id) {
  return assertFound(await findRecord(connection, table, id))
}

export function assertFound(record) {
  if (!record) throw new RuleError('That is no longer here. It may have been deleted.')
  return record
}

/** Inserts records that all have the keys of the first one. */
export async function insertRecords(connection, table, records) {
  const columns = Object.keys(records[0] ?? {})
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`
  for (let start = 0; start < records.length; start += INSERT_BATCH_SIZE) {
    const batch = records.slice(start, start + INSERT_BATCH_SIZE)
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
      batch.flatMap((record) => columns.map((column) => encodeValue(column, record[column]))),
    )
  }
}

export function insertRecord(connection, table, record) {
  return insertRecords(connection, table, [record])
}

export async function updateRecord(connection, table, id, fields) {
  const columns = Object.keys(fields)
  await connection.runAsync(
    `UPDATE ${table} SET ${columns.map((column) => `${column} = ?`).join(', ')} WHERE id = ?`,
    [...columns.map((column) => encodeValue(column, fields[column])), id],
  )
}

/**
 * Updates `fields` of the record with this id, or inserts it with `fields` and `initialFields`.
 * Throws when the stored record has another parent, whose event the caller has not checked.
 */
export async function saveRecord(connection, table, id, fields, initialFields) {
  const record = await findRecord(connection, table, id)
  if (!record) return insertRecord(connection, table, { id, ...initialFields, ...fields })
  const column = PARENT_COLUMNS.find((name) => record[name] !== initialFields[name])
  if (column) {
    throw new Error(
      `${table} row ${id} has ${column} ${record[column]}, expected ${initialFields[column]}`,
    )
  }
  return updateRecord(connection, table, id, fields)
}

export async function deleteRecord(connection, table, id) {
  await connection.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id])
}

/** Returns the sortOrder that puts a new product or queue item last in its event. */
export async function selectNextSortOrder(connection, table, eventId) {
  const { sortOrder } = await selectRecord(
    connection,
    `SELECT COALESCE(MAX(sortOrder) + 1, 0) AS sortOrder FROM ${table} WHERE eventId = ?`,
    [eventId],
  )
  return sortOrder
}

/** The local date and time are stored so that a record keeps its day when the time zone changes. */
export function createTimestamps(now) {
  return { at: now.toISOString(), localDate: toLocalDate(now), localTime: toLocalTime(now) }
}
