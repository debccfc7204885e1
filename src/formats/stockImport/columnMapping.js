// Decides which column holds which stock field, and when the user has to be asked.
import { FIELD_KEYS, LOCATION_QUANTITY_KEY, toHeaderKey } from './headerNames'

const FIELDS = Object.keys(FIELD_KEYS)

function listFieldKeys(headers) {
  return headers
    .map(toHeaderKey)
    .map((key) => (key.startsWith(LOCATION_QUANTITY_KEY) ? LOCATION_QUANTITY_KEY : key))
}

function isMapped(columnIndex) {
  return Number.isInteger(columnIndex)
}

/** Returns { field: column index or null } for the six stock fields. */
export function detectColumnMapping(headers) {
  const keys = listFieldKeys(headers)
  const presentKeys = new Set(keys)
  return Object.fromEntries(
    FIELDS.map((field) => {
      const bestKey = FIELD_KEYS[field].find((key) => presentKeys.has(key))
      return [field, bestKey ? keys.indexOf(bestKey) : null]
    }),
  )
}

export function listMappedColumns(columnMapping) {
  return FIELDS.map((field) => columnMapping[field]).filter(isMapped)
}

function getDetectionProblem(headers, columnMapping) {
  if (headers.every((header) => header === '')) {
    return 'These rows have no header. Choose which column is which.'
  }
  if (!isMapped(columnMapping.price) && isMapped(columnMapping.unitCost)) {
    return `Is “${headers[columnMapping.unitCost]}” what buyers pay, or what each one costs you? Choose the price column.`
  }
  const keys = listFieldKeys(headers)
  const repeatedIndex = listMappedColumns(columnMapping).find(
    (index) => keys.lastIndexOf(keys[index]) !== index,
  )
  if (repeatedIndex === undefined) return null
  const otherHeader = headers[keys.lastIndexOf(keys[repeatedIndex])]
  return `There are columns for both “${headers[repeatedIndex]}” and “${otherHeader}”. Choose which to use.`
}

/** Returns the question that the user must answer before rows can be read, or null. */
export function getMappingProblem(headers, columnMapping, { isConfirmed }) {
  const detectionProblem = isConfirmed ? null : getDetectionProblem(headers, columnMapping)
  if (detectionProblem) return detectionProblem
  if (!isMapped(columnMapping.productName)) return 'Choose the column with the product names.'
  if (!isMapped(columnMapping.price)) return 'Choose the column with the prices.'
  const columnIndexes = listMappedColumns(columnMapping)
  return new Set(columnIndexes).size < columnIndexes.length ? 'Choose each column only once.' : null
}

export function listUnmappedWarnings(columnMapping) {
  if (isMapped(columnMapping.openingQty)) return []
  return [{ rowNumber: null, message: 'There is no quantity column, so everything starts at 0.' }]
}
