// Arithmetic on { [denomination]: count } maps. Results omit entries whose count is 0.

/** Returns the value of the pieces in minor units. */
export function sumCounts(counts) {
  return Object.entries(counts).reduce(
    (total, [denomination, count]) => total + Number(denomination) * count,
    0,
  )
}

/** Returns the number of pieces. */
export function countPieces(counts) {
  return Object.values(counts).reduce((pieceCount, count) => pieceCount + count, 0)
}

/** Returns counts + addedCounts × multiplier. */
export function addCounts(counts, addedCounts, multiplier = 1) {
  const result = { ...counts }
  for (const [denomination, count] of Object.entries(addedCounts)) {
    result[denomination] = (result[denomination] ?? 0) + count * multiplier
  }
  return omitZeroCounts(result)
}

/** Returns counts − subtractedCounts. Entries can be negative. */
export function subtractCounts(counts, subtractedCounts) {
  return addCounts(counts, subtractedCounts, -1)
}

export function omitZeroCounts(counts) {
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count !== 0))
}

/** Returns [{ denomination, count }] for the non-zero entries, largest denomination first. */
export function listPieces(counts) {
  return Object.entries(omitZeroCounts(counts))
    .map(([denomination, count]) => ({ denomination: Number(denomination), count }))
    .sort((left, right) => right.denomination - left.denomination)
}
