import { describeDifference, describePieces, describeTender } from './cashText'
import { createMoneyFormat } from './moneyFormat'

const money = createMoneyFormat({ currency: 'USD', currencyExponent: 2 })

test('pieces are described largest first', () => {
  expect(describePieces({ 100: 2, 500: 0, 1000: 1 }, money)).toBe('10 + 2 × 1')
})

test.each([
  ['Cash 50.00', { tenderType: 'cash', tenderedCounts: { 5000: 1 } }],
  ['No charge', { tenderType: 'cash', tenderedCounts: {}, total: 0 }],
  ['Venmo', { tenderType: 'other', tenderedCounts: {} }],
  [
    'Cash 10.00 + Venmo 15.00',
    { tenderType: 'split', tenderedCounts: { 500: 2 }, cashAmount: 1000 },
  ],
])('a tender is described as "%s"', (text, fields) => {
  expect(describeTender({ total: 2500, paymentLabel: 'Venmo', ...fields }, money)).toBe(text)
})

test.each([
  [-500, '5.00 short'],
  [25, '0.25 over'],
  [0, 'Balanced'],
])('a difference of %i is described as "%s"', (difference, text) => {
  expect(describeDifference(difference, money)).toBe(text)
})
