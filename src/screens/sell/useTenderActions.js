// Turns presses on bills and payment methods into a held tender, a warning or a submitted sale.
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { useServices } from '../../context/ServicesContext'
import { useSettings } from '../../context/SettingsContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { isCartEmpty, priceCart } from '../../domain/cart'
import { addCounts, sumCounts } from '../../domain/denominationCounts'
import { previewPayment } from '../../domain/tender'
import { useCheckoutStore, useRegister } from './CheckoutContext'
import { useSaveSale } from './useSaveSale'

/** Each action reads the store when it runs, and does nothing once the cart has been submitted. */
export function useTenderActions() {
  const { dispatch, getState } = useCheckoutStore()
  const { drawerCounts, dealsByVariantId } = useRegister()
  const { confirmsEachSale } = useSettings().settings
  const { money } = useEvent()
  const { createId, haptics } = useServices()
  const { choose } = useDialog()
  const showSnackbar = useSnackbar()
  const saveSale = useSaveSale()

  /** intent is 'hold' (never records), 'offer' (obeys confirmsEachSale) or 'confirm'. */
  function applyPayment(payment, intent) {
    const { cart } = getState()
    if (isCartEmpty(cart)) return
    const totals = priceCart(cart, dealsByVariantId)
    const preview = previewPayment({ total: totals.total, payment, drawerCounts })
    const tender = {
      tenderedCounts: payment.tenderedCounts,
      paymentLabel: payment.paymentLabel ?? null,
    }

    if (preview.errorMessage) {
      showSnackbar({ message: preview.errorMessage, tone: 'danger' })
    } else if (preview.owedAmount || intent === 'hold') {
      dispatch({ type: 'tenderChanged', tender })
    } else if (preview.shortfall) {
      haptics.playWarning()
      dispatch({ type: 'shortfallFound', tender })
    } else if (intent === 'offer' && confirmsEachSale) {
      dispatch({ type: 'confirmationRequested', tender })
    } else {
      const unsavedSale = { id: createId(), cart, totals, payment, drawerCounts }
      dispatch({ type: 'saleSubmitted', unsavedSale })
      saveSale(unsavedSale)
    }
  }

  function addBill(denomination, intent) {
    const tenderedCounts = addCounts(getState().tender.tenderedCounts, { [denomination]: 1 })
    applyPayment({ tenderedCounts }, intent)
  }

  /** Resolves to the pieces that stay in the sale, or to null when cancelled. */
  function chooseKeptCounts({ paymentLabel, tenderedCounts, total }) {
    const tendered = sumCounts(tenderedCounts)
    const restText = `${money.formatAmount(total - tendered)} by ${paymentLabel}`
    return choose({
      title: `You already took ${money.formatAmount(tendered)} in cash`,
      options: [
        {
          value: 'split',
          label: 'Split the payment',
          description: `Keep the cash and take ${restText}.`,
        },
        {
          value: 'return',
          label: 'Put the bills back',
          description: `Return the cash and take ${money.formatAmount(total)} by ${paymentLabel}.`,
        },
      ],
    }).then((choice) => choice && (choice === 'split' ? tenderedCounts : {}))
  }

  async function payByMethod(paymentLabel) {
    const { cart, tender } = getState()
    const { total } = priceCart(cart, dealsByVariantId)
    const tendered = sumCounts(tender.tenderedCounts)
    const canSplit = tendered > 0 && tendered < total
    const tenderedCounts = canSplit
      ? await chooseKeptCounts({ ...tender, paymentLabel, total })
      : {}
    if (tenderedCounts) applyPayment({ tenderedCounts, paymentLabel }, 'offer')
  }

  return {
    offerBill: (denomination) => addBill(denomination, 'offer'),
    holdBill: (denomination) => addBill(denomination, 'hold'),
    offerPieces: (tenderedCounts) => applyPayment({ tenderedCounts }, 'offer'),
    payByMethod,
    confirmPayment: (payment = getState().tender) => applyPayment(payment, 'confirm'),
    clearTender: () => dispatch({ type: 'tenderCleared' }),
  }
}
