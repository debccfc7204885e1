// The form that creates or edits an event.
import { useFormState } from 'react-hook-form'
import Divider from '../../components/Divider'
import FormNumberField from '../../components/FormNumberField'
import FormPaymentFields from '../../components/FormPaymentFields'
import FormScreen from '../../components/FormScreen'
import FormTextField from '../../components/FormTextField'
import { saveEvent } from '../../database/eventRepository'
import { eventSchema } from '../../domain/schemas/event'
import { createNumberTextSchema } from '../../domain/schemas/formFields'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useRecordForm } from '../../hooks/useRecordForm'
import { useRecordId } from '../../hooks/useRecordId'
import EventDateFields from './EventDateFields'

const eventFormSchema = eventSchema.safeExtend({
  sellingHoursPerDay: createNumberTextSchema(eventSchema.shape.sellingHoursPerDay),
})

function toFormValues(event) {
  return {
    name: event.name,
    venue: event.venue ?? '',
    startDate: event.startDate,
    endDate: event.endDate,
    sellingHoursPerDay: String(event.sellingHoursPerDay),
    currency: event.currency,
    denominations: event.denominations,
    paymentLabels: event.paymentLabels,
  }
}

/**
 * event is a stored event, or initial values with no id. onSaved(eventId) leaves the screen.
 * children render below the fields.
 */
export default function EventForm({ title, event, usedDenominations, onSaved, children }) {
  const isNew = event.id === undefined
  const id = useRecordId(event.id)
  const { form, submit, isDirty, isSaving, errorMessage } = useRecordForm({
    schema: eventFormSchema,
    defaultValues: toFormValues(event),
    save: (database, values) => saveEvent(database, { id, ...values }),
  })
  const { leaveScreen } = useDiscardGuard(isDirty)

  // Save focuses an invalid text field. These two fields take no focus and may be scrolled away.
  const { errors, isSubmitted } = useFormState({ control: form.control })
  const hasUnfocusableError = isSubmitted && (errors.endDate || errors.denominations)

  return (
    <FormScreen
      title={title}
      isSaving={isSaving}
      errorMessage={
        hasUnfocusableError ? 'Not saved. Check the marked fields below.' : errorMessage
      }
      onSave={() => submit(() => leaveScreen(() => onSaved(id)))}
    >
      <FormTextField
        form={form}
        name="name"
        nextName="venue"
        label="Event name"
        placeholder="The show or market"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="venue"
        label="Venue"
        placeholder="Hall and table number (optional)"
        autoCapitalize="words"
      />
      <EventDateFields form={form} />
      <FormNumberField
        form={form}
        name="sellingHoursPerDay"
        label="Selling hours per day"
        hint="Used for what you make per hour."
        suffix="hours"
        allowsDecimals
      />
      <Divider />
      <FormPaymentFields
        form={form}
        savedEvent={isNew ? undefined : event}
        usedDenominations={usedDenominations}
      />
      {children}
    </FormScreen>
  )
}
