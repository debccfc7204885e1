import { fireEvent, screen } from '@testing-library/react-native'
import { LIGHT_COLORS } from '../../src/constants/theme'
import { closeEvent } from '../../src/database/eventRepository'
import { listWriteOffs, recordWriteOff } from '../../src/database/writeOffRepository'
import { createOpenEvent, createSale, failNextWrite, getRemainingQty } from '../factories'
import { getFieldError } from '../formFields'
import { enterText, flushUpdates, press } from '../renderApp'
import {
  createEmptyEvent,
  createProduct,
  readVariants,
  renderStock,
  SAVE_ERROR,
} from './stockHelpers'

const VARIANT_ROW = /^A5 Print, 10\.00/

async function openVariantAction(actionName) {
  const seed = await createOpenEvent()
  await renderStock(seed)
  await press(VARIANT_ROW)
  await press(actionName)
  return seed
}

async function createEventWithWriteOff() {
  const seed = await createOpenEvent()
  await recordWriteOff(seed.database, { variantId: seed.variant.id, qty: 2, reason: 'damaged' })
  return seed
}

describe('list', () => {
  test('an empty event offers adding, copying and importing', async () => {
    await renderStock(await createEmptyEvent())

    expect(screen.getByLabelText('Next step: Add stock')).toBeOnTheScreen()
    for (const name of ['Add a product', 'Copy from another event', 'Import from a spreadsheet']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen()
    }
  })

  test('a planning event with stock leads to the Cash tab', async () => {
    const seed = await createEmptyEvent()
    await createProduct(seed, 'Sticker', ['Frog'])
    await renderStock(seed)
    await press('Next step: Count the float')

    expect(screen.getByTestId('tab-Cash')).toBeSelected()
  })

  test('a variant shows its price, opening, sold, remaining and cost', async () => {
    const seed = await createOpenEvent({
      variant: { productName: 'Moth Garden', category: 'Prints', unitCost: 180 },
    })
    await createSale(seed.database, { variant: seed.variant, qty: 4 })
    await renderStock(seed)

    expect(screen.getByText('1 product · 6 of 10 left')).toBeOnTheScreen()
    expect(screen.getByText('Prints · 40% sold')).toBeOnTheScreen()
    expect(screen.getByText('A5 Print · 10.00')).toBeOnTheScreen()
    expect(screen.getByText('Opened 10 · sold 4 · cost 1.80')).toBeOnTheScreen()
  })

  test('a negative remaining quantity is red', async () => {
    const seed = await createOpenEvent()
    await createSale(seed.database, { variant: seed.variant, qty: 12 })
    await renderStock(seed)

    expect(screen.getByText('−2')).toHaveStyle({ color: LIGHT_COLORS.danger })
  })

  test('search keeps only the matching variants', async () => {
    const seed = await createOpenEvent()
    await createProduct(seed, 'Sticker', ['Frog', 'Cat'])
    await renderStock(seed)
    await enterText('Find a product', 'sticker fro')

    expect(screen.getByText('Frog · 4.00')).toBeOnTheScreen()
    expect(screen.queryByText(/Cat|A5 Print/)).toBeNull()
  })

  test('a search with no results can be cleared', async () => {
    await renderStock(await createOpenEvent())
    await enterText('Find a product', 'mug')
    await press('Show all products')

    expect(screen.getByRole('button', { name: VARIANT_ROW })).toBeOnTheScreen()
  })

  test('a product with 600 variants mounts only the rows near the viewport', async () => {
    const seed = await createEmptyEvent()
    await createProduct(
      seed,
      'Sticker',
      Array.from({ length: 600 }, (_, index) => `Design ${index}`),
    )
    await renderStock(seed)

    expect(screen.getAllByText(/^Design \d+/).length).toBeLessThan(40)
  })

  test('a failed read offers Retry', async () => {
    const seed = await createOpenEvent()
    const { connection } = seed.database
    connection.onStatement = (sql) => {
      if (sql.includes('FROM products WHERE')) throw new Error('SQLITE_IOERR: injected failure')
    }
    await renderStock(seed)
    connection.onStatement = null
    await press('Retry')

    expect(screen.getByRole('button', { name: VARIANT_ROW })).toBeOnTheScreen()
  })

  test('a closed event offers no way to change stock', async () => {
    const seed = await createEventWithWriteOff()
    await closeEvent(seed.database, seed.eventId)
    await renderStock(seed)

    expect(screen.getByRole('button', { name: VARIANT_ROW })).toBeDisabled()
    expect(screen.queryByRole('button', { name: /^(Add a product|Edit A5)/ })).toBeNull()
    await press('More stock actions')
    expect(screen.queryByText(/^(Copy|Import) from/)).toBeNull()
    await press('Write-offs')
    expect(screen.getByText('2 × A5 Print')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull()
  })
})

describe('variant actions', () => {
  test('a double tap on Add stock adds the quantity once', async () => {
    await openVariantAction('Add stock')
    await enterText('Quantity', '5')
    const button = screen.getByRole('button', { name: 'Add stock' })
    fireEvent.press(button)
    fireEvent.press(button)
    await flushUpdates()

    expect(screen.getByRole('button', { name: 'A5 Print, 10.00, 15 left' })).toBeOnTheScreen()
    expect(screen.getByText(/added 5/)).toBeOnTheScreen()
  })

  test.each(['', '0', '10000'])('Add stock refuses the quantity "%s"', async (text) => {
    await openVariantAction('Add stock')
    await enterText('Quantity', text)
    await press('Add stock')

    expect(getFieldError('Quantity')).toBe('Enter a whole number from 1 to 9,999')
  })

  test('a failed Add stock keeps the quantity', async () => {
    const { database, variant } = await openVariantAction('Add stock')
    await enterText('Quantity', '5')
    failNextWrite(database)
    await press('Add stock')

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5')
    expect(await getRemainingQty(database, variant)).toBe(10)
  })

  test('a write-off lowers remaining, keeps its reason and is not sold', async () => {
    const { database, eventId } = await openVariantAction('Write off')
    await enterText('Quantity', '3')
    await press('Lost', 'radio')
    await press('Write off')

    expect(screen.getByRole('button', { name: 'A5 Print, 10.00, 7 left' })).toBeOnTheScreen()
    expect(screen.getByText(/sold 0 · 3 written off/)).toBeOnTheScreen()
    expect(await listWriteOffs(database, eventId)).toMatchObject([{ qty: 3, reason: 'lost' }])
  })

  test('a write-off above the remaining quantity is refused', async () => {
    await openVariantAction('Write off')
    await enterText('Quantity', '11')
    await press('Write off')

    expect(getFieldError('Quantity')).toBe('Only 10 left to write off')
  })

  test('removing a past write-off restores the stock', async () => {
    const seed = await createEventWithWriteOff()
    await renderStock(seed)
    await press(VARIANT_ROW)
    await press('Past write-offs')
    await press('Remove 2 × A5 Print')
    await press('Remove write-off')

    expect(screen.getByText('Nothing written off')).toBeOnTheScreen()
    expect(await getRemainingQty(seed.database, seed.variant)).toBe(10)
  })

  test('a hidden variant is marked and can be shown again', async () => {
    const seed = await openVariantAction('Hide')
    expect(screen.getByText('Hidden')).toBeOnTheScreen()
    await press(VARIANT_ROW)
    await press('Show')

    expect(await readVariants(seed)).toMatchObject([{ isHidden: false }])
  })
})
