// Reads that tests assert on. Screens run the same select functions inside their own queries.
import { selectDeals } from '../src/database/dealRepository'
import { selectFloatCounts } from '../src/database/drawerRepository'
import { selectProducts } from '../src/database/productRepository'
import { selectSales } from '../src/database/saleRepository'

function createQuery(selectRecords) {
  return (database, eventId) => database.read((connection) => selectRecords(connection, eventId))
}

export const listDeals = createQuery(selectDeals)
export const listFloatCounts = createQuery(selectFloatCounts)
export const listProducts = createQuery(selectProducts)
export const listSales = createQuery(selectSales)
