// A sheet that asks for a quantity of one variant and saves it.
import * as z from 'zod'

import Button from '../../components/Button'
import FormNumberField from '../../components/FormNumberField'
import Notice from '../../components/Notice'
import Sheet from '../../components/Sheet'
import { useSnackbar } from '../../context/SnackbarContext'
import { positiveQtySchema } from '../../domain/schemas/fields'
import { createNumberTextSchema } from '../../domain/schemas/formFields'
import { getVariantName } from '../../domain/stock'
import { formatInteger } from '../../domain/text'
import { useRecordForm } from '../../hooks/useRecordForm'

const SCHEMA = z.object({ qty: createNumberTextSchema(positiveQtySchema) })

/** saveQty(database, qty) writes it. children render below the field. */
export default function QtySheet({
  title,
  variant,
  initialQty = '',
  hint,
  saveQty,
  describeResult,
  onClose,
  children,
}) {
  const showSnackbar = useSnackbar()
  const { form, submit, isSaving, errorMessage } = useRecordForm({
    schema: SCHEMA,
    defaultValues: { qty: initialQty },
    save: (database, { qty }) => saveQty(database, qty).then(() => qty),
  })

  function submitQty() {
    return submit((qty) => {
      onClose()
      showSnackbar({ message: describeResult(formatInteger(qty)), tone: 'success' })
    })
  }

  return (
    <Sheet
      title={title}
      subtitle={`${getVariantName(variant)} · ${formatInteger(variant.remainingQty)} left`}
      onClose={onClose}
      footer={<Button label={title} isPending={isSaving} onPress={submitQty} />}
    >
      <Notice tone="danger" message={errorMessage} />
      <FormNumberField
        form={form}
        name="qty"
        label="Quantity"
        hint={hint}
        autoFocus={!initialQty}
      />
      {children}
    </Sheet>
  )
}
