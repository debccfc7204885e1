import { screen } from '@testing-library/react-native'
import { closeEvent } from '../../src/database/eventRepository'
import { saveExpense } from '../../src/database/expenseRepository'
import { createEvent, createOpenEvent, createSale, createTestDatabase } from '../factories'
import { press, renderApp } from '../renderApp'

function buildDates(startDate, endDate = startDate) {
  return { startDate, endDate }
}

test('an open event shows its day and its net so far', async () => {
  const { database, variant } = await createOpenEvent({ variant: { unitCost: 200 } })
  await createSale(database, { variant, qty: 3 })

  await renderApp({ database })

  expect(screen.getByText('Day 1 of 1')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Net so far, +$24.00' })).toBeOnTheScreen()
})

test('an open event whose last day has passed is ready to close out', async () => {
  const { database } = await createOpenEvent({ event: buildDates('2020-03-13') })

  await renderApp({ database })

  expect(screen.getByText('Ready to close out')).toBeOnTheScreen()
})

test.each([
  ['Sell at Winter Comic Fair', 'Sell'],
  [/^Net so far/, 'Numbers'],
])('%s on the ticket opens the %s tab', async (buttonName, tabName) => {
  const { database } = await createOpenEvent()
  await renderApp({ database })

  await press(buttonName)

  expect(await screen.findByTestId(`tab-${tabName}`)).toBeSelected()
})

test('an upcoming event shows its dates, venue, status and net', async () => {
  const database = await createTestDatabase()
  const eventId = await createEvent(database, {
    name: 'Spring Zine Fest',
    venue: 'Old Tram Depot',
    ...buildDates('2099-03-13', '2099-03-14'),
  })
  await saveExpense(database, eventId, { category: 'booth', amount: 8500, date: '2099-03-13' })

  await renderApp({ database })

  for (const text of ['Coming up', 'Mar 13–14 · Old Tram Depot', 'Planning', '−$85.00']) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test('a closed event is listed under its year, in its own currency', async () => {
  const { database, eventId, variant } = await createOpenEvent({
    event: { currency: 'JPY', ...buildDates('2020-12-05') },
  })
  await createSale(database, { variant })
  await closeEvent(database, eventId)

  await renderApp({ database })

  for (const text of ['2020', 'Closed', '+¥1,000', 'Year in numbers']) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test('Year in numbers is reachable while the only event is still open', async () => {
  const { database, variant } = await createOpenEvent()
  await createSale(database, { variant })
  await renderApp({ database })

  await press('Year in numbers')

  expect(screen.getByRole('heading', { name: /^Year/ })).toBeOnTheScreen()
})

test('the + button opens the event form', async () => {
  const { database } = await createOpenEvent()
  await renderApp({ database })

  await press('New event')

  expect(screen.getByLabelText('Event name')).toBeOnTheScreen()
})

test('the empty state leads to Restore', async () => {
  await renderApp()

  await press('Restore a backup')

  expect(screen.getByRole('heading', { name: /^Restore/ })).toBeOnTheScreen()
})

test('a failed read offers Retry, which lists the events', async () => {
  const { database } = await createOpenEvent()
  database.connection.onStatement = (sql) => {
    if (sql.includes('FROM events')) throw new Error('SQLITE_IOERR: injected failure')
  }
  await renderApp({ database })
  database.connection.onStatement = null

  await press('Retry')

  expect(screen.getByText('Winter Comic Fair')).toBeOnTheScreen()
})
