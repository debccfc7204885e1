// Reads typed amounts straight into integer minor units, with no floating point and no rounding.
import { CURRENCIES } from '../constants/currencies'

// "k" (thousand), "c", "p" and "¢" (cents) are absent on purpose: they change the amount.
const CURRENCY_MARKERS = new Set(
  [
    ...CURRENCIES.flatMap(({ code, symbol }) => [code, symbol]),
    ...['US$', 'C$', 'AU$', 'JP¥', 'Fr', 'euro', 'euros', 'yen', '円', '元', '원'],
  ].map((marker) => marker.toLowerCase()),
)

const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFFEE]/g
const MAX_TEXT_LENGTH = 64
// An amount between optional currency markers. The dot of "Rs.50" is not a decimal point.
const MARKED_AMOUNT = /^((?:rs|rp|kr|fr)\.|[^\d.,]*)\s*([.,]?\d[\d.,'’\s]*)(\D*)$/
const NEGATIVE_AMOUNT = /^[^\d]*[-−–]\D*\d|^\(.*\d.*\)$|\d\s*[-−]$/
// "12,-" is a whole amount in German and Nordic usage.
const DASH_FRACTION = /(\d)[.,][-–]{1,2}(?!\d)/
const DECIMAL_NUMBER = /^(.*)([.,])(\d*)$/
// Groups of three (1,234,567), or the Indian grouping (12,34,567), with one kind of separator.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’\s])(?:\d{3}\1)*\d{3}$|^[1-9]\d?(?:,\d{2})+,\d{3}$/
// One separator before exactly three digits can be a decimal point or a thousands separator.
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/

function isCurrencyMarker(text) {
  const marker = text.trim().replace(/\.$/, '')
  return marker === '' || CURRENCY_MARKERS.has(marker)
}

function convertToMinorUnits(integerText, fractionText, currencyExponent) {
  if (/[1-9]/.test(fractionText.slice(currencyExponent))) return { errorCode: 'tooManyDecimals' }
  const fractionDigits = fractionText.slice(0, currencyExponent).padEnd(currencyExponent, '0')
  const amount = Number(integerText.replace(/\D/g, '') + fractionDigits)
  return Number.isSafeInteger(amount) ? { amount } : { errorCode: 'tooLarge' }
}

function isIntegerText(text) {
  return /^\d*$/.test(text) || GROUPED_INTEGER.test(text)
}

function parseNumberText(numberText, currencyExponent) {
  const isSingleGroup = SINGLE_GROUP.test(numberText)
  if (isSingleGroup && currencyExponent === 2) return { errorCode: 'ambiguous' }

  const hasThreeDecimals = isSingleGroup && currencyExponent === 3
  if (!hasThreeDecimals && isIntegerText(numberText)) {
    return convertToMinorUnits(numberText, '', currencyExponent)
  }

  const [match, integerText, separator, fractionText] = DECIMAL_NUMBER.exec(numberText) ?? []
  if (!match || integerText.includes(separator) || !isIntegerText(integerText)) {
    return { errorCode: 'invalid' }
  }
  return convertToMinorUnits(integerText, fractionText, currencyExponent)
}

/**
 * Returns { amount } in minor units, or { errorCode }: 'empty', 'invalid', 'negative',
 * 'ambiguous', 'tooManyDecimals' or 'tooLarge' (not a safe integer).
 */
export function parseMoney(text, currencyExponent) {
  const trimmedText = text.trim()
  if (trimmedText === '') return { errorCode: 'empty' }
  if (trimmedText.length > MAX_TEXT_LENGTH) return { errorCode: 'invalid' }

  const amountText = trimmedText
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(DASH_FRACTION, '$1')
    .toLowerCase()
  if (NEGATIVE_AMOUNT.test(amountText)) return { errorCode: 'negative' }

  const [match, prefix, numberText, suffix] = MARKED_AMOUNT.exec(amountText) ?? []
  if (!match || !isCurrencyMarker(prefix) || !isCurrencyMarker(suffix)) {
    return { errorCode: 'invalid' }
  }
  return parseNumberText(numberText.trim(), currencyExponent)
}

/** Returns the message shown under a field for an errorCode of parseMoney. */
export function describeMoneyError(errorCode, currencyExponent) {
  const hasDecimals = currencyExponent > 0
  const example = hasDecimals ? `12.${'5'.padEnd(currencyExponent, '0')}` : '500'
  const messages = {
    empty: 'Enter an amount',
    invalid: `Enter an amount like ${example}`,
    negative: 'The amount cannot be negative',
    ambiguous: 'This could be thousands or decimals. Write it like 1000 or 1.00',
    tooManyDecimals: hasDecimals
      ? `Use at most ${currencyExponent} decimals`
      : 'Use a whole amount, with no decimals',
    tooLarge: 'This amount is too large',
  }
  return messages[errorCode]
}
