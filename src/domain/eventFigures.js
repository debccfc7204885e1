// Every figure of one event, as Numbers, Closeout and the PDF show it.
import { groupBy, sumBy, sumFields } from './collections'
import { countEventDays, listEventDates } from './dates'
import { sumExpensesByCategory } from './expenses'
import {
  calculateBreakEvenRatio,
  calculateMargin,
  calculatePerHour,
  calculateSellingHours,
  calculateSellThrough,
} from './metrics'
import { summarizeSales } from './salesFigures'

const MAX_LISTED_DAY_COUNT = 7

/** Returns the margin and per-hour figures of an event that has its totals. */
export function calculateEventRates(event) {
  const sellingHours = calculateSellingHours(event)
  return {
    margin: calculateMargin(event),
    sellingHours,
    revenuePerHour: calculatePerHour(event.revenue, sellingHours),
    netPerHour: calculatePerHour(event.net, sellingHours),
  }
}

function summarizeStock(variants) {
  const totals = sumFields(variants, ['soldQty', 'availableQty'])
  return { ...totals, sellThrough: calculateSellThrough(totals) }
}

function summarizeProducts(variants) {
  return [...groupBy(variants, (variant) => variant.productId)].map(([id, productVariants]) => ({
    id,
    name: productVariants[0].productName,
    variants: productVariants,
    ...summarizeStock(productVariants),
  }))
}

/** Returns null before the float is counted in. */
function summarizeDrawer({ floatCounts, expectedTotal, activityAfterFinalCount }) {
  if (floatCounts.length === 0) return null
  return {
    floatCounts,
    expectedTotal,
    lastCount: floatCounts.at(-1),
    finalCount: floatCounts.filter((count) => count.kind === 'closing').at(-1) ?? null,
    activityAfterFinalCount,
    differenceTotal: sumBy(floatCounts, (count) => count.difference),
  }
}

/** Returns the dates with a sale or a tip, even outside the event, and every day of a short event. */
function listSalesDates(event, { saleGroups, tipGroups }) {
  const eventDates = countEventDays(event) <= MAX_LISTED_DAY_COUNT ? listEventDates(event) : []
  const recordedDates = [...saleGroups, ...tipGroups].map((group) => group.localDate)
  return [...new Set([...eventDates, ...recordedDates])].sort()
}

export function calculateWriteOffCost({ qty, unitCost }) {
  return qty * unitCost
}

/** Derives the figures from the records that reportRepository reads. */
export function buildEventFigures(records) {
  const { event, salesGroups, variants, expenses, writeOffs, breakEvenSale } = records
  const { revenue, costOfGoods, expenseTotal, net } = event
  const writeOffCost = sumBy(writeOffs, calculateWriteOffCost)
  return {
    ...summarizeSales(salesGroups),
    ...summarizeStock(variants),
    ...calculateEventRates(event),
    event,
    revenue,
    costOfGoods,
    expenseTotal,
    net,
    breakEvenRatio: calculateBreakEvenRatio(event),
    breakEvenSale: net >= 0 ? breakEvenSale : null,
    salesGroups,
    dates: listSalesDates(event, salesGroups),
    variants,
    products: summarizeProducts(variants),
    expenses,
    expenseCategories: sumExpensesByCategory(expenses),
    writeOffs,
    writtenOffQty: sumBy(writeOffs, (writeOff) => writeOff.qty),
    writeOffCost,
    netAfterWriteOffs: net - writeOffCost,
    drawer: summarizeDrawer(records),
  }
}

/** Returns the sales figures of one day. Net and stock belong to the whole event. */
export function buildDayFigures({ event, salesGroups }, localDate) {
  const sales = summarizeSales(salesGroups, localDate)
  const sellingHours = event.sellingHoursPerDay
  const revenuePerHour = calculatePerHour(sales.revenue, sellingHours)
  return { ...sales, localDate, sellingHours, revenuePerHour }
}
