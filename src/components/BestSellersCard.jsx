// The top items by units or by profit.
import { useState } from 'react'
import { listBestSellers } from '../domain/salesFigures'
import { formatInteger } from '../domain/text'
import FigureCard from './FigureCard'
import SegmentedControl from './SegmentedControl'
import ShareRow from './ShareRow'

const RANKING_OPTIONS = [
  { value: 'soldQty', label: 'By units' },
  { value: 'profit', label: 'By profit' },
]

/** items is the result of mergeItemGroups. Renders nothing when it is empty. */
export default function BestSellersCard({ items, money, onExplain }) {
  const [fieldName, setFieldName] = useState('soldQty')
  if (items.length === 0) return null

  const bestSellers = listBestSellers(items, fieldName)
  const topValue = Math.max(1, bestSellers[0][fieldName])
  const isByUnits = fieldName === 'soldQty'
  return (
    <FigureCard title="Best sellers" onExplain={onExplain}>
      <SegmentedControl
        isOnCard
        label="Rank best sellers"
        options={RANKING_OPTIONS}
        value={fieldName}
        onChange={setFieldName}
      />
      {bestSellers.map((item) => (
        <ShareRow
          key={item.id}
          name={item.name}
          value={
            isByUnits ? `${formatInteger(item.soldQty)} sold` : money.formatAmount(item.profit)
          }
          tone={item[fieldName] < 0 ? 'danger' : 'default'}
          ratio={item[fieldName] / topValue}
        />
      ))}
    </FigureCard>
  )
}
