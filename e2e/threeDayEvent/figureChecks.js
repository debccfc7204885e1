// Compares Numbers and the printed report with the figures of the ledger.
import { expect } from '@playwright/test'
import { formatCents } from '../eventSteps'
import {
  DAYS,
  EVENT,
  PIN,
  PRINT,
  RESTOCKED_PIN_QTY,
  STICKER,
  WRITTEN_OFF_PRINT_QTY,
} from './eventData'

const SELLING_HOURS = DAYS.length * EVENT.hoursPerDay
const STOCK = [
  { product: PRINT, addedQty: 0, writtenOffQty: WRITTEN_OFF_PRINT_QTY },
  { product: STICKER, addedQty: 0, writtenOffQty: 0 },
  { product: PIN, addedQty: RESTOCKED_PIN_QTY, writtenOffQty: 0 },
]

function formatRatio(ratio) {
  return `${Math.round(ratio * 100)}%`
}

function calculateExpectedFigures(ledger) {
  const figures = ledger.calculateFigures()
  const net = figures.revenue - figures.costOfGoods - ledger.expenseTotal
  let soldQty = 0
  let availableQty = 0
  for (const { product, addedQty } of STOCK) {
    soldQty += ledger.countSold(product)
    availableQty += product.openingQty + addedQty
  }
  const drawerText = formatCents(ledger.drawerTotal)
  return {
    ...figures,
    netText: `+$${formatCents(net)}`,
    marginText: `${formatRatio(net / figures.revenue)} margin`,
    sellThroughText: formatRatio(soldQty / availableQty),
    soldText: `${soldQty} of ${availableQty} sold`,
    revenuePerHourText: formatCents(Math.round(figures.revenue / SELLING_HOURS)),
    netPerHourText: formatCents(Math.round(net / SELLING_HOURS)),
    sharedRows: {
      'Cash sales': formatCents(figures.cashRevenue),
      'Drawer expected': drawerText,
      'Final count': drawerText,
      'Tips, not in revenue': formatCents(figures.tipTotal),
      'Net after write-offs': formatCents(net - WRITTEN_OFF_PRINT_QTY * PRINT.unitCost),
    },
  }
}

export async function expectNumbers(page, ledger) {
  const expected = calculateExpectedFigures(ledger)
  const labelParts = [
    `Net, ${expected.netText}, ${expected.marginText}`,
    `Revenue, $${formatCents(expected.revenue)},`,
    `Sell-through, ${expected.sellThroughText}, ${expected.soldText}`,
    `Cost of goods, $${formatCents(expected.costOfGoods)}, Expenses ${formatCents(ledger.expenseTotal)}`,
    `Revenue per hour, $${expected.revenuePerHourText}, Net ${expected.netPerHourText}`,
    ...EVENT.paymentLabels.map((label) => `${label}, ${formatCents(ledger.sumPayments(label))}`),
    ...Object.entries(expected.sharedRows).map((row) => row.join(', ')),
  ]
  for (const labelPart of labelParts) {
    await expect(page.getByLabel(labelPart).filter({ visible: true })).toHaveCount(1)
  }

  for (const [dayIndex, { weekday }] of DAYS.entries()) {
    const { revenue, saleCount } = ledger.calculateFigures(dayIndex)
    await page.getByRole('radio', { name: weekday }).click()
    await expect(page.getByRole('button', { name: `Revenue · ${weekday}` })).toHaveAccessibleName(
      new RegExp(`, \\$${formatCents(revenue)}, ${saleCount} sales,`),
    )
  }
}

/** Returns the body rows of a table, each as an object keyed by column title. */
function readTable(reportPage, title) {
  return reportPage.getByRole('table', { name: title, exact: true }).evaluate((table) => {
    const titles = [...table.tHead.rows[0].cells].map((cell) => cell.textContent)
    return [...table.tBodies[0].rows].map((row) =>
      Object.fromEntries([...row.cells].map((cell, index) => [titles[index], cell.textContent])),
    )
  })
}

async function expectReportSummary(reportPage, ledger) {
  const expected = calculateExpectedFigures(ledger)
  const rows = await reportPage
    .locator('dt')
    .evaluateAll((terms) => terms.map((term) => [term.textContent, term.nextSibling.textContent]))

  expect(Object.fromEntries(rows)).toMatchObject({
    ...expected.sharedRows,
    Revenue: formatCents(expected.revenue),
    'Cost of goods': `−${formatCents(expected.costOfGoods)}`,
    Expenses: `−${formatCents(ledger.expenseTotal)}`,
    Difference: 'Balanced',
    'All counts together': 'Balanced',
  })
  await expect(reportPage.getByRole('banner')).toContainText(
    `${expected.netText}Net · ${expected.marginText}`,
  )
  for (const tileText of [
    `Sell-through${expected.sellThroughText}${expected.soldText}`,
    `Revenue per hour$${expected.revenuePerHourText}`,
    `Net per hour$${expected.netPerHourText}`,
  ]) {
    await expect(reportPage.locator('body')).toContainText(tileText)
  }
}

/** reportPage holds the HTML that was printed. */
export async function expectReport(reportPage, ledger) {
  await expectReportSummary(reportPage, ledger)

  expect(await readTable(reportPage, 'Payment methods')).toEqual(
    expect.arrayContaining(
      EVENT.paymentLabels.map((label) =>
        expect.objectContaining({ Method: label, Amount: formatCents(ledger.sumPayments(label)) }),
      ),
    ),
  )
  expect(await readTable(reportPage, 'Days')).toMatchObject(
    DAYS.map(({ weekday }, dayIndex) => {
      const figures = ledger.calculateFigures(dayIndex)
      return {
        Day: expect.stringContaining(weekday),
        Sales: String(figures.saleCount),
        Items: String(figures.itemCount),
        Cash: formatCents(figures.cashRevenue),
        Revenue: formatCents(figures.revenue),
        'Cost of goods': formatCents(figures.costOfGoods),
      }
    }),
  )
  expect(await readTable(reportPage, 'Stock')).toMatchObject(
    STOCK.map(({ product, addedQty, writtenOffQty }) => {
      const soldQty = ledger.countSold(product)
      const remainingQty = product.openingQty + addedQty - soldQty - writtenOffQty
      return { Item: product.name, Sold: String(soldQty), Left: String(remainingQty) }
    }),
  )
}
