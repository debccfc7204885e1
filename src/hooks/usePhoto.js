// Reads one stored thumbnail through a cache that all screens share.
import { useCallback, useSyncExternalStore } from 'react'
import { useDatabase } from '../context/DatabaseContext'
import { createPhotoCache } from '../database/createPhotoCache'
import { getPhoto } from '../database/photoRepository'

// About 5 MB of base64 at 20 KB per thumbnail.
const MAX_CACHED_PHOTO_COUNT = 200

const cachesByDatabase = new WeakMap()

function getPhotoCache(database) {
  if (!cachesByDatabase.has(database)) {
    const loadPhoto = (photoId) => getPhoto(database, photoId)
    const cache = createPhotoCache({ loadPhoto, maxPhotoCount: MAX_CACHED_PHOTO_COUNT })
    cachesByDatabase.set(database, cache)
  }
  return cachesByDatabase.get(database)
}

/** Returns the base64 JPEG, or null while it loads and when photoId is null. */
export function usePhoto(photoId) {
  const cache = getPhotoCache(useDatabase())
  const subscribe = useCallback(
    (listener) => (photoId ? cache.subscribe(photoId, listener) : () => {}),
    [cache, photoId],
  )
  return useSyncExternalStore(subscribe, () => cache.getCachedPhoto(photoId))
}
