// Arranges events into the rows of the Events list.
import { groupBy } from '../../domain/collections'

function buildSection(heading, events) {
  if (events.length === 0) return []
  return [
    { id: heading.title, type: 'heading', ...heading },
    ...events.map((event) => ({ id: event.id, type: 'card', event })),
  ]
}

/**
 * events is newest first and today is a local date. Returns rows of type 'ticket' for open events,
 * then 'heading' and 'card' rows: upcoming events soonest first, and the rest by year. The link to
 * Year in numbers is on the first year's heading, or in a 'yearLink' row when there is no year.
 */
export function buildEventListRows(events, today) {
  const isOpen = (event) => event.status === 'open'
  const isUpcoming = (event) => event.status === 'planning' && event.endDate >= today
  const pastEvents = events.filter((event) => !isOpen(event) && !isUpcoming(event))
  const pastRows = [...groupBy(pastEvents, (event) => event.startDate.slice(0, 4))].flatMap(
    ([year, yearEvents], index) =>
      buildSection({ title: year, hasYearLink: index === 0 }, yearEvents),
  )

  return [
    ...events.filter(isOpen).map((event) => ({ id: event.id, type: 'ticket', event })),
    ...buildSection({ title: 'Coming up' }, events.filter(isUpcoming).reverse()),
    ...(pastRows.length > 0 ? pastRows : [{ id: 'yearLink', type: 'yearLink' }]),
  ]
}
