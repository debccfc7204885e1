// One sale in detail, with Void.
import { useState } from 'react'
import Button from '../../components/Button'
import Notice from '../../components/Notice'
import Sheet from '../../components/Sheet'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { voidSale } from '../../database/saleRepository'
import { formatDayAndTime } from '../../domain/dates'
import { describeMistakeVoid, describeRefund } from '../../domain/voidText'
import { useMutation } from '../../hooks/useMutation'
import RefundSheet from './RefundSheet'
import SaleDetails from './SaleDetails'

const VOID_MESSAGES = {
  mistake: 'Voided as a mistake. It counts nowhere.',
  refund: 'Refunded. It no longer counts in revenue or as stock sold.',
}

/** cashState is { drawerCounts, floatCounts }. */
export default function SaleSheet({ sale, cashState, onClose }) {
  const { money, isClosed } = useEvent()
  const { choose } = useDialog()
  const { run, isPending, errorMessage } = useMutation(voidSale)
  const [isRefunding, setIsRefunding] = useState(false)

  async function chooseVoidKind() {
    const voidKind = await choose({
      title: 'Void this sale?',
      message: 'Either way it leaves your revenue, and its items go back into stock.',
      options: [
        {
          value: 'mistake',
          label: 'It was a mistake',
          description: describeMistakeVoid(sale, cashState, money),
          isDestructive: true,
        },
        {
          value: 'refund',
          label: 'Refund the buyer',
          description: describeRefund(sale, cashState, money),
        },
      ],
    })
    if (voidKind === 'refund') setIsRefunding(true)
    if (voidKind === 'mistake' && (await run(sale.id)).isSaved) onClose()
  }

  if (isRefunding) {
    return (
      <RefundSheet
        sale={sale}
        drawerCounts={cashState.drawerCounts}
        onSaved={onClose}
        onClose={() => setIsRefunding(false)}
      />
    )
  }

  const footer = (
    <>
      <Notice tone="danger" message={errorMessage} />
      <Button variant="destructive" label="Void" isPending={isPending} onPress={chooseVoidKind} />
    </>
  )
  return (
    <Sheet
      title="Sale"
      subtitle={formatDayAndTime(sale)}
      onClose={onClose}
      footer={!isClosed && sale.voidKind === null && footer}
    >
      <Notice icon="slash" message={VOID_MESSAGES[sale.voidKind]} />
      <SaleDetails sale={sale} />
      {isClosed && sale.voidKind === null && (
        <Notice icon="lock" message="This event is closed. Reopen it to void a sale." />
      )}
    </Sheet>
  )
}
