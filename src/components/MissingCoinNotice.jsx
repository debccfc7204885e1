// Offers to add a coin to the event when its denominations cannot form an amount.
import { getCurrency } from '../constants/currencies'
import { useEvent } from '../context/EventContext'
import { useSnackbar } from '../context/SnackbarContext'
import { describeWriteError } from '../domain/RuleError'
import { findMissingCoin } from '../domain/tender'
import Notice from './Notice'

/** onAddCoin(coin) returns a promise. fallback is rendered when no coin is missing. */
export default function MissingCoinNotice({ amount, denominations, onAddCoin, fallback = null }) {
  const { event, money } = useEvent()
  const showSnackbar = useSnackbar()
  const { defaultDenominations, optionalDenominations } = getCurrency(event.currency)
  const candidateCoins = [...defaultDenominations, ...optionalDenominations]
  const coin = findMissingCoin({ amount, denominations, candidateCoins })
  if (coin === null) return fallback

  function addCoin() {
    onAddCoin(coin).catch((error) =>
      showSnackbar({ message: describeWriteError(error), tone: 'danger' }),
    )
  }

  return (
    <Notice
      tone="warning"
      message={`This event’s bills and coins cannot add up to ${money.formatAmount(amount)}.`}
      actionLabel={`Add a ${money.formatDenomination(coin)} coin`}
      onAction={addCoin}
    />
  )
}
