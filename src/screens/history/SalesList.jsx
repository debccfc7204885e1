// The list of sales, and the sheet of the selected one.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import AppList from '../../components/AppList'
import EmptyState from '../../components/EmptyState'
import { useEvent } from '../../context/EventContext'
import { listHistoryRows } from '../../domain/salesHistory'
import DayHeader from './DayHeader'
import SaleRow from './SaleRow'
import SaleSheet from './SaleSheet'

/** history is the result of getSalesHistory. */
export default function SalesList({ history }) {
  const navigation = useNavigation()
  const { isClosed } = useEvent()
  const [selectedId, setSelectedId] = useState(null)
  const rows = listHistoryRows(history.sales)
  const selectedSale = history.sales.find((sale) => sale.id === selectedId)

  function renderRow({ item }) {
    if (item.type === 'day') return <DayHeader day={item} />
    return <SaleRow sale={item.sale} onPress={() => setSelectedId(item.id)} />
  }

  if (history.sales.length === 0) {
    return (
      <EmptyState
        icons={['tag', 'clock', 'credit-card']}
        title={isClosed ? 'No sales' : 'No sales yet'}
        message={
          isClosed
            ? 'Nothing was sold at this event.'
            : 'Each sale shows here with its time, items and change, and can be voided.'
        }
        actionLabel={isClosed ? null : 'Start selling'}
        actionIcon="tag"
        onAction={() => navigation.popTo('Hub', { screen: 'Sell' })}
      />
    )
  }
  return (
    <>
      <AppList data={rows} getItemType={(row) => row.type} renderItem={renderRow} />
      {selectedSale && (
        <SaleSheet sale={selectedSale} cashState={history} onClose={() => setSelectedId(null)} />
      )}
    </>
  )
}
