// Reads the price, unit cost and quantity of a stock row.
import { MAX_PRICE, MAX_QTY } from '../../constants/limits'
import { describeMoneyError, parseMoney } from '../../domain/money'
import { createMoneyFormat } from '../../domain/moneyFormat'
import { formatInteger } from '../../domain/text'

const MAX_QUOTED_LENGTH = 24
// "$ -" is how the accounting format of a spreadsheet writes zero.
const NO_VALUE = /^(?:[$€£¥]?\s*[-–—]?\s*[$€£¥]?|n\/a)$/i
const SMALL_INTEGER = /^\d{1,3}$/
const QUANTITY_UNIT = /^[x×]\s*|\s*(?:x|×|pcs?\.?|pieces?|units?|copies|stk\.?|個)$/gi
const QUANTITY_CHARACTERS = /^[\d０-９.,'’\s()−-]+$/
const SEPARATED_THOUSAND = /^\d([.,])\d{3}$/
const DECIMAL_SEPARATOR = /([.,])\d{1,2}(?!\d)/

function quoteCell(text) {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`
}

function hasNoValue(text) {
  return text.length <= MAX_QUOTED_LENGTH && NO_VALUE.test(text)
}

function readAmount(label, text, currencyExponent) {
  const { amount, errorCode } = parseMoney(text, currencyExponent)
  if (amount <= MAX_PRICE) return { value: amount }
  if (errorCode) {
    return {
      error: `${label} ${quoteCell(text)}: ${describeMoneyError(errorCode, currencyExponent)}.`,
    }
  }
  const limit = createMoneyFormat({ currency: '', currencyExponent }).formatAmount(MAX_PRICE)
  return { error: `${label} ${quoteCell(text)} is over the limit of ${limit}.` }
}

function readQuantity({ quantityText: text, priceText }, { isShopExport }) {
  if (SMALL_INTEGER.test(text)) return { value: Number(text) }
  if (hasNoValue(text)) return { value: 0 }

  const subject = `Quantity ${quoteCell(text)}`
  const numberText = text.length > MAX_QUOTED_LENGTH ? '' : text.replace(QUANTITY_UNIT, '')
  // "5.000" is five thousand, unless the same row writes decimals with a dot.
  const separator = SEPARATED_THOUSAND.exec(numberText)?.[1]
  if (separator && separator === DECIMAL_SEPARATOR.exec(priceText)?.[1]) {
    return { error: `${subject} could be thousands or decimals. Write it with digits only.` }
  }

  const { amount, errorCode } = QUANTITY_CHARACTERS.test(numberText)
    ? parseMoney(numberText, 0)
    : {}
  if (amount <= MAX_QTY) return { value: amount }
  if (amount) return { error: `${subject} is over the limit of ${formatInteger(MAX_QTY)}.` }
  if (errorCode !== 'negative') return { error: `${subject} is not a whole number.` }
  // A shop counts below zero when it oversells. In a typed sheet it is more likely a mistake.
  if (isShopExport) return { value: 0, warning: `${subject} is below zero, so it starts at 0.` }
  return { error: `${subject} is below zero.` }
}

/** Returns { price, unitCost, openingQty, warning }, or { error } naming every bad value. */
export function readNumbers(entry, layout, currencyExponent) {
  const { priceText, unitCostText } = entry
  const price =
    priceText === ''
      ? { error: 'There is no price.' }
      : readAmount('Price', priceText, currencyExponent)
  const unitCost = hasNoValue(unitCostText)
    ? { value: 0 }
    : readAmount('Unit cost', unitCostText, currencyExponent)
  const quantity = readQuantity(entry, layout)

  const errors = [price.error, unitCost.error, quantity.error].filter(Boolean)
  if (errors.length > 0) return { error: errors.join(' ') }
  return {
    price: price.value,
    unitCost: unitCost.value,
    openingQty: quantity.value,
    warning: quantity.warning,
  }
}
