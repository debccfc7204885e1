// What a queue with no items offers.
import EmptyState from '../../components/EmptyState'
import { useEvent } from '../../context/EventContext'
import EmptyChecklist from './EmptyChecklist'
import { QUEUE_LABELS } from './queueText'
import { useSuggestRestock } from './useSuggestRestock'

const EMPTY_STATES = {
  restock: {
    icons: ['image', 'package', 'tag'],
    title: 'Nothing to restock',
    message: 'List what is running low. Checking it off adds it to your stock.',
  },
  packing: {
    icons: ['scissors', 'briefcase', 'credit-card'],
    title: 'Nothing to pack yet',
    message: 'Start with what most tables need, then add your own things and remove the rest.',
  },
  loadout: {
    icons: ['archive', 'check-square', 'truck'],
    title: 'No load-out list yet',
    message: 'Leave nothing behind when the hall closes and you are tired.',
  },
}

export default function EmptyQueue({ queue }) {
  const { isClosed } = useEvent()
  const addSuggestions = useSuggestRestock()
  const emptyState = EMPTY_STATES[queue]

  if (isClosed) {
    return <EmptyState icons={emptyState.icons} title={`No ${QUEUE_LABELS[queue]} list`} />
  }
  if (queue !== 'restock') return <EmptyChecklist queue={queue} {...emptyState} />
  return (
    <EmptyState
      {...emptyState}
      actionLabel="Suggest restock"
      actionIcon="zap"
      onAction={addSuggestions}
    />
  )
}
