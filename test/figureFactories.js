// Events with known figures, and readers for the report, shared by the tests of those figures.
import { randomUUID } from 'node:crypto'
import { unescape } from 'html-escaper'
import { recordCashMovement, refundSale } from '../src/database/cashMovementRepository'
import { getDrawerCounts, saveFloatCount } from '../src/database/drawerRepository'
import { saveExpense } from '../src/database/expenseRepository'
import { recordSale, voidSale } from '../src/database/saleRepository'
import { recordWriteOff } from '../src/database/writeOffRepository'
import { addCounts } from '../src/domain/denominationCounts'
import { createOpenEvent, createSale, createVariant } from './factories'

/** Returns the database with its clock fixed at a local time such as '2025-03-07T10:15'. */
export function setClock(database, localDateTime) {
  return { ...database, getNow: () => new Date(localDateTime) }
}

export function createExpense(database, eventId, amount, fields) {
  return saveExpense(database, eventId, {
    category: 'booth',
    amount,
    date: '2025-03-07',
    ...fields,
  })
}

export async function createCustomSale(database, eventId, { customName, amount, payment }) {
  const lines = [{ customName, qty: 1, unitPrice: amount, lineTotal: amount }]
  const { sale } = await recordSale(database, { id: randomUUID(), eventId, lines, payment })
  return sale
}

/** Saves a count of the expected drawer plus differenceCounts. */
export async function createCount(database, eventId, kind, differenceCounts = {}) {
  const counts = addCounts(await getDrawerCounts(database, eventId), differenceCounts)
  return saveFloatCount(database, eventId, { kind, counts })
}

/** One 8-hour day: 10 of 40 sold by card, revenue 200.00, cost of goods 50.00, expenses 100.00. */
export async function createPlainEvent(eventFields) {
  const context = await createOpenEvent({
    event: eventFields,
    variant: { price: 2000, unitCost: 500, openingQty: 40 },
  })
  await createSale(context.database, { variant: context.variant, qty: 10 })
  await createExpense(context.database, context.eventId, 10000, { note: 'Table fee' })
  return context
}

/**
 * Friday 7 to Sunday 9 March 2025, using every addition. The float is 30.00.
 * Revenue 107.00 = cash 57.00 + Venmo 30.00 + Card 20.00; cost of goods 10.00; expenses 45.00;
 * net 52.00; tips 3.00; write-offs 4.00; counts 5.00 short, then 1.00 over; drawer 81.00.
 */
export async function createFullEvent() {
  const context = await createOpenEvent({
    event: { startDate: '2025-03-07', endDate: '2025-03-09', paymentLabels: ['Card', 'Venmo'] },
    variant: { productName: 'Moth Garden', price: 1000, unitCost: 200, openingQty: 20 },
  })
  const { database, eventId, variant: print } = context
  const sticker = await createVariant(database, eventId, {
    label: 'Sticker',
    price: 400,
    unitCost: 50,
    openingQty: 30,
  })
  const friday = setClock(database, '2025-03-07T10:15')
  const saturday = setClock(database, '2025-03-08T13:20')
  const tipPayment = (tenderedCounts) => ({ tenderedCounts, keepsChange: true })

  await createExpense(database, eventId, 4000)
  await createSale(friday, { variant: print, qty: 2, payment: { paymentLabel: 'Card' } })
  await createSale(friday, { variant: sticker, qty: 2, payment: tipPayment({ 1000: 1 }) })
  const mistake = await createSale(friday, { variant: sticker, payment: tipPayment({ 2000: 1 }) })
  await voidSale(database, mistake.id)
  await createCount(friday, eventId, 'recount', { 500: -1 })

  const splitPayment = { tenderedCounts: { 1000: 1 }, paymentLabel: 'Venmo' }
  await createSale(saturday, { variant: sticker, qty: 6, payment: splitPayment })
  await createSale(saturday, { variant: print, payment: { tenderedCounts: { 1000: 1 } } })
  await createCustomSale(saturday, eventId, {
    customName: 'Sketch',
    amount: 4500,
    payment: { tenderedCounts: { 2000: 1, 500: 1, 100: 4 }, paymentLabel: 'Venmo' },
  })
  const refunded = await createSale(saturday, { variant: sticker, payment: tipPayment({ 500: 1 }) })
  await refundSale(saturday, refunded.id, { outCounts: { 100: 4 } })
  const lunch = { kind: 'out', outCounts: { 500: 1 }, note: 'Lunch', expenseCategory: 'food' }
  await recordCashMovement(saturday, eventId, lunch)
  await recordWriteOff(saturday, { variantId: print.id, qty: 2, reason: 'damaged' })
  await createCount(saturday, eventId, 'closing', { 100: 1 })
  return context
}

function matchAll(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match.slice(1))
}

/** Returns the cell texts of the report table with this title: body rows, then the total row. */
export function readReportTable(html, title) {
  return matchAll(html, /<table aria-label="(.*?)".*?<\/thead>(.*?)<\/table>/gs)
    .filter(([label]) => label === title)
    .flatMap(([, body]) => matchAll(body, /<tr>(.*?)<\/tr>/gs))
    .map(([row]) => matchAll(row, /<td.*?>(.*?)<\/td>/gs).map(([text]) => unescape(text)))
}

/** Returns the report's ticket as { [label]: text }. */
export function readReportSummary(html) {
  return Object.fromEntries(matchAll(html, /<dt>(.*?)<\/dt><dd>(.*?)<\/dd>/g))
}
