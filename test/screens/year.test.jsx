import { fireEvent, screen } from '@testing-library/react-native'
import { saveFloatCount } from '../../src/database/drawerRepository'
import { closeEvent, deleteEvent } from '../../src/database/eventRepository'
import { createEvent, createSale, createTestDatabase, createVariant } from '../factories'
import { createExpense } from '../figureFactories'
import { flushUpdates, press, renderApp } from '../renderApp'

/** Sells qty prints at 1000 with a unit cost of 200, in minor units. */
async function createClosedEvent(database, { date, qty, expense, ...fields }) {
  const eventId = await createEvent(database, { startDate: date, endDate: date, ...fields })
  const variant = await createVariant(database, eventId, { unitCost: 200, openingQty: 50 })
  await saveFloatCount(database, eventId, { kind: 'opening', counts: {} })
  await createSale(database, { variant, qty })
  await createExpense(database, eventId, expense.amount, expense)
  await closeEvent(database, eventId)
  return eventId
}

const EVENTS = [
  {
    name: 'Long Con',
    date: '2025-03-07',
    qty: 20,
    expense: { amount: 6000 },
    sellingHoursPerDay: 10,
  },
  {
    name: 'Pop-up',
    date: '2025-06-01',
    qty: 10,
    expense: { amount: 2000, category: 'travel' },
    sellingHoursPerDay: 2,
  },
  {
    name: 'Mail Order',
    date: '2025-07-01',
    qty: 1,
    expense: { amount: 1000 },
    sellingHoursPerDay: 0,
  },
  { name: 'Tokyo Fair', date: '2025-08-15', qty: 7, expense: { amount: 600 }, currency: 'JPY' },
  { name: 'First Fair', date: '2024-12-31', qty: 2, expense: { amount: 100 } },
]

async function renderYear() {
  const database = await createTestDatabase()
  for (const event of EVENTS) await createClosedEvent(database, event)
  const { services } = await renderApp({ database })
  fireEvent.press((await screen.findAllByRole('button', { name: 'Year in numbers' }))[0])
  await flushUpdates()
  return services
}

function listRankedEvents() {
  return screen
    .getAllByRole('button', { name: /^(Long Con|Pop-up|Mail Order):/ })
    .map((row) => row.props.accessibilityLabel.split(', ')[0])
}

test('each currency has its own totals', async () => {
  await renderYear()

  expect(screen.getByLabelText('Net in 2025, +$158.00, 51% margin, 3 events')).toBeVisible()
  expect(screen.getByLabelText('Net in 2025, +¥5,000, 71% margin, 1 event')).toBeVisible()
})

test('events are ranked by net, then by net per hour with no hours last', async () => {
  await renderYear()
  expect(listRankedEvents()).toEqual([
    'Long Con: +$100.00',
    'Pop-up: +$60.00',
    'Mail Order: −$2.00',
  ])

  fireEvent.press(screen.getAllByRole('radio', { name: 'Net per hour' })[0])

  expect(listRankedEvents()).toEqual(['Pop-up: +$30.00', 'Long Con: +$10.00', 'Mail Order: —'])
})

test('the chart is described in date order', async () => {
  await renderYear()

  expect(screen.getByRole('img', { name: /^Events/ })).toHaveAccessibleName(
    'Events in date order. Long Con: +$100.00. Pop-up: +$60.00. Mail Order: −$2.00',
  )
})

test('best sellers and expenses are added across the events of one currency', async () => {
  await renderYear()

  for (const label of [
    'A5 Print, 31 sold',
    'A5 Print, 7 sold',
    'Booth, 70.00, 78%',
    'Travel, 20.00, 22%',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible()
  }
})

test('the picker changes the year and what is exported', async () => {
  const { fileExporter } = await renderYear()

  await press('2024', 'radio')
  expect(screen.getByLabelText(/^Net in 2024, \+\$15\.00/)).toBeVisible()
  await press('Export 2024 as CSV')
  await press('Sales')

  const [{ text }] = fileExporter.shareTextFile.mock.lastCall
  expect(text).toContain('First Fair')
  expect(text).not.toContain('Long Con')
})

test('a row opens its event', async () => {
  await renderYear()

  await press(/^Pop-up:/)

  expect(await screen.findByRole('button', { name: /^Net, \+\$60\.00/ })).toBeVisible()
})

test('with no events left the screen offers to create one', async () => {
  const database = await createTestDatabase()
  const eventId = await createClosedEvent(database, EVENTS[0])
  await renderApp({ database })
  await deleteEvent(database, eventId)

  await press('Year in numbers')

  expect(screen.getByRole('heading', { name: 'No events to compare yet' })).toBeVisible()
  expect(screen.getByRole('button', { name: 'Create an event' })).toBeVisible()
})
