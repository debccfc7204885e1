// Chooses the event to copy from.
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import SelectField from '../../../components/SelectField'
import Sheet from '../../../components/Sheet'
import { formatDate } from '../../../domain/dates'
import { joinDetails } from '../../../domain/text'
import RadioRow from './RadioRow'

export default function SourceEventField({ events, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false)

  function selectEvent(event) {
    setIsOpen(false)
    onChange(event)
  }

  return (
    <SelectField
      label="Copy from"
      value={value.name}
      isOpen={isOpen}
      onPress={() => setIsOpen(true)}
    >
      <Sheet
        isVisible={isOpen}
        title="Copy from"
        onClose={() => setIsOpen(false)}
        contentStyle={styles.events}
      >
        {events.map((event) => (
          <RadioRow
            key={event.id}
            title={event.name}
            subtitle={joinDetails([formatDate(event.startDate), event.currency])}
            isSelected={event.id === value.id}
            onPress={() => selectEvent(event)}
          />
        ))}
      </Sheet>
    </SelectField>
  )
}

const styles = StyleSheet.create({
  events: { gap: 0 },
})
