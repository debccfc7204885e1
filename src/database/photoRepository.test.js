import { createEvent, createOpenEvent, createVariant } from '../../test/factories'
import { deleteEvent } from './eventRepository'
import { getPhoto } from './photoRepository'
import { deleteProduct, saveProduct } from './productRepository'

function createEventWithPhoto() {
  return createOpenEvent({ variant: { newPhoto: 'AAAA' } })
}

test('equal photos share one id, and others of the same length do not', async () => {
  const { database, eventId, variant } = await createEventWithPhoto()

  const equal = await createVariant(database, eventId, { label: 'Pin', newPhoto: 'AAAA' })
  const other = await createVariant(database, eventId, { label: 'Zine', newPhoto: 'BBBB' })

  expect(equal.photoId).toBe(variant.photoId)
  expect(await getPhoto(database, other.photoId)).toBe('BBBB')
})

test.each([
  ['replaced', { newPhoto: 'BBBB' }],
  ['removed', { photoId: null }],
])('a photo is deleted when it is %s', async (_, changes) => {
  const { database, eventId, variant } = await createEventWithPhoto()

  const variants = [{ id: variant.id, ...changes }]
  await saveProduct(database, eventId, { id: variant.productId, variants })

  expect(await getPhoto(database, variant.photoId)).toBeNull()
})

test('a photo stays while only a product uses it', async () => {
  const { database, eventId, variant } = await createEventWithPhoto()

  const variants = [{ id: variant.id, photoId: null }]
  await saveProduct(database, eventId, { id: variant.productId, newPhoto: 'AAAA', variants })

  expect(await getPhoto(database, variant.photoId)).toBe('AAAA')
})

test('a photo is deleted with its last user in any event', async () => {
  const { database, eventId, variant } = await createEventWithPhoto()
  const lastUser = await createVariant(database, await createEvent(database), { newPhoto: 'AAAA' })

  await deleteEvent(database, eventId)
  expect(await getPhoto(database, variant.photoId)).toBe('AAAA')

  await deleteProduct(database, lastUser.productId)
  expect(await getPhoto(database, variant.photoId)).toBeNull()
})
