// Suggests a float for the event's prices.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import BillList from '../../components/BillList'
import Button from '../../components/Button'
import Card from '../../components/Card'
import Notice from '../../components/Notice'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { sumCounts } from '../../domain/denominationCounts'
import { suggestFloat, TYPICAL_SALE_COUNT } from '../../domain/floatAdvice'

/** onApply(counts) copies the suggestion into the form. Without it there is no button. */
export default function FloatAdviceCard({ prices, onApply }) {
  const { event, money } = useEvent()
  const counts = suggestFloat({ prices, denominations: event.denominations })
  const total = sumCounts(counts)

  if (prices.length === 0) {
    return <Notice message="Add your stock to get a suggested float for your prices." />
  }
  if (total === 0) return null
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          Suggested float · {money.formatMoney(total)}
        </AppText>
        {onApply && <Button variant="text" label="Fill in" onPress={() => onApply(counts)} />}
      </View>
      <BillList counts={counts} money={money} />
      <AppText variant="caption" tone="secondary">
        Change for {TYPICAL_SALE_COUNT} typical sales at your prices. Count in only what you really
        have.
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 44 },
  title: { flex: 1 },
})
