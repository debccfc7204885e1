// The heading of one day's sales, with that day's total.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { formatWeekdayDate } from '../../domain/dates'
import { formatCount } from '../../domain/text'

export default function DayHeader({ day }) {
  const { money } = useEvent()
  const dateText = formatWeekdayDate(day.localDate)
  const countText = formatCount(day.saleCount, 'sale')
  const totalText = money.formatMoney(day.total)

  return (
    <View
      accessible
      role="heading"
      aria-label={`${dateText}, ${countText}, ${totalText}`}
      style={styles.header}
    >
      <View style={styles.texts}>
        <AppText variant="cardTitle">{dateText}</AppText>
        <AppText variant="caption" tone="secondary">
          {countText}
        </AppText>
      </View>
      <AppText variant="title" tone="positive">
        {totalText}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
})
