// A selectable pill, 34 points high inside a 44-point touch target.
import { StyleSheet, View } from 'react-native'

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme'
import { useStyles } from '../hooks/useStyles'
import AppText from './AppText'
import Icon from './Icon'
import PressableScale from './PressableScale'

/** role is 'radio', 'checkbox' or 'button'. */
export default function Chip({
  label,
  icon,
  isSelected = false,
  isDisabled = false,
  role = 'radio',
  ...pressableProps
}) {
  const styles = useStyles(createStyles)
  const tone = isSelected ? 'onInverse' : 'secondary'
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      haptic="selection"
      isDisabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
      {...pressableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} size={14} tone={tone} /> : null}
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      maxWidth: 260,
      paddingVertical: 2,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minWidth: MIN_TOUCH_SIZE,
      minHeight: 34,
      paddingHorizontal: SPACING.lg - 2,
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
    },
    selected: { backgroundColor: colors.inverse },
    disabled: { opacity: DISABLED_OPACITY },
    label: { flexShrink: 1 },
  })
