// The frame shared by text inputs and by buttons that look like inputs.
import { RADII, SPACING } from '../constants/theme'

export function getInputFrameStyle(colors, { isFocused, hasError, isDisabled }) {
  let borderColor = colors.controlBorder
  if (isDisabled) borderColor = colors.border
  if (isFocused) borderColor = colors.positive
  if (hasError) borderColor = colors.danger
  // The padding compensates for the border, so that focus does not move the text.
  const borderWidth = isFocused || hasError ? 2 : 1
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.lg - 2 - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderRadius: RADII.control,
    borderWidth,
    borderColor,
    backgroundColor: colors.card,
  }
}
