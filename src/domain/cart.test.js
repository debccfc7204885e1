import { indexDealsByVariantId, priceCart } from './cart'

test('pricing a cart does not read the variants of a deal that are outside it', () => {
  const deal = { variantIds: ['frog', 'cat', 'moth'], tiers: [{ qty: 3, price: 1000 }] }
  const dealsByVariantId = indexDealsByVariantId([deal])
  deal.variantIds = null
  const lines = [
    { variantId: 'frog', unitPrice: 400, qty: 2 },
    { variantId: 'cat', unitPrice: 400, qty: 1 },
    { variantId: null, unitPrice: 500, qty: 1 },
  ]

  expect(priceCart({ lines, typedTotal: null }, dealsByVariantId).total).toBe(1500)
})
