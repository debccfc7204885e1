import * as fc from 'fast-check'
import { calculateChange } from './change'
import { addCounts, subtractCounts, sumCounts } from './denominationCounts'
import { listTypicalSales, suggestFloat, TYPICAL_SALE_COUNT } from './floatAdvice'

const DOLLAR_DENOMINATIONS = [25, 100, 500, 1000, 2000, 5000]
const PRINT_TABLE = {
  prices: [400, 400, 400, 800, 1000, 1000, 1200, 1200, 2500],
  denominations: DOLLAR_DENOMINATIONS,
}

test('the typical sales cover every price of a usual table', () => {
  const sales = listTypicalSales(PRINT_TABLE)

  expect(sales).toHaveLength(TYPICAL_SALE_COUNT)
  expect(new Set(sales.map(({ total }) => total))).toEqual(new Set(PRINT_TABLE.prices))
})

test('a usual table gets a modest float in round counts', () => {
  const floatCounts = suggestFloat(PRINT_TABLE)

  expect(sumCounts(floatCounts)).toBeGreaterThanOrEqual(10_000)
  expect(sumCounts(floatCounts)).toBeLessThanOrEqual(25_000)
  expect([100, 500, 1000].map((denomination) => floatCounts[denomination] % 5)).toEqual([0, 0, 0])
})

test('coins are suggested only when a price needs them', () => {
  expect(suggestFloat(PRINT_TABLE)[25]).toBeUndefined()
  expect(suggestFloat({ ...PRINT_TABLE, prices: [350] })[25]).toBe(40)
})

test('the order of prices does not matter', () => {
  const prices = [...PRINT_TABLE.prices].reverse()

  expect(suggestFloat({ ...PRINT_TABLE, prices })).toEqual(suggestFloat(PRINT_TABLE))
})

test.each([[[]], [[0]], [[310]]])('prices %j get an empty float', (prices) => {
  expect(suggestFloat({ ...PRINT_TABLE, prices })).toEqual({})
})

test('the float serves every typical sale', () => {
  const eventArbitrary = fc.oneof(
    fc.record({
      denominations: fc.constant(DOLLAR_DENOMINATIONS),
      prices: fc.array(fc.nat(400).map((quarterCount) => quarterCount * 25)),
    }),
    fc.record({
      denominations: fc.uniqueArray(fc.integer({ min: 1, max: 200 }), { minLength: 1 }),
      prices: fc.array(fc.nat(300)),
    }),
  )
  fc.assert(
    fc.property(eventArbitrary, (event) => {
      let drawerCounts = suggestFloat(event)

      for (const { total, tenderedCounts } of listTypicalSales(event)) {
        drawerCounts = addCounts(drawerCounts, tenderedCounts)
        const change = calculateChange(sumCounts(tenderedCounts) - total, drawerCounts)
        expect(change.shortfall).toBe(0)
        drawerCounts = subtractCounts(drawerCounts, change.changeCounts)
      }
    }),
    { seed: 1, numRuns: 300 },
  )
})
