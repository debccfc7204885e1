import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import expectedResults from '../../test/fixtures/stock/expected.json'
import { MAX_STOCK_FILE_BYTES, MAX_STOCK_FILE_ROWS } from '../constants/limits'
import { parseStockFile, parseStockText } from './stockImport'

const OPTIONS = { currencyExponent: 2 }

function readFixture(fileName) {
  return new Uint8Array(readFileSync(join(__dirname, '../../test/fixtures/stock', fileName)))
}

function getProductNames(bytes) {
  return parseStockFile(bytes, OPTIONS).rows.map((row) => row.productName)
}

function buildFileError(text) {
  return [{ rowNumber: null, message: expect.stringContaining(text) }]
}

test.each(Object.entries(expectedResults))('%s gives its expected rows', (fileName, expected) => {
  const { rows, errors } = parseStockFile(readFixture(fileName), OPTIONS)

  expect(rows).toEqual(expected.rows)
  expect(errors.map((error) => error.rowNumber)).toEqual(expected.errorRowNumbers)
})

test('names repeat when they differ in case or width, and not when they differ in accents', () => {
  const text = 'Item,Price\nRose,3\nROSE,3\nＲｏｓｅ,3\nRosé,3'

  expect(getProductNames(Buffer.from(text))).toEqual(['Rose', 'Rosé'])
})

