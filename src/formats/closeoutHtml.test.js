import { createEvent, createOpenEvent, createTestDatabase } from '../../test/factories'
import {
  createExpense,
  createFullEvent,
  createPlainEvent,
  readReportSummary,
  readReportTable,
} from '../../test/figureFactories'
import { getCloseoutReport } from '../database/reportRepository'
import { importStock } from '../database/stockTransferRepository'
import { buildCloseoutHtml } from './closeoutHtml'

async function buildHtml({ database, eventId }, pageOptions = { paperSize: 'a4', pageMargin: 36 }) {
  return buildCloseoutHtml(await getCloseoutReport(database, eventId), pageOptions)
}

function listHeadings(html) {
  return [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map((match) => match[1])
}

describe('an event with every addition', () => {
  let html
  beforeAll(async () => {
    html = await buildHtml(await createFullEvent())
  })

  test('has every figure on the ticket', () => {
    expect(readReportSummary(html)).toEqual({
      'Cash sales': '57.00',
      'Non-cash sales': '50.00',
      Revenue: '107.00',
      'Cost of goods': '−10.00',
      Expenses: '−45.00',
      Net: '52.00',
      'Drawer expected': '80.00',
      'Final count': '81.00',
      Difference: '1.00 over',
      'All counts together': '4.00 short',
      'Tips, not in revenue': '3.00',
      '2 items written off': '−4.00',
      'Net after write-offs': '48.00',
    })
  })

  test('has days that add up to the ticket', () => {
    expect(readReportTable(html, 'Days')).toEqual([
      ['Fri, Mar 7', '2', '4', '8.00', '20.00', '28.00', '5.00', '2.00'],
      ['Sat, Mar 8', '3', '8', '49.00', '30.00', '79.00', '5.00', '1.00'],
      ['Sun, Mar 9', '0', '0', '0.00', '0.00', '0.00', '0.00', '0.00'],
      ['Total', '5', '12', '57.00', '50.00', '107.00', '10.00', '3.00'],
    ])
  })

  test('has stock and custom items that add up to revenue and cost of goods', () => {
    expect(readReportTable(html, 'Stock')).toEqual([
      ['Moth Garden · A5 Print', '10.00', '20', '3', '2', '15', '15%', '30.00', '6.00'],
      ['Sticker', '4.00', '30', '8', '0', '22', '27%', '32.00', '4.00'],
      ['Total', '', '50', '11', '2', '37', '22%', '62.00', '10.00'],
    ])
    expect(readReportTable(html, 'Custom items').at(-1)).toEqual(['Total', '1', '45.00'])
  })

  test.each([
    ['Payment methods', '107.00'],
    ['Expenses', '45.00'],
    ['Write-offs', '4.00'],
    ['Cash movements', '−9.00'],
    ['Drawer counts', '4.00 short'],
  ])('has a %s table that totals %s', (title, expected) => {
    expect(readReportTable(html, title).at(-1).at(-1)).toBe(expected)
  })

  test('reconciles the opening float with the final count', () => {
    expect(readReportTable(html, 'Cash reconciliation')).toEqual([
      ['Opening float', '30.00'],
      ['Cash sales', '57.00'],
      ['Cash sales that were later refunded', '4.00'],
      ['Tips', '3.00'],
      ['Cash movements', '−9.00'],
      ['Differences found by counting', '−4.00'],
      ['Cash in the drawer', '81.00'],
    ])
  })
})

test('unused additions have no table', async () => {
  expect(listHeadings(await buildHtml(await createPlainEvent()))).toEqual([
    'Payment methods',
    'Days',
    'Stock',
    'Expenses',
    'Drawer counts',
    'Cash reconciliation',
  ])
})

describe('a drawer that was never recounted', () => {
  test('is not called balanced', async () => {
    const html = await buildHtml(await createOpenEvent())

    expect(readReportTable(html, 'Drawer counts').at(-1).at(-1)).toBe('Not recounted')
  })

  test('has its total labelled as expected', async () => {
    const html = await buildHtml(await createOpenEvent())

    expect(readReportTable(html, 'Cash reconciliation').at(-1)).toEqual([
      'Expected in the drawer',
      '30.00',
    ])
  })
})

test('an event with no records has dashes and no invalid value', async () => {
  const database = await createTestDatabase()
  const eventId = await createEvent(database, { sellingHoursPerDay: 0 })

  const html = await buildHtml({ database, eventId })

  expect(html).toContain('Margin —')
  expect(html).not.toMatch(/NaN|undefined|null|Infinity/)
})

test('the page rule is left out when the printer sets the margins', async () => {
  const context = await createPlainEvent()

  expect(await buildHtml(context)).toMatch(/@page {\s+size: a4;\s+margin: 36pt;/)
  expect(await buildHtml(context, { paperSize: 'a4', pageMargin: 0 })).not.toContain('@page')
})

test('a long table is split into blocks that each have a header, and loses no row', async () => {
  const context = await createOpenEvent()
  const rows = Array.from({ length: 99 }, (_, index) => ({
    productName: 'Sticker',
    variantLabel: `Design ${index}`,
    price: 400,
    openingQty: 1,
  }))
  await importStock(context.database, context.eventId, rows)

  const html = await buildHtml(context)

  expect(html.match(/<table aria-label="Stock"[^>]*><thead>/g)).toHaveLength(6)
  expect(readReportTable(html, 'Stock')).toHaveLength(101)
})

test('rows with long notes make shorter blocks', async () => {
  const context = await createOpenEvent()
  for (const amount of [100, 200, 300]) {
    await createExpense(context.database, context.eventId, amount, { note: '同'.repeat(500) })
  }

  expect((await buildHtml(context)).match(/<table aria-label="Expenses"/g)).toHaveLength(3)
})
