// Reads stock from a CSV or TSV file, or from rows pasted out of a spreadsheet.
import { MAX_STOCK_FILE_BYTES, MAX_STOCK_FILE_ROWS } from '../constants/limits'
import { formatInteger } from '../domain/text'
import {
  detectColumnMapping,
  getMappingProblem,
  listUnmappedWarnings,
} from './stockImport/columnMapping'
import { decodeText, isPlainText } from './stockImport/decoding'
import { readStockRows } from './stockImport/stockRows'
import { describeColumns, exceedsRowLimit, readTable } from './stockImport/table'

const MAX_MEGABYTES = MAX_STOCK_FILE_BYTES / (1024 * 1024)
const PROBE_BYTE_COUNTS = [256 * 1024, 1024 * 1024]
const MESSAGES = {
  tooLarge: `This is larger than ${MAX_MEGABYTES} MB. Split it into smaller files.`,
  tooManyRows: `This has more than ${formatInteger(MAX_STOCK_FILE_ROWS)} rows. Split it into smaller files.`,
  notText:
    'This file cannot be read as rows of text. Open it in your spreadsheet app and save it as CSV (UTF-8).',
  empty: 'There are no stock rows to import.',
  legacyEncoding:
    'Check accents and symbols in the names. If any look wrong, save the file as CSV (UTF-8).',
}

function createResult(fields) {
  return {
    rows: [],
    errors: [],
    warnings: [],
    columns: [],
    columnMapping: null,
    needsColumnMapping: false,
    ...fields,
  }
}

function createRefusal(message, fields) {
  return createResult({ errors: [{ rowNumber: null, message }], ...fields })
}

/**
 * Parses delimited text into stock rows.
 *
 * options.currencyExponent: decimals of the event's currency.
 * options.currency: optional ISO code of the event, compared with the file's currency column.
 * options.columnMapping: optional { field: column index or null }, used in place of detection.
 *
 * Returns { rows, errors, warnings, columns, columnMapping, needsColumnMapping }. Errors and
 * warnings are { rowNumber, message }, with rowNumber null for the whole file; a row with an error
 * is not in rows. When needsColumnMapping is true, rows is empty, errors[0] holds the question
 * and columnMapping is a suggestion: call again with the mapping that the user confirms.
 */
export function parseStockText(text, { currencyExponent, currency, columnMapping }) {
  if (text.length > MAX_STOCK_FILE_BYTES) return createRefusal(MESSAGES.tooLarge)

  const table = readTable(text)
  if (table.records.length > MAX_STOCK_FILE_ROWS) return createRefusal(MESSAGES.tooManyRows)
  if (table.records.length === 0) return createRefusal(MESSAGES.empty)

  const mapping = columnMapping ?? detectColumnMapping(table.headers)
  const preview = { columns: describeColumns(table), columnMapping: mapping }
  const problem = getMappingProblem(table.headers, mapping, { isConfirmed: Boolean(columnMapping) })
  if (problem) return createRefusal(problem, { ...preview, needsColumnMapping: true })

  const { rows, errors, warnings } = readStockRows(table, mapping, { currencyExponent, currency })
  if (rows.length + errors.length === 0)
    return createRefusal(MESSAGES.empty, { ...preview, warnings })
  return createResult({
    ...preview,
    rows,
    errors,
    warnings: [...listUnmappedWarnings(mapping), ...warnings],
  })
}

/** Returns the message that refuses a file of byteCount bytes, or null. */
export function getStockSizeRefusal(byteCount) {
  return byteCount > MAX_STOCK_FILE_BYTES ? MESSAGES.tooLarge : null
}

// Decoding costs far more than counting, so a long file is refused from its start when possible.
function startExceedsRowLimit(bytes) {
  return PROBE_BYTE_COUNTS.filter((byteCount) => 2 * byteCount <= bytes.length).some(
    (byteCount) => {
      const text = decodeText(bytes.subarray(0, byteCount))?.text ?? ''
      return isPlainText(text) && exceedsRowLimit(text)
    },
  )
}

/** Parses the bytes (a Uint8Array) of a file. Options and result are those of parseStockText. */
export function parseStockFile(bytes, options) {
  if (bytes.length > MAX_STOCK_FILE_BYTES) return createRefusal(MESSAGES.tooLarge)
  if (startExceedsRowLimit(bytes)) return createRefusal(MESSAGES.tooManyRows)

  const decoded = decodeText(bytes)
  if (!decoded || !isPlainText(decoded.text)) return createRefusal(MESSAGES.notText)

  const result = parseStockText(decoded.text, options)
  if (!decoded.isEncodingUncertain || result.rows.length === 0) return result
  return {
    ...result,
    warnings: [{ rowNumber: null, message: MESSAGES.legacyEncoding }, ...result.warnings],
  }
}
