// Offers to add a coin to the event when its denominations cannot form the change.
import Notice from '../../components/Notice'
import { getCurrency } from '../../constants/currencies'
import { useEvent } from '../../context/EventContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { describeWriteError } from '../../domain/RuleError'
import { findMissingCoin } from '../../domain/tender'
import { useRegister } from './CheckoutContext'

export default function MissingCoinNotice({ changeDue }) {
  const { event, money } = useEvent()
  const { denominations, recorder } = useRegister()
  const showSnackbar = useSnackbar()
  const { defaultDenominations, optionalDenominations } = getCurrency(event.currency)
  const candidateCoins = [...defaultDenominations, ...optionalDenominations]
  const coin = findMissingCoin({ amount: changeDue, denominations, candidateCoins })
  if (coin === null) return null

  function addCoin() {
    recorder
      .addCoin(coin)
      .catch((error) => showSnackbar({ message: describeWriteError(error), tone: 'danger' }))
  }

  return (
    <Notice
      tone="warning"
      message={`This event’s bills and coins cannot add up to ${money.formatAmount(changeDue)}.`}
      actionLabel={`Add a ${money.formatDenomination(coin)} coin`}
      onAction={addCoin}
    />
  )
}
