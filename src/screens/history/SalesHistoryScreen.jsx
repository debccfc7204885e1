// Every sale of the event, by day.
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { useEvent } from '../../context/EventContext'
import { getSalesHistory } from '../../database/cashDataRepository'
import { useQuery } from '../../hooks/useQuery'
import SalesList from './SalesList'

export default function SalesHistoryScreen() {
  const { event } = useEvent()
  const query = useQuery(getSalesHistory, event.id)
  return (
    <Screen title="Sales history">
      <QueryBoundary query={query}>{(history) => <SalesList history={history} />}</QueryBoundary>
    </Screen>
  )
}
