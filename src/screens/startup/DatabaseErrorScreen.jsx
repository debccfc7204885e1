// Shown in place of the app when the database cannot be opened. The file is never touched.
import EmptyState from '../../components/EmptyState'
import { NewerDatabaseError } from '../../database/migrate'

const NEWER_DATABASE_TEXT = {
  title: 'Update Alley Desk',
  message:
    'Your records were saved by a newer version of the app. They are untouched. Update the app to open them.',
}
const UNREADABLE_DATABASE_TEXT = {
  title: 'Could not open your records',
  message:
    'Nothing has been deleted. Check that the phone has free storage, then try again. Do not uninstall the app: that would erase them.',
}

export default function DatabaseErrorScreen({ error, onRetry }) {
  const text = error instanceof NewerDatabaseError ? NEWER_DATABASE_TEXT : UNREADABLE_DATABASE_TEXT
  return (
    <EmptyState
      {...text}
      icons={['database', 'alert-triangle', 'refresh-cw']}
      actionLabel="Retry"
      actionIcon="refresh-cw"
      onAction={onRetry}
    />
  )
}
