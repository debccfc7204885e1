import {
  DARK_COLORS,
  HERO_COLORS,
  HUE_NAMES,
  LIGHT_COLORS,
  TICKET_HEAD_COLORS,
  TYPE_SCALE,
} from './theme'

const TEXT_ROLES = ['text', 'textSecondary', 'positive', 'danger', 'warning']
const FILL_ROLES = ['page', 'panel', 'card', 'raised', 'ticketBody']

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function findPairsBelow(minRatio, pairs) {
  return pairs.filter((pair) => {
    const luminances = pair.map(calculateLuminance)
    return !((Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= minRatio)
  })
}

function listTextPairs(colors, fills) {
  return TEXT_ROLES.flatMap((role) => fills.map((fill) => [colors[role], fill]))
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_name, colors) => {
  test('every text and fill pair has a contrast of at least 4.5', () => {
    const pairs = [
      ...listTextPairs(
        colors,
        FILL_ROLES.map((role) => colors[role]),
      ),
      ...listTextPairs(HERO_COLORS, [colors.hero]),
      ...listTextPairs(TICKET_HEAD_COLORS, Object.values(colors.ticketHeads)),
      ...Object.values(colors.hues).map(({ text, fill }) => [text, fill]),
      ...HUE_NAMES.map((hue) => [colors.text, colors.hues[hue].fill]),
      [colors.onAccent, colors.accent],
      [colors.onAccent, colors.highlight],
      [colors.onInverse, colors.inverse],
      [colors.onRehearsal, colors.rehearsal],
    ]

    expect(findPairsBelow(4.5, pairs)).toEqual([])
  })

  test('control borders have a contrast of at least 3', () => {
    const pairs = FILL_ROLES.map((role) => [colors.controlBorder, colors[role]])

    expect(findPairsBelow(3, pairs)).toEqual([])
  })
})

test('no text variant is smaller than 11 points', () => {
  expect(Object.values(TYPE_SCALE).filter(({ fontSize }) => fontSize < 11)).toEqual([])
})
