// A count in progress: { counts, baselineCounts }. baselineCounts has a key for each denomination
// that was entered, and holds the count that the drawer was expected to have at that moment.
import { listPieces, omitZeroCounts, subtractCounts } from './denominationCounts'

export const EMPTY_COUNT_DRAFT = { counts: {}, baselineCounts: {} }

export function isDenominationEntered(draft, denomination) {
  return denomination in draft.baselineCounts
}

/** Returns the draft with `counts`. Each denomination that changed takes a new baseline. */
export function enterCounts(draft, counts, drawerCounts) {
  const baselineCounts = { ...draft.baselineCounts }
  for (const denomination of Object.keys(subtractCounts(counts, draft.counts))) {
    baselineCounts[denomination] = drawerCounts[denomination] ?? 0
  }
  return { counts, baselineCounts }
}

/** Returns the signed change to the drawer, per denomination, since that denomination was entered. */
export function getChangesSinceEntry(draft, drawerCounts) {
  const changes = Object.entries(draft.baselineCounts).map(([denomination, baselineCount]) => [
    denomination,
    (drawerCounts[denomination] ?? 0) - baselineCount,
  ])
  return omitZeroCounts(Object.fromEntries(changes))
}

/** Returns the draft with getChangesSinceEntry added to its counts, which stay at 0 or above. */
export function applyChangesSinceEntry(draft, drawerCounts) {
  const counts = { ...draft.counts }
  const baselineCounts = { ...draft.baselineCounts }
  for (const { denomination, count } of listPieces(getChangesSinceEntry(draft, drawerCounts))) {
    counts[denomination] = Math.max(0, (counts[denomination] ?? 0) + count)
    baselineCounts[denomination] += count
  }
  return { counts: omitZeroCounts(counts), baselineCounts }
}

/** Returns the denominations that the drawer should hold and the draft lacks, largest first. */
export function listSkippedDenominations(draft, drawerCounts) {
  return listPieces(drawerCounts)
    .filter(({ denomination, count }) => count > 0 && !isDenominationEntered(draft, denomination))
    .map(({ denomination }) => denomination)
}
