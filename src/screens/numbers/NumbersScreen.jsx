// The Numbers tab: what the event earned, and how each figure is worked out.
import EmptyState from '../../components/EmptyState'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { useEvent } from '../../context/EventContext'
import { getEventFigures } from '../../database/reportRepository'
import { useQuery } from '../../hooks/useQuery'
import NumbersList from './NumbersList'

function hasRecords({ variants, expenses, drawer }) {
  return variants.length > 0 || expenses.length > 0 || drawer !== null
}

export default function NumbersScreen({ navigation }) {
  const { event, isClosed } = useEvent()
  const query = useQuery(getEventFigures, event.id)

  return (
    <Screen>
      <QueryBoundary query={query}>
        {(figures) =>
          hasRecords(figures) ? (
            <NumbersList figures={figures} />
          ) : (
            <EmptyState
              icons={['percent', 'bar-chart-2', 'clock']}
              title="No numbers yet"
              message={
                isClosed
                  ? 'This event was closed with no stock, sales or costs.'
                  : 'Add your stock and costs. Net, margin and best sellers appear here as you sell.'
              }
              actionLabel={isClosed ? undefined : 'Go to Stock'}
              actionIcon="package"
              onAction={() => navigation.navigate('Stock')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  )
}
