// The fields of products, variants, deals and write-offs that the vendor enters.
import * as z from 'zod'
import { MAX_DEAL_QTY, MAX_DEAL_TIERS } from '../../constants/limits'
import { DEFAULT_RESTOCK_THRESHOLD, WRITE_OFF_REASONS } from '../../constants/records'
import { HUE_NAMES } from '../../constants/theme'
import {
  hasUniqueValues,
  idSchema,
  nameSchema,
  optionalIdSchema,
  optionalNameSchema,
  positiveQtySchema,
  priceSchema,
  qtySchema,
} from './fields'

export const productSchema = z.object({
  name: nameSchema,
  category: optionalNameSchema,
  photoId: optionalIdSchema,
})

export const variantSchema = z.object({
  label: nameSchema,
  price: priceSchema,
  unitCost: priceSchema.default(0),
  openingQty: qtySchema,
  restockedQty: qtySchema.default(0),
  restockThreshold: qtySchema.default(DEFAULT_RESTOCK_THRESHOLD),
  chipColor: z.enum(HUE_NAMES),
  isHidden: z.boolean().default(false),
  photoId: optionalIdSchema,
})

const DEAL_QTY_MESSAGE = `Enter a whole number from 2 to ${MAX_DEAL_QTY}`

export const dealTierSchema = z.object({
  qty: z.int(DEAL_QTY_MESSAGE).min(2, DEAL_QTY_MESSAGE).max(MAX_DEAL_QTY, DEAL_QTY_MESSAGE),
  price: priceSchema,
})

export const dealSchema = z.object({
  tiers: z
    .array(dealTierSchema)
    .min(1, 'Add a price')
    .max(MAX_DEAL_TIERS, `A deal can have at most ${MAX_DEAL_TIERS} prices`)
    .refine(
      (tiers) => hasUniqueValues(tiers.map((tier) => tier.qty)),
      'Each quantity can have only one price',
    )
    .transform((tiers) => [...tiers].sort((left, right) => left.qty - right.qty)),
  variantIds: z.array(idSchema).min(1, 'Choose at least one item'),
})

export const writeOffSchema = z.object({
  variantId: idSchema,
  qty: positiveQtySchema,
  reason: z.enum(WRITE_OFF_REASONS),
})
