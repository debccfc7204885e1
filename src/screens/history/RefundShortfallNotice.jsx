// Says why the drawer cannot pay the cash part of a refund, and what to do.
import MissingCoinNotice from '../../components/MissingCoinNotice'
import Notice from '../../components/Notice'
import { useDatabase } from '../../context/DatabaseContext'
import { useEvent } from '../../context/EventContext'
import { addDenomination } from '../../database/eventRepository'

export default function RefundShortfallNotice({ amount }) {
  const database = useDatabase()
  const { event, money } = useEvent()
  const message = `The drawer cannot make exactly ${money.formatAmount(amount)}. Ask the buyer for change, or use your own cash.`

  return (
    <MissingCoinNotice
      amount={amount}
      denominations={event.denominations}
      onAddCoin={(coin) => addDenomination(database, event.id, coin)}
      fallback={<Notice tone="warning" message={message} />}
    />
  )
}
