import * as fc from 'fast-check'
import { calculateCartTotals } from './pricing'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 }
const THREE_FOR_TEN = { qty: 3, price: 1000 }
const FIVE_FOR_FIFTEEN = { qty: 5, price: 1500 }
const STICKER_DEAL = { variantIds: ['a', 'b', 'c'], tiers: [THREE_FOR_TEN, FIVE_FOR_FIFTEEN] }

const buildLine = (variantId, unitPrice, qty = 1) => ({ variantId, unitPrice, qty })
const listLineTotals = ({ lines }) => lines.map(({ lineTotal }) => lineTotal)
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0)
const listUnitPrices = (lines) => lines.flatMap(({ unitPrice, qty }) => Array(qty).fill(unitPrice))

function priceStickers(qty) {
  return calculateCartTotals({ lines: [buildLine('a', 400, qty)], deals: [STICKER_DEAL] })
}

function buildLinesArbitrary(variantIds, maxQty) {
  const line = fc.record({
    variantId: fc.constantFrom(...variantIds),
    unitPrice: fc.nat(30),
    qty: fc.integer({ min: 1, max: maxQty }),
  })
  return fc.array(line, { minLength: 1, maxLength: 4 })
}

const dealArbitrary = fc.record({
  variantIds: fc.constant(['a', 'b']),
  tiers: fc.array(fc.record({ qty: fc.integer({ min: 1, max: 6 }), price: fc.nat(90) }), {
    minLength: 1,
    maxLength: 3,
  }),
})

/** Tries every assignment of items to list price, the open bundle or a new bundle. */
function priceByBruteForce(unitPrices, tiers, openSlotCount = 0) {
  if (unitPrices.length === 0) return openSlotCount === 0 ? 0 : Infinity
  const [unitPrice, ...rest] = unitPrices
  return Math.min(
    unitPrice + priceByBruteForce(rest, tiers, openSlotCount),
    ...(openSlotCount > 0
      ? [priceByBruteForce(rest, tiers, openSlotCount - 1)]
      : tiers.map(({ qty, price }) => price + priceByBruteForce(rest, tiers, qty - 1))),
  )
}

function priceByFullTable(unitPrices, tiers) {
  const costs = [0]
  for (const unitPrice of unitPrices.sort((left, right) => right - left)) {
    const bundleCosts = tiers.map(({ qty, price }) => (costs.at(-qty) ?? Infinity) + price)
    costs.push(Math.min(costs.at(-1) + unitPrice, ...bundleCosts))
  }
  return costs.at(-1)
}

describe('deals', () => {
  test.each([
    [2, 800],
    [3, 1000],
    [5, 1500],
    [7, 2300],
    [9999, 2_999_900],
  ])('%i stickers cost %i', (qty, total) => {
    expect(priceStickers(qty)).toMatchObject({
      total,
      listTotal: qty * 400,
      dealSaving: qty * 400 - total,
    })
  })

  test('a tier above the list price is not used', () => {
    const lines = [buildLine('a', 300, 3)]

    expect(calculateCartTotals({ lines, deals: [STICKER_DEAL] }).total).toBe(900)
  })

  test('the saving is spread over the lines in whole minor units', () => {
    const totals = calculateCartTotals({
      lines: ['a', 'b', 'c'].map((variantId) => buildLine(variantId, 2000)),
      deals: [{ ...STICKER_DEAL, tiers: [{ qty: 3, price: 5000 }] }],
    })

    expect(listLineTotals(totals)).toEqual([1667, 1667, 1666])
  })

  test('a custom item keeps its price and its fields', () => {
    const customLine = { ...buildLine(null, 4500), name: 'Commission' }
    const lines = [buildLine('a', 400, 3), customLine]

    const totals = calculateCartTotals({ lines, deals: [STICKER_DEAL] })

    expect(totals.lines[1]).toEqual({ ...customLine, lineTotal: 4500 })
  })

  test('each deal prices only its own variants', () => {
    const totals = calculateCartTotals({
      lines: [buildLine('a', 400, 3), buildLine('pin', 1200, 2)],
      deals: [STICKER_DEAL, { variantIds: ['pin'], tiers: [{ qty: 2, price: 2000 }] }],
    })

    expect(listLineTotals(totals)).toEqual([1000, 2000])
  })

  test.each([
    ['brute force', priceByBruteForce, 2],
    ['a full table at large quantities', priceByFullTable, 120],
  ])('the total equals %s', (_, priceItems, maxQty) => {
    fc.assert(
      fc.property(buildLinesArbitrary(['a', 'b'], maxQty), dealArbitrary, (lines, deal) => {
        const totals = calculateCartTotals({ lines, deals: [deal] })

        expect(totals.total).toBe(priceItems(listUnitPrices(lines), deal.tiers))
        expect(totals.lines.filter((line) => line.lineTotal > line.unitPrice * line.qty)).toEqual(
          [],
        )
      }),
      PROPERTY_OPTIONS,
    )
  })
})

