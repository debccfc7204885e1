// How long the last sale can be undone. Times are epoch milliseconds.
export const UNDO_SECONDS = 10

/** Returns 0 once the window has closed. A clock that is set back cannot extend it indefinitely. */
export function getUndoSecondsLeft(savedAt, now) {
  return Math.max(0, Math.ceil(UNDO_SECONDS - Math.abs(now - savedAt) / 1000))
}
