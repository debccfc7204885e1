// The model test's operations on stock, queues and expenses. model.test.js describes their form.
import * as fc from 'fast-check'
import { deleteExpense, saveExpense } from '../../src/database/expenseRepository'
import { saveProduct } from '../../src/database/productRepository'
import {
  deleteQueueItem,
  suggestRestock,
  updateQueueItem,
} from '../../src/database/queueRepository'
import { addStock, setVariantsHidden } from '../../src/database/variantRepository'
import { deleteWriteOff, recordWriteOff } from '../../src/database/writeOffRepository'
import {
  amountArbitrary,
  categoryArbitrary,
  indexArbitrary,
  qtyArbitrary,
  selectItem,
} from './modelArbitraries'

const EXPENSE_DATE = '2027-01-08'

/** Returns an operation on one element of model[listName]. It does nothing when the list is empty. */
function createItemOperation(listName, { weight, inputs, updateModel, write }) {
  return {
    weight,
    inputs: { index: indexArbitrary, ...inputs },
    async run({ model, id, readLists, applyStep }, { index, ...input }) {
      const item = selectItem(model[listName], index)
      if (!item) return
      // The app creates the ids of suggested items and drawer expenses, so those match by index.
      const itemId = item.id ?? selectItem((await readLists())[listName], index).id
      await applyStep(
        () => updateModel({ model, item, id }, input),
        (database) => write(database, { eventId: model.id, item, itemId, id }, input),
      )
    },
  }
}

export const STOCK_OPERATIONS = {
  addStock: createItemOperation('variants', {
    weight: 3,
    inputs: { qty: qtyArbitrary },
    updateModel: ({ model, item }, { qty }) => model.restockVariant(item, qty),
    write: (database, { itemId }, { qty }) => addStock(database, itemId, qty),
  }),
  reprice: createItemOperation('variants', {
    weight: 4,
    inputs: { price: amountArbitrary, unitCost: fc.nat(600) },
    updateModel: ({ model, item }, changes) => model.editRecord(item, changes),
    write: (database, { eventId, item }, changes) =>
      saveProduct(database, eventId, {
        id: item.productId,
        variants: [{ id: item.id, ...changes }],
      }),
  }),
  setHidden: createItemOperation('variants', {
    weight: 2,
    inputs: { isHidden: fc.boolean() },
    updateModel: ({ model, item }, changes) => model.editRecord(item, changes),
    write: (database, { itemId }, { isHidden }) => setVariantsHidden(database, [itemId], isHidden),
  }),
  writeOff: createItemOperation('variants', {
    weight: 4,
    inputs: { qty: qtyArbitrary },
    updateModel: ({ model, item, id }, { qty }) => model.recordWriteOff(id, item, qty),
    write: (database, { itemId, id }, { qty }) =>
      recordWriteOff(database, { id, variantId: itemId, qty, reason: 'damaged' }),
  }),
  deleteWriteOff: createItemOperation('writeOffs', {
    weight: 1,
    updateModel: ({ model, item }) => model.deleteWriteOff(item),
    write: (database, { itemId }) => deleteWriteOff(database, itemId),
  }),
  suggestRestock: {
    weight: 3,
    run: ({ model, applyStep }) =>
      applyStep(
        () => model.suggestRestock(),
        (database) => suggestRestock(database, model.id),
      ),
  },
  updateQueueItem: createItemOperation('queueItems', {
    weight: 5,
    inputs: {
      changes: fc.record({ isDone: fc.boolean(), qty: qtyArbitrary }, { requiredKeys: [] }),
    },
    updateModel: ({ model, item }, { changes }) => model.updateQueueItem(item, changes),
    write: (database, { itemId }, { changes }) => updateQueueItem(database, itemId, changes),
  }),
  deleteQueueItem: createItemOperation('queueItems', {
    weight: 1,
    updateModel: ({ model, item }) => model.deleteRecord(model.queueItems, item),
    write: (database, { itemId }) => deleteQueueItem(database, itemId),
  }),
  addExpense: {
    weight: 3,
    inputs: { category: categoryArbitrary, amount: fc.integer({ min: 1, max: 20_000 }) },
    run: ({ model, id, applyStep }, fields) =>
      applyStep(
        () => model.addRecord(model.expenses, { id, ...fields }),
        (database) => saveExpense(database, model.id, { id, date: EXPENSE_DATE, ...fields }),
      ),
  },
  editExpense: createItemOperation('expenses', {
    weight: 1,
    inputs: { category: categoryArbitrary, amount: fc.integer({ min: 1, max: 20_000 }) },
    updateModel: ({ model, item }, fields) => model.editRecord(item, fields),
    write: (database, { eventId, itemId }, fields) =>
      saveExpense(database, eventId, { id: itemId, date: EXPENSE_DATE, ...fields }),
  }),
  deleteExpense: createItemOperation('expenses', {
    weight: 1,
    updateModel: ({ model, item }) => model.deleteRecord(model.expenses, item),
    write: (database, { itemId }) => deleteExpense(database, itemId),
  }),
}
