// Fills an open event with plausible sales in one transaction, which is far quicker than recordSale.
import { selectNextSequence } from '../../src/database/drawerRepository'
import { createTimestamps, insertRecords, requireRecord } from '../../src/database/records'
import { selectSellData } from '../../src/database/sellDataRepository'
import { sumBy } from '../../src/domain/collections'
import { parseLocalDate } from '../../src/domain/dates'
import { addCounts, subtractCounts } from '../../src/domain/denominationCounts'
import { roundUp } from '../../src/domain/integerMath'
import { listPaymentLabels, settlePayment } from '../../src/domain/payment'
import { findFewestPieces } from '../../src/domain/change'
import { calculateCartTotals } from '../../src/domain/pricing'
import { createRandom, pickRandom } from './createRandom'

// Each hour appears in proportion to its share of a day's sales.
const WEIGHTED_HOURS = [
  10, 11, 11, 12, 12, 12, 13, 13, 13, 13, 13, 14, 14, 14, 14, 15, 15, 16, 16, 17,
]
const CASH_SHARE = 0.55
// Rank 1 is the largest denomination. Each rank appears in proportion to how often buyers pay with it.
const WEIGHTED_BILL_RANKS = [1, 2, 2, 2, 2, 2, 3, 3, 4, 4, 4, 4]

function getSaleTime(dates, saleIndex, saleCount) {
  const dayProgress = (saleIndex / saleCount) * dates.length
  const slot = (dayProgress % 1) * WEIGHTED_HOURS.length
  const hour = WEIGHTED_HOURS[Math.floor(slot)]
  const firstSlot = WEIGHTED_HOURS.indexOf(hour)
  const slotCount = WEIGHTED_HOURS.lastIndexOf(hour) - firstSlot + 1
  const time = parseLocalDate(dates[Math.floor(dayProgress)])
  time.setHours(hour, Math.floor(((slot - firstSlot) / slotCount) * 60))
  return time
}

/** Takes up to three units from unsoldUnits, which holds a variant once for each unit in stock. */
function takeLines(getRandom, unsoldUnits) {
  const unitCount = Math.min(pickRandom(getRandom, [1, 1, 1, 2, 2, 3]), unsoldUnits.length)
  const qtyByVariant = new Map()
  for (let index = 0; index < unitCount; index += 1) {
    const [variant] = unsoldUnits.splice(Math.floor(getRandom() * unsoldUnits.length), 1)
    qtyByVariant.set(variant, (qtyByVariant.get(variant) ?? 0) + 1)
  }
  return [...qtyByVariant].map(([{ id, price, unitCost }, qty]) => ({
    variantId: id,
    unitPrice: price,
    unitCost,
    qty,
  }))
}

/** Tries the total rounded up to a bill, then the exact amount, then a non-cash method. */
function settleRandomly(getRandom, event, total, drawerCounts) {
  const { denominations } = event
  const bill = denominations.at(-pickRandom(getRandom, WEIGHTED_BILL_RANKS)) ?? denominations[0]
  const cashTenders = [roundUp(total, bill), total].map((amount) =>
    findFewestPieces(amount, denominations),
  )
  const cashPayments = cashTenders.filter(Boolean).map((tenderedCounts) => ({ tenderedCounts }))
  const payments = [
    ...(getRandom() < CASH_SHARE ? cashPayments : []),
    { paymentLabel: pickRandom(getRandom, listPaymentLabels(event)) },
  ]
  return payments
    .map((payment) => settlePayment({ total, payment, drawerCounts }).settlement)
    .find(Boolean)
}

/** Spreads saleCount sales over `dates`. Stops early if the stock runs out. */
export function insertGeneratedSales(database, eventId, { dates, saleCount, seed = 1 }) {
  return database.write(async (connection) => {
    const getRandom = createRandom(seed)
    const event = await requireRecord(connection, 'events', eventId)
    const firstSequence = await selectNextSequence(connection, eventId)
    const sellData = await selectSellData(connection, eventId)
    const unsoldUnits = sellData.variants.flatMap((variant) =>
      Array(Math.max(variant.remainingQty, 0)).fill(variant),
    )
    const sales = []
    const saleLines = []
    let { drawerCounts } = sellData

    while (sales.length < saleCount && unsoldUnits.length > 0) {
      const id = database.createId()
      const cart = { lines: takeLines(getRandom, unsoldUnits), deals: sellData.deals }
      const { total, lines } = calculateCartTotals(cart)
      const settlement = settleRandomly(getRandom, event, total, drawerCounts)
      drawerCounts = subtractCounts(
        addCounts(drawerCounts, settlement.tenderedCounts),
        settlement.changeCounts,
      )
      saleLines.push(...lines.map((line, lineIndex) => ({ saleId: id, lineIndex, ...line })))
      sales.push({
        id,
        eventId,
        sequence: firstSequence + sales.length,
        total,
        costOfGoods: sumBy(lines, (line) => line.qty * line.unitCost),
        ...settlement,
        ...createTimestamps(getSaleTime(dates, sales.length, saleCount)),
      })
    }
    await insertRecords(connection, 'sales', sales)
    await insertRecords(connection, 'saleLines', saleLines)
  })
}
