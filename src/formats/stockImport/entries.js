// Picks out the records that describe a variant, and gives each the product that it belongs to.
import { getCurrency } from '../../constants/currencies'
import { cleanName } from './names'

const TOTALS_LABEL =
  /^(?:(?:grand |sub[ -]?)?totals?(?: stock| items| units| qty| quantity| value)?|sum|summe|gesamt|totale|totaal|合計|小計|合计|합계) ?:?$/i
const DIGIT = /\d/
const TRUE_VALUE = /^(?:y|yes|true|1|x)$/i

function getCell(cells, columnIndex) {
  return cells[columnIndex]?.trim() ?? ''
}

function readVariantLabel(cells, layout) {
  const label = layout.optionColumns
    .map((columnIndex) => cleanName(getCell(cells, columnIndex), layout))
    .filter(Boolean)
    .join(' / ')
  return label.toLowerCase() === layout.loneVariantLabel ? '' : label
}

function getStructureError({ cells, hasQuoteError }, columnCount) {
  if (hasQuoteError) {
    return 'A quotation mark (") is not closed, so this row and any that it runs into cannot be read.'
  }
  if (cells.length > columnCount && cells.slice(columnCount).join('').trim() !== '') {
    return 'This row has more cells than the header. Put quotation marks around values with a comma.'
  }
  return null
}

function readEntry(record, { headers, columnMapping, layout }) {
  const { cells, rowNumber } = record
  return {
    rowNumber,
    cells,
    productName: cleanName(getCell(cells, columnMapping.productName), layout),
    variantLabel: readVariantLabel(cells, layout),
    category: cleanName(getCell(cells, columnMapping.category), layout),
    priceText: getCell(cells, columnMapping.price),
    unitCostText: getCell(cells, columnMapping.unitCost),
    quantityText: getCell(cells, columnMapping.openingQty),
    handle: getCell(cells, layout.handleColumn),
    currency: getCurrency(getCell(cells, layout.currencyColumn).toUpperCase())?.code,
    isArchived:
      TRUE_VALUE.test(getCell(cells, layout.archivedColumn)) ||
      getCell(cells, layout.statusColumn).toLowerCase() === 'archived',
    error: getStructureError(record, headers.length),
  }
}

function hasVariantValues({ variantLabel, priceText, unitCostText, quantityText }) {
  return Boolean(variantLabel || priceText || unitCostText || quantityText)
}

// A product can be named "Total": it then has a price, and a variant or other text beside it.
function isTotalsRow({ cells, productName, variantLabel, priceText }) {
  const hasTotalsName = TOTALS_LABEL.test(productName)
  if (productName !== '' && !hasTotalsName) return false
  if (hasTotalsName && (priceText === '' || variantLabel !== '')) return priceText === ''
  const textCells = cells.map((cell) => cell.trim()).filter((cell) => cell && !DIGIT.test(cell))
  return textCells.length === 1 && TOTALS_LABEL.test(textCells[0])
}

function isRepeatedHeader({ productName, priceText }, { headers, columnMapping }) {
  return (
    priceText !== '' &&
    priceText === headers[columnMapping.price] &&
    productName === headers[columnMapping.productName]
  )
}

// A blank product cell continues the product with the same handle, or else the product above.
function fillProducts(entries) {
  const parentsByHandle = new Map(
    entries
      .filter((entry) => entry.handle && entry.productName)
      .map((entry) => [entry.handle, entry]),
  )
  let parentAbove
  for (const entry of entries) {
    if (entry.productName !== '') {
      parentAbove = entry
      continue
    }
    const parent = entry.handle ? parentsByHandle.get(entry.handle) : parentAbove
    if (!parent || entry.variantLabel === '') continue
    entry.productName = parent.productName
    entry.category ||= parent.category
    entry.isArchived ||= parent.isArchived
    parent.isHeading = !hasVariantValues(parent) && !parent.error
  }
}

/**
 * Returns { entries, totalsRowNumbers, archivedCount }. An entry holds the text of one variant.
 * Totals, archived products, repeated headers, headings and image-only rows give no entry.
 */
export function readEntries({ headers, records }, columnMapping, layout) {
  const context = { headers, columnMapping, layout }
  const candidates = []
  const totalsRowNumbers = []
  for (const record of records) {
    const entry = readEntry(record, context)
    if (entry.error) candidates.push(entry)
    else if (isTotalsRow(entry)) totalsRowNumbers.push(entry.rowNumber)
    else if (isRepeatedHeader(entry, context)) continue
    else if (entry.productName || hasVariantValues(entry)) candidates.push(entry)
  }
  fillProducts(candidates)

  const variants = candidates.filter((entry) => !entry.isHeading)
  const entries = variants.filter((entry) => entry.error || !entry.isArchived)
  return { entries, totalsRowNumbers, archivedCount: variants.length - entries.length }
}
