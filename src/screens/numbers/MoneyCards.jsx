// The cards for payment methods and tips, the drawer and write-offs. An unused one is left out.
import AmountRows from '../../components/AmountRows'
import FigureCard from '../../components/FigureCard'
import { DEFAULT_PAYMENT_LABEL } from '../../constants/records'
import { useEvent } from '../../context/EventContext'
import {
  listDrawerRows,
  listRevenueRows,
  listTipRows,
  listWriteOffRows,
} from '../../domain/figureText'

// With no named method and no tip, the Revenue figure already says everything.
function listPaymentRows(figures) {
  const hasNamedMethod = figures.paymentTotals.some(({ label }) => label !== DEFAULT_PAYMENT_LABEL)
  const tipRows = listTipRows(figures)
  return hasNamedMethod || tipRows.length > 0 ? [...listRevenueRows(figures), ...tipRows] : []
}

function listCards(figures, isWholeEvent) {
  const paymentCard = { title: 'Payments', topic: 'revenue', rows: listPaymentRows(figures) }
  if (!isWholeEvent) return [paymentCard]
  return [
    paymentCard,
    { title: 'Drawer', topic: 'drawer', rows: listDrawerRows(figures.drawer) },
    { title: 'Write-offs', topic: 'writeOffs', rows: listWriteOffRows(figures) },
  ]
}

export default function MoneyCards({ figures, isWholeEvent, onExplain }) {
  const { money } = useEvent()
  return listCards(figures, isWholeEvent)
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, topic, rows }) => (
      <FigureCard key={topic} title={title} onExplain={() => onExplain(topic)}>
        <AmountRows rows={rows} money={money} />
      </FigureCard>
    ))
}
