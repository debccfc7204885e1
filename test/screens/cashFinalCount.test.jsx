import { screen } from '@testing-library/react-native'
import { failNextWrite } from '../factories'
import { listFloatCounts } from '../queries'
import { press } from '../renderApp'
import { setUpSellTests } from '../sellActions'
import { enterCounts, renderCashTab, SAVE_ERROR } from './cashActions'

setUpSellTests()

async function enterFinalCount() {
  const context = await renderCashTab()
  await press('Close out')
  await press('Count the drawer')
  await enterCounts({ 5: 4, 1: 5 })
  return context
}

test('a final count is saved with its difference and returns to the closeout', async () => {
  const { database, eventId } = await enterFinalCount()

  await press('Save final count')

  const floatCounts = await listFloatCounts(database, eventId)
  expect(floatCounts.at(-1)).toMatchObject({ kind: 'closing', total: 2500, difference: -500 })
  expect(screen.getByRole('heading', { name: 'Closeout' })).toBeOnTheScreen()
})

test('a failed final count keeps the numbers', async () => {
  const { database } = await enterFinalCount()
  failNextWrite(database)

  await press('Save final count')

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
  expect(screen.getByLabelText('count of 5')).toHaveDisplayValue('4')
})

test('Back asks before dropping a final count', async () => {
  await enterFinalCount()

  await press('Back')

  expect(screen.getByText('Discard this count?')).toBeOnTheScreen()
})
