import { fireEvent, screen } from '@testing-library/react-native'
import plates from '../../assets/guide/plates.json'
import { LINKED_PLATE_IDS } from '../../src/constants/guide'
import { listEvents } from '../../src/database/eventRepository'
import { addStock } from '../../src/database/variantRepository'
import { createOpenEvent, failNextWrite } from '../factories'
import { fillFields, getFieldError } from '../formFields'
import { enterText, flushUpdates, press } from '../renderApp'
import { createEmptyEvent, readVariants, SAVE_ERROR } from './stockHelpers'
import {
  createEventWithWriteOff,
  createSoldEvent,
  editProduct,
  fillNewProduct,
} from './productFormHelpers'

const QTY_ERROR = 'Enter a whole number from 0 to 9,999'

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
