// A denomination drawn as a bill in its hue: "20", or "3 × 1" with a count.
import { StyleSheet, View } from 'react-native'

import { RADII, SPACING } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import AppText from './AppText'
import { getDenominationHue } from './denominationHue'

/** size is 'small' or 'large'. */
export default function BillTag({ denomination, money, count, size = 'small', style }) {
  const { colors } = useTheme()
  const hue = getDenominationHue(denomination)
  const isLarge = size === 'large'
  const label = money.formatDenomination(denomination)

  return (
    <View style={[styles.tag, styles[size], { backgroundColor: colors.hues[hue].fill }, style]}>
      <View
        style={[
          styles.outline,
          isLarge && styles.largeOutline,
          { borderColor: colors.hues[hue].text },
        ]}
      />
      <AppText
        variant={isLarge ? 'title' : 'amount'}
        tone={hue}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {count === undefined ? null : (
          <AppText
            variant={isLarge ? 'cardTitle' : 'action'}
            tone={hue}
            maxFontSizeMultiplier={1.3}
            style={styles.count}
          >
            {`${count} × `}
          </AppText>
        )}
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: { alignItems: 'center', justifyContent: 'center' },
  small: { minHeight: 28, paddingHorizontal: SPACING.md, borderRadius: RADII.tag },
  large: { minHeight: 44, paddingHorizontal: SPACING.lg - 2, borderRadius: RADII.tag + 2 },
  outline: {
    position: 'absolute',
    inset: 2,
    borderRadius: RADII.tag - 2,
    borderWidth: 1,
    opacity: 0.3,
  },
  largeOutline: { inset: 3, borderRadius: RADII.tag - 1 },
  // A nested line height would override the line height of the whole line on Android.
  count: { lineHeight: undefined },
})
