// The cart as a sheet, opened from the tender panel.
import { useEffect } from 'react'
import Button from '../../components/Button'
import Sheet from '../../components/Sheet'
import ValueRow from '../../components/ValueRow'
import { useEvent } from '../../context/EventContext'
import { isCartEmpty } from '../../domain/cart'
import CartEditor from './CartEditor'
import { usePricedCart } from './CheckoutContext'

export default function CartSheet({ onClose }) {
  const { money } = useEvent()
  const { cart, totals } = usePricedCart()
  const isEmpty = isCartEmpty(cart)

  useEffect(() => {
    if (isEmpty) onClose()
  }, [isEmpty, onClose])

  const footer = (
    <>
      <ValueRow label="Total" value={money.formatMoney(totals.total)} isStrong />
      <Button label="Done" onPress={onClose} />
    </>
  )
  return (
    <Sheet title="Cart" footer={footer} onClose={onClose}>
      <CartEditor />
    </Sheet>
  )
}
