// Deletes the current event after confirmation. EventNavigator then returns to the Events list.
import DeleteButton from '../../components/DeleteButton'
import { useEvent } from '../../context/EventContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { deleteEvent } from '../../database/eventRepository'

export default function DeleteEventButton() {
  const { event } = useEvent()
  const showSnackbar = useSnackbar()
  return (
    <DeleteButton
      label="Delete event"
      title="Delete this event?"
      message={`“${event.name}” is deleted with its stock, sales, cash counts, expenses and queues. This cannot be undone.`}
      deleteRecord={deleteEvent}
      recordId={event.id}
      onDeleted={() => showSnackbar({ message: 'Event deleted' })}
    />
  )
}
