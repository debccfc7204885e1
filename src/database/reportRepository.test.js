import { createOpenEvent, createSale, createVariant } from '../../test/factories'
import { createCount, createExpense, createFullEvent, setClock } from '../../test/figureFactories'
import { buildDayFigures } from '../domain/eventFigures'
import { recordCashMovement } from './cashMovementRepository'
import { getEventFigures } from './reportRepository'
import { voidSale } from './saleRepository'

async function getFullEventFigures() {
  const { database, eventId } = await createFullEvent()
  return getEventFigures(database, eventId)
}

test('a split is cash revenue up to its cash amount, and the rest belongs to its method', async () => {
  expect(await getFullEventFigures()).toMatchObject({
    revenue: 10700,
    cashRevenue: 5700,
    paymentTotals: [
      { label: 'Venmo', amount: 3000 },
      { label: 'Card', amount: 2000 },
    ],
  })
})

test('neither kind of voided sale counts in a sales figure', async () => {
  expect(await getFullEventFigures()).toMatchObject({
    saleCount: 5,
    itemCount: 12,
    soldQty: 11,
    costOfGoods: 1000,
  })
})

test('the tip of a refunded sale counts, and the tip of a mistaken sale does not', async () => {
  expect((await getFullEventFigures()).tipTotal).toBe(300)
})

test('write-offs leave net alone and lower the net after them', async () => {
  expect(await getFullEventFigures()).toMatchObject({ net: 5200, netAfterWriteOffs: 4800 })
})

test('hourly sales include the hours between the first and the last sale', async () => {
  const { hourlySales } = await getFullEventFigures()
  expect(hourlySales.map(({ hour, revenue }) => [hour, revenue])).toEqual([
    [10, 2800],
    [11, 0],
    [12, 0],
    [13, 7900],
  ])
})

test('a day has its own sales and one day of hours', async () => {
  expect(buildDayFigures(await getFullEventFigures(), '2025-03-07')).toMatchObject({
    revenue: 2800,
    costOfGoods: 500,
    tipTotal: 200,
    revenuePerHour: 350,
  })
})

test('a long event lists only the dates with sales, inside the event or not', async () => {
  const event = { startDate: '2025-03-01', endDate: '2025-03-31' }
  const { database, eventId, variant } = await createOpenEvent({ event })
  await createSale(setClock(database, '2025-03-07T10:00'), { variant })
  await createSale(setClock(database, '2025-02-28T18:00'), { variant })

  expect((await getEventFigures(database, eventId)).dates).toEqual(['2025-02-28', '2025-03-07'])
})

describe('break-even', () => {
  async function createCoveredEvent() {
    const context = await createOpenEvent()
    const { database, eventId, variant } = context
    const gift = await createVariant(database, eventId, { label: 'Gift', price: 0, unitCost: 500 })
    await createExpense(database, eventId, 1000)
    await createSale(setClock(database, '2025-03-07T10:00'), { variant })
    return { ...context, gift }
  }

  test('is the sale whose profit reaches the expenses exactly', async () => {
    const { database, eventId, variant } = await createCoveredEvent()
    await createSale(setClock(database, '2025-03-07T11:00'), { variant })

    expect((await getEventFigures(database, eventId)).breakEvenSale.localTime).toBe('10:00')
  })

  test('is lost after a sale below cost', async () => {
    const { database, eventId, gift } = await createCoveredEvent()
    await createSale(database, { variant: gift })

    expect((await getEventFigures(database, eventId)).breakEvenSale).toBeNull()
  })

  test('is the latest crossing when it was lost and regained', async () => {
    const { database, eventId, variant, gift } = await createCoveredEvent()
    await createSale(database, { variant: gift })
    await createSale(setClock(database, '2025-03-07T12:00'), { variant })

    expect((await getEventFigures(database, eventId)).breakEvenSale.localTime).toBe('12:00')
  })
})

test('activity after the final count is measured from the newest one and omits voids', async () => {
  const { database, eventId, variant } = await createOpenEvent()
  await createCount(database, eventId, 'closing')
  await createSale(database, { variant })
  await createCount(database, eventId, 'closing')
  await createSale(database, { variant })
  await voidSale(database, (await createSale(database, { variant })).id)
  await recordCashMovement(database, eventId, { kind: 'in', inCounts: { 500: 1 } })

  const { drawer } = await getEventFigures(database, eventId)

  expect(drawer.activityAfterFinalCount).toEqual({ saleCount: 1, movementCount: 1 })
})
