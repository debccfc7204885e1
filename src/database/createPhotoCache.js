// Loads thumbnails on demand and keeps the most recently shown ones in memory.

/**
 * loadPhoto(photoId) resolves to a base64 JPEG or null. Loads run one at a time, so that another
 * database operation waits behind one photo at most. A subscribed photo is never evicted.
 */
export function createPhotoCache({ loadPhoto, maxPhotoCount }) {
  // In order of last use, oldest first.
  const photosById = new Map()
  const listenersById = new Map()
  let loadTail = Promise.resolve()

  function evictOldestPhotos() {
    for (const photoId of photosById.keys()) {
      if (photosById.size <= maxPhotoCount) return
      if (!listenersById.has(photoId)) photosById.delete(photoId)
    }
  }

  async function loadSubscribedPhoto(photoId) {
    if (photosById.has(photoId) || !listenersById.has(photoId)) return
    try {
      const jpegBase64 = await loadPhoto(photoId)
      if (jpegBase64 === null) return
      photosById.set(photoId, jpegBase64)
    } catch (error) {
      // The item stays usable without its photo, and the next subscription retries.
      console.warn(`Loading photo ${photoId} failed`, error)
      return
    }
    evictOldestPhotos()
    listenersById.get(photoId)?.forEach((listener) => listener())
  }

  /** Calls listener when the photo has loaded. Unsubscribing cancels a load that has not begun. */
  function subscribe(photoId, listener) {
    const listeners = listenersById.get(photoId) ?? new Set()
    listenersById.set(photoId, listeners.add(listener))
    const jpegBase64 = photosById.get(photoId)
    if (photosById.delete(photoId)) photosById.set(photoId, jpegBase64)
    else loadTail = loadTail.then(() => loadSubscribedPhoto(photoId))

    return () => {
      listeners.delete(listener)
      if (listeners.size === 0) listenersById.delete(photoId)
    }
  }

  return { subscribe, getCachedPhoto: (photoId) => photosById.get(photoId) ?? null }
}
