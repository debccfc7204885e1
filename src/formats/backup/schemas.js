// The records of a backup: the schemas of the forms, extended with the fields that the app assigns.
import * as z from 'zod'
import { EVENT_STATUSES, TENDER_TYPES, VOID_KINDS } from '../../constants/records'
import { cashMovementSchema, floatCountSchema, saleLineSchema } from '../../domain/schemas/cash'
import { eventSchema } from '../../domain/schemas/event'
import { expenseSchema } from '../../domain/schemas/expense'
import {
  amountSchema,
  idSchema,
  optionalIdSchema,
  paymentLabelSchema,
  priceSchema,
  tenderedCountsSchema,
} from '../../domain/schemas/fields'
import { queueItemSchema } from '../../domain/schemas/queueItem'
import { settingsSchema } from '../../domain/schemas/settings'
import {
  dealSchema,
  productSchema,
  variantSchema,
  writeOffSchema,
} from '../../domain/schemas/stock'

const instantSchema = z.iso.datetime()
const sortOrder = z.int()
const sequence = z.int().min(1)
const timestamps = {
  at: instantSchema,
  localDate: z.iso.date(),
  localTime: z.iso.time({ precision: -1 }),
}

// Calculated change can hold more pieces than countsSchema allows in a typed count.
const changeCountsSchema = z.record(z.string(), z.int().min(1))

// Strict, so that a column which is missing here fails the export instead of being dropped.
function createRecordSchema(formSchema, assignedFields) {
  return formSchema.safeExtend({ id: idSchema, ...assignedFields }).strict()
}

export const photoSchema = z.strictObject({ id: idSchema, jpegBase64: z.string().min(1) })

export const eventRecordSchema = createRecordSchema(eventSchema, {
  currencyExponent: z.int().min(0).max(3),
  status: z.enum(EVENT_STATUSES),
  createdAt: instantSchema,
  closedAt: instantSchema.nullable(),
})

const saleSchema = z.strictObject({
  id: idSchema,
  sequence,
  total: amountSchema,
  costOfGoods: amountSchema,
  tenderType: z.enum(TENDER_TYPES),
  paymentLabel: paymentLabelSchema.nullable(),
  cashAmount: amountSchema,
  tip: amountSchema,
  tenderedCounts: tenderedCountsSchema,
  changeCounts: changeCountsSchema,
  voidKind: z.enum(VOID_KINDS).nullable(),
  ...timestamps,
  lines: z.array(saleLineSchema.safeExtend({ unitCost: priceSchema }).strict()).min(1),
})

/** The lists that an event holds, by table name, parents first. noun names one record to the vendor. */
export const EVENT_COLLECTIONS = {
  deals: { noun: 'deal', schema: createRecordSchema(dealSchema.pick({ tiers: true })) },
  products: { noun: 'product', schema: createRecordSchema(productSchema, { sortOrder }) },
  variants: {
    noun: 'variant',
    schema: createRecordSchema(variantSchema, {
      productId: idSchema,
      dealId: optionalIdSchema,
      sortOrder,
    }),
  },
  writeOffs: {
    noun: 'write-off',
    schema: createRecordSchema(writeOffSchema, { unitCost: priceSchema, ...timestamps }),
  },
  floatCounts: {
    noun: 'cash count',
    schema: createRecordSchema(floatCountSchema, { sequence, ...timestamps }),
  },
  sales: { noun: 'sale', schema: saleSchema },
  cashMovements: {
    noun: 'cash movement',
    schema: createRecordSchema(cashMovementSchema, {
      sequence,
      saleId: optionalIdSchema,
      isVoided: z.boolean(),
      ...timestamps,
    }),
  },
  expenses: {
    noun: 'expense',
    schema: createRecordSchema(expenseSchema, { cashMovementId: optionalIdSchema }),
  },
  queueItems: {
    noun: 'queue item',
    schema: createRecordSchema(queueItemSchema, { isDone: z.boolean(), sortOrder }),
  },
}

export const COLLECTION_NAMES = Object.keys(EVENT_COLLECTIONS)

// Records are validated one by one afterwards, in chunks.
const recordListSchema = z.custom(Array.isArray)

export const outlineSchema = z.object({
  createdAt: instantSchema,
  settings: settingsSchema.nullable(),
  photos: recordListSchema,
  events: z.array(
    z.strictObject({
      event: z.looseObject({}),
      ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, recordListSchema])),
    }),
  ),
})
