// Classifies the window size.
import { useWindowDimensions } from 'react-native'

const MAX_NARROW_WIDTH = 359
const MIN_WIDE_WIDTH = 700
const MAX_SHORT_HEIGHT = 680
const MAX_LANDSCAPE_PHONE_HEIGHT = 480

/**
 * isNarrow: a small phone. isWide: a tablet or a phone in landscape. isShort: a small phone or a
 * phone in landscape.
 */
export function useLayout() {
  const { width, height } = useWindowDimensions()
  return {
    width,
    isNarrow: width <= MAX_NARROW_WIDTH,
    isWide: width >= MIN_WIDE_WIDTH,
    isShort: height <= MAX_SHORT_HEIGHT,
    isLandscapePhone: height <= MAX_LANDSCAPE_PHONE_HEIGHT,
  }
}
