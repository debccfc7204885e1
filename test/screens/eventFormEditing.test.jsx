import { screen } from '@testing-library/react-native'
import { closeEvent, getEvent } from '../../src/database/eventRepository'
import { chooseCurrency, renderEventDetails, toggleOptions } from '../eventFormActions'
import { createEvent, createOpenEvent, createTestDatabase, failNextWrite } from '../factories'
import { enterText, press } from '../renderApp'

async function renderOpenEvent() {
  const { database, eventId } = await createOpenEvent()
  await renderEventDetails(database)
  return { database, eventId }
}

async function renderPlannedEvent(fields) {
  const database = await createTestDatabase()
  const eventId = await createEvent(database, fields)
  await renderEventDetails(database)
  return { database, eventId }
}

async function renderClosedEvent() {
  const { database, eventId } = await createOpenEvent({ event: { venue: 'Pier 9' } })
  await closeEvent(database, eventId)
  await renderEventDetails(database)
}

async function confirmDelete() {
  await press('Delete event')
  await press('Delete')
}

test('a saved edit shows in the hub', async () => {
  await renderOpenEvent()
  await enterText('Event name', 'Winter Fair')

  await press('Save')

  expect(screen.getByRole('button', { name: /^Winter Fair.*Event details$/ })).toBeOnTheScreen()
})

test('the currency is locked once the event is open', async () => {
  await renderOpenEvent()

  expect(screen.getByRole('button', { name: /^Currency,/ })).toBeDisabled()
})

test('a counted denomination is locked, and the others can change', async () => {
  const { database, eventId } = await renderOpenEvent()
  expect(screen.getByRole('checkbox', { name: '$5.00' })).toBeDisabled()

  await toggleOptions(['$0.25', '$100.00'])
  await press('Save')

  const { denominations } = await getEvent(database, eventId)
  expect(denominations).toEqual([100, 500, 1000, 2000, 5000, 10000])
})

test('changing the currency warns that prices are not converted', async () => {
  await renderPlannedEvent()

  await chooseCurrency('JPY')

  expect(screen.getByText('Prices are not converted')).toBeOnTheScreen()
  expect(screen.getByText(/^\$10\.00 becomes ¥1,000\./)).toBeOnTheScreen()
})

test('changing the currency back restores the denominations of the event', async () => {
  const { database, eventId } = await renderPlannedEvent({ denominations: [50, 2000] })

  await chooseCurrency('JPY')
  await chooseCurrency('USD')

  expect(screen.queryByText('Prices are not converted')).toBeNull()
  await press('Save')
  expect(await getEvent(database, eventId)).toMatchObject({ denominations: [50, 2000] })
})

test('a closed event shows its details with nothing to edit', async () => {
  await renderClosedEvent()

  expect(screen.getByText('Pier 9')).toBeOnTheScreen()
  expect(screen.queryByLabelText('Event name')).toBeNull()
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
})

describe('Delete', () => {
  test('keeps the event when cancelled', async () => {
    const { database, eventId } = await renderOpenEvent()

    await press('Delete event')
    await press('Cancel')

    expect(await getEvent(database, eventId)).not.toBeNull()
  })

  test('with unsaved edits returns to the list without asking to discard them', async () => {
    await renderOpenEvent()
    await enterText('Event name', 'Renamed')

    await confirmDelete()

    expect(await screen.findByText('No events yet')).toBeOnTheScreen()
    expect(screen.queryByText('Discard changes?')).toBeNull()
  })

  test('works on a closed event', async () => {
    await renderClosedEvent()

    await confirmDelete()

    expect(await screen.findByText('No events yet')).toBeOnTheScreen()
  })

  test('reports a failed write and keeps the event', async () => {
    const { database, eventId } = await renderOpenEvent()
    failNextWrite(database)

    await confirmDelete()

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
    expect(await getEvent(database, eventId)).not.toBeNull()
  })
})
