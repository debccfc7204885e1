// Geometry and compression of product photo thumbnails.

export const THUMBNAIL_SIZE = 320
export const THUMBNAIL_JPEG_QUALITY = 0.6

/** Returns the largest centred square of an image, in whole pixels. */
export function calculateSquareCrop({ width, height }) {
  const sideLength = Math.min(width, height)
  return {
    originX: Math.floor((width - sideLength) / 2),
    originY: Math.floor((height - sideLength) / 2),
    width: sideLength,
    height: sideLength,
  }
}
