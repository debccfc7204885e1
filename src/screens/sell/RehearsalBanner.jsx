// Marks a running rehearsal, or says until dismissed why it switched itself off.
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { useTheme } from '../../context/ThemeContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import Banner from './Banner'

const END_MESSAGES = {
  idle: 'Rehearsal switched off after five idle minutes. Sales are saved.',
  otherEvent: 'Rehearsal switched off: it was for another event. Sales are saved.',
  floatCounted: 'Rehearsal switched off: your float is counted in. Sales are saved.',
}

export default function RehearsalBanner({ rehearsal: { store, endReason, dismissEndReason } }) {
  const { colors } = useTheme()
  const { event } = useEvent()
  const floatText = event.status === 'planning' ? ' · practice float' : ''
  const message = store ? `Rehearsal: nothing is saved${floatText}` : END_MESSAGES[endReason]
  useAnnouncement(message)
  if (!message) return null

  return (
    <View style={styles.frame}>
      {store ? (
        <Banner
          icon="play-circle"
          message={message}
          hueColors={{ fill: colors.rehearsal, text: colors.onRehearsal }}
        />
      ) : (
        <Banner
          icon="info"
          message={message}
          hueColors={colors.hues.slate}
          actionIcon="x"
          hint="Dismisses this message"
          onPress={dismissEndReason}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.lg },
})
