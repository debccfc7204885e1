// One event as the product rules describe it. The app derives stock and drawer by sums; this model
// updates them at each step, and shares no code with the app.
import { getValue, movePieces, pickPieces } from './modelPieces'

export class ModelRefusal extends Error {}

function refuseUnless(condition) {
  if (!condition) throw new ModelRefusal()
}

/** Returns the sale's payment fields, or { shortfall }. */
function settlePayment(drawer, total, input) {
  const { tenderedCounts: taken = {}, paymentLabel, changeCounts, keepsChange } = input
  const changeDue = getValue(taken) - total
  const payment = { taken, given: {}, cash: total, tip: 0, label: null }
  if (changeDue < 0) {
    refuseUnless(paymentLabel)
    return { ...payment, cash: getValue(taken), label: paymentLabel }
  }
  if (keepsChange) return { ...payment, tip: changeDue }
  if (changeCounts) {
    refuseUnless(getValue(changeCounts) === changeDue)
    return { ...payment, given: changeCounts }
  }
  const getSupply = (key) => Math.max(drawer[key] ?? 0, 0) + (taken[key] ?? 0)
  const given = pickPieces(changeDue, getSupply)
  const shortfall = changeDue - getValue(given)
  return shortfall > 0 ? { shortfall } : { ...payment, given }
}

export class EventModel {
  isClosed = false
  drawer = {}
  counts = []
  sales = []
  movements = []
  writeOffs = []
  expenses = []
  queueItems = []

  constructor(id, variants) {
    this.id = id
    this.variants = variants.map((variant) => ({
      ...variant,
      restockedQty: 0,
      soldQty: 0,
      remainingQty: variant.openingQty,
      isHidden: false,
    }))
  }

  requireEditable() {
    refuseUnless(!this.isClosed)
  }

  requireOpen() {
    refuseUnless(!this.isClosed && this.counts.length > 0)
  }

  /** Cash changes the expectation of the first count after it, or the drawer if there is none. */
  moveCash({ nextCountIndex }, added, removed) {
    const count = this.counts[nextCountIndex]
    if (count) count.expected = movePieces(count.expected, added, removed)
    else this.drawer = movePieces(this.drawer, added, removed)
  }

  moveSoldUnits(sale, sign) {
    for (const { variant, qty } of sale.lines.filter((line) => line.variant)) {
      variant.soldQty += sign * qty
      variant.remainingQty -= sign * qty
    }
  }

  countDrawer(kind, pieces) {
    this.requireEditable()
    refuseUnless((kind === 'opening') === (this.counts.length === 0))
    this.counts.push({ pieces, expected: kind === 'opening' ? pieces : this.drawer })
    this.drawer = pieces
  }

  recordSale(fields, paymentInput) {
    this.requireOpen()
    const payment = settlePayment(this.drawer, fields.total, paymentInput)
    if (payment.shortfall) return payment
    const sale = { ...fields, ...payment, voidKind: null, nextCountIndex: this.counts.length }
    this.sales.push(sale)
    this.moveCash(sale, sale.taken, sale.given)
    this.moveSoldUnits(sale, 1)
  }

  /** Applies to the sale just recorded, as Edit bills and Keep the change do. */
  editPayment(sale, paymentInput) {
    this.requireOpen()
    const drawerBeforeSale = movePieces(this.drawer, sale.given, sale.taken)
    const payment = settlePayment(drawerBeforeSale, sale.total, paymentInput)
    if (payment.shortfall) return payment
    this.moveCash(sale, sale.given, sale.taken)
    Object.assign(sale, payment)
    this.moveCash(sale, sale.taken, sale.given)
  }

  voidSale(sale) {
    this.requireEditable()
    if (sale.voidKind) return
    sale.voidKind = 'mistake'
    this.moveCash(sale, sale.given, sale.taken)
    this.moveSoldUnits(sale, -1)
  }

  undoSale(sale) {
    this.requireEditable()
    const refunds = this.movements.filter((movement) => movement.sale === sale)
    refunds.forEach((refund) => this.voidMovement(refund))
    // A refund that moved no cash has no movement, so the sale's own pieces are still counted.
    if (sale.voidKind === 'refund') this.moveCash(sale, sale.given, sale.taken)
    else this.voidSale(sale)
    this.movements = this.movements.filter((movement) => movement.sale !== sale)
    this.sales = this.sales.filter((other) => other !== sale)
  }

  refundSale(sale, { inCounts, outCounts }) {
    this.requireEditable()
    if (sale.voidKind) return
    if (sale.cash > 0) {
      refuseUnless(getValue(outCounts) - getValue(inCounts) === sale.cash)
      this.recordMovement({ kind: 'refund', inCounts, outCounts, sale })
    }
    sale.voidKind = 'refund'
    this.moveSoldUnits(sale, -1)
  }

  recordMovement({ expenseCategory, ...fields }) {
    this.requireOpen()
    const amount = getValue(fields.inCounts) - getValue(fields.outCounts)
    refuseUnless(Math.sign(amount) === { in: 1, out: -1, refund: -1, break: 0 }[fields.kind])
    refuseUnless(getValue(fields.inCounts) + getValue(fields.outCounts) > 0)
    const movement = { ...fields, amount, isVoided: false, nextCountIndex: this.counts.length }
    this.movements.push(movement)
    this.moveCash(movement, movement.inCounts, movement.outCounts)
    if (fields.kind === 'out' && expenseCategory) {
      this.expenses.push({ category: expenseCategory, amount: -amount, movement })
    }
  }

  voidMovement(movement) {
    this.requireEditable()
    if (movement.isVoided) return
    movement.isVoided = true
    this.moveCash(movement, movement.outCounts, movement.inCounts)
    this.expenses = this.expenses.filter((expense) => expense.movement !== movement)
    if (movement.sale) {
      movement.sale.voidKind = null
      this.moveSoldUnits(movement.sale, 1)
    }
  }

  restockVariant(variant, qty) {
    this.requireEditable()
    variant.restockedQty += qty
    variant.remainingQty += qty
  }

  suggestRestock() {
    this.requireEditable()
    for (const variant of this.variants) {
      const { isHidden, remainingQty, restockThreshold, openingQty } = variant
      const isQueued = this.queueItems.some((item) => item.variant === variant && !item.isDone)
      if (isHidden || isQueued || restockThreshold === 0) continue
      if (remainingQty >= restockThreshold) continue
      const qty = Math.max(openingQty, restockThreshold) - remainingQty
      this.queueItems.push({ variant, qty, isDone: false })
    }
  }

  updateQueueItem(item, changes) {
    if (item.isDone) this.restockVariant(item.variant, -item.qty)
    this.editRecord(item, changes)
    if (item.isDone) this.restockVariant(item.variant, item.qty)
  }

  recordWriteOff(id, variant, qty) {
    this.requireEditable()
    refuseUnless(qty <= variant.remainingQty)
    variant.remainingQty -= qty
    this.writeOffs.push({ id, variant, qty, cost: qty * variant.unitCost })
  }

  deleteWriteOff(writeOff) {
    this.deleteRecord(this.writeOffs, writeOff)
    writeOff.variant.remainingQty += writeOff.qty
  }

  addRecord(records, record) {
    this.requireEditable()
    records.push(record)
  }

  editRecord(record, changes) {
    this.requireEditable()
    Object.assign(record, changes)
  }

  deleteRecord(records, record) {
    this.requireEditable()
    records.splice(records.indexOf(record), 1)
  }
}
