// Deletes a record after confirmation.
import { useDialog } from '../context/DialogContext'
import { useAction } from '../hooks/useMutation'
import Button from './Button'

/** title and message fill the confirmation. deleteRecord(database, recordId) is the write. */
export default function DeleteButton({ label, title, message, deleteRecord, recordId, onDeleted }) {
  const { confirm } = useDialog()
  const runDelete = useAction(deleteRecord)

  async function confirmDelete() {
    if (!(await confirm({ title, message, confirmLabel: 'Delete', isDestructive: true }))) return
    const { isSaved } = await runDelete(recordId)
    if (isSaved) onDeleted()
  }

  return <Button variant="destructive" icon="trash-2" label={label} onPress={confirmDelete} />
}
