// The home screen: every event, and the way to the guide and the settings.
import EmptyState from '../../components/EmptyState'
import IconButton from '../../components/IconButton'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { listEvents } from '../../database/eventRepository'
import { useQuery } from '../../hooks/useQuery'
import EventList from './EventList'

const HEADER_LINKS = [
  { routeName: 'Guide', icon: 'book-open' },
  { routeName: 'Settings', icon: 'settings' },
]

export default function EventsScreen({ navigation }) {
  const query = useQuery(listEvents)

  const headerButtons = HEADER_LINKS.map(({ routeName, icon }) => (
    <IconButton
      key={routeName}
      variant="outline"
      isRound
      icon={icon}
      label={routeName}
      onPress={() => navigation.navigate(routeName)}
    />
  ))

  return (
    <Screen isRoot title="Events" headerRight={headerButtons}>
      <QueryBoundary query={query}>
        {(events) =>
          events.length > 0 ? (
            <EventList events={events} />
          ) : (
            <EmptyState
              icons={['package', 'calendar', 'tag']}
              title="No events yet"
              message="Create your next show, add your stock and count the float. Then a sale is two taps, even with no signal."
              actionLabel="Create an event"
              actionIcon="plus"
              onAction={() => navigation.navigate('NewEvent')}
              secondaryLabel="Restore a backup"
              onSecondary={() => navigation.navigate('Restore')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  )
}
