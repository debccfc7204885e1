// The sentences of the Sell tab. `money` is the result of createMoneyFormat.
import { describePieces } from '../../domain/cashText'
import { MAX_BREAK_COUNT } from '../../domain/changeCapacity'
import { countPieces, sumCounts } from '../../domain/denominationCounts'
import { describeDealTiers } from '../../domain/stock'
import { formatInteger, joinDetails } from '../../domain/text'

const COUNT_WORDS = ['three', 'four', 'five', 'six', 'seven', 'eight']
const FREQUENCY_TEXTS = ['never', 'once', 'twice', ...COUNT_WORDS.map((word) => `${word} times`)]

/** "Can break 20.00 six times · 50.00 twice", for the result of getChangeStatus. */
export function describeChangeStatus({ level, bills }, money) {
  if (level === 'unknown') return 'See which bills you can break'
  const formatBill = ({ denomination }) => money.formatAmount(denomination)
  if (level === 'none') return `Cannot break ${bills.map(formatBill).join(' or ')}`
  const breakableTexts = bills
    .filter(({ saleCount }) => saleCount > 0)
    .map(
      (bill) =>
        `${formatBill(bill)} ${FREQUENCY_TEXTS[bill.saleCount] ?? `(${MAX_BREAK_COUNT}+ times)`}`,
    )
  const unbreakableTexts = bills
    .filter(({ saleCount }) => saleCount === 0)
    .map((bill) => `not ${formatBill(bill)}`)
  return `Can break ${[...breakableTexts, ...unbreakableTexts].join(' · ')}`
}

/** "9 left" or "−1 left" */
export function describeRemaining(remainingQty) {
  return `${formatInteger(remainingQty)} left`
}

/** "A5 Print, 3 × Frog Wizard" */
export function describeLines(lines) {
  return lines.map(({ name, qty }) => (qty === 1 ? name : `${qty} × ${name}`)).join(', ')
}

/** "One more makes 3 for 10.00", or null when no deal is one item away. */
function describeDealHint({ dealHints }, money) {
  if (dealHints.length === 0) return null
  return `One more makes ${describeDealTiers([dealHints[0].tier], money)}`
}

/** Returns why the total differs from the list prices, or what would make it differ, or null. */
export function describePricing(cart, totals, money) {
  if (cart.typedTotal !== null) return `Typed total · was ${money.formatAmount(totals.listTotal)}`
  const savingText = totals.dealSaving > 0 && `Deal saves ${money.formatAmount(totals.dealSaving)}`
  return joinDetails([savingText, describeDealHint(totals, money)]) || null
}

/** "12.00 paid with 20.00", "12.00 paid by Venmo", "10.00 cash + 2.00 by Venmo" or "No charge" */
export function describePayment({ total, tenderedCounts, paymentLabel }, money) {
  const tendered = sumCounts(tenderedCounts)
  const totalText = money.formatAmount(total)
  if (!paymentLabel) {
    return tendered === 0 ? 'No charge' : `${totalText} paid with ${money.formatAmount(tendered)}`
  }
  if (tendered === 0) return `${totalText} paid by ${paymentLabel}`
  const restText = money.formatAmount(total - tendered)
  return `${money.formatAmount(tendered)} cash + ${restText} by ${paymentLabel}`
}

/** "Hand back 5 + 3 × 1", or null when changeCounts is empty. */
export function describeHandBack(changeCounts, money) {
  return countPieces(changeCounts) > 0 ? `Hand back ${describePieces(changeCounts, money)}` : null
}

/** Returns { title, amount }: the figure that the vendor acts on after the sale. */
export function getSaleHeadline(sale) {
  const changeDue = sumCounts(sale.changeCounts)
  if (changeDue > 0) return { title: 'Change due', amount: changeDue }
  if (sale.tip > 0) return { title: 'Tip kept', amount: sale.tip }
  if (sale.paymentLabel) return { title: sale.paymentLabel, amount: sale.total - sale.cashAmount }
  return { title: 'Change due', amount: 0 }
}

/** "a 10", or "10 + 2 × 1" for several pieces. */
function describePiecesInSentence(counts, money) {
  return `${countPieces(counts) === 1 ? 'a ' : ''}${describePieces(counts, money)}`
}

/** "Ask for 3.00 more and hand back a 10", for an option of suggestTenders. */
export function describeAdvice({ kind, tenderedCounts, addedCounts, changeCounts }, money) {
  if (kind === 'exact') {
    const totalText = money.formatAmount(sumCounts(tenderedCounts))
    return `Ask for exactly ${totalText} (${describePieces(tenderedCounts, money)})`
  }
  const requestText =
    kind === 'topUp'
      ? `${money.formatAmount(sumCounts(addedCounts))} more`
      : describePiecesInSentence(tenderedCounts, money)
  return `Ask for ${requestText} and hand back ${describePiecesInSentence(changeCounts, money)}`
}
