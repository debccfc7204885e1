// Calendar dates ('YYYY-MM-DD') and times of day ('HH:mm'), which belong to no time zone.
import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameMonth } from 'date-fns/isSameMonth'
import { isValid } from 'date-fns/isValid'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

const LOCAL_DATE = /^\d{4}-\d{2}-\d{2}$/

/** Returns the calendar date of an instant in the device's time zone. */
export function toLocalDate(date) {
  return lightFormat(date, 'yyyy-MM-dd')
}

/** Returns the time of day of an instant in the device's time zone. */
export function toLocalTime(date) {
  return lightFormat(date, 'HH:mm')
}

/** Returns a Date at local noon, an hour that no daylight saving change skips. */
export function parseLocalDate(text) {
  return parseISO(`${text}T12:00`)
}

export function isLocalDate(text) {
  return typeof text === 'string' && LOCAL_DATE.test(text) && isValid(parseLocalDate(text))
}

/** Counts the days from startDate to endDate, both included. */
export function countEventDays({ startDate, endDate }) {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate)) + 1
}

export function listEventDates(event) {
  const start = parseLocalDate(event.startDate)
  return Array.from({ length: countEventDays(event) }, (_, index) =>
    toLocalDate(addDays(start, index)),
  )
}

/** Jan 8, 2027 */
export function formatDate(localDate) {
  return format(parseLocalDate(localDate), 'MMM d, yyyy')
}

/** Fri, Jan 8 */
export function formatWeekdayDate(localDate) {
  return format(parseLocalDate(localDate), 'EEE, MMM d')
}

/** Friday */
export function formatWeekday(localDate) {
  return format(parseLocalDate(localDate), 'EEEE')
}

/** Dec 5; Jan 8–10; Jan 30 – Feb 1 */
export function formatDateRange({ startDate, endDate }) {
  const start = parseLocalDate(startDate)
  const end = parseLocalDate(endDate)
  const startText = format(start, 'MMM d')
  if (startDate === endDate) return startText
  if (isSameMonth(start, end)) return `${startText}–${format(end, 'd')}`
  return `${startText} – ${format(end, 'MMM d')}`
}

// No Date is built for a time of day: the device's time zone may skip that hour.
function formatClockTime(hour, minuteText) {
  return `${hour % 12 || 12}${minuteText} ${hour % 24 < 12 ? 'am' : 'pm'}`
}

/** 1:05 pm */
export function formatTime(localTime) {
  const [hour, minute] = localTime.split(':')
  return formatClockTime(Number(hour), `:${minute}`)
}

/** Fri, Jan 8 · 1:05 pm */
export function formatDayAndTime({ localDate, localTime }) {
  return `${formatWeekdayDate(localDate)} · ${formatTime(localTime)}`
}

/** 1 pm */
export function formatHour(hour) {
  return formatClockTime(hour, '')
}

/** Returns "Day 2 of 3" when today (a local date) is in the event, and otherwise its date range. */
export function describeEventDay(event, today) {
  if (today < event.startDate || today > event.endDate) return formatDateRange(event)
  const dayNumber = countEventDays({ startDate: event.startDate, endDate: today })
  return `Day ${dayNumber} of ${countEventDays(event)}`
}
