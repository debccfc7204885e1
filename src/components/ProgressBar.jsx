// A horizontal progress bar.
import { StyleSheet, View } from 'react-native'

import { RADII } from '../constants/theme'
import { useStyles } from '../hooks/useStyles'

/** ratio is clamped to 0..1; null counts as 0. label is the accessibility label. */
export default function ProgressBar({ ratio, label, height = 6, style }) {
  const styles = useStyles(createStyles)
  const percent = Math.round(Math.min(1, Math.max(0, ratio || 0)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { borderRadius: RADII.pill, backgroundColor: colors.track, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
  })
