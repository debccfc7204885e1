// The fields of a queue item that the vendor enters.
import * as z from 'zod'
import { QUEUE_NAMES } from '../../constants/records'
import { optionalIdSchema, qtySchema, queueTextSchema } from './fields'

export const queueItemSchema = z.object({
  queue: z.enum(QUEUE_NAMES),
  text: queueTextSchema,
  variantId: optionalIdSchema,
  qty: qtySchema.nullable().default(null),
})
