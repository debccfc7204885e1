// Says why a file cannot be used, and offers to choose another.
import EmptyState from '../../components/EmptyState'
import { useAnnouncement } from '../../hooks/useAnnouncement'

/** refusal is { title, message }. Other props pass to EmptyState. */
export default function FileRefusal({ refusal: { title, message }, onChooseFile, ...stateProps }) {
  useAnnouncement(`${title}. ${message}`)
  return (
    <EmptyState
      icons={['file', 'alert-triangle', 'file-text']}
      title={title}
      message={`${message} Nothing was changed.`}
      actionLabel="Choose another file"
      actionIcon="folder"
      onAction={onChooseFile}
      {...stateProps}
    />
  )
}
