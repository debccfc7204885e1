import { createTestDatabase } from '../../test/factories'
import { createQueryStore } from './createQueryStore'

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve))
}

async function createActiveStore(options) {
  const database = await createTestDatabase()
  const load = jest.fn(async () => ['loaded'])
  const store = createQueryStore({ database, load, ...options })
  const deactivate = store.activate()
  await flushPromises()
  return { database, load, store, deactivate }
}

async function writeChange(database, fields) {
  await database.write(async (connection, change) => Object.assign(change, fields))
  await flushPromises()
}

test('an active store reloads after a write', async () => {
  const { database, load } = await createActiveStore()

  await writeChange(database)

  expect(load).toHaveBeenCalledTimes(2)
})

test('an inactive store does not reload after a write', async () => {
  const { database, load, deactivate } = await createActiveStore()
  deactivate()

  await writeChange(database)

  expect(load).toHaveBeenCalledTimes(1)
})

test('a store that missed a write reloads when it is activated', async () => {
  const { database, load, store, deactivate } = await createActiveStore()
  deactivate()
  await writeChange(database)

  store.activate()
  await flushPromises()

  expect(load).toHaveBeenCalledTimes(2)
})

test('a store that missed no write does not reload when it is activated', async () => {
  const { load, store, deactivate } = await createActiveStore()
  deactivate()

  store.activate()
  await flushPromises()

  expect(load).toHaveBeenCalledTimes(1)
})

test('a sale uses updateAfterSale in place of a full load', async () => {
  const updateAfterSale = (data, soldVariantIds) => [...data, ...soldVariantIds]
  const { database, store } = await createActiveStore({ updateAfterSale })

  await writeChange(database, { soldVariantIds: ['variant'] })

  expect(store.getState().data).toEqual(['loaded', 'variant'])
})

test('a failed reload replaces the outdated data with the error', async () => {
  const { database, load, store } = await createActiveStore()
  const error = new Error('SQLITE_IOERR')
  load.mockRejectedValueOnce(error)

  await writeChange(database)

  expect(store.getState()).toEqual({ data: undefined, error })
})
