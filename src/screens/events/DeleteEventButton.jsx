// Deletes the current event after confirmation. EventNavigator then returns to the Events list.
import Button from '../../components/Button'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { deleteEvent } from '../../database/eventRepository'
import { useAction } from '../../hooks/useMutation'

export default function DeleteEventButton() {
  const { event } = useEvent()
  const { confirm } = useDialog()
  const showSnackbar = useSnackbar()
  const runDelete = useAction(deleteEvent)

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this event?',
      message: `“${event.name}” is deleted with its stock, sales, cash counts, expenses and queues. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (!isConfirmed) return
    const { isSaved } = await runDelete(event.id)
    if (isSaved) showSnackbar({ message: 'Event deleted' })
  }

  return (
    <Button variant="destructive" icon="trash-2" label="Delete event" onPress={confirmDelete} />
  )
}
