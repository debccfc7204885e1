import { act, fireEvent, screen } from '@testing-library/react-native'
import { listQueueItems } from '../../src/database/queueRepository'
import { addStock } from '../../src/database/variantRepository'
import { failNextWrite, getRemainingQty } from '../factories'
import { enterText, flushUpdates, press } from '../renderApp'
import { getRowTexts, renderLinkedItem, renderQueues, SAVE_ERROR, TEXTS } from './queueHelpers'

/** Jest has no layout or gestures, so this calls the grid's drop callback. */
async function dropRow(fromIndex, toIndex) {
  const { data, onDragEnd } = screen.UNSAFE_getByProps({ customHandle: true }).props
  const droppedItems = data.filter((_, index) => index !== fromIndex)
  droppedItems.splice(toIndex, 0, data[fromIndex])
  await act(() => onDragEnd({ data: droppedItems, fromIndex, toIndex }))
  await flushUpdates()
}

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
