// Writes a table as short blocks, each with its own header. WebKit does not repeat a header on a
// new page and may cut a row, but it does keep a block on one page.
import { markup } from './markup'
import { calculateTableLayout } from './tableLayout'

// Two blocks and a heading fit on a Letter page, the shorter paper.
const MAX_BLOCK_LINE_COUNT = 19

function splitIntoBlocks(rows, countLines) {
  const blocks = [[]]
  let blockLineCount = 0
  for (const cells of rows) {
    const lineCount = countLines(cells)
    if (blockLineCount > 0 && blockLineCount + lineCount > MAX_BLOCK_LINE_COUNT) {
      blocks.push([])
      blockLineCount = 0
    }
    blocks.at(-1).push(cells)
    blockLineCount += lineCount
  }
  return blocks
}

function renderRow(columns, cells) {
  return markup`<tr>${cells.map((text, index) => markup`<td class="${columns[index].type}">${text}</td>`)}</tr>\n`
}

function renderHeader(columns, widthPercents) {
  const cells = columns.map(
    ({ title, type }, index) =>
      markup`<th scope="col" class="${type}" style="width: ${widthPercents[index]}%">${title}</th>`,
  )
  return markup`<thead><tr>${cells}</tr></thead>`
}

/**
 * Renders nothing when records is empty. columns is [{ title, type, getText(record), total }], where
 * type is 'text' (wraps; exactly one column), 'label' or 'number' and total is the text of the last row. A column that
 * is false is left out.
 */
export function renderTable({ title, note = null, columns: optionalColumns, records }) {
  if (records.length === 0) return null
  const columns = optionalColumns.filter(Boolean)
  const rows = records.map((record) => columns.map((column) => column.getText(record)))
  const totalCells = columns.map((column) => column.total ?? '')
  const { fontSize, widthPercents, countLines } = calculateTableLayout(columns, [
    ...rows,
    totalCells,
  ])
  const blocks = splitIntoBlocks(rows, countLines)

  return markup`<section>${blocks.map((blockRows, index) => {
    const isLast = index === blocks.length - 1
    return markup`<div class="block">
${index === 0 && markup`<h2>${title}</h2>`}
<table aria-label="${title}" style="font-size: ${fontSize}pt">${renderHeader(columns, widthPercents)}
<tbody>${blockRows.map((cells) => renderRow(columns, cells))}</tbody>
${isLast && markup`<tfoot>${renderRow(columns, totalCells)}</tfoot>`}</table>
${isLast && note && markup`<p class="note">${note}</p>`}</div>\n`
  })}</section>\n`
}
