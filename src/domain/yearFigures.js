// The figures of one year's events. Amounts in different currencies are never added.
import { groupBy, sumFields } from './collections'
import { calculateEventRates } from './eventFigures'
import { sumExpensesByCategory } from './expenses'
import { calculateMargin } from './metrics'
import { mergeItemGroups } from './salesFigures'
import { getNameKey, getVariantName } from './stock'

/** An event belongs to the year of its first day, as 'YYYY'. */
export function getEventYear({ startDate }) {
  return startDate.slice(0, 4)
}

/** Returns the years that have events, newest first. */
export function listEventYears(events) {
  return [...new Set(events.map(getEventYear))].sort().reverse()
}

/** Returns the year of the latest closed event or, with none closed, the earliest year. */
export function getDefaultYear(events) {
  const closedEvents = events.filter((event) => event.status === 'closed')
  return listEventYears(closedEvents)[0] ?? listEventYears(events).at(-1)
}

/** Returns events by fieldName, 'net' or 'netPerHour', highest first and null last. */
export function rankEvents(events, fieldName) {
  const getRankValue = (event) => event[fieldName] ?? Number.MIN_SAFE_INTEGER
  return [...events].sort((left, right) => getRankValue(right) - getRankValue(left))
}

function summarizeCurrency(id, events, { itemGroups, expenseGroups }) {
  const eventIds = new Set(events.map((event) => event.id))
  const filterByEvent = (groups) => groups.filter((group) => eventIds.has(group.eventId))
  const totals = sumFields(events, ['saleCount', 'revenue', 'costOfGoods', 'expenseTotal', 'net'])
  return {
    id,
    currency: events[0].currency,
    currencyExponent: events[0].currencyExponent,
    ...totals,
    margin: calculateMargin(totals),
    events: events.map((event) => ({ ...event, ...calculateEventRates(event) })),
    // Each event has its own copy of a product, so copies are matched by name.
    items: mergeItemGroups(filterByEvent(itemGroups), (group) => getNameKey(getVariantName(group))),
    expenseCategories: sumExpensesByCategory(filterByEvent(expenseGroups)),
  }
}

/** Returns one summary per currency, the one with the most events first. */
export function buildYearFigures({ events, ...groups }) {
  return [...groupBy(events, (event) => `${event.currency}:${event.currencyExponent}`)]
    .map(([id, currencyEvents]) => summarizeCurrency(id, currencyEvents, groups))
    .sort((left, right) => right.events.length - left.events.length)
}
