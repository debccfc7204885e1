// The items, tiers and actions of one deal.
import { useState } from 'react'
import { useController } from 'react-hook-form'

import DeleteButton from '../../../components/DeleteButton'
import FormScreen from '../../../components/FormScreen'
import Notice from '../../../components/Notice'
import SelectField from '../../../components/SelectField'
import { useEvent } from '../../../context/EventContext'
import { deleteDeal, saveDeal } from '../../../database/dealRepository'
import { useDiscardGuard } from '../../../hooks/useDiscardGuard'
import { useRecordForm } from '../../../hooks/useRecordForm'
import { useRecordId } from '../../../hooks/useRecordId'
import { describeDealVariants, describeMovedVariants, filterVariantsByIds } from './dealText'
import { buildDealValues, createDealFormSchema } from './dealValues'
import TierFields from './TierFields'
import VariantPickerSheet from './VariantPickerSheet'

export default function DealForm({ title, stock, dealId }) {
  const { event, money } = useEvent()
  const id = useRecordId(dealId)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [defaultValues] = useState(() =>
    buildDealValues(
      stock.deals.find((deal) => deal.id === id),
      money,
    ),
  )
  const { form, submit, isDirty, isSaving, errorMessage } = useRecordForm({
    schema: createDealFormSchema(money),
    defaultValues,
    save: (database, values) => saveDeal(database, event.id, { id, ...values }),
  })
  const { leaveScreen } = useDiscardGuard(isDirty)
  const { field: variantIds, fieldState } = useController({
    control: form.control,
    name: 'variantIds',
  })
  const variants = filterVariantsByIds(stock.variants, variantIds.value)
  const otherDeals = stock.deals.filter((deal) => deal.id !== id)

  return (
    <FormScreen
      title={title}
      onSave={() => submit(() => leaveScreen())}
      isSaving={isSaving}
      errorMessage={errorMessage}
    >
      <SelectField
        label="Items"
        value={variants.length === 0 ? 'Choose items' : describeDealVariants(variants)}
        hint="A buyer can mix any of them."
        errorMessage={fieldState.error?.message}
        isOpen={isPickerOpen}
        onPress={() => setIsPickerOpen(true)}
      />
      <Notice
        tone="warning"
        title="An item can be in only one deal"
        message={describeMovedVariants(variants, otherDeals, money)}
      />
      <TierFields form={form} variants={variants} />
      {dealId && (
        <DeleteButton
          label="Delete deal"
          title="Delete this deal?"
          message="Its items go back to their own prices. Past sales do not change."
          deleteRecord={deleteDeal}
          recordId={id}
          onDeleted={() => leaveScreen()}
        />
      )}
      {isPickerOpen && (
        <VariantPickerSheet
          stock={stock}
          otherDeals={otherDeals}
          value={variantIds.value}
          onChange={variantIds.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  )
}
