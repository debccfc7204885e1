// Reads an event's state from the app, and computes the state that the model expects.
import { selectCashMovements } from '../../src/database/cashMovementRepository'
import { listQueueItems } from '../../src/database/queueRepository'
import { getEventFigures } from '../../src/database/reportRepository'
import { getSellData } from '../../src/database/sellDataRepository'
import { buildDayFigures } from '../../src/domain/eventFigures'
import { listSales } from '../queries'
import { getExpectedFigures, getExpectedTotals, sumByKey } from './expectedFigures'
import { getValue } from './modelPieces'

async function readFigures(database, eventId) {
  const figures = await getEventFigures(database, eventId)
  const days = figures.dates.map((localDate) => buildDayFigures(figures, localDate))
  const getRevenue = (group) => group.revenue
  return {
    ...figures,
    // Rounding a small loss gives -0, which is shown as 0.
    netPerHour: figures.netPerHour + 0,
    drawerTotal: figures.drawer?.expectedTotal ?? 0,
    lastDifference: figures.drawer?.lastCount.difference,
    differenceTotal: figures.drawer?.differenceTotal ?? 0,
    revenueByHour: sumByKey(figures.hourlySales, (group) => group.hour, getRevenue),
    revenueByDate: sumByKey(days, (day) => day.localDate, getRevenue),
    revenueByLabel: sumByKey(
      figures.paymentTotals,
      (group) => group.label,
      (group) => group.amount,
    ),
    revenueByVariant: sumByKey(figures.items, (item) => item.variantId, getRevenue),
  }
}

/** Returns the lists in which the app creates some ids, each in order of creation. */
export async function readStoredLists(database, eventId) {
  const expensesSql = 'SELECT * FROM expenses WHERE eventId = ? ORDER BY rowid'
  return {
    queueItems: await listQueueItems(database, eventId),
    movements: await database.read((connection) => selectCashMovements(connection, eventId)),
    expenses: await database.read((connection) => connection.getAllAsync(expensesSql, [eventId])),
  }
}

export async function readStoredState(database, eventId) {
  const figures = await readFigures(database, eventId)
  return {
    figures,
    event: figures.event,
    variants: figures.variants,
    counts: figures.drawer?.floatCounts ?? [],
    sellData: await getSellData(database, eventId),
    sales: (await listSales(database, eventId)).reverse(),
    ...(await readStoredLists(database, eventId)),
  }
}

/** toMatchObject would accept extra denominations in a nested map. */
function matchPieces(pieces) {
  return {
    asymmetricMatch: (actual) => JSON.stringify(actual) === JSON.stringify(pieces),
    $$typeof: Symbol.for('jest.asymmetricMatcher'),
    toAsymmetricMatcher: () => JSON.stringify(pieces),
  }
}

function getMedian(values) {
  const sortedValues = [...values].sort((left, right) => left - right)
  return sortedValues[Math.ceil(values.length / 2) - 1] ?? null
}

function getStatus(model) {
  if (model.isClosed) return 'closed'
  return model.counts.length > 0 ? 'open' : 'planning'
}

/** Returns the fields of readStoredState that the model determines. */
export function getExpectedState(model) {
  const sales = model.sales.filter((sale) => !sale.voidKind)
  const totals = sales.map((sale) => sale.total)
  const visibleVariants = model.variants.filter((variant) => !variant.isHidden)
  const prices = visibleVariants.map((variant) => variant.price)

  return {
    event: { status: getStatus(model), ...getExpectedTotals(model) },
    figures: getExpectedFigures(model),
    variants: model.variants,
    sellData: {
      variants: visibleVariants,
      drawerCounts: matchPieces(model.drawer),
      typicalTotal: getMedian(sales.length > 0 ? totals : prices),
    },
    counts: model.counts.map(({ pieces, expected }) => ({
      counts: matchPieces(pieces),
      expectedCounts: matchPieces(expected),
      difference: getValue(pieces) - getValue(expected),
    })),
    sales: model.sales.map((sale) => ({
      id: sale.id,
      total: sale.total,
      cashAmount: sale.cash,
      tip: sale.tip,
      paymentLabel: sale.label,
      tenderedCounts: matchPieces(sale.taken),
      changeCounts: matchPieces(sale.given),
      voidKind: sale.voidKind,
      localDate: sale.date,
      lines: sale.lines.map(({ qty, unitPrice, lineTotal }) => ({ qty, unitPrice, lineTotal })),
    })),
    queueItems: model.queueItems.map(({ variant, ...item }) => ({
      variantId: variant.id,
      ...item,
    })),
    movements: model.movements.map(({ kind, amount, isVoided }) => ({ kind, amount, isVoided })),
    expenses: model.expenses.map(({ category, amount }) => ({ category, amount })),
  }
}
