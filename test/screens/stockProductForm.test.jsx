import { fireEvent, screen } from '@testing-library/react-native'
import plates from '../../assets/guide/plates.json'
import { LINKED_PLATE_IDS } from '../../src/constants/guide'
import { listEvents } from '../../src/database/eventRepository'
import { addStock } from '../../src/database/variantRepository'
import { recordWriteOff } from '../../src/database/writeOffRepository'
import { createOpenEvent, createSale, failNextWrite } from '../factories'
import { fillFields, getFieldError } from '../formFields'
import { enterText, flushUpdates, press } from '../renderApp'
import {
  createEmptyEvent,
  createProduct,
  readVariants,
  renderStock,
  SAVE_ERROR,
} from './stockHelpers'

const VALID_FIELDS = { Name: 'Fern', Price: '12', 'Opening quantity': '15' }
const QTY_ERROR = 'Enter a whole number from 0 to 9,999'

async function fillNewProduct(fields, seed) {
  const eventSeed = seed ?? (await createEmptyEvent())
  await renderStock(eventSeed)
  await press('Add a product')
  await fillFields({ ...VALID_FIELDS, ...fields })
  return eventSeed
}

async function editProduct(seed, name = 'A5 Print') {
  await renderStock(seed)
  await press(`Edit ${name}`)
}

async function createSoldEvent() {
  const seed = await createOpenEvent()
  await createSale(seed.database, { variant: seed.variant })
  return seed
}

async function createStickerEvent(labels = ['Frog', 'Cat']) {
  const seed = await createOpenEvent()
  return { ...seed, stickers: await createProduct(seed, 'Sticker', labels) }
}

async function createEventWithWriteOff() {
  const seed = await createStickerEvent()
  await recordWriteOff(seed.database, { variantId: seed.stickers[0].id, qty: 2, reason: 'lost' })
  return seed
}

async function readStickers(seed) {
  return (await readVariants(seed)).filter(({ productName }) => productName === 'Sticker')
}

