// A row of swatches for choosing one of HUE_NAMES.
import { StyleSheet, View } from 'react-native'

import { HUE_NAMES, MIN_TOUCH_SIZE, RADII } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import Icon from './Icon'
import PressableScale from './PressableScale'

/** label is the accessibility label. */
export default function HuePicker({ label, value, onChange, isDisabled = false }) {
  const { colors } = useTheme()
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {HUE_NAMES.map((hue) => {
        const { fill, text } = colors.hues[hue]
        const isSelected = hue === value
        return (
          <PressableScale
            key={hue}
            role="radio"
            aria-label={hue}
            aria-checked={isSelected}
            haptic="selection"
            isDisabled={isDisabled}
            onPress={() => onChange(hue)}
            style={[
              styles.swatch,
              { backgroundColor: fill, borderColor: isSelected ? text : fill },
            ]}
          >
            {isSelected ? (
              <Icon name="check" tone={hue} />
            ) : (
              <View style={[styles.dot, { backgroundColor: text }]} />
            )}
          </PressableScale>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  // The gap fits all seven swatches on one line of a card at a width of 390 points.
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.control,
    borderWidth: 2,
  },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
})
