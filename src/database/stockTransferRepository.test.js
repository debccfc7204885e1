import { expectRefusal } from '../../test/databaseAssertions'
import { createEvent, createOpenEvent, createSale, createVariant } from '../../test/factories'
import { listDeals, listProducts } from '../../test/queries'
import { saveDeal } from './dealRepository'
import { copyProducts, importStock } from './stockTransferRepository'
import { addStock, listVariants } from './variantRepository'
import { recordWriteOff } from './writeOffRepository'

const TIERS = [{ qty: 3, price: 2500 }]

function buildRow(fields) {
  return { productName: 'Pin', variantLabel: 'Small', price: 400, openingQty: 5, ...fields }
}

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => buildRow({ variantLabel: `No. ${index}` }))
}

/** The source event has one variant with a photo and a deal. */
async function createCopyFixture() {
  const source = await createOpenEvent({ variant: { unitCost: 200, newPhoto: 'AAAA' } })
  const { database, eventId: sourceEventId, variant } = source
  await saveDeal(database, sourceEventId, { tiers: TIERS, variantIds: [variant.id] })
  const eventId = await createEvent(database)
  const copyStock = (qtyMode) => copyProducts(database, eventId, { sourceEventId, qtyMode })
  return { database, eventId, variant, copyStock }
}

describe('importStock', () => {
  test('adds a variant to the product that has its name', async () => {
    const { database, eventId } = await createOpenEvent()

    await importStock(database, eventId, [buildRow(), buildRow({ productName: 'a5 print' })])

    expect(await listProducts(database, eventId)).toMatchObject([
      { name: 'A5 Print', variants: [{ label: 'A5 Print' }, { label: 'Small' }] },
      { name: 'Pin', variants: [{ label: 'Small', price: 400, remainingQty: 5 }] },
    ])
  })

  test('skips stored variants and repeated rows', async () => {
    const { database, eventId } = await createOpenEvent()
    const storedRow = buildRow({ productName: 'A5 Print ', variantLabel: 'A5 PRINT' })

    const result = await importStock(database, eventId, [storedRow, buildRow(), buildRow()])

    expect(result).toEqual({ addedCount: 1, skippedCount: 2 })
  })

  test('adds no row when one is invalid', async () => {
    const { database, eventId } = await createOpenEvent()
    const rows = [buildRow(), buildRow({ variantLabel: 'Large', price: -1 })]

    await expectRefusal(database, () => importStock(database, eventId, rows), '0 or more')
  })
})

test('an event holds 2,000 variants, and no import or product adds another', async () => {
  const { database, eventId } = await createOpenEvent()

  await importStock(database, eventId, buildRows(1999))

  await expectRefusal(database, () => importStock(database, eventId, [buildRow()]), '2,000')
  await expectRefusal(database, () => createVariant(database, eventId, { label: 'Zine' }), '2,000')
})

describe('copyProducts', () => {
  test.each([
    ['opening', 10],
    ['leftover', 8],
    ['zero', 0],
  ])('in mode %s opens with %i', async (qtyMode, openingQty) => {
    const { database, eventId, variant, copyStock } = await createCopyFixture()
    await addStock(database, variant.id, 2)
    await createSale(database, { variant, qty: 3 })
    await recordWriteOff(database, { variantId: variant.id, qty: 1, reason: 'lost' })

    await copyStock(qtyMode)

    expect(await listVariants(database, eventId)).toMatchObject([
      { openingQty, remainingQty: openingQty, price: 1000, unitCost: 200 },
    ])
  })

  test('opens an oversold variant with 0 leftovers', async () => {
    const { database, eventId, variant, copyStock } = await createCopyFixture()
    await createSale(database, { variant, qty: 11 })

    await copyStock('leftover')

    expect(await listVariants(database, eventId)).toMatchObject([{ openingQty: 0 }])
  })

  test('copies deals and shares photos', async () => {
    const { database, eventId, variant, copyStock } = await createCopyFixture()

    await copyStock('opening')

    const [copy] = await listVariants(database, eventId)
    expect(copy.photoId).toBe(variant.photoId)
    expect(await listDeals(database, eventId)).toMatchObject([
      { tiers: TIERS, variantIds: [copy.id] },
    ])
  })

  test('adds no variant and no deal the second time', async () => {
    const { database, eventId, copyStock } = await createCopyFixture()
    await copyStock('opening')

    expect(await copyStock('opening')).toEqual({ addedCount: 0, skippedCount: 1 })
    expect(await listDeals(database, eventId)).toHaveLength(1)
  })

  test('adds a new member of a deal to the copy of that deal', async () => {
    const { database, eventId, variant, copyStock } = await createCopyFixture()
    await copyStock('opening')
    const pin = await createVariant(database, variant.eventId, { label: 'Pin' })
    await saveDeal(database, variant.eventId, { tiers: TIERS, variantIds: [variant.id, pin.id] })

    await copyStock('opening')

    const deals = await listDeals(database, eventId)
    expect(deals.map((deal) => deal.variantIds.length)).toEqual([2])
  })
})
