// Turns what the buyer hands over into the payment fields of a sale.
import { MAX_CHANGE_DUE } from '../constants/limits'
import { DEFAULT_PAYMENT_LABEL } from '../constants/records'
import { calculateChange } from './change'
import { addCounts, sumCounts } from './denominationCounts'
import { RuleError } from './RuleError'
import { paymentSchema } from './schemas/cash'
import { parseOrThrow } from './schemas/fields'

/** Returns the non-cash methods that Sell offers. */
export function listPaymentLabels(event) {
  return event.paymentLabels.length > 0 ? event.paymentLabels : [DEFAULT_PAYMENT_LABEL]
}

/** Returns the pieces that change can be paid from. A negative drawer count is treated as 0. */
export function getPayableCounts(drawerCounts, tenderedCounts) {
  const presentEntries = Object.entries(drawerCounts).filter(([, count]) => count > 0)
  return addCounts(Object.fromEntries(presentEntries), tenderedCounts)
}

/**
 * Returns { settlement }, the payment fields of the sale, or { shortfall, changeDue } when the
 * drawer cannot pay the change. Throws a RuleError for a payment that is invalid or below total.
 *
 * payment.tenderedCounts: the pieces taken.
 * payment.paymentLabel: the non-cash method that pays what the pieces do not cover.
 * payment.changeCounts: change entered by the vendor; it need not be in the drawer.
 * payment.keepsChange: the change due stays in the drawer as a tip.
 */
export function settlePayment({ total, payment, drawerCounts }) {
  const { tenderedCounts, paymentLabel, changeCounts, keepsChange } = parseOrThrow(
    paymentSchema,
    payment,
  )
  const tendered = sumCounts(tenderedCounts)
  const settlement = {
    tenderType: 'cash',
    paymentLabel: null,
    cashAmount: total,
    tip: 0,
    tenderedCounts,
    changeCounts: {},
  }

  if (tendered < total) {
    if (paymentLabel === null) throw new RuleError('The bills taken do not cover the total')
    const tenderType = tendered === 0 ? 'other' : 'split'
    return { settlement: { ...settlement, tenderType, paymentLabel, cashAmount: tendered } }
  }

  const changeDue = tendered - total
  if (changeDue > MAX_CHANGE_DUE) {
    throw new RuleError(
      'That is more change than one sale can give (1,000,000 of the smallest unit)',
    )
  }
  if (keepsChange) return { settlement: { ...settlement, tip: changeDue } }
  if (changeCounts !== null) {
    if (sumCounts(changeCounts) !== changeDue) {
      throw new RuleError('The bills handed back must add up to the change due')
    }
    return { settlement: { ...settlement, changeCounts } }
  }

  const change = calculateChange(changeDue, getPayableCounts(drawerCounts, tenderedCounts))
  if (change.shortfall > 0) return { shortfall: change.shortfall, changeDue }
  return { settlement: { ...settlement, changeCounts: change.changeCounts } }
}
