// The lines of a sale and how it was paid.
import { View } from 'react-native'
import BillRow from '../../components/BillRow'
import Divider from '../../components/Divider'
import ValueRow from '../../components/ValueRow'
import { useEvent } from '../../context/EventContext'
import { describeSaleLine, getSaleSavings } from '../../domain/salesHistory'

export default function SaleDetails({ sale }) {
  const { money } = useEvent()
  const savings = getSaleSavings(sale)

  return (
    <>
      <View>
        {sale.lines.map((line, index) => (
          <ValueRow
            key={index}
            label={describeSaleLine(line)}
            value={money.formatAmount(line.qty * line.unitPrice)}
          />
        ))}
        {savings > 0 && (
          <ValueRow label="Savings" value={money.formatAmount(-savings)} tone="positive" />
        )}
        {savings < 0 && <ValueRow label="Above list price" value={money.formatAmount(-savings)} />}
      </View>
      <Divider />
      <View>
        <ValueRow label="Total" value={money.formatMoney(sale.total)} isStrong />
        <BillRow label="Cash taken" counts={sale.tenderedCounts} money={money} />
        <BillRow label="Change given" counts={sale.changeCounts} money={money} />
        {sale.paymentLabel !== null && (
          <ValueRow
            label={sale.paymentLabel}
            value={money.formatAmount(sale.total - sale.cashAmount)}
          />
        )}
        {sale.tip > 0 && <ValueRow label="Tip" value={money.formatAmount(sale.tip)} />}
      </View>
    </>
  )
}
