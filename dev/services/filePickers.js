// Stand-ins for the system file and photo pickers: a file input, and a canvas for the thumbnail.
import {
  calculateSquareCrop,
  THUMBNAIL_JPEG_QUALITY,
  THUMBNAIL_SIZE,
} from '../../src/services/thumbnail'

function openFileInput(acceptedTypes) {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.accept = acceptedTypes
    input.addEventListener('change', () => resolve(input.files[0] ?? null))
    input.addEventListener('cancel', () => resolve(null))
    input.click()
  })
}

async function pickFile() {
  const file = await openFileInput('')
  if (!file) return null
  const readBytes = async () => new Uint8Array(await file.arrayBuffer())
  return { name: file.name, size: file.size, readBytes }
}

async function pickPhoto() {
  const file = await openFileInput('image/*')
  if (!file) return null
  const image = await createImageBitmap(file)
  const { originX, originY, width, height } = calculateSquareCrop(image)
  const canvas = document.createElement('canvas')
  canvas.width = THUMBNAIL_SIZE
  canvas.height = THUMBNAIL_SIZE
  const context = canvas.getContext('2d')
  // JPEG has no alpha channel, and transparent pixels would be encoded as black.
  context.fillStyle = 'white'
  context.fillRect(0, 0, THUMBNAIL_SIZE, THUMBNAIL_SIZE)
  context.imageSmoothingQuality = 'high'
  context.drawImage(image, originX, originY, width, height, 0, 0, THUMBNAIL_SIZE, THUMBNAIL_SIZE)
  image.close()
  return canvas.toDataURL('image/jpeg', THUMBNAIL_JPEG_QUALITY).split(',')[1]
}

export const filePicker = { pickFile }
export const photoPicker = { pickPhoto }
