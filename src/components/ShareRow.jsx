// A name and its figure above a bar that shows its share.
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../constants/theme'
import AppText from './AppText'
import ProgressBar from './ProgressBar'

/** isNested draws a smaller, indented row that belongs to the row above. */
export default function ShareRow({ name, detail, value, ratio, tone, isNested = false }) {
  return (
    <View
      accessible
      aria-label={[name, value, detail].filter(Boolean).join(', ')}
      style={[styles.row, isNested && styles.nestedRow]}
    >
      <View style={styles.line}>
        <View style={styles.texts}>
          <AppText variant={isNested ? 'detail' : 'bodyStrong'} style={styles.text}>
            {name}
          </AppText>
          {detail ? (
            <AppText variant="caption" tone="secondary" style={styles.text}>
              {detail}
            </AppText>
          ) : null}
        </View>
        <AppText variant={isNested ? 'action' : 'amount'} tone={tone} isTabular>
          {value}
        </AppText>
      </View>
      <View aria-hidden>
        <ProgressBar ratio={ratio} label={name} height={isNested ? 3 : 6} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: SPACING.sm },
  nestedRow: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingLeft: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
})
