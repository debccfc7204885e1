// The fields of an expense that the vendor enters.
import * as z from 'zod'
import { EXPENSE_CATEGORIES } from '../../constants/expenseCategories'
import { expenseAmountSchema, localDateSchema, noteSchema } from './fields'

export const expenseSchema = z.object({
  category: z.enum(EXPENSE_CATEGORIES, 'Choose a category'),
  amount: expenseAmountSchema,
  date: localDateSchema,
  note: noteSchema,
})
