// Fills the screen while long work runs.
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import AppText from '../../components/AppText'
import ProgressBar from '../../components/ProgressBar'
import { SPACING } from '../../constants/theme'
import { useTheme } from '../../context/ThemeContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'

/** Without ratio there is no bar. */
export default function ProgressPanel({ title, ratio }) {
  const { colors } = useTheme()
  useAnnouncement(title)
  return (
    <View aria-busy style={styles.panel}>
      <ActivityIndicator aria-hidden size="large" color={colors.positive} />
      <AppText role="heading" variant="header" align="center">
        {title}
      </AppText>
      {ratio !== undefined && (
        <ProgressBar ratio={ratio} label={title} height={8} style={styles.bar} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
  bar: { width: '100%', maxWidth: 280 },
})
