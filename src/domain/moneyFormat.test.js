import * as fc from 'fast-check'
import { parseMoney } from './money'
import { createMoneyFormat, formatPercent } from './moneyFormat'

const USD = { currency: 'USD', currencyExponent: 2 }
const JPY = { currency: 'JPY', currencyExponent: 0 }
const CHF = { currency: 'CHF', currencyExponent: 2 }
const KWD = { currency: 'KWD', currencyExponent: 3 }

test.each([
  ['formatAmount', 128400, '1,284.00', USD],
  ['formatAmount', -5, '−0.05', USD],
  ['formatAmount', 1999.6, '20.00', USD],
  ['formatMoney', 128400, '$1,284.00', USD],
  ['formatMoney', 10000, '¥10,000', JPY],
  ['formatMoney', 1200, 'CHF 12.00', CHF],
  ['formatMoney', 1250, 'KWD 1.250', KWD],
  ['formatSignedMoney', 41250, '+$412.50', USD],
  ['formatSignedMoney', -8500, '−$85.00', USD],
  ['formatSignedMoney', 0, '$0.00', USD],
  ['formatDenomination', 2000, '20', USD],
  ['formatDenomination', 50, '0.50', USD],
  ['formatDenomination', 10000, '10,000', JPY],
  ['formatInput', 128400, '1284.00', USD],
  ['formatInput', -500, '-5.00', USD],
])('%s writes %d as %s', (formatterName, amount, expected, event) => {
  expect(createMoneyFormat(event)[formatterName](amount)).toBe(expected)
})

test.each([USD, JPY, CHF, KWD])(
  'what is written in $currency parses to the same amount',
  (event) => {
    const { formatInput, formatAmount, formatMoney } = createMoneyFormat(event)
    const property = fc.property(
      fc.nat(),
      fc.constantFrom(formatInput, formatAmount, formatMoney),
      (amount, format) => {
        expect(parseMoney(format(amount), event.currencyExponent)).toEqual({ amount })
      },
    )
    fc.assert(property, { seed: 1, numRuns: 300 })
  },
)

test.each([
  [0.25, '25%'],
  [0.285, '29%'],
  [-12.5, '−1,250%'],
  [-0.001, '0%'],
  [null, '—'],
])('the ratio %s is written as %s', (ratio, expected) => {
  expect(formatPercent(ratio)).toBe(expected)
})
