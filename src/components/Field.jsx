// The label above a form control, and the error or hint below it.
import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '../hooks/useAnnouncement'
import AppText from './AppText'

export default function Field({ label, hint, errorMessage, style, children }) {
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`)
  const note = errorMessage || hint
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {note ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant={errorMessage ? 'captionStrong' : 'caption'}
          tone={errorMessage ? 'danger' : 'secondary'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
})
