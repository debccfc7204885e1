import { screen } from '@testing-library/react-native'
import { getDrawerCounts } from '../../src/database/drawerRepository'
import { closeEvent } from '../../src/database/eventRepository'
import { createEvent, createTestDatabase, createVariant, failNextWrite } from '../factories'
import { press, renderEventTab } from '../renderApp'
import { setUpSellTests } from '../sellActions'
import { enterCounts, getDrawerPieces, SAVE_ERROR } from './cashActions'

setUpSellTests()

async function renderFloatForm({ hasStock = true } = {}) {
  const database = await createTestDatabase()
  const eventId = await createEvent(database)
  if (hasStock) await createVariant(database, eventId)
  await renderEventTab('Cash', { database })
  return { database, eventId }
}

test('steppers and typed counts add up to the total', async () => {
  await renderFloatForm()

  await press('Increase count of 20')
  await enterCounts({ 5: 3 })

  expect(screen.getByText('$35.00')).toBeOnTheScreen()
})

test('Count in makes the float the drawer', async () => {
  await renderFloatForm()
  await enterCounts({ 5: 3, 1: 10 })

  await press('Count in')

  expect(getDrawerPieces()).toEqual(['3 × 5', '10 × 1'])
})

test('a counted float leads on to Sell', async () => {
  await renderFloatForm()
  await enterCounts({ 5: 3 })
  await press('Count in')

  await press('Start selling')

  expect(screen.getByTestId('tab-Sell')).toBeSelected()
})

test('a float counted before any stock leads on to Stock', async () => {
  await renderFloatForm({ hasStock: false })
  await enterCounts({ 5: 3 })
  await press('Count in')

  await press('Add stock')

  expect(screen.getByTestId('tab-Stock')).toBeSelected()
})

test('a float of zero is allowed', async () => {
  await renderFloatForm()

  await press('Count in')
  await press('Start with no cash')

  expect(screen.getByRole('button', { name: /^Opening float, .*\$0\.00$/ })).toBeOnTheScreen()
})

test('the suggested float is saved only when it is counted in', async () => {
  const { database, eventId } = await renderFloatForm()

  await press('Fill in')

  expect(screen.getByLabelText('count of 10')).not.toHaveDisplayValue('0')
  expect(await getDrawerCounts(database, eventId)).toEqual({})
})

test('a failed Count in keeps the numbers and can be retried', async () => {
  const { database } = await renderFloatForm()
  await enterCounts({ 5: 3 })
  failNextWrite(database)

  await press('Count in')
  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
  await press('Count in')

  expect(getDrawerPieces()).toEqual(['3 × 5'])
})

test('leaving the event asks before dropping a started float', async () => {
  await renderFloatForm()
  await enterCounts({ 5: 3 })

  await press('Back')

  expect(screen.getByText('Discard your float?')).toBeOnTheScreen()
})

test('an event closed without a float offers no count', async () => {
  const database = await createTestDatabase()
  await closeEvent(database, await createEvent(database))

  await renderEventTab('Cash', { database })

  expect(screen.getByText('No cash was counted')).toBeOnTheScreen()
})
