// A square or round button that shows an icon only.
import { StyleSheet } from 'react-native'

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import { getButtonColors } from './buttonColors'
import Icon from './Icon'
import PressableScale from './PressableScale'

/** label is the accessibility label. variant is 'plain' or a variant of Button. */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  size = MIN_TOUCH_SIZE,
  iconSize = 20,
  isRound = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme()
  if (!label) throw new Error(`IconButton with icon "${icon}" requires a non-empty label prop`)
  const { color, ...surfaceStyle } = getButtonColors(colors, variant)

  return (
    <PressableScale
      aria-label={label}
      isDisabled={isDisabled}
      style={[
        styles.button,
        surfaceStyle,
        { width: size, height: size },
        isRound && styles.round,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} tone={tone} color={tone ? undefined : color} />
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  round: { borderRadius: RADII.pill },
  disabled: { opacity: DISABLED_OPACITY },
})
