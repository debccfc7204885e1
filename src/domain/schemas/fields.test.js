import * as fields from './fields'

const schemasByName = { ...fields }

test.each([
  ['nameSchema', '🐱'.repeat(60), '🐱'.repeat(61), '60 characters'],
  ['nameSchema', 'a', '  ', 'Enter a name'],
  ['noteSchema', 'x'.repeat(500), 'x'.repeat(501), '500 characters'],
  ['queueTextSchema', 'x'.repeat(500), 'x'.repeat(501), '500 characters'],
  ['priceSchema', 1_000_000, 1_000_001, '1,000,000'],
  ['priceSchema', 0, -1, '0 or more'],
  ['expenseAmountSchema', 100_000_000, 100_000_001, '100,000,000'],
  ['qtySchema', 9999, 10_000, '0 to 9,999'],
  ['qtySchema', 0, 0.5, 'whole number'],
  ['currencySchema', 'KWD', 'constructor', 'Choose a currency'],
  ['localDateSchema', '2028-02-29', '2027-02-29', 'Choose a date'],
  ['denominationsSchema', [1_000_000], [1_000_001], '1,000,000'],
  ['denominationsSchema', [1], [0], 'above 0'],
  ['denominationsSchema', [1], [], 'at least one'],
  ['denominationsSchema', [1, 5], [5, 5], 'only once'],
  ['countsSchema', { 100: 9999 }, { 100: 10_000 }, '9,999'],
  ['tenderedCountsSchema', { 100: 100 }, { 100: 101 }, 'at most 100'],
  ['paymentLabelsSchema', [...'abcd'], [...'abcde'], '4 payment methods'],
  ['paymentLabelsSchema', ['Card', 'Venmo'], ['Card', 'CARD '], 'only once'],
])('%s enforces limit %#', (schemaName, validValue, invalidValue, message) => {
  const parse = (value) => fields.parseOrThrow(schemasByName[schemaName], value)

  expect(parse(validValue)).toEqual(validValue)
  expect(() => parse(invalidValue)).toThrow(message)
})

test.each([undefined, null, '', ' \n'])('the optional text %j is stored as null', (text) => {
  expect(fields.noteSchema.parse(text)).toBeNull()
})

test.each([{ 100: -1 }, { 100: 1.5 }, { 0: 1 }, { '0100': 1 }, { 1.5: 1 }])(
  'the counts %j are invalid',
  (counts) => {
    expect(fields.countsSchema.safeParse(counts).success).toBe(false)
  },
)
