// The Stock tab: the event's products and their quantities.
import QueryScreen from './QueryScreen'
import EmptyStock from './EmptyStock'
import StockList from './StockList'
import { useStockQuery } from './useStockQuery'

export default function StockScreen() {
  return (
    <QueryScreen query={useStockQuery()}>
      {(stock) => (stock.products.length === 0 ? <EmptyStock /> : <StockList stock={stock} />)}
    </QueryScreen>
  )
}
