// Loads the expense to edit. Route params: expenseId, absent for a new expense.
import QueryScreen from '../../components/QueryScreen'
import { useEvent } from '../../context/EventContext'
import { listExpenses } from '../../database/expenseRepository'
import { useQuery } from '../../hooks/useQuery'
import ExpenseForm from './ExpenseForm'

export default function ExpenseFormScreen({ route }) {
  const expenseId = route.params?.expenseId
  const { event } = useEvent()
  const query = useQuery(listExpenses, event.id)
  const title = expenseId ? 'Edit expense' : 'New expense'

  return (
    <QueryScreen title={title} query={query}>
      {(expenses) => (
        <ExpenseForm
          title={title}
          initialExpense={expenses.find(({ id }) => id === expenseId)}
          defaultCategory={expenses.some(({ category }) => category === 'booth') ? null : 'booth'}
        />
      )}
    </QueryScreen>
  )
}
