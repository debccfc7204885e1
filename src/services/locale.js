// Reads the device's region settings.
import { getLocales } from 'expo-localization'

/** Returns { currencyCode, regionCode } of the preferred locale; either may be null. */
export function getLocale() {
  const [locale] = getLocales()
  return { currencyCode: locale.currencyCode ?? null, regionCode: locale.regionCode ?? null }
}
