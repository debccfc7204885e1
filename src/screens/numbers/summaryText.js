// The captions of the key figures on Numbers.
import { countEventDays, formatTime, formatWeekday, formatWeekdayDate } from '../../domain/dates'

const DAYS_PER_WEEK = 7

export const EXPLANATION_HINT = 'Shows how this is worked out'

/** "Cash 467 · other 817.50". Zero decimals are dropped so that it fits a tile. */
export function describeRevenueSplit({ cashRevenue, otherRevenue }, money) {
  return `Cash ${money.formatDenomination(cashRevenue)} · other\u00a0${money.formatDenomination(otherRevenue)}`
}

/** Returns whether a weekday alone identifies each date of { startDate, endDate }. */
export function hasDistinctWeekdays(dateRange) {
  return countEventDays(dateRange) <= DAYS_PER_WEEK
}

function describeSaleDay(event, localDate) {
  const isInEvent = localDate >= event.startDate && localDate <= event.endDate
  return isInEvent && hasDistinctWeekdays(event)
    ? formatWeekday(localDate)
    : formatWeekdayDate(localDate)
}

export function describeBreakEven({ event, net, expenseTotal, breakEvenSale }, money) {
  if (expenseTotal === 0) return 'No expenses logged'
  if (breakEvenSale === null) {
    const shortfallText = money.formatMoney(-net)
    return event.status === 'closed'
      ? `Ended ${shortfallText} short of covering your costs`
      : `${shortfallText} more profit covers your costs`
  }
  const { localDate, localTime } = breakEvenSale
  return `Costs covered on ${describeSaleDay(event, localDate)} at ${formatTime(localTime)}`
}
