// How each kind of count and cash movement is named and drawn. icon is a Feather name.
import { formatInteger } from '../../domain/text'

export const COUNT_TITLES = { opening: 'Opening float', recount: 'Recount', closing: 'Final count' }

export const MOVEMENT_DETAILS = {
  in: { title: 'Cash in', icon: 'download', hue: 'cyan' },
  out: { title: 'Cash out', icon: 'upload', hue: 'pink' },
  break: { title: 'Break a bill', icon: 'repeat', hue: 'violet' },
  refund: { title: 'Refund', icon: 'corner-up-left', hue: 'amber' },
}

/** Returns { text, tone } for the counted pieces of one denomination less the expected ones. */
export function describePieceDifference(difference) {
  if (difference === 0) return { text: 'Matches', tone: 'positive' }
  const text = `${formatInteger(Math.abs(difference))} ${difference < 0 ? 'short' : 'over'}`
  return { text, tone: 'warning' }
}

/** Writes a number of pieces, with a true minus sign when it is negative. */
export function formatPieceCount(count) {
  return formatInteger(count).replace('-', '−')
}
