// Revenue by hour of the day. The busiest hour is highlighted until another is tapped.
import { useState } from 'react'
import AppText from '../../components/AppText'
import ColumnChart from '../../components/ColumnChart'
import FigureCard from '../../components/FigureCard'
import { useEvent } from '../../context/EventContext'
import { formatHour } from '../../domain/dates'
import { formatCount } from '../../domain/text'

function describeHourSales({ hour, revenue, saleCount }, money) {
  return `${formatHour(hour)}: ${money.formatMoney(revenue)} from ${formatCount(saleCount, 'sale')}`
}

export default function HourlySalesCard({ hourlySales }) {
  const { money } = useEvent()
  const [selectedHour, setSelectedHour] = useState(null)

  if (hourlySales.length === 0) {
    return (
      <FigureCard title="Sales by hour">
        <AppText variant="detail" tone="secondary">
          No sales to show. Your busiest hours appear here after the first one.
        </AppText>
      </FigureCard>
    )
  }

  const busiest = hourlySales.reduce((best, entry) => (entry.revenue > best.revenue ? entry : best))
  const selected = hourlySales.find((entry) => entry.hour === selectedHour) ?? busiest
  const hourTexts = hourlySales.map((entry) => describeHourSales(entry, money))
  const selectedIndex = hourlySales.indexOf(selected)
  return (
    <FigureCard title="Sales by hour" hint={`Busiest ${formatHour(busiest.hour)}`}>
      <ColumnChart
        columns={hourlySales.map(({ hour, revenue }) => ({
          label: String(hour % 12 || 12),
          value: revenue,
        }))}
        description={`Sales by hour. ${hourTexts.join('. ')}`}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedHour(hourlySales[index].hour)}
      />
      <AppText variant="caption" tone="secondary" align="center">
        {hourTexts[selectedIndex]}
      </AppText>
    </FigureCard>
  )
}
