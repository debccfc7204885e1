// The start and end date fields of the event form.
import { addDays } from 'date-fns/addDays'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import FormDateField from '../../components/FormDateField'
import { countEventDays, formatWeekday, parseLocalDate, toLocalDate } from '../../domain/dates'
import { formatCount } from '../../domain/text'

export default function EventDateFields({ form }) {
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] })
  const [isEndDateChosen, setIsEndDateChosen] = useState(false)
  const dayCount = countEventDays({ startDate, endDate })
  const weekdays = (dayCount === 1 ? [startDate] : [startDate, endDate]).map(formatWeekday)

  // The event keeps its length, unless the vendor chose the end date: that stays while it is valid.
  function getEndDateAfterMove(nextStartDate) {
    if (isEndDateChosen) return endDate < nextStartDate ? nextStartDate : endDate
    return toLocalDate(addDays(parseLocalDate(nextStartDate), dayCount - 1))
  }

  function handleStartChange(nextStartDate) {
    form.setValue('endDate', getEndDateAfterMove(nextStartDate), {
      shouldDirty: true,
      shouldValidate: true,
    })
  }

  function handleEndChange() {
    setIsEndDateChosen(true)
    form.trigger('endDate')
  }

  return (
    <>
      <FormDateField form={form} name="startDate" label="Start date" onChange={handleStartChange} />
      <FormDateField
        form={form}
        name="endDate"
        label="End date"
        hint={`${formatCount(dayCount, 'day')}, ${weekdays.join(' to ')}`}
        onChange={handleEndChange}
      />
    </>
  )
}
