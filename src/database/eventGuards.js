// Checks that every write to an event's records runs inside its transaction.
import { RuleError } from '../domain/RuleError'
import { requireRecord } from './records'

/** Returns the event, or throws a RuleError when it is closed. */
export async function requireEditableEvent(connection, eventId) {
  const event = await requireRecord(connection, 'events', eventId)
  if (event.status === 'closed') {
    throw new RuleError('This event is closed. Reopen it to make changes.')
  }
  return event
}

/** Returns the event, or throws a RuleError when it is closed or has no opening float. */
export async function requireOpenEvent(connection, eventId) {
  const event = await requireEditableEvent(connection, eventId)
  if (event.status !== 'open') throw new RuleError('Count in your float first')
  return event
}

/** Returns a record that has an eventId, or throws a RuleError when its event is closed. */
export async function requireEditableRecord(connection, table, id) {
  const record = await requireRecord(connection, table, id)
  await requireEditableEvent(connection, record.eventId)
  return record
}

/** Throws a RuleError when a map of counts holds a denomination that the event lacks. */
export function assertEventDenominations(event, ...countMaps) {
  const denominations = countMaps.flatMap((counts) => Object.keys(counts).map(Number))
  if (!denominations.every((denomination) => event.denominations.includes(denomination))) {
    throw new RuleError('Add that bill or coin to the event first')
  }
}
