// Edits or deletes the current event. A closed event is shown read-only.
import Divider from '../../components/Divider'
import QueryScreen from '../../components/QueryScreen'
import Screen from '../../components/Screen'
import { useEvent } from '../../context/EventContext'
import { listUsedDenominations } from '../../database/eventRepository'
import { useQuery } from '../../hooks/useQuery'
import ClosedEventDetails from './ClosedEventDetails'
import DeleteEventButton from './DeleteEventButton'
import EventForm from './EventForm'

const TITLE = 'Event details'

export default function EditEventScreen({ navigation }) {
  const { event, isClosed } = useEvent()
  const query = useQuery(listUsedDenominations, event.id)

  if (isClosed) {
    return (
      <Screen isScrollable title={TITLE}>
        <ClosedEventDetails />
        <DeleteEventButton />
      </Screen>
    )
  }

  return (
    <QueryScreen title={TITLE} query={query}>
      {(usedDenominations) => (
        <EventForm
          title={TITLE}
          event={event}
          usedDenominations={usedDenominations}
          onSaved={() => navigation.goBack()}
        >
          <Divider />
          <DeleteEventButton />
        </EventForm>
      )}
    </QueryScreen>
  )
}
