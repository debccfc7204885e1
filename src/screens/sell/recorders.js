// The writes of the Sell tab, and their rehearsal counterparts that write nothing.
import { addDenomination } from '../../database/eventRepository'
import { recordSale, undoSale, updateSalePayment } from '../../database/saleRepository'
import { toSaleLines } from '../../domain/cart'
import { settlePayment } from '../../domain/payment'

/** recordSale and updatePayment resolve to { sale }, or to { shortfall } with nothing written. */
export function createDatabaseRecorder(database, eventId) {
  return {
    recordSale: ({ id, totals, payment }) =>
      recordSale(database, { id, eventId, lines: toSaleLines(totals.lines), payment }),
    updatePayment: (sale, payment) => updateSalePayment(database, sale.id, payment),
    undoSale: (saleId) => undoSale(database, saleId),
    addCoin: (denomination) => addDenomination(database, eventId, denomination),
  }
}

/** Settles every sale against the same drawerCounts. Added coins are passed to onAddCoin. */
export function createRehearsalRecorder(drawerCounts, onAddCoin) {
  async function settleSale({ id, total }, payment) {
    const result = settlePayment({ total, payment, drawerCounts })
    return result.settlement ? { sale: { id, total, ...result.settlement } } : result
  }

  return {
    recordSale: ({ id, totals, payment }) => settleSale({ id, total: totals.total }, payment),
    updatePayment: settleSale,
    undoSale: async () => {},
    addCoin: async (denomination) => onAddCoin(denomination),
  }
}
