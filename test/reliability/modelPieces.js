// The model's own cash arithmetic on { [denomination]: count } maps. It imports nothing from the app.

// Each divides the one before it, so taking the largest piece first gives the fewest pieces.
export const DENOMINATIONS = [2000, 1000, 500, 100, 25]

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0)
}

export function getValue(pieces) {
  return sumValues(DENOMINATIONS.map((denomination) => denomination * (pieces[denomination] ?? 0)))
}

/** Returns the non-zero entries of getCount(denomination). */
export function buildPieces(getCount) {
  const entries = DENOMINATIONS.map((denomination) => [denomination, getCount(denomination)])
  return Object.fromEntries(entries.filter(([, count]) => count))
}

export function movePieces(pieces, added, removed) {
  return buildPieces((key) => (pieces[key] ?? 0) + (added[key] ?? 0) - (removed[key] ?? 0))
}

/** Returns the pieces that pay as much of amount as getSupply(denomination) allows. */
export function pickPieces(amount, getSupply = () => Infinity) {
  let unpaid = amount
  return buildPieces((denomination) => {
    const count = Math.min(Math.floor(unpaid / denomination), getSupply(denomination))
    unpaid -= count * denomination
    return count
  })
}
