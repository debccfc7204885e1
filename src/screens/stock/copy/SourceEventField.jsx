// Chooses the event to copy from.
import { useState } from 'react'

import SelectField from '../../../components/SelectField'
import Sheet from '../../../components/Sheet'
import { formatDate } from '../../../domain/dates'
import { joinDetails } from '../stockText'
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
        contentStyle={{ gap: 0 }}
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
