// The wording of queues and their items.
import { formatInteger } from '../../domain/text'

export const QUEUE_LABELS = { restock: 'Restock', packing: 'Packing', loadout: 'Load-out' }

/** "Restock · 3" with three open items, and "Restock" with none. */
export function describeQueue(queue, items) {
  const openCount = items.filter((item) => item.queue === queue && !item.isDone).length
  const label = QUEUE_LABELS[queue]
  return openCount === 0 ? label : `${label} · ${formatInteger(openCount)}`
}

/** Returns the second line of an item's row, or null when it has none. */
export function describeQueueItem({ queue, variant, qty, isDone }) {
  if (!variant) return queue === 'restock' ? 'Added by you' : null
  const qtyText = formatInteger(qty ?? 0)
  if (isDone) return `${qtyText} added to stock`
  const { remainingQty } = variant
  return `Bring ${qtyText} · ${remainingQty > 0 ? `${formatInteger(remainingQty)} left` : 'sold out'}`
}

export function describePosition(index, itemCount) {
  return `Number ${formatInteger(index + 1)} of ${formatInteger(itemCount)}`
}
