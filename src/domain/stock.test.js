import { createMoneyFormat } from './moneyFormat'
import { describeDealTiers, filterVariants, getNameKey, getVariantName } from './stock'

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
