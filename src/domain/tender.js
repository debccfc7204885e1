// What the buyer has offered for the cart so far: { tenderedCounts, paymentLabel }.
import { calculateChange, findFewestPieces } from './change'
import { addCounts, countPieces, sumCounts } from './denominationCounts'
import { sortAscending } from './integerMath'
import { getPayableCounts, settlePayment } from './payment'
import { RuleError } from './RuleError'
import { parseOrThrow, tenderedCountsSchema } from './schemas/fields'

export const EMPTY_TENDER = { tenderedCounts: {}, paymentLabel: null }

export function isTenderEmpty({ tenderedCounts, paymentLabel }) {
  return paymentLabel === null && sumCounts(tenderedCounts) === 0
}

/**
 * Returns what recording the payment would do: the result of settlePayment, { owedAmount } while it
 * is below total, or { errorMessage } when a rule refuses it.
 */
export function previewPayment({ total, payment, drawerCounts }) {
  try {
    const owedAmount = total - sumCounts(parseOrThrow(tenderedCountsSchema, payment.tenderedCounts))
    if (owedAmount > 0 && !payment.paymentLabel) return { owedAmount }
    return settlePayment({ total, payment, drawerCounts })
  } catch (error) {
    if (error instanceof RuleError) return { errorMessage: error.message }
    throw error
  }
}

/** Returns tenderedCounts plus the fewest pieces that reach total, or null when no pieces do. */
export function findExactTender({ total, tenderedCounts, denominations }) {
  const owedAmount = total - sumCounts(tenderedCounts)
  const addedCounts = owedAmount > 0 ? findFewestPieces(owedAmount, denominations) : null
  return addedCounts && addCounts(tenderedCounts, addedCounts)
}

/**
 * Returns a coin with which denominations can form amount, or null when they already can: the
 * one of candidateCoins that needs the fewest pieces, or else a coin worth the remainder.
 */
export function findMissingCoin({ amount, denominations, candidateCoins }) {
  const unlimitedCounts = Object.fromEntries(denominations.map((value) => [value, Infinity]))
  const { shortfall } = calculateChange(amount, unlimitedCounts)
  if (shortfall === 0) return null
  const [bestOption] = candidateCoins
    .map((coin) => ({ coin, counts: findFewestPieces(amount, [...denominations, coin]) }))
    .filter(({ counts }) => counts !== null)
    .sort((left, right) => countPieces(left.counts) - countPieces(right.counts))
  return bestOption?.coin ?? shortfall
}

/**
 * Returns { keyDenominations, hasOnlyCoinsLeft }: up to maxKeyCount of the largest denominations,
 * ascending. Those below minorUnitsPerUnit get a key only when there are no others.
 */
export function chooseBillKeys({ denominations, maxKeyCount, minorUnitsPerUnit }) {
  const sortedDenominations = sortAscending(denominations)
  const bills = sortedDenominations.filter((denomination) => denomination >= minorUnitsPerUnit)
  const keyDenominations = (bills.length > 0 ? bills : sortedDenominations).slice(-maxKeyCount)
  const hasOnlyCoinsLeft =
    bills.length <= maxKeyCount && keyDenominations.length < denominations.length
  return { keyDenominations, hasOnlyCoinsLeft }
}

/**
 * Completes a payment that is being edited by piece. A null changeCounts becomes as much of the
 * change as the drawer can pay. Returns { payment, owedAmount, changeDue, unmatchedChange,
 * errorMessage }; unmatchedChange is changeDue minus the pieces handed back.
 */
export function resolvePaymentDraft({
  total,
  drawerCounts,
  tenderedCounts,
  paymentLabel = null,
  changeCounts = null,
}) {
  const { errorMessage, owedAmount = 0 } = previewPayment({
    total,
    payment: { tenderedCounts, paymentLabel, keepsChange: true },
    drawerCounts,
  })
  const changeDue = errorMessage ? 0 : Math.max(0, sumCounts(tenderedCounts) - total)
  const givenCounts =
    changeCounts ??
    calculateChange(changeDue, getPayableCounts(drawerCounts, tenderedCounts)).changeCounts
  return {
    payment: { tenderedCounts, paymentLabel, changeCounts: givenCounts },
    owedAmount,
    changeDue,
    unmatchedChange: changeDue - sumCounts(givenCounts),
    errorMessage,
  }
}
