// A past count, denomination by denomination.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import BillTag from '../../components/BillTag'
import DifferenceBadge from '../../components/DifferenceBadge'
import Divider from '../../components/Divider'
import Sheet from '../../components/Sheet'
import ValueRow from '../../components/ValueRow'
import { COUNT_KIND_LABELS } from '../../constants/recordLabels'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { formatDayAndTime } from '../../domain/dates'
import { listPieces } from '../../domain/denominationCounts'
import { formatInteger } from '../../domain/text'
import { describePieceDifference } from './cashLabels'

export default function CountSheet({ floatCount, onClose }) {
  const { money } = useEvent()
  const { kind, counts, expectedCounts, total, expectedTotal, difference } = floatCount
  const isOpening = kind === 'opening'
  const pieces = listPieces({ ...expectedCounts, ...counts })

  return (
    <Sheet
      title={COUNT_KIND_LABELS[kind]}
      subtitle={formatDayAndTime(floatCount)}
      onClose={onClose}
    >
      {pieces.map(({ denomination }) => (
        <PieceRow key={denomination} denomination={denomination} floatCount={floatCount} />
      ))}
      <Divider />
      <View>
        {!isOpening && <ValueRow label="Expected" value={money.formatAmount(expectedTotal)} />}
        <ValueRow label="Counted" value={money.formatAmount(total)} isStrong />
        {!isOpening && (
          <ValueRow label="Difference">
            <DifferenceBadge difference={difference} money={money} />
          </ValueRow>
        )}
      </View>
    </Sheet>
  )
}

function PieceRow({ denomination, floatCount: { kind, counts, expectedCounts } }) {
  const { money } = useEvent()
  const count = counts[denomination] ?? 0
  const expectedCount = expectedCounts[denomination] ?? 0
  const countText = `${formatInteger(count)} counted`
  const detailText =
    count === expectedCount ? countText : `${countText}, ${formatInteger(expectedCount)} expected`
  const { text, tone } =
    kind === 'opening'
      ? { text: money.formatAmount(denomination * count) }
      : describePieceDifference(count - expectedCount)

  return (
    <View
      accessible
      aria-label={`${money.formatDenomination(denomination)}: ${detailText}, ${text}`}
      style={styles.row}
    >
      <BillTag denomination={denomination} money={money} style={styles.bill} />
      <AppText style={styles.detail}>{detailText}</AppText>
      <AppText variant="action" tone={tone} isTabular>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bill: { minWidth: 72 },
  detail: { flex: 1 },
})
