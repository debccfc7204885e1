// Records cash in, cash out or a broken bill. Route params: kind ('in', 'out' or 'break').
import { useState } from 'react'
import * as z from 'zod'
import CashExchangeEditor from '../../components/CashExchangeEditor'
import FormScreen from '../../components/FormScreen'
import FormTextField from '../../components/FormTextField'
import QueryBoundary from '../../components/QueryBoundary'
import { MOVEMENT_KIND_LABELS } from '../../constants/recordLabels'
import { useEvent } from '../../context/EventContext'
import { recordCashMovement } from '../../database/cashMovementRepository'
import { getDrawerCounts } from '../../database/drawerRepository'
import { countPieces } from '../../domain/denominationCounts'
import { noteSchema } from '../../domain/schemas/fields'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useQuery } from '../../hooks/useQuery'
import { useRecordForm } from '../../hooks/useRecordForm'
import { useRecordId } from '../../hooks/useRecordId'
import BreakOptions from './BreakOptions'
import ExpenseChoice from './ExpenseChoice'
import MovementTotalCard from './MovementTotalCard'

const noteFormSchema = z.object({ note: noteSchema })

const FORMS_BY_KIND = {
  in: { labels: { inCounts: 'Put in' }, notePlaceholder: 'More change from the bank' },
  out: {
    labels: { outCounts: 'Taken out', inCounts: 'Change back' },
    notePlaceholder: 'Lunch, or moved somewhere safe',
  },
  break: {
    labels: { outCounts: 'You give', inCounts: 'You get' },
    notePlaceholder: 'Swapped with the next table',
  },
}

export default function CashMovementScreen({ route }) {
  const { kind } = route.params
  const { labels, notePlaceholder } = FORMS_BY_KIND[kind]
  const { event } = useEvent()
  const id = useRecordId()
  const query = useQuery(getDrawerCounts, event.id)
  const [exchange, setExchange] = useState({ outCounts: {}, inCounts: {} })
  const [direction, setDirection] = useState(Object.keys(labels)[0])
  const [expenseCategory, setExpenseCategory] = useState(null)
  const { form, submit, isDirty, isSaving, errorMessage } = useRecordForm({
    schema: noteFormSchema,
    defaultValues: { note: '' },
    save: (database, { note }) =>
      recordCashMovement(database, event.id, { id, kind, ...exchange, expenseCategory, note }),
  })
  const hasPieces = countPieces(exchange.outCounts) + countPieces(exchange.inCounts) > 0
  const { leaveScreen } = useDiscardGuard(isDirty || hasPieces)

  function applyBreakOption(inCounts) {
    setExchange({ ...exchange, inCounts })
    setDirection('inCounts')
  }

  return (
    <FormScreen
      title={MOVEMENT_KIND_LABELS[kind]}
      onSave={() => submit(() => leaveScreen())}
      isSaving={isSaving}
      errorMessage={errorMessage}
      footer={kind === 'break' && <BreakOptions exchange={exchange} onApply={applyBreakOption} />}
    >
      <QueryBoundary query={query}>
        {(drawerCounts) => (
          <>
            <MovementTotalCard kind={kind} exchange={exchange} drawerCounts={drawerCounts} />
            {kind === 'out' && (
              <ExpenseChoice category={expenseCategory} onChange={setExpenseCategory} />
            )}
            <CashExchangeEditor
              exchange={exchange}
              onChange={setExchange}
              direction={direction}
              onDirectionChange={setDirection}
              labels={labels}
              drawerCounts={drawerCounts}
            />
            <FormTextField
              form={form}
              name="note"
              label="Note (optional)"
              placeholder={notePlaceholder}
            />
          </>
        )}
      </QueryBoundary>
    </FormScreen>
  )
}
