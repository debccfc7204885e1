// Replaces the selling surface once the event is closed.
import { useNavigation } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import EmptyState from '../../components/EmptyState'

export default function ClosedState({ store }) {
  const navigation = useNavigation()
  const { unsavedSales } = useSyncExternalStore(store.subscribe, store.getState)
  const message =
    unsavedSales.length > 0
      ? 'A sale could not be saved and is missing from its numbers. To save it, reopen the event from the closeout.'
      : 'Its sales are kept and cannot change. To sell again, reopen it from the closeout.'
  return (
    <EmptyState
      icons={['tag', 'lock', 'check-circle']}
      title="This event is closed"
      message={message}
      actionLabel="Sales history"
      actionIcon="clock"
      onAction={() => navigation.navigate('SalesHistory')}
      secondaryLabel="Go to the closeout"
      onSecondary={() => navigation.navigate('Closeout')}
    />
  )
}
