// Converts between a deal and the text values of its form.
import * as z from 'zod'

import { createMoneyTextSchema, createNumberTextSchema } from '../../../domain/schemas/formFields'
import { dealSchema, dealTierSchema } from '../../../domain/schemas/stock'

export const BLANK_TIER_VALUES = { qty: '', price: '' }

export function createTierFormSchema(money) {
  return z.object({
    qty: createNumberTextSchema(dealTierSchema.shape.qty),
    price: createMoneyTextSchema(dealTierSchema.shape.price, money),
  })
}

export function createDealFormSchema(money) {
  return dealSchema.extend({
    tiers: z.array(createTierFormSchema(money)).pipe(dealSchema.shape.tiers),
  })
}

/** deal is undefined for a new one. */
export function buildDealValues(deal, money) {
  if (!deal) return { tiers: [BLANK_TIER_VALUES], variantIds: [] }
  const tiers = deal.tiers.map(({ qty, price }) => ({
    qty: String(qty),
    price: money.formatInput(price),
  }))
  return { tiers, variantIds: deal.variantIds }
}
