// Asks before the event is left with items in the cart or a sale that is not saved.
import { useSyncExternalStore } from 'react'
import { useEvent } from '../../context/EventContext'
import { isCartEmpty } from '../../domain/cart'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'

const DIALOG_TEXTS = {
  title: 'Leave this sale?',
  message: 'It has not been recorded, and its items will be cleared.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep selling',
}

export default function LeaveGuard({ store }) {
  const { isClosed } = useEvent()
  const hasUnsavedItems = useSyncExternalStore(store.subscribe, () => {
    const { cart, unsavedSales } = store.getState()
    return unsavedSales.length > 0 || (!isClosed && !isCartEmpty(cart))
  })
  useDiscardGuard(hasUnsavedItems, DIALOG_TEXTS)
  return null
}
