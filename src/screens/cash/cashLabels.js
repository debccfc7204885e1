// How each kind of cash movement is drawn, and how numbers of pieces are worded.
import { formatInteger } from '../../domain/text'

export const MOVEMENT_TILES = {
  in: { icon: 'download', hue: 'cyan' },
  out: { icon: 'upload', hue: 'pink' },
  break: { icon: 'repeat', hue: 'violet' },
  refund: { icon: 'corner-up-left', hue: 'amber' },
}

/** Returns { text, tone } for the counted pieces of one denomination less the expected ones. */
export function describePieceDifference(difference) {
  if (difference === 0) return { text: 'Matches', tone: 'positive' }
  const text = `${formatInteger(Math.abs(difference))} ${difference < 0 ? 'short' : 'over'}`
  return { text, tone: 'warning' }
}
