// Events by net or by net per hour: a chart in date order, and a ranked list that opens each event.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import AppText from '../../components/AppText'
import ColumnChart from '../../components/ColumnChart'
import FigureCard from '../../components/FigureCard'
import ListRow from '../../components/ListRow'
import SegmentedControl from '../../components/SegmentedControl'
import { getAmountTone } from '../../components/toneColor'
import { formatDateRange } from '../../domain/dates'
import { describeHours, formatOptionalAmount } from '../../domain/figureText'
import { rankEvents } from '../../domain/yearFigures'

const MEASURE_OPTIONS = [
  { value: 'net', label: 'Net' },
  { value: 'netPerHour', label: 'Net per hour' },
]
const STATUS_NOTES = { planning: 'planning', open: 'still open' }

function describeEvent(event) {
  const note = STATUS_NOTES[event.status] ?? describeHours(event.sellingHours)
  return `${formatDateRange(event)} · ${note}`
}

function getMonthLabel(event) {
  return formatDateRange(event).split(' ')[0]
}

export default function EventComparisonCard({ events, money }) {
  const navigation = useNavigation()
  const [fieldName, setFieldName] = useState('net')
  const [selectedId, setSelectedId] = useState(null)
  const rankedEvents = rankEvents(events, fieldName)
  const selectedEvent = events.find((event) => event.id === selectedId) ?? rankedEvents[0]
  const formatValue = (event) => formatOptionalAmount(event[fieldName], money.formatSignedMoney)
  const describeValue = (event) => `${event.name}: ${formatValue(event)}`

  return (
    <FigureCard title="Events compared">
      <SegmentedControl
        isOnCard
        label="Compare events by"
        options={MEASURE_OPTIONS}
        value={fieldName}
        onChange={setFieldName}
      />
      {events.length > 1 && (
        <>
          <ColumnChart
            columns={events.map((event) => ({
              label: getMonthLabel(event),
              value: event[fieldName] ?? 0,
            }))}
            description={`Events in date order. ${events.map(describeValue).join('. ')}`}
            selectedIndex={events.indexOf(selectedEvent)}
            onSelect={(index) => setSelectedId(events[index].id)}
          />
          <AppText variant="caption" tone="secondary" align="center">
            {describeValue(selectedEvent)}
          </AppText>
        </>
      )}
      {rankedEvents.map((event) => (
        <ListRow
          key={event.id}
          title={event.name}
          subtitle={describeEvent(event)}
          aria-label={`${describeValue(event)}, ${describeEvent(event)}`}
          trailing={
            <AppText variant="amount" tone={getAmountTone(event[fieldName])} isTabular>
              {formatValue(event)}
            </AppText>
          }
          onPress={() => navigation.navigate('Event', { eventId: event.id })}
        />
      ))}
    </FigureCard>
  )
}
