// A past cash movement, with Void.
import { View } from 'react-native'
import BillRow from '../../components/BillRow'
import Button from '../../components/Button'
import Notice from '../../components/Notice'
import Sheet from '../../components/Sheet'
import ValueRow from '../../components/ValueRow'
import { EXPENSE_CATEGORY_DETAILS } from '../../constants/expenseCategories'
import { MOVEMENT_KIND_LABELS } from '../../constants/recordLabels'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { voidCashMovement } from '../../database/cashMovementRepository'
import { formatDayAndTime } from '../../domain/dates'
import { describeMovementVoid } from '../../domain/voidText'
import { useMutation } from '../../hooks/useMutation'

export default function MovementSheet({ movement, cashData, onClose }) {
  const { money, isClosed } = useEvent()
  const { confirm } = useDialog()
  const { run, isPending, errorMessage } = useMutation(voidCashMovement)
  const { kind, outCounts, inCounts, amount, expenseCategory, note, isVoided } = movement

  async function voidMovement() {
    const isConfirmed = await confirm({
      title: 'Void this entry?',
      message: describeMovementVoid(movement, cashData, money),
      confirmLabel: 'Void entry',
      isDestructive: true,
    })
    if (isConfirmed && (await run(movement.id)).isSaved) onClose()
  }

  const footer = (
    <>
      <Notice tone="danger" message={errorMessage} />
      <Button variant="destructive" label="Void" isPending={isPending} onPress={voidMovement} />
    </>
  )

  return (
    <Sheet
      title={MOVEMENT_KIND_LABELS[kind]}
      subtitle={formatDayAndTime(movement)}
      onClose={onClose}
      footer={!isClosed && !isVoided && footer}
    >
      {isVoided && <Notice icon="slash" message="Voided. It no longer counts in the drawer." />}
      <View>
        <BillRow label="Went out" counts={outCounts} money={money} />
        <BillRow label="Came in" counts={inCounts} money={money} />
        {expenseCategory && (
          <ValueRow label="Expense" value={EXPENSE_CATEGORY_DETAILS[expenseCategory].label} />
        )}
        {amount !== 0 && (
          <ValueRow label="Total" value={money.formatSignedMoney(amount)} isStrong />
        )}
      </View>
      <Notice icon="edit-3" message={note} />
    </Sheet>
  )
}
