import { createMoneyFormat } from './moneyFormat'
import {
  describeDealTiers,
  filterVariants,
  getInheritedDealId,
  getNameKey,
  getVariantName,
} from './stock'

test('a variant name does not repeat the product name', () => {
  expect(getVariantName({ productName: 'Zine', label: 'Zine' })).toBe('Zine')
  expect(getVariantName({ productName: 'Print', label: 'A5' })).toBe('Print · A5')
})

test('a name key ignores case, width and padding, but not accents', () => {
  expect(getNameKey(' Ａ５ PRINT ')).toBe(getNameKey('a5 print'))
  expect(getNameKey('Rosé')).not.toBe(getNameKey('Rose'))
})

test.each([
  [' ', ['A5', '猫']],
  ['a5 cafe', ['A5']],
  ['paper', ['A5']],
  ['猫', ['猫']],
  ['a5 sticker', []],
  ['null', []],
])('the query "%s" matches %j', (query, labels) => {
  const variants = [
    { productName: 'Café Print', label: 'A5', category: 'Paper' },
    { productName: 'Sticker', label: '猫', category: null },
  ]

  expect(filterVariants(variants, query).map(({ label }) => label)).toEqual(labels)
})

test('deal tiers are described in order', () => {
  const money = createMoneyFormat({ currency: 'USD', currencyExponent: 2 })
  const tiers = [
    { qty: 3, price: 1000 },
    { qty: 5, price: 1500 },
  ]

  expect(describeDealTiers(tiers, money)).toBe('3 for 10.00, 5 for 15.00')
})

test.each([
  ['the price of variants that share a deal', 400, 'stickers'],
  ['the price of variants that are only partly in a deal', 1000, null],
  ['a new price', 2500, null],
])('the deal inherited at %s (%i) is %s', (_, price, expectedDealId) => {
  const storedVariants = [
    { price: 400, dealId: 'stickers' },
    { price: 400, dealId: 'stickers' },
    { price: 1000, dealId: 'prints' },
    { price: 1000, dealId: null },
  ]

  expect(getInheritedDealId(storedVariants, price)).toBe(expectedDealId)
})
