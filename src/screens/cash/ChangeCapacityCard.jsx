// How many typical sales in a row each bill can still be broken for.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import BillTag from '../../components/BillTag'
import Card from '../../components/Card'
import ProgressBar from '../../components/ProgressBar'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import {
  findScarceDenomination,
  listBillCapacities,
  LOW_SALE_COUNT,
} from '../../domain/billCapacities'
import { MAX_BREAK_COUNT } from '../../domain/changeCapacity'
import { formatCount } from '../../domain/text'

function describeCapacity(saleCount) {
  if (saleCount === 0) return { text: 'Cannot break', tone: 'danger' }
  if (saleCount === MAX_BREAK_COUNT) return { text: `${saleCount}+ sales`, tone: 'positive' }
  const tone = saleCount <= LOW_SALE_COUNT ? 'warning' : 'positive'
  return { text: formatCount(saleCount, 'sale'), tone }
}

function describeTypicalSale({ denominations, typicalTotal }, money) {
  const totalText = money.formatAmount(typicalTotal)
  const largestBill = Math.max(...denominations)
  if (largestBill >= typicalTotal)
    return `Typical sales of ${totalText} in a row, paid with each bill`
  return `Your typical sale of ${totalText} is more than your largest bill, the ${money.formatDenomination(largestBill)}, so no single bill needs breaking. Sell works out the change when a buyer pays with several.`
}

export default function ChangeCapacityCard({ drawerCounts, typicalTotal }) {
  const { event, money } = useEvent()
  const cashState = { denominations: event.denominations, typicalTotal, drawerCounts }
  const bills = listBillCapacities(cashState)
  const scarceDenomination = findScarceDenomination(cashState)
  if (typicalTotal === 0) return null

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="cardTitle">
          Bills you can break
        </AppText>
        <AppText variant="caption" tone="secondary">
          {describeTypicalSale(cashState, money)}
        </AppText>
      </View>
      {bills.map(({ denomination, saleCount }) => {
        const { text, tone } = describeCapacity(saleCount)
        const label = `Paid with ${money.formatDenomination(denomination)}: ${text}`
        return (
          <View key={denomination} accessible aria-label={label} style={styles.row}>
            <BillTag denomination={denomination} money={money} style={styles.bill} />
            <View aria-hidden style={styles.bar}>
              <ProgressBar ratio={saleCount / MAX_BREAK_COUNT} label={text} />
            </View>
            <AppText variant="action" tone={tone} align="right" style={styles.capacity}>
              {text}
            </AppText>
          </View>
        )
      })}
      {scarceDenomination !== null && (
        <AppText variant="label" tone="warning">
          More {money.formatDenomination(scarceDenomination)}s would help most. Ask buyers for them,
          or break a bill.
        </AppText>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bill: { minWidth: 48 },
  bar: { flex: 1 },
  capacity: { minWidth: 88 },
})
