// A figure on a card with a coloured left edge. Tiles in a row share its width.
import { StyleSheet, View } from 'react-native'

import { RADII, SPACING } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import AppText from './AppText'
import Card from './Card'
import FitText from './FitText'
import PressableScale from './PressableScale'

/** edge is 'green', 'cyan', 'orange' or 'violet'. The tile is a button when onPress is given. */
export default function StatTile({ label, value, detail, edge = 'green', tone, style, ...props }) {
  const { colors } = useTheme()
  const Container = props.onPress ? PressableScale : View
  return (
    <Container
      accessible
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      style={[styles.tile, style]}
      {...props}
    >
      <View style={[styles.edge, { backgroundColor: colors.edges[edge] }]} />
      <Card style={styles.card}>
        <AppText variant="overline" tone="secondary" style={styles.label}>
          {label}
        </AppText>
        <FitText variant="title" tone={tone}>
          {value}
        </FitText>
        {detail ? (
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </Card>
    </Container>
  )
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: RADII.card * 2,
    borderRadius: RADII.card,
  },
  card: {
    flexGrow: 1,
    marginLeft: 5,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderLeftWidth: 0,
  },
  label: { fontSize: 11 },
})
