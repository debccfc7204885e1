// Changes the quantity of a cart line, asking first when the cart would take more than remains.
import { useDialog } from '../../context/DialogContext'
import { useServices } from '../../context/ServicesContext'
import { getLineQty } from '../../domain/cart'
import { getUnsavedQty } from '../../domain/checkout'
import { formatInteger } from '../../domain/text'
import { useCheckoutStore } from './CheckoutContext'

/** Returns changeQty({ item, qty, remainingQty }). remainingQty is undefined for a custom item. */
export function useChangeQty() {
  const store = useCheckoutStore()
  const { confirm } = useDialog()
  const { haptics } = useServices()

  function confirmOverselling(item, availableQty) {
    haptics.playWarning()
    return confirm({
      title: availableQty > 0 ? `Only ${formatInteger(availableQty)} left` : 'Sold out',
      message: `${item.name} will go below zero in Stock if you sell more.`,
      confirmLabel: 'Sell anyway',
    })
  }

  return async function changeQty({ item, qty, remainingQty = Infinity }) {
    const state = store.getState()
    const availableQty = remainingQty - getUnsavedQty(state, item.id)
    const isOverselling = qty > getLineQty(state.cart, item.id) && qty > availableQty
    if (isOverselling && !(await confirmOverselling(item, availableQty))) return
    store.dispatch({ type: 'qtyChanged', item, qty })
  }
}
