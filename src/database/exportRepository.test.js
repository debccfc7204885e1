import * as fc from 'fast-check'
import Papa from 'papaparse'
import {
  createEvent,
  createOpenEvent,
  createSale,
  createTestDatabase,
  createVariant,
} from '../../test/factories'
import { getCurrency } from '../constants/currencies'
import { MAX_NAME_LENGTH, MAX_PRICE, MAX_QTY } from '../constants/limits'
import { sumBy } from '../domain/collections'
import { parseStockFile } from '../formats/stockImport'
import { refundSale } from './cashMovementRepository'
import { saveExpense } from './expenseRepository'
import { createCsvFile } from './exportRepository'
import { recordSale, voidSale } from './saleRepository'
import { importStock } from './stockTransferRepository'
import { listVariants } from './variantRepository'

async function exportRows(database, kind, eventIds) {
  const { text } = await createCsvFile(database, { kind, eventIds, title: 'Fair' })
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data
}

function sumColumn(rows, header) {
  return sumBy(rows, (row) => Number(row[header]))
}

describe('sales', () => {
  async function exportTwoLineSale(payment) {
    const { database, eventId, variant } = await createOpenEvent({ variant: { unitCost: 150 } })
    const lines = [
      { variantId: variant.id, qty: 2, unitPrice: 1000, lineTotal: 1800 },
      { customName: '=SUM(A1)', qty: 1, unitPrice: 1200, lineTotal: 1200 },
    ]
    await recordSale(database, { id: 'sale', eventId, lines, payment })
    return exportRows(database, 'sales', [eventId])
  }

  test('each line is a row, and a name that looks like a formula stays text', async () => {
    expect(await exportTwoLineSale({ paymentLabel: 'Card' })).toMatchObject([
      { Sale: '1', Quantity: '2', Discount: '2.00', Revenue: '18.00', 'Cost of goods': '3.00' },
      { Sale: '1', Product: "'=SUM(A1)", Revenue: '12.00', Payment: 'Card' },
    ])
  })

  test('a split payment is counted once', async () => {
    const rows = await exportTwoLineSale({ tenderedCounts: { 2000: 1 }, paymentLabel: 'Card' })

    expect(rows[0].Payment).toBe('Cash and Card')
    expect([sumColumn(rows, 'Paid in cash'), sumColumn(rows, 'Paid otherwise')]).toEqual([20, 10])
  })

  test('a tip is counted once, outside revenue', async () => {
    const rows = await exportTwoLineSale({ tenderedCounts: { 5000: 1 }, keepsChange: true })

    expect([sumColumn(rows, 'Revenue'), sumColumn(rows, 'Tip')]).toEqual([30, 20])
  })

  test('the tip of a refunded sale counts, and the tip of a voided sale does not', async () => {
    const { database, eventId, variant } = await createOpenEvent()
    const options = { variant, payment: { tenderedCounts: { 2000: 1 }, keepsChange: true } }
    await voidSale(database, (await createSale(database, options)).id)
    await refundSale(database, (await createSale(database, options)).id, { outCounts: { 500: 2 } })

    const rows = await exportRows(database, 'sales', [eventId])

    expect(rows.map((row) => row.Tip)).toEqual(['0.00', '10.00'])
  })

  test('voided and refunded sales are marked and left out of the sums', async () => {
    const { database, eventId, variant } = await createOpenEvent()
    await createSale(database, { variant })
    await voidSale(database, (await createSale(database, { variant, qty: 2 })).id)
    await refundSale(database, (await createSale(database, { variant, qty: 3 })).id)

    const rows = await exportRows(database, 'sales', [eventId])

    expect(rows.map((row) => row.Status)).toEqual(['Sold', 'Voided', 'Refunded'])
    const headers = ['Quantity', 'Revenue', 'Paid otherwise', 'Voided quantity', 'Voided amount']
    expect(headers.map((header) => sumColumn(rows, header))).toEqual([1, 10, 10, 5, 50])
  })
})

test('several events are listed by date, each in its own currency', async () => {
  const database = await createTestDatabase()
  const eventIds = []
  for (const [name, date, currency] of [
    ['Tokyo', '2027-05-01', 'JPY'],
    ['Boston', '2027-02-01', 'USD'],
  ]) {
    const eventId = await createEvent(database, { name, startDate: date, endDate: date, currency })
    await saveExpense(database, eventId, { category: 'booth', amount: 8500, date })
    eventIds.push(eventId)
  }

  expect(await exportRows(database, 'expenses', eventIds)).toMatchObject([
    { Event: 'Boston', Category: 'Booth', Amount: '85.00', Currency: 'USD' },
    { Event: 'Tokyo', Category: 'Booth', Amount: '8500', Currency: 'JPY' },
  ])
})

describe('stock', () => {
  test('oversold stock stays a negative number', async () => {
    const { database, eventId, variant } = await createOpenEvent({ variant: { openingQty: 1 } })
    await createSale(database, { variant, qty: 3 })

    expect(await exportRows(database, 'stock', [eventId])).toMatchObject([
      { Sold: '3', Remaining: '-2' },
    ])
  })

  test('other events are left out', async () => {
    const { database, eventId } = await createOpenEvent()
    await createVariant(database, await createEvent(database), { label: 'Pin' })

    expect(await exportRows(database, 'stock', [eventId])).toMatchObject([{ Product: 'A5 Print' }])
  })

  const SPECIAL_NAMES = [
    ...['=SUM(A1)', "'=1", "'tis", "''", '-', 'Total', 'total', 'Regular', 'Default Title'],
    ...['A &amp; B', 'a  b', '"a"', 'a;b', 'a\tb', 'a\nb', 'Product', 'Price', '12', 'é', 'e'],
    ...['同人 🎨', '🎨'.repeat(MAX_NAME_LENGTH)],
  ]
  const name = fc
    .oneof(
      fc.constantFrom(...SPECIAL_NAMES),
      fc.string({ maxLength: MAX_NAME_LENGTH, size: 'max' }),
      fc.string({ unit: 'grapheme' }),
    )
    .filter((text) => text.trim() !== '' && [...text].length <= MAX_NAME_LENGTH)
  const stockRow = fc.record({
    productName: name,
    variantLabel: name,
    category: fc.option(name),
    price: fc.nat(MAX_PRICE),
    unitCost: fc.nat(MAX_PRICE),
    openingQty: fc.nat(MAX_QTY),
  })

  async function listStock(database, eventId) {
    const variants = await listVariants(database, eventId)
    return variants.map((variant) =>
      ['productName', 'label', 'category', 'price', 'unitCost', 'openingQty'].map(
        (field) => variant[field],
      ),
    )
  }

  test.each(['JPY', 'USD', 'KWD'])('an export in %s imports again unchanged', async (currency) => {
    const database = await createTestDatabase()
    const options = { currency, currencyExponent: getCurrency(currency).exponent }
    const property = fc.asyncProperty(fc.array(stockRow, { minLength: 1 }), async (stockRows) => {
      const sourceId = await createEvent(database, { currency, name: '=Winter; "Fair"' })
      const targetId = await createEvent(database, { currency })
      await importStock(database, sourceId, stockRows)
      const file = await createCsvFile(database, { kind: 'stock', eventIds: [sourceId], title: '' })

      const { rows, errors, warnings } = parseStockFile(Buffer.from(file.text), options)
      await importStock(database, targetId, rows)

      expect([...errors, ...warnings]).toEqual([])
      expect(await listStock(database, targetId)).toEqual(await listStock(database, sourceId))
    })
    await fc.assert(property, { seed: 1, numRuns: 100 })
  })
})