describe('deal hints', () => {
  test.each([
    [1, []],
    [2, [THREE_FOR_TEN]],
    [3, []],
    [4, [FIVE_FOR_FIFTEEN]],
    [5, []],
    [7, [THREE_FOR_TEN]],
  ])('%i stickers hint at %j', (qty, tiers) => {
    expect(priceStickers(qty).dealHints).toEqual(
      tiers.map((tier) => ({ deal: STICKER_DEAL, tier })),
    )
  })

  test('following a hint with any item in the cart raises the saving', () => {
    fc.assert(
      fc.property(buildLinesArbitrary(['a', 'b'], 4), dealArbitrary, (lines, deal) => {
        const { dealHints, dealSaving } = calculateCartTotals({ lines, deals: [deal] })
        fc.pre(dealHints.length > 0)

        for (const line of lines) {
          const nextCart = { lines: [...lines, { ...line, qty: 1 }], deals: [deal] }
          expect(calculateCartTotals(nextCart).dealSaving).toBeGreaterThan(dealSaving)
        }
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    )
  })
})

describe('typed total', () => {
  test.each([
    [2000, [500, 1500]],
    [6000, [1500, 4500]],
    [0, [0, 0]],
  ])('%i is spread in proportion to the prices', (typedTotal, lineTotals) => {
    const lines = [buildLine('a', 1000), buildLine(null, 3000)]

    const totals = calculateCartTotals({ lines, typedTotal })

    expect(totals).toMatchObject({ total: typedTotal, listTotal: 4000 })
    expect(listLineTotals(totals)).toEqual(lineTotals)
  })

  test('is spread by quantity when every item is free', () => {
    const lines = [buildLine('a', 0, 1), buildLine('b', 0, 3)]

    expect(listLineTotals(calculateCartTotals({ lines, typedTotal: 400 }))).toEqual([100, 300])
  })

  test('replaces the deal saving and the hints', () => {
    const cart = { lines: [buildLine('a', 400, 4)], deals: [STICKER_DEAL], typedTotal: 1200 }

    expect(calculateCartTotals(cart)).toMatchObject({ total: 1200, dealSaving: 0, dealHints: [] })
  })

  test('line totals are whole, non-negative and sum to the total', () => {
    const cartArbitrary = fc.record({
      lines: buildLinesArbitrary(['a', 'b', 'other', null], 9999),
      deals: fc.tuple(dealArbitrary),
      typedTotal: fc.option(fc.integer({ min: 0, max: 1e13 }), { freq: 2 }),
    })
    fc.assert(
      fc.property(cartArbitrary, (cart) => {
        const totals = calculateCartTotals(cart)
        const lineTotals = listLineTotals(totals)

        expect(sumValues(lineTotals)).toBe(totals.total)
        expect(lineTotals.every((value) => Number.isInteger(value) && value >= 0)).toBe(true)
      }),
      PROPERTY_OPTIONS,
    )
  })
})
