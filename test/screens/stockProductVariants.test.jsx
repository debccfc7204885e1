import { fireEvent, screen } from '@testing-library/react-native'
import { createSale } from '../factories'
import { fillFields, getFieldError } from '../formFields'
import { enterText, press } from '../renderApp'
import { readVariants, renderStock } from './stockHelpers'
import {
  createEventWithWriteOff,
  createStickerEvent,
  editProduct,
  fillNewProduct,
  readStickers,
} from './productFormHelpers'

describe('variants', () => {
  test('a second variant starts with the price of the first', async () => {
    const seed = await fillNewProduct()
    await press('Add a variant')
    fireEvent.changeText(screen.getAllByLabelText('Variant name')[0], 'A5')
    fireEvent.changeText(screen.getAllByLabelText('Variant name')[1], 'A4')
    fireEvent.changeText(screen.getAllByLabelText('Opening quantity')[1], '3')
    await press('Save')

    expect(await readVariants(seed)).toMatchObject([
      { productName: 'Fern', label: 'A5', price: 1200, openingQty: 15 },
      { productName: 'Fern', label: 'A4', price: 1200, openingQty: 3 },
    ])
  })

  test('a duplicate follows its source and needs only a name', async () => {
    const seed = await createStickerEvent()
    await editProduct(seed, 'Sticker')
    await press(/^Frog,/)
    await press('Duplicate Frog')
    await enterText('Variant name', 'Toad')
    await press('Save')

    expect(await readStickers(seed)).toMatchObject([
      { label: 'Frog' },
      { label: 'Toad', price: 400, openingQty: 10 },
      { label: 'Cat' },
    ])
  })

  test.each([
    ['', 'Name this variant'],
    ['frog', 'Another variant has this name'],
  ])('a collapsed variant named "%s" expands to show its error', async (label, expectedError) => {
    await editProduct(await createStickerEvent(), 'Sticker')
    await press('Add a variant')
    await fillFields({ 'Variant name': label, 'Opening quantity': label && '1' })
    await press(/^(Variant 3|frog),/)
    await press('Save')

    expect(getFieldError('Variant name')).toBe(expectedError)
  })

  test('removing a variant keeps the values of the other', async () => {
    const seed = await createStickerEvent()
    await editProduct(seed, 'Sticker')
    await press(/^Frog,/)
    await press('Remove Frog')
    expect(screen.getByLabelText('Variant name')).toHaveDisplayValue('Cat')
    await press('Save')

    expect(await readStickers(seed)).toMatchObject([{ id: seed.stickers[1].id, label: 'Cat' }])
  })

  test('removing a variant with write-offs says that they are deleted too', async () => {
    await editProduct(await createEventWithWriteOff(), 'Sticker')
    await press(/^Frog,/)
    await press('Remove Frog')

    expect(screen.getByText(/^Its write-offs \(2 items\) are deleted too/)).toBeOnTheScreen()
  })

  test.each([
    ['Remove', ['Cat']],
    ['Cancel', ['Frog', 'Cat']],
  ])('%s on the write-off question leaves %j', async (buttonName, expectedLabels) => {
    const seed = await createEventWithWriteOff()
    await editProduct(seed, 'Sticker')
    await press(/^Frog,/)
    await press('Remove Frog')
    await press(buttonName)
    await press('Save')

    expect((await readStickers(seed)).map(({ label }) => label)).toEqual(expectedLabels)
  })

  test('a variant with sales is hidden instead of removed', async () => {
    const seed = await createStickerEvent()
    await createSale(seed.database, { variant: seed.stickers[0] })
    await editProduct(seed, 'Sticker')
    await press(/^Frog,/)
    await press('Remove Frog')
    await press('Hide instead')
    await press('Save')

    expect(await readStickers(seed)).toMatchObject([{ isHidden: true }, { isHidden: false }])
  })

  test('editing the last of 100 variants mounts one page and saves them all', async () => {
    const seed = await createStickerEvent(Array.from({ length: 100 }, (_, index) => `No ${index}`))
    await renderStock(seed)
    await enterText('Find a product', 'No 99')
    await press(/^Sticker · No 99/)
    await press('Edit')
    expect(screen.getAllByText(/^No \d+$/)).toHaveLength(13)
    await press(/^Show more variants/)
    expect(screen.getAllByText(/^No \d+$/)).toHaveLength(25)
    await enterText('Price', '5')
    await press('Save')

    const prices = (await readStickers(seed)).map(({ price }) => price)
    expect(prices).toEqual([...Array(99).fill(400), 500])
  })
})
