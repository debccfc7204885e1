import { MAX_NAME_LENGTH } from '../../constants/limits'
import { parseStockText } from '../stockImport'

const HEADER = 'Item,Variant,Price,Unit cost,Qty'
const SHOPIFY_HEADER =
  'URL handle,Title,Type,Status,Option1 value,Option2 value,Price,Inventory quantity'
const ETSY_HEADER = 'TITLE,PRICE,CURRENCY_CODE,QUANTITY'

function parseLines(lines, options) {
  return parseStockText(lines.join('\n'), { currencyExponent: 2, ...options })
}

function listNames({ rows }) {
  return rows.map((row) => `${row.productName}: ${row.variantLabel}`)
}

function buildMessage(rowNumber, text) {
  return { rowNumber, message: expect.stringContaining(text) }
}

describe('bad rows', () => {
  test.each([
    ['Fox,A5,,,1', 'no price'],
    ['Fox,A5,-3,,1', 'cannot be negative'],
    ['Fox,A5,"1,000",,1', 'thousands or decimals'],
    ['Fox,A5,10000.01,,1', 'limit of 10,000.00'],
    ['Fox,A5,3,0.125,1', 'Unit cost “0.125”'],
    ['Fox,A5,3,,10000', 'limit of 9,999'],
    ['Fox,A5,3,,-2', 'below zero'],
    ['Fox,A5,3,,2.5', 'not a whole number'],
    ['Fox,A5,3,,$5', 'not a whole number'],
    ['Fox,A5,3.00,,5.000', 'thousands or decimals'],
    ['Fox,A5,12,50,1,4', 'more cells than the header'],
    ['"Fox,A5,3,,1', 'quotation mark'],
    ['F\uFFFDx,A5,3,,1', 'letters could not be read'],
    [',,3,,1', 'no product name'],
  ])('%s is reported with "%s", and the good row is kept', (line, expectedText) => {
    const result = parseLines([HEADER, 'Owl,A5,3,,1', '', line])

    expect(result.errors).toEqual([buildMessage(4, expectedText)])
    expect(listNames(result)).toEqual(['Owl: A5'])
  })

  test('a cell of several lines counts as one row', () => {
    expect(parseLines([HEADER, '"Owl\nat night",A5,3,,1', 'Fox,A5,,,1']).errors).toEqual([
      buildMessage(3, 'no price'),
    ])
  })
})

describe('numbers', () => {
  test('values at the limits are accepted', () => {
    expect(parseLines([HEADER, 'Fox,A5,"10,000.00",0,"9,999"']).rows).toMatchObject([
      { price: 1_000_000, openingQty: 9_999 },
    ])
  })

  test('a dash is an empty cost or quantity', () => {
    expect(parseLines([HEADER, 'Fox,A5,3, $ - ,-']).rows).toMatchObject([
      { unitCost: 0, openingQty: 0 },
    ])
  })

  test('prices follow the decimals of the currency', () => {
    expect(parseLines([HEADER, 'Fox,A5,"¥1,000",,1'], { currencyExponent: 0 }).rows).toMatchObject([
      { price: 1000 },
    ])
  })

  test('oversold stock in a shop export starts at zero, with a warning', () => {
    expect(parseLines([SHOPIFY_HEADER, 'fox,Fox,,active,A5,,3,-2'])).toMatchObject({
      rows: [{ openingQty: 0 }],
      warnings: [buildMessage(2, 'starts at 0')],
    })
  })

  test('a file in another currency warns that prices are not converted', () => {
    expect(parseLines([ETSY_HEADER, 'Fox,3,GBP,1'], { currency: 'USD' }).warnings).toEqual([
      buildMessage(null, 'not converted'),
    ])
  })

  test('of several currencies, only that of the event is read', () => {
    const result = parseLines([ETSY_HEADER, 'Fox,500,JPY,1', 'Owl,3,USD,1'], { currency: 'USD' })

    expect(listNames(result)).toEqual(['Owl: Owl'])
    expect(result.errors).toEqual([buildMessage(2, 'in JPY')])
  })
})

describe('duplicates', () => {
  test('a repeated row is read once', () => {
    expect(parseLines([HEADER, 'Fox,A5,3,,1', 'FOX,a5,3.00,,1'])).toMatchObject({
      rows: [{ productName: 'Fox' }],
      errors: [],
      warnings: [buildMessage(3, 'repeats row 2')],
    })
  })

  test('a repeat with other numbers is an error that names the first row', () => {
    expect(parseLines([HEADER, 'Fox,A5,3,,1', 'Fox,A5,3,,7'])).toMatchObject({
      rows: [{ openingQty: 1 }],
      errors: [buildMessage(3, 'Row 2')],
    })
  })
})

