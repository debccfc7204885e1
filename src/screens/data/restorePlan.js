// Compares the events of a backup with those on the phone, and words the comparison.
import { formatCount } from '../../domain/text'

const MAX_LISTED_EVENTS = 3

function describeSalesAtRisk(sales, storedEvent) {
  const extraSaleCount = storedEvent.saleCount - sales.length
  if (extraSaleCount > 0) return formatCount(extraSaleCount, 'more sale')
  const { lastSaleAt } = storedEvent
  const hasNewerSale = lastSaleAt !== null && sales.every((sale) => sale.at < lastSaleAt)
  return hasNewerSale ? 'newer sales' : null
}

/**
 * Returns { id, eventData, storedEvent, salesAtRisk } for each event of the backup, newest first.
 * storedEvent is undefined for a new event. salesAtRisk is "3 more sales", "newer sales" or null.
 */
export function listRestoreEntries(backup, storedEvents) {
  const storedEventsById = new Map(storedEvents.map((event) => [event.id, event]))
  const getStartTime = ({ event }) => Date.parse(event.startDate)
  return [...backup.events]
    .sort((left, right) => getStartTime(right) - getStartTime(left))
    .map((eventData) => {
      const { id } = eventData.event
      const storedEvent = storedEventsById.get(id)
      const salesAtRisk = storedEvent ? describeSalesAtRisk(eventData.sales, storedEvent) : null
      return { id, eventData, storedEvent, salesAtRisk }
    })
}

function listRiskSentences(entries) {
  const riskyEntries = entries.filter((entry) => entry.salesAtRisk)
  if (riskyEntries.length > MAX_LISTED_EVENTS) {
    return [`${riskyEntries.length} events have more or newer sales on this phone.`]
  }
  return riskyEntries.map(
    ({ storedEvent, salesAtRisk }) => `${storedEvent.name} has ${salesAtRisk} on this phone.`,
  )
}

/** Returns the options of the dialog that resolves to 'all' or 'new', or null if none is needed. */
export function buildReplaceDialog(entries) {
  const storedEntries = entries.filter((entry) => entry.storedEvent)
  if (storedEntries.length === 0) return null
  const subject =
    storedEntries.length === 1
      ? storedEntries[0].storedEvent.name
      : formatCount(storedEntries.length, 'event')
  const options = [{ value: 'all', label: 'Replace', isDestructive: true }]
  const newCount = entries.length - storedEntries.length
  if (newCount > 0) {
    options[0].description = 'Restore everything in the backup'
    const description = `Add ${formatCount(newCount, 'event')} and change nothing else`
    options.push({ value: 'new', label: 'Add only what is new', description })
  }
  const warning = 'Replacing deletes whatever was recorded or changed since the backup.'
  const message = [...listRiskSentences(storedEntries), warning].join(' ')
  return { title: `Replace ${subject}?`, message, options }
}
