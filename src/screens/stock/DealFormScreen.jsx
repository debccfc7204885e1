// Adds or edits a deal. Route params: dealId.
import QueryScreen from '../../components/QueryScreen'
import DealForm from './deals/DealForm'
import { useStockQuery } from './useStockQuery'

export default function DealFormScreen({ route }) {
  const dealId = route.params?.dealId
  const title = dealId ? 'Edit deal' : 'New deal'
  const query = useStockQuery()
  return (
    <QueryScreen title={title} query={query}>
      {(stock) => <DealForm title={title} stock={stock} dealId={dealId} />}
    </QueryScreen>
  )
}
