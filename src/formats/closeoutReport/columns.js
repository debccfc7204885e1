// Builders for the columns that renderTable takes. A numeric column's total is the sum of its rows.
import { sumBy } from '../../domain/collections'
import { formatTime, formatWeekdayDate } from '../../domain/dates'

export function createTextColumn(title, getText, total) {
  return { title, type: 'text', getText, total }
}

/** A column of short text that never wraps. */
export function createLabelColumn(title, getText, total) {
  return { title, type: 'label', getText, total }
}

export function createNumberColumn(title, getText, total) {
  return { title, type: 'number', getText, total }
}

/** Returns createSumColumn(title, getValue), which writes values and their sum with formatValue. */
export function bindSumColumn(records, formatValue) {
  return (title, getValue) =>
    createNumberColumn(
      title,
      (record) => formatValue(getValue(record)),
      formatValue(sumBy(records, getValue)),
    )
}

export function createTimeColumn(total) {
  const getText = ({ localDate, localTime }) =>
    `${formatWeekdayDate(localDate)}, ${formatTime(localTime)}`
  return createLabelColumn('When', getText, total)
}
