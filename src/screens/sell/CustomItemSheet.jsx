// Adds a line that has a name and an amount but no stock, such as a commission.
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import * as z from 'zod'
import Button from '../../components/Button'
import FormMoneyField from '../../components/FormMoneyField'
import FormTextField from '../../components/FormTextField'
import Sheet from '../../components/Sheet'
import { useEvent } from '../../context/EventContext'
import { nameSchema, priceSchema } from '../../domain/schemas/fields'
import { createMoneyTextSchema } from '../../domain/schemas/formFields'
import { useRecordId } from '../../hooks/useRecordId'
import { useCheckoutStore } from './CheckoutContext'

export default function CustomItemSheet({ onClose }) {
  const { money } = useEvent()
  const { dispatch } = useCheckoutStore()
  const id = useRecordId()
  const schema = z.object({
    name: nameSchema,
    unitPrice: createMoneyTextSchema(priceSchema, money),
  })
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', unitPrice: '' },
  })

  const submit = form.handleSubmit((values) => {
    dispatch({ type: 'qtyChanged', item: { id, variantId: null, ...values }, qty: 1 })
    onClose()
  })

  return (
    <Sheet
      title="Custom item"
      subtitle="For a commission or anything else that is not in Stock."
      footer={<Button label="Add to cart" onPress={() => submit()} />}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        nextName="unitPrice"
        label="Name"
        placeholder="Sketch commission"
        autoFocus
      />
      <FormMoneyField
        form={form}
        name="unitPrice"
        label="Amount"
        money={money}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  )
}
