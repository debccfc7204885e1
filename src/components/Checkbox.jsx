// A checkbox. Its children are the visible label and part of the touch target.
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme'
import { useStyles } from '../hooks/useStyles'
import Icon from './Icon'
import PressableScale from './PressableScale'

/** label is the accessibility label. */
export default function Checkbox({ label, value, onChange, style, children, ...pressableProps }) {
  const styles = useStyles(createStyles)
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value ? <Icon name="check" size={16} tone="onAccent" /> : null}
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </PressableScale>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.md,
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
    },
    box: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 26,
      height: 26,
      borderRadius: RADII.tag,
      borderWidth: 2,
      borderColor: colors.controlBorder,
    },
    checked: { borderColor: colors.accent, backgroundColor: colors.accent },
    content: { flex: 1 },
  })
