// One item of a list in a plate, with its marker hanging in the margin.
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import AppText from '../../components/AppText'
import { RADII, SPACING, TYPE_SCALE } from '../../constants/theme'
import { useTheme } from '../../context/ThemeContext'

/** Without number the marker is a bullet. */
export default function PlateListItem({ text, number, hue }) {
  const { colors } = useTheme()
  const markerSize = TYPE_SCALE.reading.lineHeight * useWindowDimensions().fontScale
  const { fill, text: markerColor } = colors.hues[hue]

  return (
    <View accessible style={styles.item}>
      <View
        style={[
          styles.marker,
          { minWidth: markerSize, minHeight: markerSize },
          number && { backgroundColor: fill },
        ]}
      >
        {number ? (
          <AppText variant="action" tone={hue}>
            {number}
          </AppText>
        ) : (
          <View style={[styles.bullet, { backgroundColor: markerColor }]} />
        )}
      </View>
      <AppText variant="reading" style={styles.text}>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md - 2 },
  marker: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  bullet: { width: 6, height: 6, borderRadius: RADII.pill },
  text: { flex: 1 },
})
