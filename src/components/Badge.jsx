// A small upper-case label on a tinted fill.
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import AppText from './AppText'

/** hue is one of HUE_NAMES or 'red'. */
export default function Badge({ label, hue = 'slate', style }) {
  const { colors } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: colors.hues[hue].fill }, style]}>
      <AppText variant="badge" tone={hue} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: 6 },
})
