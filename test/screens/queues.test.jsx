import { act, fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { STARTER_CHECKLISTS } from '../../src/constants/starterChecklists'
import { closeEvent } from '../../src/database/eventRepository'
import { saveProduct } from '../../src/database/productRepository'
import {
  addQueueItems,
  listQueueItems,
  suggestRestock,
  updateQueueItem,
} from '../../src/database/queueRepository'
import { createEvent, failNextWrite, getRemainingQty } from '../factories'
import { enterText, flushUpdates, press } from '../renderApp'
import {
  buildItems,
  getRowTexts,
  renderLinkedItem,
  renderQueues,
  SAVE_ERROR,
  TEXTS,
} from './queueHelpers'

describe('quick add', () => {
  test('appends to the selected queue and clears the field', async () => {
    await renderQueues({ texts: ['Sleeves'] })
    await press('Packing', 'radio')

    await enterText('Add an item', ' Banner ')
    await press('Add to Packing')
    await enterText('Add an item', 'Tape')
    fireEvent(screen.getByLabelText('Add an item'), 'submitEditing')
    await flushUpdates()

    expect(getRowTexts()).toEqual(['Banner', 'Tape'])
    expect(screen.getByRole('radio', { name: 'Packing · 2' })).toBeChecked()
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('')
  })

  test.each([
    ['blank text', '  ', 'Enter an item'],
    ['501 characters', 'x'.repeat(501), 'Use 500 characters or fewer'],
  ])('refuses %s', async (_, text, expectedMessage) => {
    await renderQueues()

    await enterText('Add an item', text)
    await press('Add to Restock')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
    expect(getRowTexts()).toEqual([])
  })

  test('keeps the text when the phone is rotated', async () => {
    const initialWindow = Dimensions.get('window')
    await renderQueues()
    await enterText('Add an item', 'Tape')

    act(() => Dimensions.set({ window: { ...initialWindow, width: 844, height: 390 } }))
    const rotatedText = screen.getByLabelText('Add an item').props.value
    act(() => Dimensions.set({ window: initialWindow }))

    expect(rotatedText).toBe('Tape')
  })

  test('keeps the text when the write fails', async () => {
    const { database } = await renderQueues()
    await enterText('Add an item', 'Tape')

    failNextWrite(database)
    await press('Add to Restock')

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR)
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Tape')
  })
})

describe('checking off', () => {
  test('updates the open count and the progress', async () => {
    await renderQueues({ texts: TEXTS })

    await press('Cards', 'checkbox')

    expect(screen.getByRole('radio', { name: 'Restock · 2' })).toBeOnTheScreen()
    expect(screen.getByText('1 of 3 done')).toBeOnTheScreen()
  })

  test('adds a linked quantity to stock, and unchecking takes it back', async () => {
    const { database, variant } = await renderLinkedItem()

    await press('A5 Print', 'checkbox')
    expect(screen.getByText('10 added to stock')).toBeOnTheScreen()
    expect(await getRemainingQty(database, variant)).toBe(12)

    await press('A5 Print', 'checkbox')
    expect(screen.getByText('Bring 10 · 2 left')).toBeOnTheScreen()
  })

  test('leaves the item open when the write fails', async () => {
    const { database } = await renderLinkedItem()

    failNextWrite(database)
    await press('A5 Print', 'checkbox')

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
    expect(screen.getByRole('checkbox', { name: 'A5 Print' })).not.toBeChecked()
  })
})

describe('an empty checklist', () => {
  test.each([
    ['Packing', STARTER_CHECKLISTS.packing],
    ['Load-out', STARTER_CHECKLISTS.loadout],
  ])('%s takes its starter checklist', async (queueLabel, expectedTexts) => {
    await renderQueues()
    await press(queueLabel, 'radio')
    expect(screen.queryByText('Copy an earlier list')).toBeNull()

    await press('Use starter checklist')

    expect(getRowTexts()).toEqual(expectedTexts)
  })

  test('takes the same queue of an earlier event, unchecked', async () => {
    async function seedEarlierEvent(database) {
      const dates = { startDate: '2020-10-16', endDate: '2020-10-16' }
      const earlierId = await createEvent(database, { name: 'Harbor Con', ...dates })
      await addQueueItems(database, earlierId, buildItems('packing', ['Banner', 'Tape']))
      await addQueueItems(database, earlierId, buildItems('loadout', ['Sweep']))
      const [banner] = await listQueueItems(database, earlierId)
      await updateQueueItem(database, banner.id, { isDone: true })
    }
    await renderQueues({ seed: seedEarlierEvent })
    await press('Packing', 'radio')

    await press('Copy an earlier list')
    await press('Harbor Con, Oct 16, 2020 · 2 items')

    expect(getRowTexts()).toEqual(['Banner', 'Tape'])
    expect(screen.getByText('0 of 2 done')).toBeOnTheScreen()
  })
})

describe('Clear list', () => {
  test('removes only the done items', async () => {
    await renderQueues({ texts: TEXTS })
    await press('Cards', 'checkbox')

    await press('Clear list')
    await press('Remove 1 done item')

    expect(getRowTexts()).toEqual(['Sleeves', 'Bags'])
  })

  test('removes everything in one queue, and keeps added stock and other queues', async () => {
    const { database, variant } = await renderQueues({
      async seed(database, eventId) {
        await suggestRestock(database, eventId)
        await addQueueItems(database, eventId, buildItems('packing', ['Banner']))
      },
    })
    await press('A5 Print', 'checkbox')

    await press('Clear list')
    await press('Remove everything')

    expect(screen.getByText('Nothing to restock')).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: 'Packing · 1' })).toBeOnTheScreen()
    expect(await getRemainingQty(database, variant)).toBe(3)
  })
})

test('600 suggested items mount only the visible rows, which still work', async () => {
  const variants = Array.from({ length: 599 }, (_, index) => ({
    label: `Design ${index + 1}`,
    price: 400,
    openingQty: 1,
    chipColor: 'green',
  }))
  await renderQueues({
    seed: (database, eventId) => saveProduct(database, eventId, { name: 'Sticker', variants }),
  })

  await press('Suggest restock')
  await press('Sticker · Design 2', 'checkbox')

  expect(screen.getByText('Added 600 items to Restock')).toBeOnTheScreen()
  expect(screen.getByText('1 of 600 done')).toBeOnTheScreen()
  expect(getRowTexts().length).toBeLessThan(40)
})

test('a closed event shows its queues read-only', async () => {
  await renderQueues({ texts: TEXTS, seed: (database, eventId) => closeEvent(database, eventId) })

  expect(screen.getByRole('checkbox', { name: 'Cards' })).toBeDisabled()
  expect(screen.queryByRole('button', { name: /^Edit |Suggest restock|Clear list/ })).toBeNull()
  expect(screen.queryByLabelText('Add an item')).toBeNull()

  await press('Packing', 'radio')
  expect(screen.queryByText('Use starter checklist')).toBeNull()
})
