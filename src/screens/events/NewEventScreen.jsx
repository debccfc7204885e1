// Creates an event, then opens it in place of the form.
import { useEventDefaults } from '../../hooks/useEventDefaults'
import { useToday } from '../../hooks/useToday'
import EventForm from './EventForm'

const DEFAULT_SELLING_HOURS_PER_DAY = 8

export default function NewEventScreen({ navigation }) {
  const defaults = useEventDefaults()
  const today = useToday()
  const event = {
    name: '',
    startDate: today,
    endDate: today,
    sellingHoursPerDay: DEFAULT_SELLING_HOURS_PER_DAY,
    ...defaults,
  }

  return (
    <EventForm
      title="New event"
      event={event}
      onSaved={(eventId) => navigation.replace('Event', { eventId })}
    />
  )
}
