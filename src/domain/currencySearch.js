// Finds and orders the currencies of the currency picker.
import { CURRENCIES } from '../constants/currencies'
import { normalizeText } from './text'

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY']

/**
 * Returns the currencies whose code, name or symbol holds every word of query. An exact code comes
 * first, then selectedCode, then the common currencies, then the rest by code.
 */
export function searchCurrencies(query, selectedCode) {
  const words = normalizeText(query).split(' ')
  const leadingCodes = [query.trim().toUpperCase(), selectedCode, ...COMMON_CODES]
  const getRank = ({ code }) =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length

  return CURRENCIES.filter(({ code, name, symbol }) => {
    const text = normalizeText(`${code} ${name} ${symbol}`)
    return words.every((word) => text.includes(word))
  }).sort((left, right) => getRank(left) - getRank(right))
}
