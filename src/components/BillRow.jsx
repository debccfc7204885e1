// A label with the pieces of a { [denomination]: count } map at the right.
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../constants/theme'
import { describePieces } from '../domain/cashText'
import { countPieces } from '../domain/denominationCounts'
import AppText from './AppText'
import BillList from './BillList'

/** Renders nothing when counts is empty. */
export default function BillRow({ label, counts, money }) {
  if (countPieces(counts) === 0) return null
  return (
    <View accessible aria-label={`${label}, ${describePieces(counts, money)}`} style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <BillList counts={counts} money={money} style={styles.bills} />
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
  label: { maxWidth: '50%' },
  bills: { flex: 1, justifyContent: 'flex-end' },
})
