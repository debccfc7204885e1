// Deletes an expense after confirmation.
import Button from '../../components/Button'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { deleteExpense } from '../../database/expenseRepository'
import { useAction } from '../../hooks/useMutation'

export default function DeleteExpenseButton({ expense, onDeleted }) {
  const { money } = useEvent()
  const { confirm } = useDialog()
  const runDelete = useAction(deleteExpense)

  async function confirmDelete() {
    const amountText = money.formatMoney(expense.amount)
    const isConfirmed = await confirm({
      title: 'Delete this expense?',
      message: expense.cashMovementId
        ? `${amountText} comes off your costs, but stays out of the cash box. To put the cash back too, void the cash out in Cash instead.`
        : `${amountText} comes off this event’s costs.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (!isConfirmed) return
    const { isSaved } = await runDelete(expense.id)
    if (isSaved) onDeleted()
  }

  return (
    <Button variant="destructive" icon="trash-2" label="Delete expense" onPress={confirmDelete} />
  )
}
