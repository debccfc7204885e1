// Corrections to the sale that was just recorded.
import { useSnackbar } from '../../context/SnackbarContext'
import { describeWriteError } from '../../domain/RuleError'
import { getUndoSecondsLeft } from '../../domain/undoWindow'
import { useCheckoutStore, useRegister } from './CheckoutContext'

export function useLastSaleActions({ sale, cart, savedAt }) {
  const { dispatch } = useCheckoutStore()
  const { recorder } = useRegister()
  const showSnackbar = useSnackbar()

  function showError(error) {
    showSnackbar({ message: describeWriteError(error), tone: 'danger' })
  }

  /** Rejects when the write fails. payment names its change or keeps it, so it has no shortfall. */
  async function updatePayment(payment) {
    const result = await recorder.updatePayment(sale, payment)
    dispatch({ type: 'paymentUpdated', sale: result.sale })
  }

  async function undoSale() {
    if (getUndoSecondsLeft(savedAt, Date.now()) === 0) {
      showSnackbar({ message: 'Too late to undo. Void it in Sales history.', tone: 'warning' })
      return
    }
    await recorder.undoSale(sale.id)
    dispatch({ type: 'saleUndone', saleId: sale.id, cart })
    showSnackbar({ message: 'Sale undone', tone: 'success' })
  }

  return {
    updatePayment,
    undoSale: () => undoSale().catch(showError),
    keepChange: () =>
      updatePayment({ tenderedCounts: sale.tenderedCounts, keepsChange: true }).catch(showError),
  }
}
