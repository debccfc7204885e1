// Estimates a table's layout from its text, so that all its blocks get the same columns.
import { sumBy } from '../../domain/collections'

// Widths are in digits, 0.6 em each. This many fit between the margins of A4 at BASE_FONT_SIZE.
const PAGE_WIDTH = 102
const BASE_FONT_SIZE = 8.5
const CELL_PADDING = 1.5
const MAX_COLUMN_GAP = 5
const MIN_TEXT_COLUMN_WIDTH = 30
const HEADER_SCALE = 0.9
const WIDE_CHARACTERS = /[^\u0020-\u024f\u2010-\u2212]/gu
const NARROW_CHARACTERS = /[ .,:·]/g

function estimateWidth(text) {
  const countMatches = (pattern) => text.match(pattern)?.length ?? 0
  return text.length + countMatches(WIDE_CHARACTERS) - countMatches(NARROW_CHARACTERS) / 2
}

function measureColumn({ title }, texts) {
  const headerWidth = Math.max(...title.split(' ').map(estimateWidth)) * HEADER_SCALE
  const width = texts.reduce((widest, text) => Math.max(widest, estimateWidth(text)), headerWidth)
  return width + CELL_PADDING
}

/**
 * Returns { fontSize, widthPercents, countLines(cells) }. The 'text' column takes the width that the
 * others leave; when that is too little, fontSize (in points) is reduced.
 */
export function calculateTableLayout(columns, rows) {
  const textIndex = columns.findIndex((column) => column.type === 'text')
  const contentWidths = columns.map((column, index) =>
    measureColumn(
      column,
      rows.map((cells) => cells[index]),
    ),
  )
  const spareWidth = Math.max(0, PAGE_WIDTH - sumBy(contentWidths, (width) => width))
  const gap = Math.min(MAX_COLUMN_GAP, spareWidth / columns.length)
  const widths = contentWidths.map((width, index) => (index === textIndex ? 0 : width + gap))
  const fixedWidth = sumBy(widths, (width) => width)
  const textWidth = Math.max(
    Math.min(MIN_TEXT_COLUMN_WIDTH, contentWidths[textIndex]),
    PAGE_WIDTH - fixedWidth,
  )
  const tableWidth = fixedWidth + textWidth
  widths[textIndex] = textWidth

  return {
    fontSize: ((BASE_FONT_SIZE * PAGE_WIDTH) / tableWidth).toFixed(2),
    widthPercents: widths.map((width) => ((width / tableWidth) * 100).toFixed(2)),
    countLines: (cells) => Math.max(1, Math.ceil(estimateWidth(cells[textIndex]) / textWidth)),
  }
}
