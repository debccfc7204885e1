// Opens the system photo picker, which needs no permission, and makes a thumbnail.
import { File } from 'expo-file-system'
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

function deleteCacheFile(uri) {
  return runBestEffort(`Deleting ${uri}`, () => new File(uri).delete())
}

/** Returns a square JPEG thumbnail as base64, or null when the user cancels. */
async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] })
  if (canceled) return null
  // The picker returns its own copy in the app's cache, never the original.
  const [{ uri: copyUri }] = assets
  try {
    const thumbnail = await saveThumbnail(copyUri)
    await deleteCacheFile(thumbnail.uri)
    return thumbnail.base64
  } finally {
    await deleteCacheFile(copyUri)
  }
}

export const photoPicker = { pickPhoto }
