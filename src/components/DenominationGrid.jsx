// A two-column grid with a stepper and a subtotal per denomination, largest first.
import { StyleSheet, View } from 'react-native'

import { MAX_PIECES_PER_COUNT } from '../constants/limits'
import { SPACING } from '../constants/theme'
import { omitZeroCounts } from '../domain/denominationCounts'
import { useLayout } from '../hooks/useLayout'
import AppText from './AppText'
import BillTag from './BillTag'
import Card from './Card'
import Stepper from './Stepper'

/**
 * counts is { [denomination]: count }. Each stepper is labelled "count of {denomination}".
 * getNote(denomination) returns { text, tone } for a line under the stepper.
 */
export default function DenominationGrid({
  counts,
  onChange,
  denominations,
  money,
  maxCount = MAX_PIECES_PER_COUNT,
  isDisabled = false,
  getNote,
}) {
  const { isNarrow } = useLayout()
  const sortedDenominations = [...denominations].sort((left, right) => right - left)

  return (
    <View style={styles.grid}>
      {sortedDenominations.map((denomination) => {
        const count = counts[denomination] ?? 0
        const note = getNote?.(denomination)
        return (
          <View key={denomination} style={styles.cell}>
            <Card style={[styles.card, isNarrow && styles.narrowCard]}>
              <View style={[styles.summary, isNarrow && styles.narrowSummary]}>
                <BillTag denomination={denomination} money={money} />
                <AppText variant="caption" tone="secondary" isTabular style={styles.subtotal}>
                  {money.formatAmount(denomination * count)}
                </AppText>
              </View>
              <Stepper
                label={`count of ${money.formatDenomination(denomination)}`}
                value={count}
                max={maxCount}
                isDisabled={isDisabled}
                onChange={(nextCount) =>
                  onChange(omitZeroCounts({ ...counts, [denomination]: nextCount }))
                }
              />
              {note ? (
                <AppText variant="captionStrong" tone={note.tone} align="center">
                  {note.text}
                </AppText>
              ) : null}
            </Card>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: 10,
  },
  narrowCard: { paddingHorizontal: 3 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  narrowSummary: { paddingHorizontal: SPACING.xs },
  subtotal: { marginLeft: 'auto', paddingRight: 2 },
})
