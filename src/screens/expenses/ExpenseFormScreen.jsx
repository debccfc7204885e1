// Loads the expense to edit. Route params: expenseId, absent for a new expense.
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { useEvent } from '../../context/EventContext'
import { listExpenses } from '../../database/expenseRepository'
import { useQuery } from '../../hooks/useQuery'
import ExpenseForm from './ExpenseForm'

export default function ExpenseFormScreen({ route }) {
  const expenseId = route.params?.expenseId
  const { event } = useEvent()
  const query = useQuery(listExpenses, event.id)
  const title = expenseId ? 'Edit expense' : 'New expense'

  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    )
  }

  const hasBoothExpense = query.data.some((expense) => expense.category === 'booth')
  return (
    <ExpenseForm
      title={title}
      initialExpense={query.data.find((expense) => expense.id === expenseId)}
      defaultCategory={hasBoothExpense ? null : 'booth'}
    />
  )
}
