// The running total of a cash movement that is being entered.
import Badge from '../../components/Badge'
import { useEvent } from '../../context/EventContext'
import { getExchangeAmount } from '../../domain/cashExchange'
import { sumCounts } from '../../domain/denominationCounts'
import TotalCard from './TotalCard'

function describeBalance(amount, money) {
  if (amount === 0) return { label: 'Even swap', hue: 'green' }
  const label = `${money.formatAmount(Math.abs(amount))} to ${amount < 0 ? 'get' : 'give'}`
  return { label, hue: 'amber' }
}

export default function MovementTotalCard({ kind, exchange, drawerCounts }) {
  const { money } = useEvent()
  const amount = getExchangeAmount(exchange)

  if (kind === 'break') {
    const swapAmount = Math.max(sumCounts(exchange.outCounts), sumCounts(exchange.inCounts))
    return (
      <TotalCard
        label="Swapping"
        amountText={money.formatMoney(swapAmount)}
        caption="Both sides must match"
        badge={swapAmount > 0 && <Badge {...describeBalance(amount, money)} />}
      />
    )
  }
  return (
    <TotalCard
      label={kind === 'in' ? 'Going in' : 'Going out'}
      amountText={money.formatMoney(kind === 'in' ? amount : -amount)}
      caption={`Drawer after ${money.formatAmount(sumCounts(drawerCounts) + amount)}`}
    />
  )
}
