// The widths of the Sell tab, derived from the window so that the first frame is already final.
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '../../constants/theme'
import { useLayout } from '../../hooks/useLayout'

const SIDE_PANEL_WIDTH = 360
const MIN_CHIP_WIDTH = 100
const MIN_TABLET_CHIP_WIDTH = 136
const MIN_COLUMN_COUNT = 2
const PHOTO_SIZE = 50
const TABLET_PHOTO_SIZE = 80

/** Returns { isWide, isShort, panelWidth, columnCount, photoSize, fontScale }. */
export function useSellLayout() {
  const { width, isWide, isShort } = useLayout()
  const { fontScale } = useWindowDimensions()
  const insets = useSafeAreaInsets()

  const safeWidth = width - insets.left - insets.right
  const panelWidth = isWide ? SIDE_PANEL_WIDTH : safeWidth
  const gridWidth = (isWide ? safeWidth - panelWidth : safeWidth) - 2 * SPACING.lg
  const isTablet = isWide && !isShort
  const chipWidth = (isTablet ? MIN_TABLET_CHIP_WIDTH : MIN_CHIP_WIDTH) * fontScale
  const fittingCount = Math.floor((gridWidth + SPACING.sm) / (chipWidth + SPACING.sm))
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingCount)
  const photoSize = (isTablet ? TABLET_PHOTO_SIZE : PHOTO_SIZE) * fontScale
  return { isWide, isShort, panelWidth, columnCount, photoSize, fontScale }
}
