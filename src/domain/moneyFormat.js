// Writes integer minor units as text. Intl is avoided because it differs between iOS and Android.
import { getCurrency } from '../constants/currencies'
import { formatInteger } from './text'

const MINUS_SIGN = '−'

function getSign(value, positiveSign = '') {
  if (value < 0) return MINUS_SIGN
  return value > 0 ? positiveSign : ''
}

/** Returns the formatters for one currency. An event can be passed as it is. */
export function createMoneyFormat({ currency, currencyExponent }) {
  const symbol = getCurrency(currency)?.symbol ?? currency
  const prefix = /\p{L}$/u.test(symbol) ? `${symbol} ` : symbol
  const minorUnitsPerUnit = 10 ** currencyExponent

  // Averages such as revenue per hour arrive as fractions of a minor unit.
  function formatDigits(amount, formatUnits) {
    const magnitude = Math.round(Math.abs(amount))
    const units = formatUnits(Math.floor(magnitude / minorUnitsPerUnit))
    if (currencyExponent === 0) return units
    return `${units}.${String(magnitude % minorUnitsPerUnit).padStart(currencyExponent, '0')}`
  }

  function formatAmount(amount) {
    return getSign(amount) + formatDigits(amount, formatInteger)
  }

  return {
    symbol,
    exponent: currencyExponent,
    /** 1,284.00 */
    formatAmount,
    /** $1,284.00, ¥10,000, CHF 12.00 */
    formatMoney: (amount) => getSign(amount) + prefix + formatDigits(amount, formatInteger),
    /** +$412.50, −$85.00, $0.00 */
    formatSignedMoney: (amount) =>
      getSign(amount, '+') + prefix + formatDigits(amount, formatInteger),
    /** 20, 0.25, 10,000 */
    formatDenomination: (amount) => formatAmount(amount).replace(/\.0+$/, ''),
    /** 1284.00, as a text field or a spreadsheet takes it: the minus sign is a hyphen. */
    formatInput: (amount) => (amount < 0 ? '-' : '') + formatDigits(amount, String),
  }
}

/** Writes a ratio as a whole percentage (0.25 is 25%), and null as a dash. */
export function formatPercent(ratio) {
  if (ratio === null) return '—'
  // toFixed removes the binary error that would round 0.285 * 100 down.
  const percent = Math.round(Number((Math.abs(ratio) * 100).toFixed(6)))
  return `${percent === 0 ? '' : getSign(ratio)}${formatInteger(percent)}%`
}
