// Splits text into a header and numbered records, whatever the delimiter and the rows above it.
import Papa from 'papaparse'
import { MAX_STOCK_FILE_ROWS } from '../../constants/limits'
import { parseMoney } from '../../domain/money'
import { detectColumnMapping, listMappedColumns } from './columnMapping'

// In order of preference: a comma is the likeliest of these to be part of a value.
const DELIMITERS = ['\t', ';', '|', ',']
const HEADER_SEARCH_ROWS = 20
const HEADER_SEARCH_LENGTH = 32_768
const MAX_COLUMNS = 500
const MIN_HEADER_FIELDS = 2
const SAMPLE_SEARCH_ROWS = 50
const SAMPLE_VALUE_COUNT = 3

function isFilled(cell) {
  return cell.trim() !== ''
}

// Returns the non-empty rows, numbered as a spreadsheet numbers them.
function parseRecords(text, { delimiter, quoteChar, maxRecords }) {
  const records = []
  let rowNumber = 0
  Papa.parse(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1
      if (cells.some(isFilled)) records.push({ rowNumber, cells, hasQuoteError: errors.length > 0 })
      if (records.length === maxRecords) parser.abort()
    },
  })
  return records
}

function findNamedHeader(records) {
  const fieldCounts = records.map(
    ({ cells }) => listMappedColumns(detectColumnMapping(cells.slice(0, MAX_COLUMNS))).length,
  )
  const fieldCount = Math.max(0, ...fieldCounts)
  if (fieldCount < MIN_HEADER_FIELDS) return { headerIndex: -1, fieldCount: 0 }
  return { headerIndex: fieldCounts.indexOf(fieldCount), fieldCount }
}

// A header in unknown words is the first row of several cells, if none of them is a number.
function findUnnamedHeaderIndex(records) {
  const index = records.findIndex(({ cells }) => cells.filter(isFilled).length > 1)
  const hasNumber = records[index]?.cells.some((cell) => 'amount' in parseMoney(cell, 3))
  return hasNumber ? -1 : index
}

// Papa's own guess counts cells, which a title row or decimal commas mislead. The delimiter that
// reveals the most header words is used, and without any, the first that splits most rows.
function findDelimiterAndHeader(text) {
  const start = text.slice(0, HEADER_SEARCH_LENGTH)
  const candidates = DELIMITERS.map((delimiter) => {
    const records = parseRecords(start, { delimiter, maxRecords: HEADER_SEARCH_ROWS })
    return { delimiter, records, ...findNamedHeader(records) }
  })
  const [best] = [...candidates].sort((a, b) => b.fieldCount - a.fieldCount)
  if (best.fieldCount > 0) return best

  const splitsMostRows = ({ records }) =>
    records.filter(({ cells }) => cells.length > 1).length > records.length / 2
  const { delimiter, records } = candidates.find(splitsMostRows) ?? candidates.at(-1)
  return { delimiter, headerIndex: findUnnamedHeaderIndex(records) }
}

function parseQuotedRecords(rawText) {
  const text = rawText.replace(/\r\n?/g, '\n')
  const { delimiter, headerIndex } = findDelimiterAndHeader(text)
  const options = { delimiter, maxRecords: headerIndex + 1 + MAX_STOCK_FILE_ROWS + 1 }
  return { text, headerIndex, options, quotedRecords: parseRecords(text, options) }
}

/** Returns whether the text, which may be cut off anywhere, exceeds MAX_STOCK_FILE_ROWS. */
export function exceedsRowLimit(textStart) {
  const { quotedRecords, options } = parseQuotedRecords(textStart)
  return quotedRecords.length === options.maxRecords
}

/**
 * Returns { headers, records: [{ rowNumber, cells, hasQuoteError }] }. Without a header row, the
 * headers are empty strings. Reading stops soon after MAX_STOCK_FILE_ROWS is exceeded.
 */
export function readTable(rawText) {
  const { text, headerIndex, options, quotedRecords } = parseQuotedRecords(rawText)
  // Some spreadsheets copy a cell such as "Moth" print to the clipboard without escaping it.
  const hasBareQuotes =
    options.delimiter === '\t' && quotedRecords.some((record) => record.hasQuoteError)
  const allRecords = hasBareQuotes
    ? parseRecords(text, { ...options, quoteChar: '\0' })
    : quotedRecords

  const records = allRecords.slice(headerIndex + 1)
  const headerCells =
    allRecords[headerIndex]?.cells ??
    Array(Math.max(0, ...records.map(({ cells }) => cells.length))).fill('')
  return { headers: headerCells.slice(0, MAX_COLUMNS).map((cell) => cell.trim()), records }
}

/** Returns [{ index, header, sampleValues }] for the columns that have a header or a value. */
export function describeColumns({ headers, records }) {
  const firstRecords = records.slice(0, SAMPLE_SEARCH_ROWS)
  return headers
    .map((header, index) => {
      const values = firstRecords.map(({ cells }) => cells[index]?.trim() ?? '').filter(isFilled)
      return { index, header, sampleValues: values.slice(0, SAMPLE_VALUE_COUNT) }
    })
    .filter(({ header, sampleValues }) => header !== '' || sampleValues.length > 0)
}
