// Steps and assertions that the tests of the Cash tab and the sales history share.
import { screen } from '@testing-library/react-native'
import { createOpenEvent, createSale } from '../factories'
import { enterText, press, renderEventTab } from '../renderApp'

export const SAVE_ERROR = 'Could not save, try again'

/** Opens Cash with a float of 5 × 5 and 5 × 1 unless floatCounts is given. seed runs first. */
export async function renderCashTab({ seed, ...options } = {}) {
  const context = await createOpenEvent(options)
  await seed?.(context)
  await renderEventTab('Cash', { database: context.database })
  return context
}

/** Sells one 10.00 print for a 20, which hands back 2 × 5. */
export function sellForTwenty({ database, variant }) {
  return createSale(database, { variant, payment: { tenderedCounts: { 2000: 1 } } })
}

/** countsByLabel maps a denomination as it is shown, such as '20', to its count. */
export async function enterCounts(countsByLabel) {
  for (const [label, count] of Object.entries(countsByLabel)) {
    await enterText(`count of ${label}`, String(count))
  }
}

export async function saveRecount(countsByLabel) {
  await press('Recount')
  await enterCounts(countsByLabel)
  await press('Save recount')
}

/** Returns the non-zero tiles of the Cash tab, such as ['5 × 5', '5 × 1']. */
export function getDrawerPieces() {
  return screen
    .getAllByLabelText(/ in the drawer$/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .map((label) => label.replace(' in the drawer', ''))
    .filter((pieceText) => !pieceText.startsWith('0 ×'))
}
