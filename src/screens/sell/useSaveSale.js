// Passes a submitted sale to the recorder and reports the outcome to the checkout store.
import { useServices } from '../../context/ServicesContext'
import { settlePayment } from '../../domain/payment'
import { describeWriteError } from '../../domain/RuleError'
import { useCheckoutStore, useRegister } from './CheckoutContext'

/** The change is handed back before a retry, so the retry must record those same pieces. */
function pinChangeCounts({ totals, payment, drawerCounts }) {
  const { settlement } = settlePayment({ total: totals.total, payment, drawerCounts })
  return { ...payment, changeCounts: settlement.changeCounts }
}

/** Returns saveSale(unsavedSale), which never rejects. A retry reuses the id and records once. */
export function useSaveSale() {
  const { dispatch } = useCheckoutStore()
  const { recorder } = useRegister()
  const { haptics } = useServices()

  return async function saveSale(unsavedSale) {
    const { sale, error } = await recorder.recordSale(unsavedSale).catch((error) => ({ error }))
    if (sale) {
      haptics.playSuccess()
      dispatch({ type: 'saleSaved', sale })
      return
    }
    // Without an error, the drawer changed between the preview and the transaction.
    const failure = error
      ? { errorMessage: describeWriteError(error), payment: pinChangeCounts(unsavedSale) }
      : { errorMessage: 'Cannot make change any more', payment: unsavedSale.payment }
    haptics.playWarning()
    dispatch({ type: 'saleFailed', saleId: unsavedSale.id, ...failure })
  }
}
