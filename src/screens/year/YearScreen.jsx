// Year in numbers: a year's events compared, with each currency apart.
import EmptyState from '../../components/EmptyState'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { listEvents } from '../../database/eventRepository'
import { useQuery } from '../../hooks/useQuery'
import YearPicker from './YearPicker'

export default function YearScreen({ navigation }) {
  const query = useQuery(listEvents)
  return (
    <Screen title="Year in numbers">
      <QueryBoundary query={query}>
        {(events) =>
          events.length > 0 ? (
            <YearPicker events={events} />
          ) : (
            <EmptyState
              icons={['calendar', 'bar-chart-2', 'award']}
              title="No events to compare yet"
              message="After a few events, this shows which ones paid best and where the money went."
              actionLabel="Create an event"
              actionIcon="plus"
              onAction={() => navigation.navigate('NewEvent')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  )
}
