import { parseOrThrow } from './fields'
import { dealSchema, variantSchema } from './stock'

function parseTierQuantities(quantities) {
  const tiers = quantities.map((qty) => ({ qty, price: 1000 }))
  return parseOrThrow(dealSchema, { tiers, variantIds: ['a'] }).tiers.map((tier) => tier.qty)
}

test('a new variant is visible, has no cost and has a restock threshold of 3', () => {
  const input = { label: 'A5', price: 1000, openingQty: 10, chipColor: 'violet' }

  expect(variantSchema.parse(input)).toMatchObject({
    isHidden: false,
    unitCost: 0,
    restockThreshold: 3,
  })
})

test('deal tiers are sorted by quantity', () => {
  expect(parseTierQuantities([99, 2, 10])).toEqual([2, 10, 99])
})

test.each([
  [[], 'Add a price'],
  [[1], '2 to 99'],
  [[100], '2 to 99'],
  [[3, 3], 'only one price'],
  [[2, 3, 4, 5, 6, 7, 8], 'at most 6'],
])('a deal with the quantities %j is invalid', (quantities, message) => {
  expect(() => parseTierQuantities(quantities)).toThrow(message)
})
