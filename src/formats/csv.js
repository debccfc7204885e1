// Writes CSV that Excel opens correctly, and in which text is never run as a formula.
import Papa from 'papaparse'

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

/**
 * Returns the text of a CSV file. In a 'number' column, getValue returns a number or plain decimal
 * text such as '-5.00' (formatInput of a money format). Null and undefined give an empty cell.
 */
export function formatCsv({ columns, rows }) {
  const table = [
    columns.map(({ header }) => escapeFormula(header)),
    ...rows.map((row) => columns.map((column) => formatCell(column, row))),
  ]
  const body = Papa.unparse(table, {
    newline: LINE_ENDING,
    quotes: (text) => OTHER_DELIMITERS.test(text),
  })
  return BYTE_ORDER_MARK + body + LINE_ENDING
}
