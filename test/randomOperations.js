// Random sequences of every repository write, which reach states that no example test lists.
import * as fc from 'fast-check'
import * as cashMovements from '../src/database/cashMovementRepository'
import * as deals from '../src/database/dealRepository'
import { saveFloatCount } from '../src/database/drawerRepository'
import * as events from '../src/database/eventRepository'
import * as expenses from '../src/database/expenseRepository'
import * as products from '../src/database/productRepository'
import * as queues from '../src/database/queueRepository'
import * as sales from '../src/database/saleRepository'
import { copyProducts, importStock } from '../src/database/stockTransferRepository'
import * as variants from '../src/database/variantRepository'
import * as writeOffs from '../src/database/writeOffRepository'
import { findFewestPieces } from '../src/domain/change'
import { RuleError } from '../src/domain/RuleError'
import { dumpTables } from './backupData'
import { buildEvent } from './factories'

const DENOMINATIONS = [100, 500, 1000, 2000]
const MISSING_RECORD = { id: 'missing', cashAmount: 0 }

const textArbitrary = fc.oneof(
  fc.constantFrom('Fox', 'fox', ' Fox ', 'Ｆｏｘ', '=1', '"\\\n', '🎨', 'a \0b', '\0', '\ud83c'),
  fc.string({ unit: 'binary', minLength: 1 }),
)
const countsArbitrary = fc.dictionary(
  fc.constantFrom(...DENOMINATIONS.map(String)),
  fc.integer({ min: 0, max: 4 }),
)
const inputArbitrary = fc.record({
  index: fc.nat(100),
  eventIndex: fc.nat(100),
  qty: fc.integer({ min: 1, max: 4 }),
  amount: fc.nat(20).map((units) => units * 100),
  flag: fc.boolean(),
  text: textArbitrary,
  counts: countsArbitrary,
  photo: fc.constantFrom(undefined, '/9j/AAAA', '/9j/BBBB'),
  payment: fc.record({
    tenderedCounts: countsArbitrary,
    paymentLabel: fc.option(textArbitrary),
    keepsChange: fc.boolean(),
  }),
})

function buildVariant({ text, amount, qty, photo }) {
  const numbers = { price: amount, unitCost: qty, openingQty: 9 }
  return { label: text, ...numbers, chipColor: 'blue', newPhoto: photo }
}

function buildLines({ variant, text, qty, amount, flag }) {
  const customLine = { customName: text, qty: 1, unitPrice: amount, lineTotal: amount + 100 }
  const variantLine = { variantId: variant.id, qty, unitPrice: amount, lineTotal: amount }
  return flag ? [variantLine, customLine] : [variantLine]
}

/** Returns the id of one of the event's records to edit, or undefined to create a record. */
function pickEditedId({ pick, eventId, flag }, table) {
  const record = pick(table)
  return flag && record.eventId === eventId ? record.id : undefined
}

