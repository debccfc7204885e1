// How the stock fields and a file's columns are named to the vendor.
const LETTER_COUNT = 26
const MAX_SAMPLE_LENGTH = 70

export const NO_COLUMN_LABEL = 'No column'

export const STOCK_FIELDS = [
  { field: 'productName', label: 'Product', isRequired: true },
  { field: 'variantLabel', label: 'Variant' },
  { field: 'price', label: 'Price', isRequired: true },
  { field: 'openingQty', label: 'Quantity' },
  { field: 'unitCost', label: 'Unit cost' },
  { field: 'category', label: 'Category' },
]

/** Returns the letters that a spreadsheet gives the column: A, B … Z, AA. */
export function getColumnLetters(index) {
  const prefix = index < LETTER_COUNT ? '' : getColumnLetters(Math.floor(index / LETTER_COUNT) - 1)
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT))
}

export function getColumnName({ header, index }) {
  return header || `Column ${getColumnLetters(index)}`
}

export function describeSampleValues({ sampleValues }) {
  const text = [...new Set(sampleValues)].join(' · ')
  const characters = [...text.replace(/\s+/g, ' ')]
  const ellipsis = characters.length > MAX_SAMPLE_LENGTH ? '…' : ''
  return characters.slice(0, MAX_SAMPLE_LENGTH).join('') + ellipsis
}

export function findColumn(columns, columnIndex) {
  return columns.find((column) => column.index === columnIndex)
}

/** Returns columnMapping with columnIndex (or null) given to field and taken from any other field. */
export function assignColumn(columnMapping, field, columnIndex) {
  const entries = Object.entries(columnMapping).map(([otherField, otherIndex]) => [
    otherField,
    otherIndex === columnIndex ? null : otherIndex,
  ])
  return { ...Object.fromEntries(entries), [field]: columnIndex }
}
