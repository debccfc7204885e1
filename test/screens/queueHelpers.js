// Set-up and queries that the Queues tests share.
import { screen } from '@testing-library/react-native'
import { addQueueItems } from '../../src/database/queueRepository'
import { createOpenEvent } from '../factories'
import { renderEventTab } from '../renderApp'

export const TEXTS = ['Sleeves', 'Cards', 'Bags']

export const SAVE_ERROR = 'Could not save, try again'

export function buildItems(queue, texts) {
  return texts.map((text) => ({ queue, text }))
}

/** The event's one variant has 2 left. seed(database, eventId, variant) runs before the app mounts. */
export async function renderQueues({ texts = [], seed } = {}) {
  const { database, eventId, variant } = await createOpenEvent({ variant: { openingQty: 2 } })
  await addQueueItems(database, eventId, buildItems('restock', texts))
  await seed?.(database, eventId, variant)
  await renderEventTab('Queues', { database })
  return { database, eventId, variant }
}

export function renderLinkedItem() {
  return renderQueues({
    seed: (database, eventId, variant) =>
      addQueueItems(database, eventId, [
        { queue: 'restock', text: 'A5 Print', variantId: variant.id, qty: 10 },
      ]),
  })
}

export function getRowTexts() {
  return screen
    .queryAllByRole('checkbox', { includeHiddenElements: true })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label'])
}
