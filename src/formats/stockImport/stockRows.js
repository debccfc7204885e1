// Turns the records of a table into valid stock rows, with an error or warning for the others.
import { MAX_NAME_LENGTH } from '../../constants/limits'
import { getVariantKey } from '../../domain/stock'
import { formatCount } from '../../domain/text'
import { readEntries } from './entries'
import { detectLayout } from './layouts'
import { createNameShortener, isNameTooLong } from './names'
import { readNumbers } from './numbers'

const REPLACEMENT_CHARACTER = '\uFFFD'

// A yearly export can mix currencies. The event's own is read if it is there, or else the first.
function selectFileCurrency(entries, eventCurrency) {
  const currencies = entries.map((entry) => entry.currency).filter(Boolean)
  return currencies.includes(eventCurrency) ? eventCurrency : currencies[0]
}

function getEntryError(entry, fileCurrency) {
  if (entry.error) return entry.error
  if (entry.productName === '') return 'There is no product name.'
  if ((entry.productName + entry.variantLabel + entry.category).includes(REPLACEMENT_CHARACTER)) {
    return 'Some letters could not be read. Retype them and save the file as CSV (UTF-8).'
  }
  if (entry.currency && entry.currency !== fileCurrency) {
    return `This row is in ${entry.currency}, and the others are in ${fileCurrency}.`
  }
  return null
}

function createRow(entry, { price, unitCost, openingQty }, shortenName) {
  return {
    productName: shortenName(entry.productName),
    variantLabel: shortenName(entry.variantLabel || entry.productName),
    category: shortenName(entry.category) || null,
    price,
    unitCost,
    openingQty,
  }
}

function listRowWarnings(entry, numbers) {
  const { productName, variantLabel, category } = entry
  const isShortened = [productName, variantLabel, category].some(isNameTooLong)
  return [
    isShortened && `A name is shortened to fit ${MAX_NAME_LENGTH} characters.`,
    numbers.warning,
  ].filter(Boolean)
}

function hasSameNumbers(row, otherRow) {
  return (
    row.price === otherRow.price &&
    row.unitCost === otherRow.unitCost &&
    row.openingQty === otherRow.openingQty
  )
}

function listFileWarnings({ archivedCount, fileCurrency, currency }) {
  const isOtherCurrency = currency && fileCurrency && currency !== fileCurrency
  return [
    isOtherCurrency &&
      `The file is in ${fileCurrency} and this event is in ${currency}. Prices are not converted.`,
    archivedCount > 0 && `Skipped ${formatCount(archivedCount, 'archived row')}.`,
  ]
    .filter(Boolean)
    .map((message) => ({ rowNumber: null, message }))
}

/** Returns { rows, errors, warnings }. Of rows with the same product and variant, the first is kept. */
export function readStockRows(table, columnMapping, { currencyExponent, currency }) {
  const layout = detectLayout(table.headers, columnMapping)
  const { entries, totalsRowNumbers, archivedCount } = readEntries(table, columnMapping, layout)
  const fileCurrency = selectFileCurrency(entries, currency)
  const shortenName = createNameShortener()
  const acceptedByKey = new Map()
  const errors = []
  const warnings = [
    ...listFileWarnings({ archivedCount, fileCurrency, currency }),
    ...totalsRowNumbers.map((rowNumber) => ({ rowNumber, message: 'Skipped as a totals row.' })),
  ]

  for (const entry of entries) {
    const { rowNumber } = entry
    const numbers = readNumbers(entry, layout, currencyExponent)
    const error = getEntryError(entry, fileCurrency) ?? numbers.error
    if (error) {
      errors.push({ rowNumber, message: error })
      continue
    }

    const row = createRow(entry, numbers, shortenName)
    const key = getVariantKey(row.productName, row.variantLabel)
    const earlier = acceptedByKey.get(key)
    if (!earlier) {
      acceptedByKey.set(key, { row, rowNumber })
      for (const message of listRowWarnings(entry, numbers)) warnings.push({ rowNumber, message })
    } else if (hasSameNumbers(row, earlier.row)) {
      warnings.push({ rowNumber, message: `Skipped because it repeats row ${earlier.rowNumber}.` })
    } else {
      errors.push({
        rowNumber,
        message: `Row ${earlier.rowNumber} has the same product and variant with other numbers, and is used instead.`,
      })
    }
  }

  warnings.sort((a, b) => (a.rowNumber ?? 0) - (b.rowNumber ?? 0))
  return { rows: Array.from(acceptedByKey.values(), ({ row }) => row), errors, warnings }
}