describe('names', () => {
  const LONG_TITLE = 'Holographic waterproof vinyl sticker for laptops and bottles, gift idea'

  test('a long name is cut at a word, with a warning', () => {
    expect(parseLines([ETSY_HEADER, `"${LONG_TITLE}",3,USD,1`])).toMatchObject({
      rows: [{ productName: 'Holographic waterproof vinyl sticker for laptops and…' }],
      warnings: [buildMessage(2, 'shortened')],
    })
  })

  test('long names that differ only at the end stay separate', () => {
    const { rows } = parseLines([
      ETSY_HEADER,
      `"${LONG_TITLE} cat",3,USD,1`,
      `"${LONG_TITLE} dog",3,USD,1`,
    ])

    expect(rows.map((row) => row.productName.slice(-6))).toEqual(['s and…', 'and… 2'])
  })

  test('a cut never splits an emoji', () => {
    const [{ productName }] = parseLines([HEADER, `${'🎨'.repeat(70)},,3,,1`]).rows

    expect(productName).toMatch(/^(🎨)+…$/u)
    expect(productName.length).toBeLessThanOrEqual(MAX_NAME_LENGTH)
  })

  test('entities in an Etsy title are decoded once', () => {
    const { rows } = parseLines([ETSY_HEADER, '5&quot; Caf&#233; &#x26; &amp;lt;,3,USD,1'])

    expect(rows[0].productName).toBe('5" Café & &lt;')
  })

  test('"Regular" in a typed sheet is a size like any other', () => {
    expect(listNames(parseLines([HEADER, 'Tote,Regular,3,,1']))).toEqual(['Tote: Regular'])
  })

  test('a pasted cell may start with a quotation mark', () => {
    expect(
      listNames(parseLines(['Item\tSize\tPrice', '"Moth" print\tA5\t3', 'Owl\t5"\t3'])),
    ).toEqual(['"Moth" print: A5', 'Owl: 5"'])
  })

  test('size and colour columns join into one label', () => {
    expect(listNames(parseLines(['Item,Colour,Size,Price', 'Tee,Red,M,3']))).toEqual([
      'Tee: M / Red',
    ])
  })
})

describe('rows that belong together', () => {
  test('a product named on a row of its own heads the variants below', () => {
    const result = parseLines([HEADER, 'Fox,,,,', ',A5,3,,1', ',A4,5,,1'])

    expect(listNames(result)).toEqual(['Fox: A5', 'Fox: A4'])
    expect(result.errors).toEqual([])
  })

  test('Shopify variants find their product by handle, in any order', () => {
    const result = parseLines([SHOPIFY_HEADER, 'tee,,,,L,Blue,3,1', 'tee,Tee,,active,M,Red,3,1'])

    expect(listNames(result)).toEqual(['Tee: L / Blue', 'Tee: M / Red'])
  })

  test('every variant of an archived product is skipped', () => {
    const result = parseLines([
      SHOPIFY_HEADER,
      'tee,Tee,,archived,M,,3,1',
      'tee,,,,L,,3,1',
      'pin,Pin,,draft,Default Title,,3,1',
    ])

    expect(listNames(result)).toEqual(['Pin: Pin'])
    expect(result.warnings).toEqual([buildMessage(null, '2 archived rows')])
  })

  test.each([
    [[HEADER, 'Fox,,3,,1', 'Grand total:,,3.00 €,,1']],
    [[HEADER, 'Fox,,3,,1', ',TOTAL,3,,1']],
    [[ETSY_HEADER, 'Fox,3,USD,1', 'Total,3,,1']],
    [[SHOPIFY_HEADER, 'fox,Fox,,,,,3,1', 'Total,,,,,,3,1']],
  ])('the totals row of %j is skipped, with a warning', (lines) => {
    expect(parseLines(lines)).toMatchObject({
      rows: [{ productName: 'Fox' }],
      errors: [],
      warnings: [buildMessage(3, 'totals row')],
    })
  })

  test('products whose names start with "Total" are kept', () => {
    const result = parseLines([HEADER, 'Total Eclipse,,3,,1', 'Total,A5,3,,1'])

    expect(listNames(result)).toEqual(['Total Eclipse: Total Eclipse', 'Total: A5'])
  })
})
