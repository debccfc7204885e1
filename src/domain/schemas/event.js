// The fields of an event that the vendor enters.
import * as z from 'zod'
import { MAX_EVENT_DAYS, MAX_SELLING_HOURS_PER_DAY } from '../../constants/limits'
import { countEventDays, isLocalDate } from '../dates'
import {
  currencySchema,
  denominationsSchema,
  localDateSchema,
  nameSchema,
  optionalNameSchema,
  paymentLabelsSchema,
} from './fields'

const HOURS_MESSAGE = `Enter hours from 0 to ${MAX_SELLING_HOURS_PER_DAY}`

function hasValidDates({ value }) {
  return isLocalDate(value?.startDate) && isLocalDate(value?.endDate)
}

// `when` makes the date rules run even if other fields are invalid, so a form shows every error.
export const eventSchema = z
  .object({
    name: nameSchema,
    venue: optionalNameSchema,
    startDate: localDateSchema,
    endDate: localDateSchema,
    sellingHoursPerDay: z
      .number(HOURS_MESSAGE)
      .min(0, HOURS_MESSAGE)
      .max(MAX_SELLING_HOURS_PER_DAY, HOURS_MESSAGE),
    currency: currencySchema,
    denominations: denominationsSchema,
    paymentLabels: paymentLabelsSchema.default([]),
  })
  .refine((event) => event.endDate >= event.startDate, {
    path: ['endDate'],
    message: 'The end date cannot be before the start date',
    when: hasValidDates,
  })
  .refine((event) => countEventDays(event) <= MAX_EVENT_DAYS, {
    path: ['endDate'],
    message: `An event can last at most ${MAX_EVENT_DAYS} days`,
    when: hasValidDates,
  })
