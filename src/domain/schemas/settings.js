// App-wide settings. Each has a default, because a restored phone can have events but no settings.
import * as z from 'zod'
import { THEME_MODES } from '../../constants/records'
import { currencySchema, denominationsSchema, paymentLabelsSchema } from './fields'

export const settingsSchema = z.object({
  // Null selects the currency of the phone's region and the preset of that currency.
  defaultCurrency: currencySchema.nullable().default(null),
  defaultDenominations: denominationsSchema.nullable().default(null),
  defaultPaymentLabels: paymentLabelsSchema.default([]),
  themeMode: z.enum(THEME_MODES).default('system'),
  confirmsEachSale: z.boolean().default(false),
})

export const DEFAULT_SETTINGS = settingsSchema.parse({})
