import { describeMoneyError, parseMoney } from './money'

test.each([
  ['12', 2, 1200],
  ['12.5', 2, 1250],
  ['12,50', 2, 1250],
  ['.5', 2, 50],
  ['12.', 2, 1200],
  ['0', 2, 0],
  ['19.99', 2, 1999],
  [' $12.50 ', 2, 1250],
  ['$.50', 2, 50],
  ['12,50\u00a0€', 2, 1250],
  ['USD 12.50', 2, 1250],
  ['12,50 zł', 2, 1250],
  ['Rs.50', 2, 5000],
  ['12,- €', 2, 1200],
  ['1,234.56', 2, 123456],
  ['1.234,56', 2, 123456],
  ['1 234,56', 2, 123456],
  ['1\u202f234,56', 2, 123456],
  ["CHF 1'234.50", 2, 123450],
  ['1 000', 2, 100000],
  ['1,000,000', 2, 100000000],
  ['1,00,000', 2, 10000000],
  ['0.500', 2, 50],
  ['12.5000', 2, 1250],
  ['１２．５０', 2, 1250],
  ['1,000', 0, 1000],
  ['1.000', 0, 1000],
  ['500.00', 0, 500],
  ['￥１，０００', 0, 1000],
  ['500円', 0, 500],
  ['Rp. 25.000', 0, 25000],
  ['1.250', 3, 1250],
  ['1,250', 3, 1250],
  ['1,250.500', 3, 1250500],
  ['2', 3, 2000],
])('%j with %i decimals is %i minor units', (text, currencyExponent, amount) => {
  expect(parseMoney(text, currencyExponent)).toEqual({ amount })
})

test.each([
  [' ', 2, 'empty'],
  ['1,000', 2, 'ambiguous'],
  ['$1.234', 2, 'ambiguous'],
  ['-5', 2, 'negative'],
  ['−$5.00', 2, 'negative'],
  ['$-5', 2, 'negative'],
  ['(5.00)', 2, 'negative'],
  ['5.00-', 2, 'negative'],
  ['0.125', 2, 'tooManyDecimals'],
  ['1,234.567', 2, 'tooManyDecimals'],
  ['12.5', 0, 'tooManyDecimals'],
  ['9'.repeat(20), 2, 'tooLarge'],
  ...[
    'variable',
    '$',
    '.',
    '1e3',
    '0x10',
    '12k',
    '50¢',
    '50p',
    '10%',
    '5-10',
    '3 for 10',
    '1.2.3',
    '1,23,4',
    '1,234,56',
    '12 50',
    '12..5',
    '12²',
    '12€50',
  ].map((text) => [text, 2, 'invalid']),
])('%j with %i decimals is refused as %s', (text, currencyExponent, errorCode) => {
  expect(parseMoney(text, currencyExponent)).toEqual({ errorCode })
})

test.each([
  ['invalid', 2, 'Enter an amount like 12.50'],
  ['invalid', 0, 'Enter an amount like 500'],
  ['tooManyDecimals', 3, 'Use at most 3 decimals'],
  ['tooManyDecimals', 0, 'Use a whole amount, with no decimals'],
])(
  'the message for %s fits a currency with %i decimals',
  (errorCode, currencyExponent, expected) => {
    expect(describeMoneyError(errorCode, currencyExponent)).toBe(expected)
  },
)
