// Adapts field rules to the text that a form holds.
import * as z from 'zod'
import { describeMoneyError, parseMoney } from '../money'

// `continue` lets the rules of the enclosing form run too, so that every error shows at once.
function createIssue(context, message) {
  context.addIssue({ code: 'custom', message, continue: true })
  return z.NEVER
}

/**
 * Text to minor units, checked by amountSchema. An amount over the limit gets a message with the
 * limit in the currency of `money`. Blank text gives blankValue when one is passed.
 */
export function createMoneyTextSchema(amountSchema, money, { blankValue } = {}) {
  return z.string().transform((text, context) => {
    if (text.trim() === '' && blankValue !== undefined) return blankValue
    const { amount, errorCode } = parseMoney(text, money.exponent)
    if (errorCode) return createIssue(context, describeMoneyError(errorCode, money.exponent))
    const issue = amountSchema.safeParse(amount).error?.issues[0]
    if (!issue) return amount
    const isOverLimit = issue.code === 'too_big'
    return createIssue(
      context,
      isOverLimit ? `Enter ${money.formatAmount(issue.maximum)} or less` : issue.message,
    )
  })
}

/**
 * Text to a number, checked by numberSchema. Either decimal separator is accepted with one or two
 * digits after it, so "1,000" is refused and never read as 1. Blank text gives blankValue when one
 * is passed.
 */
export function createNumberTextSchema(numberSchema, { blankValue } = {}) {
  return z.string().transform((text, context) => {
    const digits = text.normalize('NFKC').trim()
    if (digits === '' && blankValue !== undefined) return blankValue
    const number = /^\d+([.,]\d{1,2})?$/.test(digits) ? Number(digits.replace(',', '.')) : NaN
    const result = numberSchema.safeParse(number)
    return result.success ? result.data : createIssue(context, result.error.issues[0].message)
  })
}
