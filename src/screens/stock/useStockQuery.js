// Reads the event's products and deals.
import { useEvent } from '../../context/EventContext'
import { selectDeals } from '../../database/dealRepository'
import { selectProducts } from '../../database/productRepository'
import { useQuery } from '../../hooks/useQuery'

function loadStock(database, eventId) {
  return database.read(async (connection) => {
    const products = await selectProducts(connection, eventId)
    const deals = await selectDeals(connection, eventId)
    return { products, deals, variants: products.flatMap((product) => product.variants) }
  })
}

/** Returns a query whose data is { products, variants, deals }. */
export function useStockQuery() {
  return useQuery(loadStock, useEvent().event.id)
}
