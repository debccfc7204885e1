import { expectRefusal } from '../../test/databaseAssertions'
import { createEvent, createOpenEvent, createVariant } from '../../test/factories'
import { listDeals } from '../../test/queries'
import { deleteDeal, saveDeal } from './dealRepository'
import { deleteProduct } from './productRepository'
import { listVariants } from './variantRepository'

const TIERS = [{ qty: 3, price: 1000 }]

async function createEventWithDeal() {
  const context = await createOpenEvent()
  const { database, eventId, variant } = context
  const dealId = await saveDeal(database, eventId, { tiers: TIERS, variantIds: [variant.id] })
  return { ...context, dealId }
}

test('a variant that joins a deal leaves its earlier deal', async () => {
  const { database, eventId, variant, dealId } = await createEventWithDeal()
  const pin = await createVariant(database, eventId, { label: 'Pin' })
  await saveDeal(database, eventId, { id: dealId, tiers: TIERS, variantIds: [variant.id, pin.id] })

  await saveDeal(database, eventId, { tiers: TIERS, variantIds: [pin.id] })

  const deals = await listDeals(database, eventId)
  expect(deals.map((deal) => deal.variantIds)).toEqual([[variant.id], [pin.id]])
})

test('a deal is deleted when its last variant joins another', async () => {
  const { database, eventId, variant } = await createEventWithDeal()

  const id = await saveDeal(database, eventId, { tiers: TIERS, variantIds: [variant.id] })

  expect(await listDeals(database, eventId)).toMatchObject([{ id }])
})

test('a deal is deleted with its last product', async () => {
  const { database, eventId, variant } = await createEventWithDeal()

  await deleteProduct(database, variant.productId)

  expect(await listDeals(database, eventId)).toEqual([])
})

test('deleting a deal keeps its variants', async () => {
  const { database, eventId, dealId } = await createEventWithDeal()

  await deleteDeal(database, dealId)

  expect(await listVariants(database, eventId)).toMatchObject([{ dealId: null }])
})

test('a deal with no variant of its own event is refused', async () => {
  const { database, variant } = await createEventWithDeal()
  const otherEventId = await createEvent(database)

  const write = () => saveDeal(database, otherEventId, { tiers: TIERS, variantIds: [variant.id] })

  await expectRefusal(database, write, 'no longer in Stock')
})
