// The test's own record of an event, which shares no code with the app. Amounts are in cents, and
// counts are maps of dollar denomination to count.

function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0)
}

function sumCounts(counts) {
  return sumBy(Object.entries(counts), ([denomination, count]) => denomination * 100 * count)
}

export class Ledger {
  drawerCounts = {}
  sales = []
  expenseTotal = 0

  get drawerTotal() {
    return sumCounts(this.drawerCounts)
  }

  moveCash({ inCounts = {}, outCounts = {} }) {
    for (const denomination of Object.keys({ ...inCounts, ...outCounts })) {
      const difference = (inCounts[denomination] ?? 0) - (outCounts[denomination] ?? 0)
      this.drawerCounts[denomination] = (this.drawerCounts[denomination] ?? 0) + difference
    }
  }

  /** products holds one entry for each unit. What the cash leaves unpaid goes to method. */
  addSale({ dayIndex, products, total, inCounts = {}, outCounts = {}, tip = 0, method = null }) {
    const cashAmount = sumCounts(inCounts) - sumCounts(outCounts) - tip
    const sale = { dayIndex, products, total, cashAmount, tip, method }
    this.moveCash({ inCounts, outCounts })
    this.sales.push(sale)
    return sale
  }

  /** cashMovement is the pieces that the void moves. */
  voidSale(sale, cashMovement) {
    this.sales = this.sales.filter((other) => other !== sale)
    this.moveCash(cashMovement)
  }

  countSold(product) {
    return this.sales.flatMap((sale) => sale.products).filter((sold) => sold === product).length
  }

  sumPayments(method) {
    const sales = this.sales.filter((sale) => sale.method === method)
    return sumBy(sales, (sale) => sale.total - sale.cashAmount)
  }

  /** Returns the sales figures of one day, or of the whole event without dayIndex. */
  calculateFigures(dayIndex) {
    const sales = this.sales.filter((sale) => dayIndex === undefined || sale.dayIndex === dayIndex)
    const products = sales.flatMap((sale) => sale.products)
    return {
      saleCount: sales.length,
      itemCount: products.length,
      revenue: sumBy(sales, (sale) => sale.total),
      cashRevenue: sumBy(sales, (sale) => sale.cashAmount),
      costOfGoods: sumBy(products, (product) => product.unitCost),
      tipTotal: sumBy(sales, (sale) => sale.tip),
    }
  }
}
