// The navy card for a screen's key figure. Its children take a light-on-dark palette.
import { StyleSheet, View } from 'react-native'

import { HERO_COLORS, RADII, SPACING } from '../constants/theme'
import { DarkSurfaceProvider } from '../context/ThemeContext'
import { useStyles } from '../hooks/useStyles'

export default function HeroCard({ style, children, ...viewProps }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <DarkSurfaceProvider colors={HERO_COLORS}>{children}</DarkSurfaceProvider>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: SPACING.lg + 2,
      paddingVertical: SPACING.lg,
      borderRadius: RADII.sheet,
      backgroundColor: colors.hero,
    },
  })
