// Builds SVG path data on a 100 by 100 canvas, and renders lists of shapes as JPEG thumbnails.
import { THUMBNAIL_JPEG_QUALITY, THUMBNAIL_SIZE } from '../../../src/services/thumbnail'

const CANVAS_UNITS = 100
const DIE_CUT_WIDTH = 7

export const BACKGROUND_PATH = 'M0 0H100V100H0Z'

export function buildEllipse(x, y, radiusX, radiusY = radiusX) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`
  return `M${x - radiusX} ${y}${arc} ${radiusX * 2} 0${arc} ${-radiusX * 2} 0Z`
}

/** Joins circles, each [x, y, radius], into one path. */
export function buildCircles(circles) {
  return circles.map((circle) => buildEllipse(...circle)).join('')
}

/** Joins four-pointed stars, each [x, y, radius], into one path. */
export function buildStars(stars) {
  const buildStar = ([x, y, radius]) =>
    `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}` +
    `Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`
  return stars.map(buildStar).join('')
}

export function transformShapes(transform, shapes) {
  return shapes.map((shape) => ({ ...shape, transform }))
}

/** Returns each shape followed by its reflection about the vertical centre line. */
export function mirrorShapes(shapes) {
  return shapes.flatMap((shape) => [shape, { ...shape, transform: 'matrix(-1,0,0,1,100,0)' }])
}

/** Returns the shapes over the white border of a die-cut sticker. */
export function addDieCutBorder(shapes) {
  const border = { fill: '#FFFFFF', stroke: '#FFFFFF' }
  const borderShapes = shapes.map((shape) => ({
    ...shape,
    ...border,
    lineWidth: DIE_CUT_WIDTH + (shape.lineWidth ?? 1),
  }))
  return [...borderShapes, ...shapes]
}

/** shapes is [{ path, fill, stroke, lineWidth, transform }] in paint order. Returns base64. */
export function renderThumbnail(shapes) {
  const canvas = document.createElement('canvas')
  canvas.width = THUMBNAIL_SIZE
  canvas.height = THUMBNAIL_SIZE
  // A software canvas avoids the GPU readback in toDataURL.
  const context = canvas.getContext('2d', { willReadFrequently: true })
  const viewMatrix = new DOMMatrix().scale(THUMBNAIL_SIZE / CANVAS_UNITS)
  context.lineCap = 'round'
  context.lineJoin = 'round'
  for (const { path, fill, stroke, lineWidth = 1.3, transform } of shapes) {
    const outline = new Path2D(path)
    context.setTransform(viewMatrix.multiply(new DOMMatrix(transform)))
    Object.assign(context, { fillStyle: fill, strokeStyle: stroke, lineWidth })
    if (fill) context.fill(outline)
    if (stroke) context.stroke(outline)
  }
  return canvas.toDataURL('image/jpeg', THUMBNAIL_JPEG_QUALITY).split(',')[1]
}
