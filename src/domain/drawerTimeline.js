// Merges counts, cash movements and groups of cash sales into one list.

function getBalanceAfter(entry, balance) {
  if (entry.type === 'count') return entry.total
  return entry.isVoided ? balance : balance + entry.amount
}

/**
 * Returns the entries newest first by sequence, with a 'day' entry before each change of localDate.
 * The other types are 'count', 'movement' and 'sales'; each has balance, the drawer total after it.
 */
export function buildDrawerTimeline({ floatCounts, movements, saleGroups }) {
  const entries = [
    ...floatCounts.map((floatCount) => ({ ...floatCount, type: 'count' })),
    ...movements.map((movement) => ({ ...movement, type: 'movement' })),
    ...saleGroups.map((group) => ({ ...group, type: 'sales', id: `sales-${group.sequence}` })),
  ].sort((left, right) => left.sequence - right.sequence)

  let balance = 0
  for (const entry of entries) {
    balance = getBalanceAfter(entry, balance)
    entry.balance = balance
  }

  entries.reverse()
  return entries.flatMap((entry, index) => {
    const { sequence, localDate } = entry
    if (localDate === entries[index - 1]?.localDate) return [entry]
    return [{ type: 'day', id: `day-${sequence}`, localDate }, entry]
  })
}
