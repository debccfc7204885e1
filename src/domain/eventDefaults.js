// The values that a new event starts with.
import { getCurrency } from '../constants/currencies'

const FALLBACK_CURRENCY_CODE = 'USD'

/**
 * Returns { currency, denominations, paymentLabels }. The currency comes from settings, else from
 * locale.currencyCode when it is in the currency table, else it is USD.
 */
export function getEventDefaults(settings, locale) {
  const currency =
    getCurrency(settings.defaultCurrency ?? locale.currencyCode) ??
    getCurrency(FALLBACK_CURRENCY_CODE)
  return {
    currency: currency.code,
    denominations: settings.defaultDenominations ?? currency.defaultDenominations,
    paymentLabels: settings.defaultPaymentLabels,
  }
}
