// Writes a sample scenario into the preview's database.
import { addDays } from 'date-fns/addDays'
import { getCurrency } from '../../src/constants/currencies'
import { saveDeal } from '../../src/database/dealRepository'
import { getDrawerCounts, saveFloatCount } from '../../src/database/drawerRepository'
import { closeEvent, getEvent, saveEvent } from '../../src/database/eventRepository'
import { saveExpense } from '../../src/database/expenseRepository'
import { addQueueItems } from '../../src/database/queueRepository'
import { importStock } from '../../src/database/stockTransferRepository'
import { listVariants } from '../../src/database/variantRepository'
import { listEventDates, parseLocalDate, toLocalDate } from '../../src/domain/dates'
import { storeArtwork } from './artwork/storeArtwork'
import { insertGeneratedSales } from './insertGeneratedSales'
import { SAMPLE_SCENARIOS } from './sampleScenarios'

/** Returns the database with its clock fixed at `hour` on localDate. */
function fixClock(database, localDate, hour) {
  const now = parseLocalDate(localDate)
  now.setHours(hour)
  return { ...database, getNow: () => now }
}

async function insertStock(database, eventId, { products, deals, hasArtwork }) {
  const photoIdsByTitle = hasArtwork ? await storeArtwork(database) : new Map()
  const rows = products.flatMap(({ name, category, variants }) =>
    variants.map((variant) => ({
      ...variant,
      productName: name,
      variantLabel: variant.label,
      category,
      productPhotoId: photoIdsByTitle.get(name),
      photoId: photoIdsByTitle.get(variant.label),
    })),
  )
  await importStock(database, eventId, rows)
  const variants = await listVariants(database, eventId)
  for (const { productName, tiers } of deals) {
    const dealVariants = variants.filter((variant) => variant.productName === productName)
    await saveDeal(database, eventId, { tiers, variantIds: dealVariants.map(({ id }) => id) })
  }
}

async function insertEvent(database, id, sample) {
  const getDate = (dayOffset) => toLocalDate(addDays(database.getNow(), dayOffset))
  const startDate = getDate(sample.startOffset)
  const endDate = getDate(sample.startOffset + sample.dayCount - 1)
  const denominations = getCurrency(sample.currency).defaultDenominations
  await saveEvent(database, {
    ...sample,
    id,
    startDate,
    endDate,
    denominations,
    sellingHoursPerDay: 8,
  })
  await insertStock(database, id, sample)
  await addQueueItems(database, id, sample.queueItems ?? [])
  for (const expense of sample.expenses)
    await saveExpense(database, id, { ...expense, date: startDate })
  if (!sample.floatCounts) return

  const openingCount = { kind: 'opening', counts: sample.floatCounts }
  await saveFloatCount(fixClock(database, startDate, 9), id, openingCount)
  const dates = listEventDates({ startDate, endDate }).filter((date) => date <= getDate(0))
  await insertGeneratedSales(database, id, { dates, saleCount: sample.saleCount })
  if (!sample.isClosed) return

  const closingDatabase = fixClock(database, endDate, 18)
  const counts = await getDrawerCounts(database, id)
  await saveFloatCount(closingDatabase, id, { kind: 'closing', counts })
  await closeEvent(closingDatabase, id)
}

/** Inserts each event of the scenario that is not already there. */
export async function loadSampleData(database, scenarioName = 'default') {
  for (const [index, sample] of SAMPLE_SCENARIOS[scenarioName].entries()) {
    const eventId = `sample-${scenarioName}-${index}`
    if (!(await getEvent(database, eventId))) await insertEvent(database, eventId, sample)
  }
}
