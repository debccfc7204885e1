// An upper-case heading with an optional hint or text action at the right.
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../constants/theme'
import AppText from './AppText'
import Button from './Button'

export default function SectionHeader({ title, hint, actionLabel, onAction, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="overline" tone="secondary" style={styles.text}>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="caption" tone="secondary" align="right" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {actionLabel ? <Button variant="text" label={actionLabel} onPress={onAction} /> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: 24,
  },
  text: { flexShrink: 1 },
})
