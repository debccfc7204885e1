// Other tenders to ask the buyer for when the drawer cannot make the change.
import { MAX_CHANGE_DUE, MAX_PIECES_PER_TENDER } from '../constants/limits'
import { calculateChange, findFewestPieces } from './change'
import { addCounts, countPieces, sumCounts } from './denominationCounts'
import { roundUp } from './integerMath'

const MAX_TOP_UP_PIECES = 5
const MAX_OTHER_BILL_PIECES = 4

// An option's cost is the number of pieces that the buyer must find, plus these penalties.
// A buyer who offered a large bill is less likely to hold a smaller one, or the exact amount.
const OTHER_BILL_PENALTY = 1
const EXACT_PENALTY = 1.5
// A larger tender works only by taking more change out of the drawer.
const LARGER_TENDER_PENALTY = 4
// The drawer is already short of change, so each piece handed back adds to the cost too.
const CHANGE_PIECE_PENALTY = 0.5

/**
 * Returns the best workable option of each kind, easiest first, as
 * [{ kind, tenderedCounts, addedCounts, changeCounts }]. tenderedCounts is the whole new tender.
 * - 'topUp': the buyer adds addedCounts to the tender (the other kinds have no addedCounts).
 * - 'otherBill': the buyer pays with other pieces and gets change.
 * - 'exact': the buyer pays the total.
 * drawerCounts excludes the pieces of tenderedCounts.
 */
export function suggestTenders({ total, tenderedCounts, drawerCounts, denominations }) {
  const sale = { total, tenderedCounts, denominations }
  return [listTopUps(sale), listOtherBills(sale), listExactTenders(sale)]
    .map((candidates) => listWorkable(candidates, total, drawerCounts).sort(compareCandidates))
    .flatMap((candidates) => candidates.slice(0, 1))
    .sort((left, right) => left.cost - right.cost)
    .map(({ option }) => option)
}

/** Lists small additions: one or two equal pieces, or those that make the change a round amount. */
function listTopUps({ total, tenderedCounts, denominations }) {
  const changeDue = sumCounts(tenderedCounts) - total
  const amounts = denominations.flatMap((denomination) => {
    const roundingAmount = roundUp(changeDue, denomination) - changeDue
    return [roundingAmount, roundingAmount + denomination, denomination, 2 * denomination]
  })
  // A top-up that covers the total is a tender of its own.
  const smallAmounts = amounts.filter((amount) => amount > 0 && amount < total)
  return formAmounts(smallAmounts, denominations)
    .filter((addedCounts) => countPieces(addedCounts) <= MAX_TOP_UP_PIECES)
    .map((addedCounts) => ({
      cost: countPieces(addedCounts),
      option: {
        kind: 'topUp',
        tenderedCounts: addCounts(tenderedCounts, addedCounts),
        addedCounts,
      },
    }))
}

/** Lists the total rounded up to each denomination, in that one alone and in the fewest pieces. */
function listOtherBills({ total, tenderedCounts, denominations }) {
  const tendered = sumCounts(tenderedCounts)
  const amounts = denominations.map((denomination) => roundUp(total, denomination))
  const uniformTenders = denominations.map((value) => ({ [value]: Math.ceil(total / value) }))
  return [...formAmounts(amounts, denominations), ...uniformTenders]
    .filter((counts) => countPieces(counts) <= MAX_OTHER_BILL_PIECES)
    .filter((counts) => sumCounts(counts) !== total && sumCounts(counts) !== tendered)
    .map((counts) => ({
      cost:
        countPieces(counts) +
        (sumCounts(counts) > tendered ? LARGER_TENDER_PENALTY : OTHER_BILL_PENALTY),
      option: { kind: 'otherBill', tenderedCounts: counts },
    }))
}

function listExactTenders({ total, denominations }) {
  return formAmounts([total], denominations).map((counts) => ({
    cost: countPieces(counts) + EXACT_PENALTY,
    option: { kind: 'exact', tenderedCounts: counts },
  }))
}

function compareCandidates(left, right) {
  return (
    left.cost - right.cost ||
    sumCounts(left.option.tenderedCounts) - sumCounts(right.option.tenderedCounts)
  )
}

/** Returns the candidates that the drawer can serve, each with its changeCounts and their cost. */
function listWorkable(candidates, total, drawerCounts) {
  return candidates.flatMap(({ cost, option }) => {
    const { tenderedCounts } = option
    const changeDue = sumCounts(tenderedCounts) - total
    if (changeDue < 0 || changeDue > MAX_CHANGE_DUE) return []
    if (Object.values(tenderedCounts).some((count) => count > MAX_PIECES_PER_TENDER)) return []

    const availableCounts = addCounts(drawerCounts, tenderedCounts)
    const { changeCounts, shortfall } = calculateChange(changeDue, availableCounts)
    // Asking for a piece and handing the same piece back would make no sense to the buyer.
    const returnsTenderedPiece = Object.keys(changeCounts).some((key) => key in tenderedCounts)
    if (shortfall > 0 || returnsTenderedPiece) return []
    const changeCost = CHANGE_PIECE_PENALTY * countPieces(changeCounts)
    return [{ cost: cost + changeCost, option: { ...option, changeCounts } }]
  })
}

/** Returns the fewest pieces for each distinct amount that the denominations can form. */
function formAmounts(amounts, denominations) {
  return [...new Set(amounts)]
    .map((amount) => findFewestPieces(amount, denominations))
    .filter((counts) => counts !== null)
}
