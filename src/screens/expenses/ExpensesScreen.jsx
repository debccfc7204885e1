// The Expenses tab: the event's total costs and each expense.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import AppList from '../../components/AppList'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import SectionHeader from '../../components/SectionHeader'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { listExpenses } from '../../database/expenseRepository'
import { useQuery } from '../../hooks/useQuery'
import ExpenseRow from './ExpenseRow'
import ExpenseSummary from './ExpenseSummary'

const ADD_LABEL = 'Add an expense'

export default function ExpensesScreen() {
  const navigation = useNavigation()
  const { event, isClosed } = useEvent()
  const query = useQuery(listExpenses, event.id)

  function openForm(expenseId) {
    navigation.navigate('ExpenseForm', { expenseId })
  }

  const hasAddButton = !isClosed && query.data?.length > 0
  return (
    <Screen
      footer={hasAddButton && <Button label={ADD_LABEL} icon="plus" onPress={() => openForm()} />}
    >
      <QueryBoundary query={query}>
        {(expenses) =>
          expenses.length === 0 ? (
            <EmptyState
              icons={['home', 'file-text', 'truck']}
              title="No costs logged"
              message={
                isClosed
                  ? 'This event is closed. Reopen it from Report to add an expense.'
                  : 'Add the table fee and travel to see when this event pays for itself.'
              }
              actionLabel={isClosed ? undefined : ADD_LABEL}
              actionIcon="plus"
              onAction={() => openForm()}
            />
          ) : (
            <AppList
              data={expenses}
              ListHeaderComponent={
                <View style={styles.header}>
                  <ExpenseSummary expenses={expenses} />
                  <SectionHeader
                    title="Expenses"
                    hint={isClosed ? 'Read-only while closed' : 'Tap one to edit it'}
                  />
                </View>
              }
              renderItem={({ item }) => (
                <ExpenseRow
                  expense={item}
                  onPress={isClosed ? undefined : () => openForm(item.id)}
                />
              )}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
})
