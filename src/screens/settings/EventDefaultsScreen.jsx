// Edits the currency, denominations and payment labels that a new event starts with.
import * as z from 'zod'
import AppText from '../../components/AppText'
import FormPaymentFields from '../../components/FormPaymentFields'
import FormScreen from '../../components/FormScreen'
import { useSettings } from '../../context/SettingsContext'
import {
  currencySchema,
  denominationsSchema,
  paymentLabelsSchema,
} from '../../domain/schemas/fields'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useEventDefaults } from '../../hooks/useEventDefaults'
import { useRecordForm } from '../../hooks/useRecordForm'

const eventDefaultsSchema = z.object({
  currency: currencySchema,
  denominations: denominationsSchema,
  paymentLabels: paymentLabelsSchema,
})

export default function EventDefaultsScreen() {
  const { updateSettings } = useSettings()
  const { form, submit, isDirty, isSaving, errorMessage } = useRecordForm({
    schema: eventDefaultsSchema,
    defaultValues: useEventDefaults(),
    save: (database, { currency, denominations, paymentLabels }) =>
      updateSettings({
        defaultCurrency: currency,
        defaultDenominations: denominations,
        defaultPaymentLabels: paymentLabels,
      }),
  })
  const { leaveScreen } = useDiscardGuard(isDirty)

  return (
    <FormScreen
      title="Event defaults"
      isSaving={isSaving}
      errorMessage={errorMessage}
      onSave={() => submit(() => leaveScreen())}
    >
      <AppText tone="secondary">
        New events start with these. The events that you already have do not change.
      </AppText>
      <FormPaymentFields form={form} />
    </FormScreen>
  )
}
