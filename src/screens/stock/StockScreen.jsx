// The Stock tab: the event's products and their quantities.
import QueryScreen from '../../components/QueryScreen'
import EmptyStock from './EmptyStock'
import StockList from './StockList'
import { useStockQuery } from './useStockQuery'

export default function StockScreen() {
  const query = useStockQuery()
  return (
    <QueryScreen query={query}>
      {(stock) => (stock.products.length === 0 ? <EmptyStock /> : <StockList stock={stock} />)}
    </QueryScreen>
  )
}
