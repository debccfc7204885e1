// The currencies that an event can use. Denominations are ascending, in minor units.
import { CURRENCY_TABLE } from './currencyTable'
import { DENOMINATION_PRESETS, GENERIC_DENOMINATION_PRESETS } from './denominationPresets'

export const CURRENCIES = CURRENCY_TABLE.map(([code, name, exponent, symbol = code]) => {
  const preset = DENOMINATION_PRESETS[code] ?? GENERIC_DENOMINATION_PRESETS[exponent]
  return {
    code,
    name,
    symbol,
    exponent,
    defaultDenominations: preset.defaults,
    optionalDenominations: preset.optional,
  }
})

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]))

/** Returns the currency with this ISO 4217 code, or undefined. */
export function getCurrency(code) {
  return CURRENCIES_BY_CODE.get(code)
}
