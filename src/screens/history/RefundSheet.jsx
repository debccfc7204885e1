// Confirms a refund, with the bills to hand back.
import { useState } from 'react'
import { View } from 'react-native'
import Badge from '../../components/Badge'
import BillRow from '../../components/BillRow'
import Button from '../../components/Button'
import CashExchangeEditor from '../../components/CashExchangeEditor'
import Notice from '../../components/Notice'
import Sheet from '../../components/Sheet'
import ValueRow from '../../components/ValueRow'
import { useEvent } from '../../context/EventContext'
import { refundSale } from '../../database/cashMovementRepository'
import { getExchangeAmount, proposeRefund } from '../../domain/cashExchange'
import { describeNonCashRefund } from '../../domain/voidText'
import { useMutation } from '../../hooks/useMutation'
import RefundShortfallNotice from './RefundShortfallNotice'

const DIRECTION_LABELS = { outCounts: 'Hand back', inCounts: 'Take back' }

function describeBalance(owedAmount, money) {
  if (owedAmount === 0) return { label: 'Adds up', hue: 'green' }
  const amountText = money.formatAmount(Math.abs(owedAmount))
  return { label: `${amountText} ${owedAmount > 0 ? 'still owed' : 'too much'}`, hue: 'amber' }
}

export default function RefundSheet({ sale, drawerCounts, onSaved, onClose }) {
  const { money } = useEvent()
  const { run, isPending, errorMessage } = useMutation(refundSale)
  const [exchange, setExchange] = useState(() => proposeRefund(sale, drawerCounts))
  const owedAmount = sale.cashAmount + getExchangeAmount(exchange)
  const [isProposalShort] = useState(owedAmount !== 0)
  const [isEditing, setIsEditing] = useState(isProposalShort)
  const [direction, setDirection] = useState('outCounts')

  async function saveRefund() {
    if ((await run(sale.id, exchange)).isSaved) onSaved()
  }

  return (
    <Sheet
      title={`Refund ${money.formatMoney(sale.total)}`}
      subtitle="Its items go back into stock"
      onClose={onClose}
      footer={
        <>
          {isEditing && (
            <ValueRow label="These bills">
              <Badge {...describeBalance(owedAmount, money)} />
            </ValueRow>
          )}
          <Notice tone="danger" message={errorMessage} />
          <Button
            label="Record refund"
            isDisabled={owedAmount !== 0}
            isPending={isPending}
            onPress={saveRefund}
          />
        </>
      }
    >
      <Notice icon="credit-card" message={describeNonCashRefund(sale, money)} />
      {sale.cashAmount > 0 && (
        <View>
          <ValueRow label="Cash to refund" value={money.formatAmount(sale.cashAmount)} isStrong />
          {!isEditing && (
            <>
              <BillRow label="Hand back" counts={exchange.outCounts} money={money} />
              <BillRow label="Take back" counts={exchange.inCounts} money={money} />
              <Button variant="text" label="Edit bills" onPress={() => setIsEditing(true)} />
            </>
          )}
        </View>
      )}
      {isProposalShort && <RefundShortfallNotice amount={sale.cashAmount} />}
      {isEditing && (
        <CashExchangeEditor
          exchange={exchange}
          onChange={setExchange}
          direction={direction}
          onDirectionChange={setDirection}
          labels={DIRECTION_LABELS}
          drawerCounts={drawerCounts}
        />
      )}
    </Sheet>
  )
}
