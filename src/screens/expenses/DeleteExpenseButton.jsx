// Deletes an expense after confirmation.
import DeleteButton from '../../components/DeleteButton'
import { useEvent } from '../../context/EventContext'
import { deleteExpense } from '../../database/expenseRepository'

export default function DeleteExpenseButton({ expense, onDeleted }) {
  const { money } = useEvent()
  const amountText = money.formatMoney(expense.amount)
  return (
    <DeleteButton
      label="Delete expense"
      title="Delete this expense?"
      message={
        expense.cashMovementId
          ? `${amountText} comes off your costs, but stays out of the cash box. To put the cash back too, void the cash out in Cash instead.`
          : `${amountText} comes off this event’s costs.`
      }
      deleteRecord={deleteExpense}
      recordId={expense.id}
      onDeleted={onDeleted}
    />
  )
}
