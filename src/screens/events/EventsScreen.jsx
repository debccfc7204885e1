// Route target; lists event names only.
import ListRow from '../../components/ListRow'
import Screen from '../../components/Screen'
import IconButton from '../../components/IconButton'
import { listEvents } from '../../database/eventRepository'
import { useQuery } from '../../hooks/useQuery'

export default function EventsScreen({ navigation }) {
  const { data: events = [] } = useQuery(listEvents)
  return (
    <Screen
      isRoot
      isScrollable
      title="Events"
      headerRight={
        <>
          <IconButton icon="book-open" label="Guide" onPress={() => navigation.navigate('Guide')} />
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {events.map((event) => (
        <ListRow
          key={event.id}
          title={event.name}
          onPress={() => navigation.navigate('Event', { eventId: event.id })}
        />
      ))}
      <ListRow title="Year in numbers" onPress={() => navigation.navigate('Year')} />
    </Screen>
  )
}
