import { fireEvent, screen } from '@testing-library/react-native'
import { recordCashMovement } from '../../src/database/cashMovementRepository'
import { saveExpense } from '../../src/database/expenseRepository'
import { countAllRows, createOpenEvent, createSale } from '../factories'
import { press, renderApp } from '../renderApp'

test('acceptance 1: a fresh install shows an empty list with Create, and no sign-in', async () => {
  await renderApp()

  expect(screen.getByText('No events yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Create an event' })).toBeOnTheScreen()
  expect(screen.queryByText(/sign.?in|log.?in|account|password/i)).toBeNull()
})

test('acceptance 12: deleting an event that has sales leaves no row in any table', async () => {
  const { database, eventId, variant } = await createOpenEvent()
  await createSale(database, { variant, payment: { tenderedCounts: { 2000: 1 } } })
  await saveExpense(database, eventId, { category: 'booth', amount: 8500, date: '2027-01-08' })
  await recordCashMovement(database, eventId, { kind: 'in', inCounts: { 100: 5 } })
  await renderApp({ database })
  fireEvent.press(screen.getByText('Winter Comic Fair'))
  await press(/Event details$/)

  await press('Delete event')
  await press('Delete')

  expect(await screen.findByText('No events yet')).toBeOnTheScreen()
  expect(await countAllRows(database)).toBe(0)
})
