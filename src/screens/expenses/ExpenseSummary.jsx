// The total of an event's expenses, with each category's share.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import FitText from '../../components/FitText'
import HeroCard from '../../components/HeroCard'
import { EXPENSE_CATEGORY_DETAILS } from '../../constants/expenseCategories'
import { DARK_COLORS, RADII, SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { sumBy } from '../../domain/collections'
import { sumExpensesByCategory } from '../../domain/expenses'
import { formatCount } from '../../domain/text'

export default function ExpenseSummary({ expenses }) {
  const { money } = useEvent()
  const total = sumBy(expenses, (expense) => expense.amount)
  const shares = sumExpensesByCategory(expenses).map(({ category, amount }) => {
    const { label, hue } = EXPENSE_CATEGORY_DETAILS[category]
    // The card is dark in both themes.
    return { label, amount, backgroundColor: DARK_COLORS.hues[hue].text }
  })

  return (
    <HeroCard>
      <View style={styles.heading}>
        <AppText variant="overline" tone="secondary">
          Total costs
        </AppText>
        <AppText variant="detail" tone="secondary">
          {formatCount(expenses.length, 'expense')}
        </AppText>
      </View>
      <FitText>{money.formatMoney(total)}</FitText>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ label, amount, backgroundColor }) => (
          <View key={label} style={[styles.segment, { flexGrow: amount, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ label, amount, backgroundColor }) => (
          <View
            key={label}
            accessible
            aria-label={`${label} total ${money.formatMoney(amount)}`}
            style={styles.share}
          >
            <View style={[styles.swatch, { backgroundColor }]} />
            <AppText variant="detail" tone="secondary">
              {label}
            </AppText>
            <AppText variant="label">{money.formatAmount(amount)}</AppText>
          </View>
        ))}
      </View>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { flexDirection: 'row', gap: 3, marginTop: SPACING.sm, marginBottom: SPACING.md },
  segment: { minWidth: 8, height: 8, borderRadius: RADII.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  share: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: '50%',
    paddingRight: SPACING.xs,
  },
  swatch: { width: 8, height: 8, borderRadius: RADII.pill },
})
