// The total and the expenses of an event, side by side on a phone in landscape.
import { ScrollView, StyleSheet, View } from 'react-native'
import AppList from '../../components/AppList'
import Button from '../../components/Button'
import Screen from '../../components/Screen'
import SectionHeader from '../../components/SectionHeader'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { useLayout } from '../../hooks/useLayout'
import ExpenseRow from './ExpenseRow'
import ExpenseSummary from './ExpenseSummary'

/** onOpenForm(expenseId) edits an expense, or adds one when expenseId is undefined. */
export default function ExpenseList({ expenses, onOpenForm }) {
  const { isClosed } = useEvent()
  const { isLandscapePhone } = useLayout()
  const summary = <ExpenseSummary expenses={expenses} />
  const addButton = !isClosed && (
    <Button label="Add an expense" icon="plus" onPress={() => onOpenForm()} />
  )

  const list = (
    <AppList
      data={expenses}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isLandscapePhone && summary}
          <SectionHeader
            title="Expenses"
            hint={isClosed ? 'Read-only while closed' : 'Tap one to edit it'}
          />
        </View>
      }
      renderItem={({ item }) => (
        <ExpenseRow expense={item} onPress={isClosed ? undefined : () => onOpenForm(item.id)} />
      )}
    />
  )

  if (!isLandscapePhone) return <Screen footer={addButton}>{list}</Screen>
  return (
    <Screen isFullWidth contentStyle={styles.columns}>
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.summary}>
          {summary}
          {addButton}
        </ScrollView>
      </View>
      <View style={styles.column}>{list}</View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  summary: { gap: SPACING.sm, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
})
