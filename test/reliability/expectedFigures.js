// The figures of an event as the product rules define them, computed from the model's records.
import { getValue, sumValues } from './modelPieces'

// Three days of eight hours.
const SELLING_HOURS = 24

function sumField(records, fieldName) {
  return sumValues(records.map((record) => record[fieldName]))
}

/** Returns { [key]: total } without the keys whose total is 0. */
export function sumByKey(records, getKey, getAmount) {
  const totals = {}
  for (const record of records.filter(getAmount)) {
    totals[getKey(record)] = (totals[getKey(record)] ?? 0) + getAmount(record)
  }
  return totals
}

function getPerHour(amount) {
  return amount < 0 ? 0 - getPerHour(-amount) : Math.round(amount / SELLING_HOURS)
}

export function getExpectedTotals(model) {
  const sales = model.sales.filter((sale) => !sale.voidKind)
  const lines = sales.flatMap((sale) => sale.lines)
  const revenue = sumField(sales, 'total')
  const costOfGoods = sumField(lines, 'cost')
  const expenseTotal = sumField(model.expenses, 'amount')
  const net = revenue - costOfGoods - expenseTotal
  return { saleCount: sales.length, revenue, costOfGoods, expenseTotal, net }
}

export function getExpectedFigures(model) {
  const totals = getExpectedTotals(model)
  const sales = model.sales.filter((sale) => !sale.voidKind)
  const lines = sales.flatMap((sale) => sale.lines)
  // A refund pays back the price and leaves the tip in the drawer.
  const tippedSales = model.sales.filter((sale) => sale.voidKind !== 'mistake')
  const availableQty =
    sumField(model.variants, 'openingQty') + sumField(model.variants, 'restockedQty')
  const writeOffCost = sumField(model.writeOffs, 'cost')
  const differences = model.counts.map((count) => getValue(count.pieces) - getValue(count.expected))
  const getTotal = (sale) => sale.total

  return {
    ...totals,
    cashRevenue: sumField(sales, 'cash'),
    otherRevenue: totals.revenue - sumField(sales, 'cash'),
    tipTotal: sumField(tippedSales, 'tip'),
    itemCount: sumField(lines, 'qty'),
    margin: totals.revenue === 0 ? null : totals.net / totals.revenue,
    sellThrough: sumField(model.variants, 'soldQty') / availableQty,
    revenuePerHour: getPerHour(totals.revenue),
    netPerHour: getPerHour(totals.net),
    writeOffCost,
    netAfterWriteOffs: totals.net - writeOffCost,
    drawerTotal: getValue(model.drawer),
    lastDifference: differences.at(-1),
    differenceTotal: sumValues(differences),
    revenueByHour: sumByKey(sales, (sale) => sale.hour, getTotal),
    revenueByDate: sumByKey(sales, (sale) => sale.date, getTotal),
    revenueByLabel: sumByKey(
      sales,
      (sale) => sale.label,
      (sale) => sale.total - sale.cash,
    ),
    revenueByVariant: sumByKey(
      lines,
      (line) => line.variant?.id ?? null,
      (line) => line.lineTotal,
    ),
  }
}