describe('new product', () => {
  test('one name suffices for a product with one variant', async () => {
    const seed = await fillNewProduct({ 'Unit cost': '2.1' })
    await press('Prints', 'radio')
    await press('Save')

    expect(screen.getByRole('button', { name: 'Fern, 12.00, 15 left' })).toBeOnTheScreen()
    expect(await readVariants(seed)).toMatchObject([
      {
        productName: 'Fern',
        label: 'Fern',
        category: 'Prints',
        unitCost: 210,
        restockThreshold: 3,
      },
    ])
  })

  test.each([
    ['EUR', '12,50', 1250, '12.50'],
    ['JPY', '10000', 10000, '10,000'],
  ])('in %s the text %s is %i minor units', async (currency, text, expectedPrice, expectedText) => {
    const seed = await fillNewProduct({ Price: text }, await createEmptyEvent({ currency }))
    await press('Save')

    expect(screen.getByText(`${expectedText} each`)).toBeOnTheScreen()
    expect(await readVariants(seed)).toMatchObject([{ price: expectedPrice }])
  })

  test.each([
    ['Name', ' ', /^Enter a name$/],
    ['Name', 'x'.repeat(61), /^Use 60 characters or fewer$/],
    ['Name', 'a5 print', /^Another product has this name/],
    ['Category', 'x'.repeat(61), /^Use 60 characters or fewer$/],
    ['Price', '', /^Enter an amount/],
    ['Price', '10000.01', /^Enter 10,000.00 or less$/],
    ['Price', '1,000', /1000/],
    ['Unit cost', '-1', /0 or more|negative|minus/],
    ['Opening quantity', '', QTY_ERROR],
    ['Opening quantity', '1.5', QTY_ERROR],
    ['Opening quantity', '10000', QTY_ERROR],
  ])('%s "%s" gets a message under its field', async (label, text, expectedError) => {
    const seed = await fillNewProduct({ [label]: text }, await createOpenEvent())
    await press('Save')

    expect(getFieldError(label)).toMatch(expectedError)
    expect(await readVariants(seed)).toHaveLength(1)
  })

  test('an error among the collapsed options reveals them', async () => {
    await fillNewProduct()
    await press('More options')
    await enterText('Restock below', '10000')
    await press('More options')
    await press('Save')

    expect(getFieldError('Restock below')).toBe(QTY_ERROR)
  })

  test('the threshold, chip colour and hidden state are saved', async () => {
    const seed = await fillNewProduct()
    await press('More options')
    await enterText('Restock below', '0')
    await press('pink', 'radio')
    await press('Hide from Sell', 'switch')
    await press('Save')

    expect(await readVariants(seed)).toMatchObject([
      { restockThreshold: 0, chipColor: 'pink', isHidden: true },
    ])
  })

  test('a failed write keeps the input, and a retry saves it', async () => {
    const seed = await fillNewProduct()
    failNextWrite(seed.database)
    await press('Save')
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fern')
    await press('Save')

    expect(await readVariants(seed)).toMatchObject([{ label: 'Fern', price: 1200 }])
  })

  test.each(['Save', 'Save and add another'])(
    'a double tap on %s makes one product',
    async (name) => {
      const seed = await fillNewProduct()
      const button = screen.getByRole('button', { name })
      fireEvent.press(button)
      fireEvent.press(button)
      await flushUpdates()

      expect(await readVariants(seed)).toHaveLength(1)
    },
  )

  test('Save and add another keeps the category, price and cost', async () => {
    const seed = await fillNewProduct({ Category: 'Botanicals', 'Unit cost': '2' })
    await press('Save and add another')
    expect(screen.getByText('Added Fern')).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('')
    await fillFields({ Name: 'Ivy', 'Opening quantity': '4' })
    await press('Save')

    const keptFields = { category: 'Botanicals', price: 1200, unitCost: 200 }
    expect(await readVariants(seed)).toMatchObject([
      { label: 'Fern', chipColor: 'violet', ...keptFields },
      { label: 'Ivy', chipColor: 'blue', openingQty: 4, ...keptFields },
    ])
  })

  test('leaving with unsaved input asks first', async () => {
    await fillNewProduct()
    await press('Back')
    await press('Keep editing')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fern')
  })

  test('the guide link opens the pricing plate', async () => {
    await fillNewProduct()
    await press('How to set a price')

    const { title } = plates.find(({ id }) => id === LINKED_PLATE_IDS.pricing)
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen()
  })
})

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

describe('stored product', () => {
  test('repricing from 10.00 to 8.00 leaves past revenue at 10.00', async () => {
    const seed = await createSoldEvent()
    await editProduct(seed)
    await enterText('Price', '8')
    await press('Save')

    expect(screen.getByText('8.00 each')).toBeOnTheScreen()
    expect(await listEvents(seed.database)).toMatchObject([{ revenue: 1000 }])
  })

  test('renaming a product renames the sole variant that shares its name', async () => {
    const seed = await createOpenEvent()
    await editProduct(seed)
    await enterText('Name', 'A4 Print')
    await press('Save')

    expect(await readVariants(seed)).toMatchObject([{ id: seed.variant.id, label: 'A4 Print' }])
  })

  test('the restocked quantity can be corrected', async () => {
    const seed = await createOpenEvent()
    await addStock(seed.database, seed.variant.id, 50)
    await editProduct(seed)
    await press('More options')
    await enterText('Added since opening', '5')
    await press('Save')

    expect(await readVariants(seed)).toMatchObject([{ remainingQty: 15 }])
  })

  test('a product without sales is deleted after confirmation', async () => {
    await editProduct(await createOpenEvent())
    await press('Delete product')
    await press('Delete')

    expect(screen.getByText('No products yet')).toBeOnTheScreen()
  })

  test('deleting a product with write-offs says that they are deleted too', async () => {
    await editProduct(await createEventWithWriteOff(), 'Sticker')
    await press('Delete product')

    expect(screen.getByText(/^Its write-offs \(2 items\) are deleted too/)).toBeOnTheScreen()
  })

  test('a product with sales is hidden instead of deleted', async () => {
    await editProduct(await createSoldEvent())
    await press('Delete product')
    await press('Hide instead')

    expect(screen.getByText('Hidden')).toBeOnTheScreen()
  })
})
