import { createFullEvent } from '../../test/figureFactories'
import { listSales } from '../../test/queries'
import { getEventYear } from '../domain/yearFigures'
import { getEventFigures } from './reportRepository'
import { voidSale } from './saleRepository'
import { getYearFigures } from './yearRepository'

function listItemTotals({ items }) {
  return items.map(({ id, ...totals }) => totals)
}

async function expectEqualItemTotals({ database, eventId }) {
  const eventFigures = await getEventFigures(database, eventId)
  const [yearFigures] = await getYearFigures(database, getEventYear(eventFigures.event))
  expect(listItemTotals(yearFigures)).toEqual(listItemTotals(eventFigures))
}

test('a year of one event has the item totals of that event, custom items included', async () => {
  await expectEqualItemTotals(await createFullEvent())
})

test('a voided custom item leaves the year as it leaves its event', async () => {
  const { database, eventId } = await createFullEvent()
  const sales = await listSales(database, eventId)

  await voidSale(database, sales.find(({ lines }) => lines[0].variantId === null).id)

  await expectEqualItemTotals({ database, eventId })
})
