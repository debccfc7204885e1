// Random inputs of the model test, and their conversion to repository inputs.
import * as fc from 'fast-check'
import { DENOMINATIONS, buildPieces, getValue, movePieces, pickPieces } from './modelPieces'

// A repeated kind is more likely: the rules that it reaches need a rare drawer or a later refund.
const PAYMENT_KINDS = [
  'bills',
  'exact',
  'pieces',
  'surplus',
  'surplus',
  'tip',
  'tip',
  'manual',
  'miscount',
  'card',
  'split',
]

export const indexArbitrary = fc.nat(999)
export const qtyArbitrary = fc.integer({ min: 1, max: 4 })
export const amountArbitrary = fc.nat(80).map((quarterCount) => quarterCount * 25)
export const categoryArbitrary = fc.constantFrom('booth', 'food', 'travel')

export function createPiecesArbitrary(maxCount) {
  const countArbitrary = fc.oneof(fc.constant(0), fc.nat(maxCount))
  return fc
    .record(Object.fromEntries(DENOMINATIONS.map((key) => [key, countArbitrary])))
    .map((counts) => buildPieces((key) => counts[key]))
}

export const paymentArbitrary = fc.record({
  kind: fc.constantFrom(...PAYMENT_KINDS),
  bill: fc.constantFrom(2000, 1000, 500),
  pieces: createPiecesArbitrary(2),
  paymentLabel: fc.constantFrom('Card', 'Venmo'),
})

export const linesArbitrary = fc.array(
  fc.record({
    variantIndex: fc.option(indexArbitrary),
    qty: qtyArbitrary,
    customPrice: amountArbitrary,
    typedTotal: fc.oneof(fc.constant(null), amountArbitrary),
  }),
  { minLength: 1, maxLength: 3 },
)

/** Returns the element that index selects, or undefined when items is empty. */
export function selectItem(items, index) {
  return items[index % items.length]
}

/** Returns the payment that recordSale takes. Some kinds give one that must be refused. */
export function buildPayment({ kind, bill, pieces, paymentLabel }, total) {
  const bills = { [bill]: Math.floor(total / bill) + 1 }
  const changeCounts = pickPieces(getValue(bills) - total)
  return {
    bills: { tenderedCounts: bills },
    exact: { tenderedCounts: pickPieces(total) },
    pieces: { tenderedCounts: pieces },
    surplus: { tenderedCounts: movePieces(pickPieces(total), pieces, {}) },
    tip: { tenderedCounts: bills, keepsChange: true },
    manual: { tenderedCounts: bills, changeCounts },
    miscount: { tenderedCounts: bills, changeCounts: movePieces(changeCounts, pieces, {}) },
    card: { paymentLabel },
    split: { tenderedCounts: { 500: 1 }, paymentLabel },
  }[kind]
}

/** Returns the model's lines. A line with no variant is a custom item. */
export function buildLines(variants, lineInputs) {
  return lineInputs.map(({ variantIndex, qty, customPrice, typedTotal }) => {
    const variant = variantIndex === null ? null : selectItem(variants, variantIndex)
    const unitPrice = variant?.price ?? customPrice
    const cost = qty * (variant?.unitCost ?? 0)
    return { variant, qty, unitPrice, cost, lineTotal: typedTotal ?? qty * unitPrice }
  })
}
