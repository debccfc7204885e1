// The fields of a closed event, read-only.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Card from '../../components/Card'
import Notice from '../../components/Notice'
import { getCurrency } from '../../constants/currencies'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { formatDate } from '../../domain/dates'
import { listPaymentLabels } from '../../domain/payment'

export default function ClosedEventDetails() {
  const { event, money } = useEvent()
  const dates = [...new Set([event.startDate, event.endDate])]
  const fields = [
    ['Event name', event.name],
    ['Venue', event.venue],
    ['Dates', dates.map(formatDate).join(' – ')],
    ['Selling hours per day', String(event.sellingHoursPerDay)],
    ['Currency', `${getCurrency(event.currency).name} (${event.currency})`],
    ['Bills and coins', event.denominations.map(money.formatDenomination).join(' · ')],
    ['Other ways to pay', listPaymentLabels(event).join(' · ')],
  ].filter(([, value]) => value)

  return (
    <>
      <Notice icon="lock" message="This event is closed. Reopen it from Report to make changes." />
      <Card style={styles.card}>
        {fields.map(([label, value]) => (
          <View key={label} accessible>
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
            <AppText variant="reading">{value}</AppText>
          </View>
        ))}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
})
