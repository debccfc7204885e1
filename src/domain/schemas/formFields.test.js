import { createMoneyFormat } from '../moneyFormat'
import { expenseAmountSchema, parseOrThrow, priceSchema, qtySchema } from './fields'
import { createMoneyTextSchema, createNumberTextSchema } from './formFields'

const money = createMoneyFormat({ currency: 'USD', currencyExponent: 2 })

test('money text is parsed to minor units', () => {
  expect(createMoneyTextSchema(priceSchema, money).parse('12,50')).toBe(1250)
})

test('an amount over the limit is told the limit in its currency', () => {
  const schema = createMoneyTextSchema(priceSchema, money)

  expect(() => parseOrThrow(schema, '10000.01')).toThrow('Enter 10,000.00 or less')
})

test('an amount under the minimum gets the message of its rule', () => {
  const schema = createMoneyTextSchema(expenseAmountSchema, money)

  expect(() => parseOrThrow(schema, '0')).toThrow('above 0')
})

test('blank text is valid only with a blankValue', () => {
  expect(createMoneyTextSchema(priceSchema, money).safeParse(' ').success).toBe(false)
  expect(createMoneyTextSchema(priceSchema, money, { blankValue: 0 }).parse(' ')).toBe(0)
  expect(createNumberTextSchema(qtySchema, { blankValue: null }).parse(' ')).toBeNull()
})

test('full-width digits are read as a number', () => {
  expect(createNumberTextSchema(qtySchema).parse(' １２ ')).toBe(12)
})

test.each(['', '1,000', '1.5', '-1', '1e3', '0x10'])('the quantity "%s" is invalid', (text) => {
  expect(() => parseOrThrow(createNumberTextSchema(qtySchema), text)).toThrow('whole number')
})
