// Field rules shared by the record schemas, and through them by forms, imports and backups.
import * as z from 'zod'
import {
  MAX_DENOMINATION,
  MAX_DENOMINATIONS_PER_EVENT,
  MAX_EXPENSE_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAYMENT_LABEL_LENGTH,
  MAX_PAYMENT_LABELS,
  MAX_PIECES_PER_COUNT,
  MAX_PIECES_PER_TENDER,
  MAX_PRICE,
  MAX_QTY,
} from '../../constants/limits'
import { getCurrency } from '../../constants/currencies'
import { isLocalDate } from '../dates'
import { omitZeroCounts } from '../denominationCounts'
import { sortAscending } from '../integerMath'
import { RuleError } from '../RuleError'
import { formatInteger } from '../text'

// Runtime code generation is slower than interpretation on Hermes.
z.config({ jitless: true })

/** Returns the parsed value, or throws a RuleError with the message and path of the first issue. */
export function parseOrThrow(schema, value) {
  const result = schema.safeParse(value)
  if (result.success) return result.data
  const [issue] = result.error.issues
  throw new RuleError(issue.message, issue.path.join('.'))
}

export function hasUniqueValues(values) {
  return new Set(values).size === values.length
}

// SQLite bindings cut text at a NUL, and UTF-8 cannot encode a lone surrogate.
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/gu

/** Trimmed text of at most maxLength code points, so that an emoji counts once. */
function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer`)
}

function createRequiredTextSchema(maxLength, emptyMessage) {
  return createTextSchema(maxLength).min(1, emptyMessage)
}

/** Text that is stored as null when blank or absent. */
function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null)
}

function createCountsSchema(maxCount, limitMessage) {
  return z
    .record(z.string().regex(/^[1-9]\d*$/), z.int().min(0).max(maxCount, limitMessage))
    .transform(omitZeroCounts)
}

/** Forms name the limit in the event's currency; this wording is for callers that have none. */
function describeAmountLimit(maxAmount) {
  return `That amount is too large (at most ${formatInteger(maxAmount)} of the smallest unit)`
}

export const idSchema = z.string().min(1)
export const optionalIdSchema = idSchema.nullable().default(null)
export const localDateSchema = z.string().refine(isLocalDate, 'Choose a date')

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name')
export const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH)
export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH)
export const queueTextSchema = createRequiredTextSchema(MAX_NOTE_LENGTH, 'Enter an item')

export const amountSchema = z.int().min(0, 'Enter an amount of 0 or more')
export const priceSchema = amountSchema.max(MAX_PRICE, describeAmountLimit(MAX_PRICE))
export const expenseAmountSchema = z
  .int()
  .min(1, 'Enter an amount above 0')
  .max(MAX_EXPENSE_AMOUNT, describeAmountLimit(MAX_EXPENSE_AMOUNT))

const QTY_MESSAGE = 'Enter a whole number from 0 to 9,999'
const POSITIVE_QTY_MESSAGE = 'Enter a whole number from 1 to 9,999'
export const qtySchema = z.int(QTY_MESSAGE).min(0, QTY_MESSAGE).max(MAX_QTY, QTY_MESSAGE)
export const positiveQtySchema = z
  .int(POSITIVE_QTY_MESSAGE)
  .min(1, POSITIVE_QTY_MESSAGE)
  .max(MAX_QTY, POSITIVE_QTY_MESSAGE)

export const currencySchema = z
  .string()
  .refine((code) => getCurrency(code) !== undefined, 'Choose a currency')

export const denominationSchema = z
  .int()
  .min(1, 'Enter an amount above 0')
  .max(MAX_DENOMINATION, describeAmountLimit(MAX_DENOMINATION))

export const denominationsSchema = z
  .array(denominationSchema)
  .min(1, 'Choose at least one bill or coin')
  .max(MAX_DENOMINATIONS_PER_EVENT, `Use ${MAX_DENOMINATIONS_PER_EVENT} bills and coins or fewer`)
  .refine(hasUniqueValues, 'Each bill or coin can be listed only once')
  .transform(sortAscending)

export const countsSchema = createCountsSchema(
  MAX_PIECES_PER_COUNT,
  'Count at most 9,999 of one bill or coin',
)
export const tenderedCountsSchema = createCountsSchema(
  MAX_PIECES_PER_TENDER,
  `One sale can take at most ${MAX_PIECES_PER_TENDER} of one bill or coin`,
)

export const paymentLabelSchema = createRequiredTextSchema(MAX_PAYMENT_LABEL_LENGTH, 'Enter a name')
export const paymentLabelsSchema = z
  .array(paymentLabelSchema)
  .max(MAX_PAYMENT_LABELS, `Name ${MAX_PAYMENT_LABELS} payment methods or fewer`)
  .refine(
    (labels) => hasUniqueValues(labels.map((label) => label.toLowerCase())),
    'Each payment method can be listed only once',
  )
