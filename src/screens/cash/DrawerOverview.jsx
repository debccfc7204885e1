// The drawer as it stands, above its timeline.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import AppList from '../../components/AppList'
import EmptyState from '../../components/EmptyState'
import SectionHeader from '../../components/SectionHeader'
import { formatWeekdayDate } from '../../domain/dates'
import CountSheet from './CountSheet'
import DrawerSummary from './DrawerSummary'
import MovementSheet from './MovementSheet'
import TimelineRow from './TimelineRow'

export default function DrawerOverview({ cashData, onRecount }) {
  const navigation = useNavigation()
  const [selectedId, setSelectedId] = useState(null)
  const selectedEntry = cashData.timeline.find((entry) => entry.id === selectedId)
  const closeSheet = () => setSelectedId(null)

  function openEntry(entry) {
    if (entry.type === 'sales') navigation.navigate('SalesHistory')
    else setSelectedId(entry.id)
  }

  function renderEntry({ item }) {
    if (item.type === 'day') return <SectionHeader title={formatWeekdayDate(item.localDate)} />
    return <TimelineRow entry={item} onPress={() => openEntry(item)} />
  }

  if (cashData.floatCounts.length === 0) {
    return (
      <EmptyState
        icons={['dollar-sign', 'inbox', 'lock']}
        title="No cash was counted"
        message="This event was closed before a float was counted in."
      />
    )
  }
  return (
    <>
      <AppList
        data={cashData.timeline}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        ListHeaderComponent={<DrawerSummary cashData={cashData} onRecount={onRecount} />}
      />
      {selectedEntry?.type === 'count' && (
        <CountSheet floatCount={selectedEntry} onClose={closeSheet} />
      )}
      {selectedEntry?.type === 'movement' && (
        <MovementSheet movement={selectedEntry} cashData={cashData} onClose={closeSheet} />
      )}
    </>
  )
}
