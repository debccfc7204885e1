// Passes a submitted sale to the recorder and reports the outcome to the checkout store.
import { useServices } from '../../context/ServicesContext'
import { describeWriteError } from '../../domain/RuleError'
import { useCheckoutStore, useRegister } from './CheckoutContext'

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
    const errorMessage = error ? describeWriteError(error) : 'Cannot make change any more'
    haptics.playWarning()
    dispatch({ type: 'saleFailed', saleId: unsavedSale.id, errorMessage })
  }
}
