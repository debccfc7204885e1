// One sale in the history.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import HueTile from '../../components/HueTile'
import { VOID_KIND_LABELS } from '../../constants/recordLabels'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { describeSaleLine, describeSalePayment } from '../../domain/salesHistory'

const MAX_VISIBLE_LINES = 3
const VOID_TILE = { icon: 'slash', hue: 'slate' }
const TILES_BY_TENDER_TYPE = {
  cash: { icon: 'inbox', hue: 'green' },
  other: { icon: 'credit-card', hue: 'blue' },
  split: { icon: 'columns', hue: 'violet' },
}

function truncateLines(lineTexts) {
  if (lineTexts.length <= MAX_VISIBLE_LINES) return lineTexts
  const visibleTexts = lineTexts.slice(0, MAX_VISIBLE_LINES - 1)
  return [...visibleTexts, `and ${lineTexts.length - visibleTexts.length} more`]
}

export default function SaleRow({ sale, onPress }) {
  const { money } = useEvent()
  const voidLabel = VOID_KIND_LABELS[sale.voidKind]
  const lineTexts = sale.lines.map(describeSaleLine)
  const paymentText = describeSalePayment(sale, money)
  const totalText = money.formatMoney(sale.total)
  const tone = voidLabel ? 'secondary' : 'default'

  return (
    <Card
      aria-label={[voidLabel, ...lineTexts, totalText, paymentText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <HueTile {...(voidLabel ? VOID_TILE : TILES_BY_TENDER_TYPE[sale.tenderType])} size={36} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={styles.text}>
            {truncateLines(lineTexts).map((text, index) => (
              <AppText key={index} variant="bodyStrong" tone={tone} numberOfLines={2}>
                {text}
              </AppText>
            ))}
          </View>
          <AppText variant="amount" tone={tone} isTabular style={voidLabel && styles.voided}>
            {totalText}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" tone="secondary" style={styles.text}>
            {paymentText}
          </AppText>
          {voidLabel && <Badge label={voidLabel} hue="red" />}
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1 },
  voided: { textDecorationLine: 'line-through' },
})
