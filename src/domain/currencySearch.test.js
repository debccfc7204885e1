import { CURRENCIES } from '../constants/currencies'
import { searchCurrencies } from './currencySearch'

function searchCodes(query, selectedCode = 'USD') {
  return searchCurrencies(query, selectedCode).map(({ code }) => code)
}

test('a blank query lists every currency, the selected one first', () => {
  const codes = searchCodes('', 'PHP')

  expect(codes).toHaveLength(CURRENCIES.length)
  expect(codes.slice(0, 3)).toEqual(['PHP', 'USD', 'EUR'])
})

test.each([
  ['yen', 'JPY'],
  ['dollar canad', 'CAD'],
  ['£', 'GBP'],
  [' nzd ', 'NZD'],
])('"%s" finds %s first', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode)
})

test('an exact code ranks above a name that contains it', () => {
  expect(searchCodes('top', 'ETB')[0]).toBe('TOP')
  expect(searchCodes('pen', 'USD')[0]).toBe('PEN')
  expect(searchCodes('rub', 'AWG').slice(0, 2)).toEqual(['RUB', 'AWG'])
})
