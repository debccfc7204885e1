// A labelled button.
import { ActivityIndicator, StyleSheet } from 'react-native'

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import AppText from './AppText'
import { getButtonColors } from './buttonColors'
import Icon from './Icon'
import PressableScale from './PressableScale'

/**
 * variant is 'primary', 'dark', 'secondary', 'outline', 'plain', 'text' or 'destructive'.
 * size is 'small', 'medium' or 'large'. detail is smaller text after the label.
 */
export default function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  size = variant === 'text' ? 'small' : 'medium',
  isPending = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme()
  if (!label) throw new Error('Button requires a non-empty label prop')
  const { color, ...surfaceStyle } = getButtonColors(colors, variant)
  const isSmall = size === 'small'

  return (
    <PressableScale
      aria-label={detail ? `${label} ${detail}` : label}
      aria-busy={isPending}
      isDisabled={isDisabled || isPending}
      style={[
        styles.button,
        styles[size],
        surfaceStyle,
        variant === 'text' && styles.textButton,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isPending && <ActivityIndicator aria-hidden size="small" color={color} />}
      {!isPending && icon ? <Icon name={icon} size={isSmall ? 16 : 18} color={color} /> : null}
      <AppText
        variant={isSmall ? 'action' : 'cardTitle'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" numberOfLines={1} style={[styles.detail, { color }]}>
          {detail}
        </AppText>
      ) : null}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  medium: { minHeight: 48, paddingHorizontal: SPACING.lg },
  large: { minHeight: 54, paddingHorizontal: SPACING.xl },
  textButton: { paddingHorizontal: 0, borderWidth: 0 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
  detail: { flexShrink: 100, opacity: 0.8 },
})
