// The model test's operations on sales and the drawer. model.test.js describes their form.
import * as fc from 'fast-check'
import {
  recordCashMovement,
  refundSale,
  voidCashMovement,
} from '../../src/database/cashMovementRepository'
import { saveFloatCount } from '../../src/database/drawerRepository'
import {
  recordSale,
  undoSale,
  updateSalePayment,
  voidSale,
} from '../../src/database/saleRepository'
import {
  buildLines,
  buildPayment,
  categoryArbitrary,
  createPiecesArbitrary,
  indexArbitrary,
  linesArbitrary,
  paymentArbitrary,
  selectItem,
} from './modelArbitraries'
import { getValue, pickPieces, sumValues } from './modelPieces'

function toLineInput({ variant, qty, unitPrice, lineTotal }) {
  const item = variant ? { variantId: variant.id } : { customName: 'Commission' }
  return { ...item, qty, unitPrice, lineTotal }
}

async function sellItems({ model, id, now, applyStep }, input) {
  const lines = buildLines(model.variants, input.lines)
  const total = sumValues(lines.map((line) => line.lineTotal))
  const payment = buildPayment(input.payment, total)
  const sale = { id, eventId: model.id, lines: lines.map(toLineInput), payment }
  // Swedish dates are written YYYY-MM-DD.
  const time = { date: now.toLocaleDateString('sv'), hour: now.getHours() }
  const outcome = await applyStep(
    () => model.recordSale({ id, lines, total, ...time }, payment),
    (database) => recordSale(database, sale),
  )
  if (outcome !== 'applied' || !input.editedPayment) return
  const editedPayment = buildPayment(input.editedPayment, total)
  await applyStep(
    () => model.editPayment(model.sales.at(-1), editedPayment),
    (database) => updateSalePayment(database, id, editedPayment),
  )
}

function createReversal(weight, selectSale, methodName, reverseSale) {
  return {
    weight,
    inputs: { index: indexArbitrary },
    async run({ model, applyStep }, { index }) {
      const sale = selectSale(model.sales, index)
      if (!sale) return
      await applyStep(
        () => model[methodName](sale),
        (database) => reverseSale(database, sale.id),
      )
    },
  }
}

export const CASH_OPERATIONS = {
  sell: {
    weight: 22,
    inputs: { lines: linesArbitrary, payment: paymentArbitrary },
    run: sellItems,
  },
  sellAndEditBills: {
    weight: 8,
    inputs: { lines: linesArbitrary, payment: paymentArbitrary, editedPayment: paymentArbitrary },
    run: sellItems,
  },
  undoSale: createReversal(4, (sales) => sales.at(-1), 'undoSale', undoSale),
  voidSale: createReversal(4, selectItem, 'voidSale', voidSale),
  refundSale: {
    weight: 5,
    inputs: {
      index: indexArbitrary,
      method: fc.constantFrom('fewest', 'fewest', 'reverse', 'twenty'),
    },
    async run({ model, applyStep }, { index, method }) {
      const sale = selectItem(model.sales, index)
      if (!sale) return
      const pieces = {
        fewest: { outCounts: pickPieces(sale.cash), inCounts: {} },
        reverse: { outCounts: sale.taken, inCounts: sale.given },
        twenty: { outCounts: { 2000: 1 }, inCounts: {} },
      }[method]
      await applyStep(
        () => model.refundSale(sale, pieces),
        (database) => refundSale(database, sale.id, pieces),
      )
    },
  },
  countDrawer: {
    weight: 7,
    inputs: {
      kind: fc.constantFrom('opening', 'opening', 'recount', 'recount', 'closing'),
      counts: createPiecesArbitrary(12),
    },
    run: ({ model, id, applyStep }, { kind, counts }) =>
      applyStep(
        () => model.countDrawer(kind, counts),
        (database) => saveFloatCount(database, model.id, { id, kind, counts }),
      ),
  },
  moveCash: {
    weight: 7,
    inputs: {
      kind: fc.constantFrom('in', 'out', 'break'),
      pieces: createPiecesArbitrary(4),
      returnedPieces: fc.constantFrom({}, { 100: 1 }),
      expenseCategory: fc.option(categoryArbitrary, { freq: 2 }),
    },
    run({ model, id, applyStep }, { kind, pieces, returnedPieces, expenseCategory }) {
      const [inCounts, outCounts] = {
        in: [pieces, {}],
        out: [returnedPieces, pieces],
        break: [pieces, pickPieces(getValue(pieces))],
      }[kind]
      const movement = { id, kind, inCounts, outCounts, expenseCategory }
      return applyStep(
        () => model.recordMovement(movement),
        (database) => recordCashMovement(database, model.id, movement),
      )
    },
  },
  voidMovement: {
    weight: 4,
    inputs: { index: indexArbitrary },
    async run({ model, readLists, applyStep }, { index }) {
      const { movements } = await readLists()
      const movement = selectItem(movements, index)
      if (!movement) return
      await applyStep(
        () => model.voidMovement(selectItem(model.movements, index)),
        (database) => voidCashMovement(database, movement.id),
      )
    },
  },
}
