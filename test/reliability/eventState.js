// Reads an event's state from the app, and computes the state that the model expects.
import { selectCashMovements } from '../../src/database/cashMovementRepository'
import { listFloatCounts } from '../../src/database/drawerRepository'
import { listEvents } from '../../src/database/eventRepository'
import { listQueueItems } from '../../src/database/queueRepository'
import { listSales } from '../../src/database/saleRepository'
import { getSellData } from '../../src/database/sellDataRepository'
import { listVariants } from '../../src/database/variantRepository'
import { getValue, sumValues } from './modelPieces'

export async function readStoredState(database, eventId) {
  const events = await listEvents(database)
  return {
    event: events.find((event) => event.id === eventId),
    variants: await listVariants(database, eventId),
    sellData: await getSellData(database, eventId),
    counts: await listFloatCounts(database, eventId),
    sales: (await listSales(database, eventId)).reverse(),
    queueItems: await listQueueItems(database, eventId),
    ...(await database.read(async (connection) => ({
      movements: await selectCashMovements(connection, eventId),
      expenses: await connection.getAllAsync(
        'SELECT * FROM expenses WHERE eventId = ? ORDER BY rowid',
        [eventId],
      ),
    }))),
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
  const revenue = sumValues(totals)
  const costOfGoods = sumValues(sales.flatMap((sale) => sale.lines).map((line) => line.cost))
  const expenseTotal = sumValues(model.expenses.map((expense) => expense.amount))
  const net = revenue - costOfGoods - expenseTotal
  const visibleVariants = model.variants.filter((variant) => !variant.isHidden)
  const prices = visibleVariants.map((variant) => variant.price)
  const status = getStatus(model)

  return {
    event: { status, saleCount: sales.length, revenue, costOfGoods, expenseTotal, net },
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
