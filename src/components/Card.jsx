// A flat grey card. It is a button when onPress is given.
import { StyleSheet, View } from 'react-native'

import { RADII, SPACING } from '../constants/theme'
import { useStyles } from '../hooks/useStyles'
import PressableScale from './PressableScale'

export default function Card({ onPress, style, ...props }) {
  const styles = useStyles(createStyles)
  const cardStyle = [styles.card, style]
  if (!onPress) return <View style={cardStyle} {...props} />
  return <PressableScale onPress={onPress} pressedScale={0.98} style={cardStyle} {...props} />
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: SPACING.lg - 2,
      paddingVertical: SPACING.md,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  })
