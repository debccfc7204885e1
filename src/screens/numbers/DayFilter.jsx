// Chips that choose the whole event or one day.
import FilterChips from '../../components/FilterChips'
import { formatWeekday, formatWeekdayDate } from '../../domain/dates'
import { hasDistinctWeekdays } from './summaryText'

/** value is a local date, or null for the whole event. Renders nothing for a single day. */
export default function DayFilter({ dates, value, onChange }) {
  if (dates.length < 2) return null

  const isWithinWeek = hasDistinctWeekdays({ startDate: dates[0], endDate: dates.at(-1) })
  const dayOptions = dates.map((date) => ({
    value: date,
    label: isWithinWeek ? formatWeekday(date).slice(0, 3) : formatWeekdayDate(date),
  }))
  return (
    <FilterChips
      label="Day"
      options={[{ value: null, label: 'Whole event' }, ...dayOptions]}
      value={value}
      onChange={onChange}
    />
  )
}
