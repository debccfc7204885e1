import { screen } from '@testing-library/react-native'
import { listQueueItems } from '../../src/database/queueRepository'
import { createOpenEvent, createSale, createVariant } from '../factories'
import { press, renderEventTab } from '../renderApp'

/** Opens Queues with 2 of 10 A5 Prints left, and another variant exactly at its threshold of 3. */
async function renderWithLowStock() {
  const { database, eventId, variant } = await createOpenEvent({ variant: { restockThreshold: 3 } })
  await createVariant(database, eventId, { label: 'Pin', openingQty: 3, restockThreshold: 3 })
  await createSale(database, { variant, qty: 8 })
  await renderEventTab('Queues', { database })
  return { database, eventId, variant }
}

test('acceptance 9: Suggest restock adds an item linked to a variant below its threshold', async () => {
  const { database, eventId, variant } = await renderWithLowStock()

  await press('Suggest restock')

  expect(screen.getByRole('checkbox', { name: 'A5 Print' })).not.toBeChecked()
  expect(screen.getByText('Bring 8 · 2 left')).toBeOnTheScreen()
  expect(screen.getByText('Added 1 item to Restock')).toBeOnTheScreen()
  expect(await listQueueItems(database, eventId)).toMatchObject([
    { queue: 'restock', variantId: variant.id },
  ])
})

test('Suggest restock adds nothing the second time', async () => {
  await renderWithLowStock()

  await press('Suggest restock')
  await press('Suggest restock')

  expect(screen.getByText(/^Nothing to add/)).toBeOnTheScreen()
  expect(screen.getAllByRole('checkbox')).toHaveLength(1)
})
