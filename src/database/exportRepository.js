// Reads the records of a CSV export, through the same queries as the screens.
import { createMoneyFormat } from '../domain/moneyFormat'
import { formatCsv } from '../formats/csv'
import { CSV_TABLES } from '../formats/csvTables'
import { selectExpenses } from './expenseRepository'
import { selectRecords } from './records'
import { selectSales } from './saleRepository'
import { selectVariants } from './variantRepository'

const SELECTORS_BY_KIND = { sales: selectSales, stock: selectVariants, expenses: selectExpenses }

async function selectRows(connection, kind, eventIds) {
  const events = await selectRecords(
    connection,
    'SELECT * FROM events WHERE id IN (SELECT value FROM json_each(?)) ORDER BY startDate, createdAt',
    [JSON.stringify(eventIds)],
  )
  const rows = []
  for (const event of events) {
    const money = createMoneyFormat(event)
    const records = await SELECTORS_BY_KIND[kind](connection, event.id)
    for (const row of CSV_TABLES[kind].listRows(records)) rows.push({ ...row, event, money })
  }
  return rows
}

/** Returns { fileName, text } of the events' CSV file. kind is 'sales', 'stock' or 'expenses'. */
export async function createCsvFile(database, { kind, eventIds, title, onProgress }) {
  const rows = await database.read((connection) => selectRows(connection, kind, eventIds))
  const text = await formatCsv({ columns: CSV_TABLES[kind].columns, rows, onProgress })
  return { fileName: `${title} ${kind}.csv`, text }
}
