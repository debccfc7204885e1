// One expense in the list.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import HueTile from '../../components/HueTile'
import { EXPENSE_CATEGORY_DETAILS } from '../../constants/expenseCategories'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { formatWeekdayDate } from '../../domain/dates'

/** Without onPress the note is shown whole, because no form can be opened to read it. */
export default function ExpenseRow({ expense, onPress }) {
  const { money } = useEvent()
  const { label, icon, hue } = EXPENSE_CATEGORY_DETAILS[expense.category]
  const amountText = money.formatMoney(expense.amount)
  const dateText = formatWeekdayDate(expense.date)
  const sourceText = expense.cashMovementId && 'From cash box'
  const description = [label, amountText, dateText, expense.note, sourceText].filter(Boolean)

  return (
    <Card accessible aria-label={description.join(', ')} onPress={onPress} style={styles.card}>
      <HueTile hue={hue} icon={icon} size={44} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="cardTitle">{label}</AppText>
          <AppText variant="amount" isTabular>
            {amountText}
          </AppText>
        </View>
        <AppText variant="detail" tone="secondary" numberOfLines={onPress ? 2 : undefined}>
          {expense.note ? `${dateText} · ${expense.note}` : dateText}
        </AppText>
        {sourceText ? <Badge label={sourceText} hue="amber" style={styles.badge} /> : null}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
})
