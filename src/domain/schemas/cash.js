// The inputs of sales, drawer counts and cash movements.
import * as z from 'zod'
import { CASH_MOVEMENT_KINDS, COUNT_KINDS } from '../../constants/records'
import { sumCounts } from '../denominationCounts'
import {
  amountSchema,
  countsSchema,
  noteSchema,
  optionalIdSchema,
  optionalNameSchema,
  paymentLabelSchema,
  positiveQtySchema,
  priceSchema,
  tenderedCountsSchema,
} from './fields'

export const floatCountSchema = z.object({ kind: z.enum(COUNT_KINDS), counts: countsSchema })

/** A line sells either a variant or a custom item that has a name and no stock. */
export const saleLineSchema = z
  .object({
    variantId: optionalIdSchema,
    customName: optionalNameSchema,
    qty: positiveQtySchema,
    unitPrice: priceSchema,
    lineTotal: amountSchema,
  })
  .refine((line) => (line.variantId === null) !== (line.customName === null), {
    path: ['customName'],
    message: 'Enter a name',
  })

export const saleLinesSchema = z.array(saleLineSchema).min(1, 'Add an item first')

export const paymentSchema = z.object({
  tenderedCounts: tenderedCountsSchema.default({}),
  paymentLabel: paymentLabelSchema.nullable().default(null),
  changeCounts: countsSchema.nullable().default(null),
  keepsChange: z.boolean().default(false),
})

function getMovementMessage({ kind, inCounts, outCounts }) {
  const amountIn = sumCounts(inCounts)
  const amountOut = sumCounts(outCounts)
  if (kind === 'in') return amountIn > amountOut ? null : 'Add the bills that go into the box'
  if (amountOut === 0) return 'Add the bills that leave the box'
  if (kind === 'break') return amountIn === amountOut ? null : 'Both sides must add up the same'
  return amountOut > amountIn ? null : 'What comes back must be less than what leaves the box'
}

export const cashMovementSchema = z
  .object({
    kind: z.enum(CASH_MOVEMENT_KINDS),
    inCounts: countsSchema.default({}),
    outCounts: countsSchema.default({}),
    note: noteSchema,
  })
  .superRefine((movement, context) => {
    const message = getMovementMessage(movement)
    if (message) context.addIssue({ code: 'custom', message })
  })