describe('encodings', () => {
  const text = 'Item,Price\r\nFüchse 猫,3\r\n'

  test.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${text}`)],
    ['UTF-16LE with a BOM', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['UTF-16BE with a BOM', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['UTF-16LE without a BOM', Buffer.from(text, 'utf16le')],
  ])('%s is decoded', (_, bytes) => {
    expect(getProductNames(bytes)).toEqual(['Füchse 猫'])
  })

  test.each(['utf8', 'latin1'])('one accent after many English rows survives in %s', (encoding) => {
    const lines = Array.from({ length: 300 }, (_, index) => `The thing in the garden ${index},3`)
    const bytes = Buffer.from(['Item,Price', ...lines, 'Crème,3'].join('\n'), encoding)

    expect(getProductNames(bytes).at(-1)).toBe('Crème')
  })

  test.each([
    ['Shift_JIS', '82ab82c282cb', 'きつね'],
    ['windows-1251', 'cde0eaebe5e9eae020eaeef2', 'Наклейка кот'],
    ['EUC-KR', 'b0edbee7c0cc20bdbac6bcc4bf', '고양이 스티커'],
  ])('%s is decoded', (_, nameHex, expected) => {
    const bytes = Buffer.concat([
      Buffer.from('Item,Price\r\n'),
      Buffer.from(nameHex, 'hex'),
      Buffer.from(',3\r\n'),
    ])

    expect(getProductNames(bytes)).toEqual([expected])
  })

  test('a Windows encoding comes with a warning to check the accents', () => {
    const { warnings } = parseStockFile(readFixture('spreadsheet-windows.csv'), OPTIONS)

    expect(warnings[0].message).toContain('Check accents')
  })
})

describe('refusals', () => {
  test.each([
    [
      'an xlsx workbook',
      Buffer.from('504b0304140006000800000021005b436f6e74656e745f54797065735d', 'hex'),
    ],
    [
      'an xls workbook',
      Buffer.from('d0cf11e0a1b11ae1000000000000000000000000000000003e000300feff0900', 'hex'),
    ],
    ['a PDF', Buffer.from('%PDF-1.7\n1 0 obj\n')],
    ['a backup', Buffer.from('{\n  "version": 1\n}')],
  ])('%s gets the advice to save it as CSV', (_, bytes) => {
    expect(parseStockFile(bytes, OPTIONS).errors).toEqual(buildFileError('save it as CSV'))
  })

  test.each(['', '\uFEFF', ' \r\n', ',,\n,,\n', 'Item,Price\n'])(
    '%j has no rows to import',
    (text) => {
      expect(parseStockFile(Buffer.from(text), OPTIONS).errors).toEqual(
        buildFileError('no stock rows'),
      )
    },
  )

  test('a file over the size limit is refused by name', () => {
    const bytes = new Uint8Array(MAX_STOCK_FILE_BYTES + 1)

    expect(parseStockFile(bytes, OPTIONS).errors).toEqual(buildFileError('5 MB'))
  })

  function buildSheet(rowCount) {
    const lines = Array.from({ length: rowCount }, (_, index) => `Print ${index},3\n,\n`)
    return `Spring fair\nItem,Price\n${lines.join('')}`
  }

  test('titles and empty rows do not count towards the row limit', () => {
    expect(parseStockText(buildSheet(MAX_STOCK_FILE_ROWS), OPTIONS).rows).toHaveLength(
      MAX_STOCK_FILE_ROWS,
    )
  })

  test('a file far over the row limit is refused from its start', () => {
    const bytes = Buffer.from(buildSheet(100_000))

    expect(parseStockFile(bytes, OPTIONS).errors).toEqual(buildFileError('5,000 rows'))
  })

  test('line breaks inside cells do not count towards the row limit', () => {
    const description = `"${'A line\n'.repeat(200)}"`
    const lines = Array.from({ length: 500 }, (_, index) => `Print ${index}\t3\t${description}`)
    const bytes = Buffer.from(['Item\tPrice\tNotes', ...lines].join('\n'))

    expect(parseStockFile(bytes, OPTIONS).rows).toHaveLength(500)
  })

  test('one row over the limit refuses the whole file', () => {
    const result = parseStockText(buildSheet(MAX_STOCK_FILE_ROWS + 1), OPTIONS)

    expect(result).toMatchObject({ rows: [], errors: buildFileError('5,000 rows') })
  })
})

describe('columns', () => {
  const FOX = {
    productName: 'Fox',
    variantLabel: 'Fox',
    category: null,
    price: 1250,
    unitCost: 0,
    openingQty: 4,
  }

  test.each([
    ['other words, order and case', 'IN STOCK,Unit_Price (USD),design\n4,12.50,Fox'],
    ['a currency after the header', 'Item,Price in EUR,Qty\nFox,12.50,4'],
    ['semicolons and decimal commas', 'Artikel;Preis;Menge\nFox;12,50 €;4'],
    ['tabs', 'Item\tPrice\tQty\nFox\t$12.50\t4 pcs'],
    ['a title with other delimiters', 'Stock, spring, 2027\n\nItem;Price;Qty\nFox;12,50;4'],
    ['a sep line', 'sep=;\r\nItem;Price;Qty\r\nFox;12,50;4'],
    ['empty columns', ',Item,,Price,Qty,\n,Fox,,12.50,4,'],
    ['mixed line endings', 'Fair\rItem,Price,Qty\r\nFox,12.50,4\n'],
    ['a repeated header', 'Item,Price,Qty\nFox,12.50,4\nItem,Price,Qty'],
    ['totals beside the fields', 'Item,Cost (total),Qty (sold),Price,Qty\nFox,9,1,12.50,4'],
  ])('a sheet with %s is read', (_, text) => {
    expect(parseStockText(text, OPTIONS)).toMatchObject({ rows: [FOX], errors: [] })
  })

  test('the preview gets each header with sample values', () => {
    expect(parseStockText('Item,,Price\nFox,,3\nOwl,,4', OPTIONS).columns).toEqual([
      { index: 0, header: 'Item', sampleValues: ['Fox', 'Owl'] },
      { index: 2, header: 'Price', sampleValues: ['3', '4'] },
    ])
  })

  describe.each([
    ['a lone Cost column', 'Item,Cost,Qty\nFox,12.50,4', '“Cost”'],
    ['no header', 'Fox\t12,50\t4', 'no header'],
    ['unknown header words', 'Tuote;Hinta;Määrä\nFox;12,50;4', 'product names'],
    [
      'two locations',
      'Item,Price,Current Quantity A,Current Quantity B\nFox,12.50,4,9',
      'Quantity B',
    ],
  ])('a sheet with %s', (_, text, expectedQuestion) => {
    test('asks which column is which', () => {
      expect(parseStockText(text, OPTIONS)).toMatchObject({
        rows: [],
        needsColumnMapping: true,
        errors: buildFileError(expectedQuestion),
      })
    })

    test('is read with the answer', () => {
      const columnMapping = { productName: 0, price: 1, openingQty: 2 }

      expect(parseStockText(text, { ...OPTIONS, columnMapping })).toMatchObject({
        rows: [FOX],
        errors: [],
        needsColumnMapping: false,
      })
    })
  })

  test('one column cannot be chosen for two fields', () => {
    const columnMapping = { productName: 0, price: 1, unitCost: 1 }

    expect(parseStockText('Item,Cost\nFox,3', { ...OPTIONS, columnMapping }).errors).toEqual(
      buildFileError('only once'),
    )
  })

  test('a missing quantity column is pointed out', () => {
    expect(parseStockText('Item,Price\nFox,3', OPTIONS).warnings).toEqual(
      buildFileError('no quantity column'),
    )
  })
})
