// A compact outlined switch with its label inside, for a toolbar.
import { StyleSheet } from 'react-native'

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme'
import { useStyles } from '../hooks/useStyles'
import AppText from './AppText'
import PressableScale from './PressableScale'
import ToggleTrack from './ToggleTrack'

/** tone is 'green' or 'violet'. */
export default function Toggle({ label, value, onChange, tone, isDisabled = false, style }) {
  const styles = useStyles(createStyles)
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      haptic="selection"
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.toggle, isDisabled && styles.disabled, style]}
    >
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <ToggleTrack isOn={value} tone={tone} />
    </PressableScale>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    toggle: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm - 2,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.md - 2,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.border,
    },
    disabled: { opacity: DISABLED_OPACITY },
  })
