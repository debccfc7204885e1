import * as fc from 'fast-check'
import { MAX_NAME_LENGTH, MAX_PRICE, MAX_QTY } from '../constants/limits'
import { createMoneyFormat } from '../domain/moneyFormat'
import { formatCsv } from './csv'
import { parseStockFile } from './stockImport'

function formatSingleCell(type, value) {
  const csv = formatCsv({ columns: [{ header: 'A', type, getValue: (row) => row }], rows: [value] })
  return csv.slice('\uFEFFA\r\n'.length, -'\r\n'.length)
}

test('a file has a byte order mark and CRLF line endings', () => {
  const columns = [
    { header: 'Name', type: 'text', getValue: (row) => row.name },
    { header: 'Qty', type: 'number', getValue: (row) => row.qty },
  ]
  const rows = [{ name: 'Füchse', qty: 0 }, { name: null }]

  expect(formatCsv({ columns, rows })).toBe('\uFEFFName,Qty\r\nFüchse,0\r\n,\r\n')
})

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['+1', "'+1"],
  ['-5.00', "'-5.00"],
  ['@artist', "'@artist"],
  ['\t=1', `"'\t=1"`],
  ["'=1", "''=1"],
  ["'tis", "'tis"],
  ['a;=1', '"a;=1"'],
  ['5" pin, red', '"5"" pin, red"'],
])('the text %j is written as %j', (text, expected) => {
  expect(formatSingleCell('text', text)).toBe(expected)
})

test('a negative amount stays a number', () => {
  expect(formatSingleCell('number', '-5.00')).toBe('-5.00')
})

test('a number column rejects text, which would not be escaped', () => {
  expect(() => formatSingleCell('number', '=1')).toThrow('Column "A" has type "number"')
})

describe('exported stock', () => {
  const SPECIAL_NAMES = [
    '=SUM(A1)',
    "'=1",
    "'tis",
    "''",
    '-',
    'Total',
    'total',
    'Regular',
    'Default Title',
    'A &amp; B',
    'a  b',
    '"a"',
    'a;b',
    'a\tb',
    'a\nb',
    'Product',
    'Price',
    '12',
    'é',
    '同人 🎨',
  ]
  const name = fc
    .oneof(
      fc.constantFrom(...SPECIAL_NAMES),
      fc.string({ maxLength: MAX_NAME_LENGTH, size: 'max' }),
      fc.string({ unit: 'grapheme' }),
    )
    .map((text) => text.trim())
    .filter((text) => text.length > 0 && text.length <= MAX_NAME_LENGTH)
  const stockRows = fc.uniqueArray(
    fc.record({
      productName: name,
      variantLabel: name,
      category: fc.option(name),
      price: fc.nat(MAX_PRICE),
      unitCost: fc.nat(MAX_PRICE),
      openingQty: fc.nat(MAX_QTY),
    }),
    { minLength: 1, selector: (row) => `${row.productName}\0${row.variantLabel}` },
  )

  function listStockColumns(event) {
    const { formatInput } = createMoneyFormat(event)
    return [
      ['Product', 'text', (row) => row.productName],
      ['Variant', 'text', (row) => row.variantLabel],
      ['Category', 'text', (row) => row.category],
      ['Price', 'number', (row) => formatInput(row.price)],
      ['Unit cost', 'number', (row) => formatInput(row.unitCost)],
      ['Opening quantity', 'number', (row) => row.openingQty],
      ['Restocked', 'number', () => 2],
      ['Sold', 'number', () => 9],
      ['Written off', 'number', () => 1],
      ['Remaining', 'number', (row) => row.openingQty - 8],
      ['Currency', 'text', () => event.currency],
      ['Event', 'text', (row) => (row.price % 2 === 0 ? 'Spring Fair' : '=Winter; "Fair"')],
    ].map(([header, type, getValue]) => ({ header, type, getValue }))
  }

  test.each([
    { currency: 'JPY', currencyExponent: 0 },
    { currency: 'USD', currencyExponent: 2 },
    { currency: 'KWD', currencyExponent: 3 },
  ])('imports again unchanged in $currency', (event) => {
    const property = fc.property(stockRows, (rows) => {
      const bytes = Buffer.from(formatCsv({ columns: listStockColumns(event), rows }))

      expect(parseStockFile(bytes, event)).toMatchObject({ rows, errors: [], warnings: [] })
    })
    fc.assert(property, { seed: 1, numRuns: 200 })
  })
})
