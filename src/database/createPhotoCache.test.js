import { createPhotoCache } from './createPhotoCache'

function createCache({ maxPhotoCount = 2 } = {}) {
  const loadPhoto = jest.fn(async (photoId) => `jpeg-${photoId}`)
  return { loadPhoto, ...createPhotoCache({ loadPhoto, maxPhotoCount }) }
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve))
}

async function showPhotoOnce(cache, photoId) {
  const unsubscribe = cache.subscribe(photoId, jest.fn())
  await flushPromises()
  unsubscribe()
}

test('two subscribers to one photo share one load', async () => {
  const cache = createCache()
  const listeners = [jest.fn(), jest.fn()]
  listeners.forEach((listener) => cache.subscribe('a', listener))
  await flushPromises()

  expect(cache.loadPhoto).toHaveBeenCalledTimes(1)
  expect(cache.getCachedPhoto('a')).toBe('jpeg-a')
  listeners.forEach((listener) => expect(listener).toHaveBeenCalledTimes(1))
})

test('only one of 600 requested photos is being read at a time', async () => {
  const cache = createCache()
  cache.loadPhoto.mockReturnValue(new Promise(() => {}))
  for (let index = 0; index < 600; index++) cache.subscribe(String(index), jest.fn())
  await flushPromises()

  expect(cache.loadPhoto).toHaveBeenCalledTimes(1)
})

test('a photo that is unsubscribed before its load begins is not read', async () => {
  const cache = createCache()
  cache.subscribe('a', jest.fn())()
  await showPhotoOnce(cache, 'b')

  expect(cache.loadPhoto.mock.calls).toEqual([['b']])
})

test('the least recently shown photo is evicted', async () => {
  const cache = createCache()
  for (const photoId of ['a', 'b', 'a', 'c']) await showPhotoOnce(cache, photoId)

  expect(['a', 'b', 'c'].map(cache.getCachedPhoto)).toEqual(['jpeg-a', null, 'jpeg-c'])
})

test('a subscribed photo is not evicted', async () => {
  const cache = createCache({ maxPhotoCount: 1 })
  cache.subscribe('a', jest.fn())
  await showPhotoOnce(cache, 'b')

  expect(cache.getCachedPhoto('a')).toBe('jpeg-a')
})

test('a failed load is logged and retried by the next subscription', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
  const cache = createCache()
  cache.loadPhoto.mockRejectedValueOnce(new Error('SQLITE_IOERR'))
  await showPhotoOnce(cache, 'a')
  await showPhotoOnce(cache, 'a')

  expect(warn).toHaveBeenCalledTimes(1)
  expect(cache.getCachedPhoto('a')).toBe('jpeg-a')
  warn.mockRestore()
})
