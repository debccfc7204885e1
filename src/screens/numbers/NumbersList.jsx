// The scrolling content of Numbers. Only the sell-through rows are many, so the rest is the header.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import AppList from '../../components/AppList'
import BestSellersCard from '../../components/BestSellersCard'
import { useEvent } from '../../context/EventContext'
import { buildDayFigures } from '../../domain/eventFigures'
import DayFilter from './DayFilter'
import DaySummary from './DaySummary'
import EventSummary from './EventSummary'
import ExplanationSheet from './ExplanationSheet'
import HourlySalesCard from './HourlySalesCard'
import MoneyCards from './MoneyCards'
import SellThroughRow from './SellThroughRow'
import { listSellThroughRows } from './sellThroughRows'

function getRowType(row) {
  return row.type
}

export default function NumbersList({ figures }) {
  const { money } = useEvent()
  const [selectedDate, setSelectedDate] = useState(null)
  const [topic, setTopic] = useState(null)
  // Editing the event or voiding a sale can remove the selected date.
  const localDate =
    figures.dates.length > 1 && figures.dates.includes(selectedDate) ? selectedDate : null
  const isWholeEvent = localDate === null
  const shownFigures = isWholeEvent ? figures : buildDayFigures(figures, localDate)
  const Summary = isWholeEvent ? EventSummary : DaySummary

  const header = (
    <View>
      <DayFilter dates={figures.dates} value={localDate} onChange={setSelectedDate} />
      <View style={styles.cards}>
        <Summary figures={shownFigures} onExplain={setTopic} />
        <HourlySalesCard key={localDate} hourlySales={shownFigures.hourlySales} />
        <MoneyCards figures={shownFigures} isWholeEvent={isWholeEvent} onExplain={setTopic} />
        <BestSellersCard
          items={shownFigures.items}
          money={money}
          onExplain={() => setTopic('bestSellers')}
        />
      </View>
    </View>
  )

  return (
    <>
      <AppList
        data={isWholeEvent ? listSellThroughRows(figures.products) : []}
        renderItem={({ item }) => (
          <SellThroughRow row={item} onExplain={() => setTopic('sellThrough')} />
        )}
        getItemType={getRowType}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
      {topic && (
        <ExplanationSheet topic={topic} figures={shownFigures} onClose={() => setTopic(null)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  cards: { gap: 10, marginTop: 6, marginBottom: 10 },
})