// `pick(table)` gives a record of any event, so that ids also reach events that they are foreign to.
const OPERATIONS = {
  saveEvent: (database, { eventId, flag, text, qty }) => {
    const fields = { name: text, venue: text, sellingHoursPerDay: qty / 3, paymentLabels: [text] }
    return events.saveEvent(database, buildEvent({ id: flag ? eventId : undefined, ...fields }))
  },
  addDenomination: (database, { eventId, qty }) => events.addDenomination(database, eventId, qty),
  setStatus: (database, { eventId, qty }) =>
    (qty === 1 ? events.closeEvent : events.reopenEvent)(database, eventId),
  saveProduct: (database, input) =>
    products.saveProduct(database, input.eventId, {
      id: pickEditedId(input, 'products'),
      name: input.text,
      category: input.text,
      newPhoto: input.photo,
      variants: [buildVariant(input), { ...buildVariant(input), label: 'Large' }],
    }),
  deleteProduct: (database, { pick }) => products.deleteProduct(database, pick('products').id),
  importStock: (database, input) =>
    importStock(database, input.eventId, [
      { ...buildVariant(input), productName: input.text, variantLabel: input.text },
    ]),
  copyProducts: (database, { eventId, pick }) =>
    copyProducts(database, eventId, { sourceEventId: pick('events').id, qtyMode: 'leftover' }),
  addStock: (database, { variant, qty }) => variants.addStock(database, variant.id, qty),
  hideVariant: (database, { variant, flag }) =>
    variants.setVariantsHidden(database, [variant.id], flag),
  saveDeal: (database, { eventId, variant, qty, amount }) =>
    deals.saveDeal(database, eventId, {
      tiers: [{ qty, price: amount }],
      variantIds: [variant.id],
    }),
  deleteDeal: (database, { pick }) => deals.deleteDeal(database, pick('deals').id),
  recordWriteOff: (database, { variant, qty }) =>
    writeOffs.recordWriteOff(database, { variantId: variant.id, qty, reason: 'lost' }),
  saveFloatCount: (database, { eventId, counts, index }) =>
    saveFloatCount(database, eventId, {
      kind: ['opening', 'recount', 'closing'][index % 3],
      counts,
    }),
  recordSale: (database, input) =>
    sales.recordSale(database, { ...input, id: database.createId(), lines: buildLines(input) }),
  updateSalePayment: (database, { pick, payment }) =>
    sales.updateSalePayment(database, pick('sales').id, payment),
  cancelSale: (database, { pick, flag }) =>
    (flag ? sales.undoSale : sales.voidSale)(database, pick('sales').id),
  refundSale: (database, { pick }) =>
    cashMovements.refundSale(database, pick('sales').id, {
      outCounts: findFewestPieces(pick('sales').cashAmount, DENOMINATIONS),
    }),
  recordCashMovement: (database, { eventId, counts, index, flag, text }) =>
    cashMovements.recordCashMovement(database, eventId, {
      ...[
        { kind: 'in', inCounts: counts },
        { kind: 'out', outCounts: counts },
        { kind: 'break', outCounts: { 500: 1 }, inCounts: { 100: 5 } },
      ][index % 3],
      note: text,
      expenseCategory: flag ? 'food' : null,
    }),
  voidCashMovement: (database, { pick }) =>
    cashMovements.voidCashMovement(database, pick('cashMovements').id),
  saveExpense: (database, input) =>
    expenses.saveExpense(database, input.eventId, {
      id: pickEditedId(input, 'expenses'),
      category: 'travel',
      amount: input.amount,
      date: '2027-01-08',
      note: input.text,
    }),
  deleteExpense: (database, { pick }) => expenses.deleteExpense(database, pick('expenses').id),
  addQueueItem: (database, { eventId, variant, text, flag, qty }) =>
    queues.addQueueItems(database, eventId, [
      flag ? { queue: 'restock', text, variantId: variant.id, qty } : { queue: 'packing', text },
    ]),
  updateQueueItem: (database, { pick, flag }) =>
    queues.updateQueueItem(database, pick('queueItems').id, { isDone: flag }),
  reorderQueueItems: (database, { eventId, pick }) =>
    queues.reorderQueueItems(database, eventId, [pick('queueItems').id]),
  suggestRestock: (database, { eventId }) => queues.suggestRestock(database, eventId),
}

export const operationsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS), 'recordSale', 'recordSale'), inputArbitrary),
  { maxLength: 40, size: 'max' },
)

/** Runs each operation in order. One that a product rule refuses changes nothing and is skipped. */
export async function runOperations(database, operations) {
  for (const [name, input] of operations) {
    const tables = await dumpTables(database)
    const pick = (table, index = input.index) =>
      tables[table][index % tables[table].length] ?? MISSING_RECORD
    const eventId = pick('events', input.eventIndex).id
    try {
      await OPERATIONS[name](database, { ...input, pick, eventId, variant: pick('variants') })
    } catch (error) {
      if (!(error instanceof RuleError)) throw error
    }
  }
}
