// Writes CSV that Excel opens correctly, and in which text is never run as a formula.
import Papa from 'papaparse'
import { createChunkRunner } from './chunks'

const BYTE_ORDER_MARK = '\uFEFF'
const LINE_ENDING = '\r\n'
// Apostrophes before a formula sign are escaped too, so that unescapeFormula is an exact inverse.
const FORMULA = /^['\s]*[=+\-@＝＋－＠]/
const PLAIN_NUMBER = /^-?\d+(\.\d+)?$/
// Spreadsheets in some regions also split unquoted text at these.
const OTHER_DELIMITERS = /[;\t]/

function escapeFormula(text) {
  return FORMULA.test(text) ? `'${text}` : text
}

/** Removes the apostrophe that formatCsv puts before text that looks like a formula. */
export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text
}

function formatCell({ header, type, getValue }, row) {
  const text = String(getValue(row) ?? '')
  if (type !== 'number') return escapeFormula(text)
  if (text !== '' && !PLAIN_NUMBER.test(text)) {
    throw new TypeError(`Column "${header}" has type "number", but getValue returned "${text}"`)
  }
  return text
}

function formatLines(table) {
  const quotes = (text) => OTHER_DELIMITERS.test(text)
  return Papa.unparse(table, { newline: LINE_ENDING, quotes }) + LINE_ENDING
}

/**
 * Resolves to the text of a CSV file. In a 'number' column, getValue returns a number or plain
 * decimal text such as '-5.00' (formatInput of a money format). Null and undefined give an empty cell.
 */
export async function formatCsv({ columns, rows, onProgress }) {
  const parts = [BYTE_ORDER_MARK, formatLines([columns.map(({ header }) => escapeFormula(header))])]
  const runChunks = createChunkRunner(rows.length, onProgress)
  await runChunks(rows, (chunk) => {
    parts.push(formatLines(chunk.map((row) => columns.map((column) => formatCell(column, row)))))
  })
  return parts.join('')
}
