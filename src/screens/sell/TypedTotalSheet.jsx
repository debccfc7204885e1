// Replaces the cart's total, for a discount, a trade or a gift.
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import * as z from 'zod'
import Button from '../../components/Button'
import FormMoneyField from '../../components/FormMoneyField'
import Sheet from '../../components/Sheet'
import { MAX_PRICE } from '../../constants/limits'
import { useEvent } from '../../context/EventContext'
import { amountSchema } from '../../domain/schemas/fields'
import { createMoneyTextSchema } from '../../domain/schemas/formFields'
import { useCheckoutStore, usePricedCart } from './CheckoutContext'

export default function TypedTotalSheet({ onClose }) {
  const { money } = useEvent()
  const { dispatch } = useCheckoutStore()
  const { cart, totals } = usePricedCart()
  // A cart can be worth more than one price, and must still take a discount.
  const totalSchema = amountSchema.max(Math.max(MAX_PRICE, totals.listTotal))
  const form = useForm({
    resolver: zodResolver(z.object({ total: createMoneyTextSchema(totalSchema, money) })),
    defaultValues: { total: money.formatInput(totals.total) },
  })

  function applyTotal(typedTotal) {
    dispatch({ type: 'totalTyped', typedTotal })
    onClose()
  }
  const submit = form.handleSubmit(({ total }) => applyTotal(total))

  const footer = (
    <>
      <Button label="Use this total" onPress={() => submit()} />
      {cart.typedTotal !== null && (
        <Button variant="text" label="Use the usual prices" onPress={() => applyTotal(null)} />
      )}
    </>
  )
  return (
    <Sheet
      title="Type a total"
      subtitle={`At list prices this is ${money.formatMoney(totals.listTotal)}.`}
      footer={footer}
      onClose={onClose}
    >
      <FormMoneyField
        form={form}
        name="total"
        label="Total"
        hint="Use 0 for a gift or a trade. Changing the items resets it."
        money={money}
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  )
}
