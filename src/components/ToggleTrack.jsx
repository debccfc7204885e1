// The track and knob that Toggle and ToggleRow draw.
import { StyleSheet, View } from 'react-native'

import { RADII } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'

export default function ToggleTrack({ isOn, tone = 'green' }) {
  const { colors } = useTheme()
  const backgroundColor = isOn ? colors.edges[tone] : colors.controlBorder
  return (
    <View style={[styles.track, { backgroundColor }, isOn && styles.on]}>
      <View style={[styles.knob, { backgroundColor: colors.knob }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { width: 36, padding: 2, borderRadius: RADII.pill },
  on: { alignItems: 'flex-end' },
  knob: { width: 18, height: 18, borderRadius: RADII.pill },
})
