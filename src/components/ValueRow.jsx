// A label with an amount, or with children such as a badge, at the right.
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../constants/theme'
import AppText from './AppText'

export default function ValueRow({ label, value, tone, isStrong = false, style, children }) {
  return (
    <View
      accessible={!children}
      aria-label={children ? undefined : `${label}, ${value}`}
      style={[styles.row, style]}
    >
      <AppText variant={isStrong ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </AppText>
      {children ?? (
        <AppText
          variant={isStrong ? 'header' : 'amount'}
          tone={tone}
          align="right"
          isTabular
          style={styles.value}
        >
          {value}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 34,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
})
