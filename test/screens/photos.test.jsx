import { render, screen } from '@testing-library/react-native'
import Photo from '../../src/components/Photo'
import { DatabaseProvider } from '../../src/context/DatabaseContext'
import { getPhoto } from '../../src/database/photoRepository'
import { saveProduct } from '../../src/database/productRepository'
import { createOpenEvent, createVariant } from '../factories'
import { flushUpdates, press } from '../renderApp'
import { createEmptyEvent, createProduct, readVariants, renderStock } from './stockHelpers'

const MOTH_JPEG = 'bW90aA=='
const KOI_JPEG = 'a29p'

function listShownPhotos() {
  const images = screen.queryAllByTestId('photo', { includeHiddenElements: true })
  return images.map((image) => image.props.source.uri.replace('data:image/jpeg;base64,', ''))
}

// An event in planning opens on Stock, so no photo of the Sell tab is mounted.
async function editPrint(pickPhoto, variantFields) {
  const seed = await createEmptyEvent()
  const variant = await createVariant(seed.database, seed.eventId, variantFields)
  await renderStock(seed, { photoPicker: { pickPhoto } })
  await press('Edit A5 Print')
  return { ...seed, variant }
}

test('a picked product photo is saved and shown in Stock', async () => {
  await editPrint(async () => MOTH_JPEG)
  await press('Add product photo')
  await press('Save')

  expect(screen.getByRole('button', { name: 'Edit A5 Print' })).toBeOnTheScreen()
  expect(listShownPhotos()).toEqual([MOTH_JPEG])
})

test('a variant can have a photo of its own', async () => {
  const seed = await createOpenEvent()
  await createProduct(seed, 'Sticker', ['Koi', 'Cat'])
  await renderStock(seed, { photoPicker: { pickPhoto: async () => KOI_JPEG } })
  await press(/^Sticker · Koi/)
  await press('Edit')
  await press('More options')
  await press('Add variant photo')
  await press('Save')

  const [, koi, cat] = await readVariants(seed)
  expect(await getPhoto(seed.database, koi.photoId)).toBe(KOI_JPEG)
  expect(cat.photoId).toBeNull()
})

test.each([
  ['Choose another photo', [KOI_JPEG]],
  ['Remove photo', []],
])('%s changes a stored photo', async (actionName, expectedPhotos) => {
  await editPrint(async () => KOI_JPEG, { newPhoto: MOTH_JPEG })
  await press('More options')
  await press('Change variant photo')
  await press(actionName)
  await press('Save')

  expect(listShownPhotos()).toEqual(expectedPhotos)
})

test('cancelling the picker keeps the photo', async () => {
  const seed = await editPrint(async () => null, { newPhoto: MOTH_JPEG })
  await press('More options')
  await press('Change variant photo')
  await press('Choose another photo')
  await press('Save')

  expect(await readVariants(seed)).toMatchObject([{ photoId: seed.variant.photoId }])
})

test('a picker failure is reported and can be retried', async () => {
  await editPrint(() => Promise.reject(new Error('Decoding failed')))
  await press('Add product photo')

  expect(screen.getByText('Could not use that photo, try another')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add product photo' })).toBeEnabled()
})

test('of 600 photos Stock reads only those near the viewport', async () => {
  const seed = await createEmptyEvent()
  const variants = Array.from({ length: 600 }, (_, index) => ({
    label: `Design ${index}`,
    price: 400,
    openingQty: 10,
    chipColor: 'green',
    newPhoto: btoa(`jpeg ${index}`),
  }))
  await saveProduct(seed.database, seed.eventId, { name: 'Sticker', variants })
  const statements = []
  seed.database.connection.onStatement = (sql) => statements.push(sql)
  await renderStock(seed)

  expect(listShownPhotos()).toContain(btoa('jpeg 0'))
  expect(statements.filter((sql) => sql.includes('FROM photos')).length).toBeLessThan(40)
})

test('a recycled Photo never shows the previous item, and shows a cached one at once', async () => {
  const { database, eventId, variant } = await createOpenEvent({ variant: { newPhoto: MOTH_JPEG } })
  const koi = await createVariant(database, eventId, { label: 'Koi', newPhoto: KOI_JPEG })
  const wrapper = ({ children }) => (
    <DatabaseProvider database={database}>{children}</DatabaseProvider>
  )
  render(<Photo photoId={variant.photoId} />, { wrapper })
  await flushUpdates()

  screen.rerender(<Photo photoId={koi.photoId} />)
  expect(listShownPhotos()).toEqual([])
  await flushUpdates()
  screen.rerender(<Photo photoId={variant.photoId} />)
  expect(listShownPhotos()).toEqual([MOTH_JPEG])
})
