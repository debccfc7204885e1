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
import { addStock } from '../../src/database/variantRepository'
import { createEvent, createOpenEvent, failNextWrite, getRemainingQty } from '../factories'
import { enterText, flushUpdates, press, renderEventTab } from '../renderApp'

const SAVE_ERROR = 'Could not save, try again'
const TEXTS = ['Sleeves', 'Cards', 'Bags']

function buildItems(queue, texts) {
  return texts.map((text) => ({ queue, text }))
}

/** The event's one variant has 2 left. seed(database, eventId, variant) runs before the app mounts. */
async function renderQueues({ texts = [], seed } = {}) {
  const { database, eventId, variant } = await createOpenEvent({ variant: { openingQty: 2 } })
  await addQueueItems(database, eventId, buildItems('restock', texts))
  await seed?.(database, eventId, variant)
  await renderEventTab('Queues', { database })
  return { database, eventId, variant }
}

function renderLinkedItem() {
  return renderQueues({
    seed: (database, eventId, variant) =>
      addQueueItems(database, eventId, [
        { queue: 'restock', text: 'A5 Print', variantId: variant.id, qty: 10 },
      ]),
  })
}

function getRowTexts() {
  return screen
    .queryAllByRole('checkbox', { includeHiddenElements: true })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label'])
}

/** Jest has no layout or gestures, so this calls the grid's drop callback. */
async function dropRow(fromIndex, toIndex) {
  const { data, onDragEnd } = screen.UNSAFE_getByProps({ customHandle: true }).props
  const droppedItems = data.filter((_, index) => index !== fromIndex)
  droppedItems.splice(toIndex, 0, data[fromIndex])
  await act(() => onDragEnd({ data: droppedItems, fromIndex, toIndex }))
  await flushUpdates()
}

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

describe('the edit sheet', () => {
  test('changes the text and the quantity', async () => {
    await renderLinkedItem()

    await press(/^Edit A5 Print/)
    await enterText('Item', 'A5 Print, from the car')
    await enterText('Quantity', '25')
    await press('Save')

    expect(getRowTexts()).toEqual(['A5 Print, from the car'])
    expect(screen.getByText('Bring 25 · 2 left')).toBeOnTheScreen()
  })

  test('corrects the stock when the quantity of a done item changes', async () => {
    const { database, variant } = await renderLinkedItem()
    await press('A5 Print', 'checkbox')

    await press(/^Edit A5 Print/)
    await enterText('Quantity', '4')
    await press('Save')

    expect(await getRemainingQty(database, variant)).toBe(6)
  })

  test.each([
    ['Item', '', 'Enter an item'],
    ['Item', 'x'.repeat(501), 'Use 500 characters or fewer'],
    ['Quantity', '', 'Enter a whole number from 0 to 9,999'],
    ['Quantity', '1.5', 'Enter a whole number from 0 to 9,999'],
    ['Quantity', '10000', 'Enter a whole number from 0 to 9,999'],
  ])('refuses an invalid %s under its field (case %#)', async (label, text, expectedMessage) => {
    await renderLinkedItem()
    await press(/^Edit A5 Print/)

    await enterText(label, text)
    await press('Save')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
    expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', expectedMessage)
  })

  test('refuses a quantity that takes added stock past its limit', async () => {
    const { database, variant } = await renderLinkedItem()
    await addStock(database, variant.id, 5)
    await press('A5 Print', 'checkbox')
    await press(/^Edit A5 Print/)

    await enterText('Quantity', '9999')
    await press('Save')

    expect(screen.getByLabelText('Quantity').props.accessibilityHint).toMatch(/^At most 9,999/)
  })

  test('keeps the input when the write fails', async () => {
    const { database } = await renderQueues({ texts: TEXTS })
    await press(/^Edit Cards/)
    await enterText('Item', 'Postcards')

    failNextWrite(database)
    await press('Save')

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Postcards')
  })

  test('asks before discarding edits', async () => {
    await renderQueues({ texts: TEXTS })
    await press(/^Edit Cards/)
    await enterText('Item', 'Postcards')

    await press('Close')
    await press('Keep editing')

    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Postcards')
  })

  test('removes an item, and Undo restores its position', async () => {
    await renderQueues({ texts: TEXTS })
    await press(/^Edit Cards/)

    await press('Remove')
    expect(getRowTexts()).toEqual(['Sleeves', 'Bags'])

    await press('Undo')
    expect(getRowTexts()).toEqual(TEXTS)
  })
})

describe('reordering', () => {
  test.each([
    ['Bags', 'Move up', ['Sleeves', 'Bags', 'Cards']],
    ['Sleeves', 'Move down', ['Cards', 'Sleeves', 'Bags']],
    ['Bags', 'Move to top', ['Bags', 'Sleeves', 'Cards']],
  ])('%s responds to %s in the sheet', async (text, moveLabel, expectedTexts) => {
    await renderQueues({ texts: TEXTS })
    await press(new RegExp(`^Edit ${text}`))

    await press(moveLabel)
    await press('Close')

    expect(getRowTexts()).toEqual(expectedTexts)
  })

  test('the first row offers only Move down as an accessibility action', async () => {
    await renderQueues({ texts: TEXTS })
    const row = screen.getByRole('button', { name: /^Edit Sleeves/ })
    expect(row).toHaveProp('accessibilityActions', [{ name: 'Move down', label: 'Move down' }])

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Move down' } })
    await flushUpdates()

    expect(getRowTexts()).toEqual(['Cards', 'Sleeves', 'Bags'])
  })

  test('a dropped order is stored', async () => {
    const { database, eventId } = await renderQueues({ texts: TEXTS })

    await dropRow(0, 2)

    const items = await listQueueItems(database, eventId)
    expect(items.map((item) => item.text)).toEqual(['Cards', 'Bags', 'Sleeves'])
  })

  test('a dropped order that cannot be stored is reported', async () => {
    const { database } = await renderQueues({ texts: TEXTS })

    failNextWrite(database)
    await dropRow(0, 2)

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
    expect(getRowTexts()).toEqual(TEXTS)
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
