// When a rehearsal switches itself off. A rehearsal is { eventId, eventStatus, lastUsedAt }.
export const REHEARSAL_IDLE_TIMEOUT_MS = 5 * 60 * 1000

/** now is in epoch milliseconds. */
export function createRehearsal(event, now) {
  return { eventId: event.id, eventStatus: event.status, lastUsedAt: now }
}

/** Returns 'otherEvent', 'floatCounted' or 'idle', or null while the rehearsal may continue. */
export function getRehearsalEndReason(rehearsal, event, now) {
  if (rehearsal.eventId !== event.id) return 'otherEvent'
  if (rehearsal.eventStatus === 'planning' && event.status === 'open') return 'floatCounted'
  return Math.abs(now - rehearsal.lastUsedAt) >= REHEARSAL_IDLE_TIMEOUT_MS ? 'idle' : null
}
