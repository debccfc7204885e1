// A call of every write that the database layer exports, on the result of createWriteFixture.
// Each key starts with the name of the function that it calls.
import { restoreBackup } from '../../src/database/backupRestore'
import * as cashMovements from '../../src/database/cashMovementRepository'
import { deleteDeal, saveDeal } from '../../src/database/dealRepository'
import { saveFloatCount } from '../../src/database/drawerRepository'
import { eraseDatabase } from '../../src/database/eraseDatabase'
import * as events from '../../src/database/eventRepository'
import { deleteExpense, saveExpense } from '../../src/database/expenseRepository'
import { deleteProduct, saveProduct } from '../../src/database/productRepository'
import * as queues from '../../src/database/queueRepository'
import * as sales from '../../src/database/saleRepository'
import { copyProducts, importStock } from '../../src/database/stockTransferRepository'
import { addStock, setVariantsHidden } from '../../src/database/variantRepository'
import { deleteWriteOff, recordWriteOff } from '../../src/database/writeOffRepository'
import { buildEvent, buildSale } from '../factories'
import { buildPhoto, CASH_PAYMENT, EXPENSE, TIERS } from './writeFixture'

const VARIANT = { label: 'Large', price: 400, openingQty: 5, chipColor: 'violet' }
const PRODUCT = { name: 'Charm', newPhoto: buildPhoto('CCCC'), variants: [VARIANT] }
const STOCK_ROW = { productName: 'Charm', variantLabel: 'Large', price: 400, openingQty: 5 }
const CASH_OUT = { kind: 'out', outCounts: { 500: 1 }, expenseCategory: 'food' }

/** The writes that a closed event refuses. */
export const EVENT_WRITES = {
  'saveEvent (update)': ({ database, eventId }) =>
    events.saveEvent(database, buildEvent({ id: eventId, name: 'Spring Fair' })),
  addDenomination: ({ database, eventId }) => events.addDenomination(database, eventId, 10_000),
  closeEvent: ({ database, eventId }) => events.closeEvent(database, eventId),

  'saveProduct (insert)': ({ database, eventId }) => saveProduct(database, eventId, PRODUCT),
  'saveProduct (update)': ({ database, eventId, unsoldVariant }) =>
    saveProduct(database, eventId, { ...PRODUCT, id: unsoldVariant.productId }),
  deleteProduct: ({ database, unsoldVariant }) => deleteProduct(database, unsoldVariant.productId),
  addStock: ({ database, variant }) => addStock(database, variant.id, 2),
  setVariantsHidden: ({ database, variant, unsoldVariant }) =>
    setVariantsHidden(database, [variant.id, unsoldVariant.id], true),
  importStock: ({ database, eventId }) => importStock(database, eventId, [STOCK_ROW]),
  copyProducts: ({ database, eventId, closedEventId }) =>
    copyProducts(database, eventId, { sourceEventId: closedEventId, qtyMode: 'leftover' }),
  saveDeal: ({ database, eventId, variant }) =>
    saveDeal(database, eventId, { tiers: TIERS, variantIds: [variant.id] }),
  deleteDeal: ({ database, dealId }) => deleteDeal(database, dealId),
  recordWriteOff: ({ database, variant }) =>
    recordWriteOff(database, { variantId: variant.id, qty: 1, reason: 'damaged' }),
  deleteWriteOff: ({ database, writeOffId }) => deleteWriteOff(database, writeOffId),

  'saveFloatCount (opening)': ({ database, planningEventId }) =>
    saveFloatCount(database, planningEventId, { kind: 'opening', counts: { 100: 5 } }),
  'saveFloatCount (recount)': ({ database, eventId }) =>
    saveFloatCount(database, eventId, { kind: 'recount', counts: { 100: 5 } }),
  recordSale: ({ database, variant }) =>
    sales.recordSale(database, buildSale({ variant, payment: CASH_PAYMENT })),
  updateSalePayment: ({ database, sale }) =>
    sales.updateSalePayment(database, sale.id, { ...CASH_PAYMENT, keepsChange: true }),
  undoSale: ({ database, sale }) => sales.undoSale(database, sale.id),
  voidSale: ({ database, sale }) => sales.voidSale(database, sale.id),
  refundSale: ({ database, sale }) =>
    cashMovements.refundSale(database, sale.id, { outCounts: { 500: 2 } }),
  recordCashMovement: ({ database, eventId }) =>
    cashMovements.recordCashMovement(database, eventId, CASH_OUT),
  'voidCashMovement (expense)': ({ database, movementId }) =>
    cashMovements.voidCashMovement(database, movementId),
  'voidCashMovement (refund)': ({ database, refundId }) =>
    cashMovements.voidCashMovement(database, refundId),

  'saveExpense (insert)': ({ database, eventId }) => saveExpense(database, eventId, EXPENSE),
  'saveExpense (update)': ({ database, eventId, expenseId }) =>
    saveExpense(database, eventId, { ...EXPENSE, id: expenseId, amount: 1 }),
  deleteExpense: ({ database, expenseId }) => deleteExpense(database, expenseId),

  addQueueItems: ({ database, eventId }) =>
    queues.addQueueItems(database, eventId, [{ queue: 'packing', text: 'Tape' }]),
  fillEmptyQueue: ({ database, eventId }) =>
    queues.fillEmptyQueue(database, eventId, 'packing', ['Tape', 'Sign']),
  updateQueueItem: ({ database, queueItems }) =>
    queues.updateQueueItem(database, queueItems[0].id, { isDone: true }),
  deleteQueueItem: ({ database, queueItems }) => queues.deleteQueueItem(database, queueItems[0].id),
  restoreQueueItem: ({ database, queueItems }) =>
    queues.restoreQueueItem(database, { ...queueItems[0], id: 'deleted-item' }),
  clearQueue: ({ database, eventId }) => queues.clearQueue(database, eventId, 'restock', 'all'),
  reorderQueueItems: ({ database, eventId, queueItems }) =>
    queues.reorderQueueItems(database, eventId, [queueItems[1].id, queueItems[0].id]),
  suggestRestock: ({ database, eventId }) => queues.suggestRestock(database, eventId),
}

/** The writes that work whatever the status of an event. */
export const UNRESTRICTED_WRITES = {
  'saveEvent (insert)': ({ database }) => events.saveEvent(database, buildEvent()),
  reopenEvent: ({ database, closedEventId }) => events.reopenEvent(database, closedEventId),
  deleteEvent: ({ database, eventId }) => events.deleteEvent(database, eventId),
  restoreBackup: ({ database, backup }) => restoreBackup(database, backup),
  eraseDatabase: ({ database }) => eraseDatabase(database),
}

export const ALL_WRITES = { ...EVENT_WRITES, ...UNRESTRICTED_WRITES }
