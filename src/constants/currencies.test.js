import { CURRENCIES, getCurrency } from './currencies'
import { MAX_DENOMINATION, MAX_DENOMINATIONS_PER_EVENT } from './limits'

test('US dollars start with the quarter and bills up to 50', () => {
  expect(getCurrency('USD').defaultDenominations).toEqual([25, 100, 500, 1000, 2000, 5000])
})

test('the exponent follows the cash in use', () => {
  const codes = ['USD', 'JPY', 'KWD', 'IDR', 'HUF', 'COP']

  expect(codes.map((code) => getCurrency(code).exponent)).toEqual([2, 0, 3, 0, 0, 0])
})

test('an unknown code has no currency', () => {
  expect(getCurrency('constructor')).toBeUndefined()
})

test('every currency offers distinct ascending denominations within the limits', () => {
  for (const { defaultDenominations, optionalDenominations } of CURRENCIES) {
    const denominations = [...defaultDenominations, ...optionalDenominations]

    for (const list of [defaultDenominations, optionalDenominations]) {
      expect(list).toEqual([...list].sort((a, b) => a - b))
    }
    expect(new Set(denominations).size).toBe(denominations.length)
    expect(denominations.length).toBeLessThanOrEqual(MAX_DENOMINATIONS_PER_EVENT)
    expect(Math.max(...denominations)).toBeLessThanOrEqual(MAX_DENOMINATION)
  }
})
