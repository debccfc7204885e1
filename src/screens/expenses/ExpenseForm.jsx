// Adds, edits or deletes an expense.
import { useState } from 'react'
import FormDateField from '../../components/FormDateField'
import FormMoneyField from '../../components/FormMoneyField'
import FormScreen from '../../components/FormScreen'
import FormTextField from '../../components/FormTextField'
import { useEvent } from '../../context/EventContext'
import { saveExpense } from '../../database/expenseRepository'
import { expenseSchema } from '../../domain/schemas/expense'
import { createMoneyTextSchema } from '../../domain/schemas/formFields'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useRecordForm } from '../../hooks/useRecordForm'
import { useRecordId } from '../../hooks/useRecordId'
import { useToday } from '../../hooks/useToday'
import CategoryField from './CategoryField'
import DeleteExpenseButton from './DeleteExpenseButton'

const CASH_BOX_HINT = 'Paid from the cash box. To change the amount, void the cash out in Cash.'

export default function ExpenseForm({ title, initialExpense, defaultCategory }) {
  // Held in state so that the form does not change between a delete and leaving the screen.
  const [expense] = useState(initialExpense)
  const { event, money } = useEvent()
  const today = useToday()
  const id = useRecordId(expense?.id)
  const { form, submit, isDirty, isSaving, errorMessage } = useRecordForm({
    schema: expenseSchema.extend({
      amount: createMoneyTextSchema(expenseSchema.shape.amount, money),
    }),
    defaultValues: {
      amount: expense ? money.formatInput(expense.amount) : '',
      category: expense?.category ?? defaultCategory,
      date: expense?.date ?? today,
      note: expense?.note ?? '',
    },
    save: (database, values) => saveExpense(database, event.id, { id, ...values }),
  })
  const { leaveScreen } = useDiscardGuard(isDirty)
  const isFromCashBox = Boolean(expense?.cashMovementId)

  return (
    <FormScreen
      title={title}
      onSave={() => submit(() => leaveScreen())}
      isSaving={isSaving}
      errorMessage={errorMessage}
    >
      <FormMoneyField
        form={form}
        name="amount"
        label="Amount"
        money={money}
        hint={isFromCashBox ? CASH_BOX_HINT : undefined}
        isDisabled={isFromCashBox}
        autoFocus={!expense}
        nextName="note"
      />
      <CategoryField form={form} />
      <FormDateField form={form} name="date" label="Date" />
      <FormTextField
        form={form}
        name="note"
        label="Note"
        placeholder="Optional: what it was for"
        multiline
      />
      {expense ? <DeleteExpenseButton expense={expense} onDeleted={() => leaveScreen()} /> : null}
    </FormScreen>
  )
}
