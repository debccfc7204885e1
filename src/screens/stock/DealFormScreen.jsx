// Adds or edits a deal. Route params: dealId.
import DealForm from './deals/DealForm'
import QueryScreen from './QueryScreen'
import { useStockQuery } from './useStockQuery'

export default function DealFormScreen({ route }) {
  const dealId = route.params?.dealId
  const title = dealId ? 'Edit deal' : 'New deal'
  return (
    <QueryScreen title={title} query={useStockQuery()}>
      {(stock) => <DealForm title={title} stock={stock} dealId={dealId} />}
    </QueryScreen>
  )
}
