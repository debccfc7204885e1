// A track of equal segments, one of which is selected.
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme'
import { useStyles } from '../hooks/useStyles'
import AppText from './AppText'
import PressableScale from './PressableScale'

/** options is [{ value, label }]. label is the accessibility label. isOnCard outlines the track. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isOnCard = false,
  style,
}) {
  const styles = useStyles(createStyles)
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnCard && styles.outlined, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              tone={isSelected ? 'default' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </AppText>
          </PressableScale>
        )
      })}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: 3,
      borderRadius: RADII.card - 1,
      backgroundColor: colors.card,
    },
    outlined: { marginBottom: SPACING.xs, borderWidth: 1, borderColor: colors.track },
    segment: {
      flex: 1,
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.control,
    },
    selected: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
  })
