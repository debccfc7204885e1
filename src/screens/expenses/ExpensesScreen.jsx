// The Expenses tab: the event's total costs and each expense.
import EmptyState from '../../components/EmptyState'
import QueryScreen from '../../components/QueryScreen'
import Screen from '../../components/Screen'
import { useEvent } from '../../context/EventContext'
import { listExpenses } from '../../database/expenseRepository'
import { useQuery } from '../../hooks/useQuery'
import ExpenseList from './ExpenseList'

export default function ExpensesScreen({ navigation }) {
  const { event, isClosed } = useEvent()
  const query = useQuery(listExpenses, event.id)

  function openForm(expenseId) {
    navigation.navigate('ExpenseForm', { expenseId })
  }

  function renderExpenses(expenses) {
    if (expenses.length > 0) return <ExpenseList expenses={expenses} onOpenForm={openForm} />
    return (
      <Screen>
        <EmptyState
          icons={['home', 'file-text', 'truck']}
          title="No costs logged"
          message={
            isClosed
              ? 'This event is closed. Reopen it from Report to add an expense.'
              : 'Add the table fee and travel to see when this event pays for itself.'
          }
          actionLabel={isClosed ? undefined : 'Add an expense'}
          actionIcon="plus"
          onAction={() => openForm()}
        />
      </Screen>
    )
  }

  return <QueryScreen query={query}>{renderExpenses}</QueryScreen>
}
