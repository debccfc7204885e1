// Opens the system photo picker, which needs no permission, and makes a thumbnail.
import { File, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { runBestEffort } from './runBestEffort'
import { calculateSquareCrop, THUMBNAIL_JPEG_QUALITY, THUMBNAIL_SIZE } from './thumbnail'

async function saveThumbnail(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri)
  let sourceImage
  let thumbnailImage
  try {
    // The decoded image has its EXIF rotation applied; the picker's dimensions can also be 0.
    sourceImage = await context.renderAsync()
    context.crop(calculateSquareCrop(sourceImage))
    context.resize({ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE })
    thumbnailImage = await context.renderAsync()
    return await thumbnailImage.saveAsync({
      base64: true,
      compress: THUMBNAIL_JPEG_QUALITY,
      format: SaveFormat.JPEG,
    })
  } finally {
    sourceImage?.release()
    thumbnailImage?.release()
    context.release()
  }
}

// A URI outside the app's cache could be the user's original, which must never be deleted.
async function deleteCacheFile(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return
  await runBestEffort(`Deleting ${uri}`, () => new File(uri).delete())
}

/** Returns a square JPEG thumbnail as base64, or null when the user cancels. */
async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] })
  if (canceled) return null
  const [{ uri: pickedUri }] = assets
  try {
    const thumbnail = await saveThumbnail(pickedUri)
    await deleteCacheFile(thumbnail.uri)
    return thumbnail.base64
  } finally {
    await deleteCacheFile(pickedUri)
  }
}

export const photoPicker = { pickPhoto }
