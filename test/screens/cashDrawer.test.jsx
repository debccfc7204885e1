import { screen } from '@testing-library/react-native'
import { recordCashMovement } from '../../src/database/cashMovementRepository'
import { closeEvent } from '../../src/database/eventRepository'
import { createOpenEvent, createSale } from '../factories'
import { openTab, press, renderEventTab } from '../renderApp'
import { setUpSellTests } from '../sellActions'
import { getDrawerPieces, renderCashTab, sellForTwenty } from './cashActions'

setUpSellTests()

test('the drawer holds the float plus the tender less the change', async () => {
  await renderCashTab({ seed: sellForTwenty })

  expect(getDrawerPieces()).toEqual(['1 × 20', '3 × 5', '5 × 1'])
  expect(screen.getByText('$40.00')).toBeOnTheScreen()
})

test('each bill shows how many typical sales it can be broken for', async () => {
  await renderCashTab()

  expect(screen.getByLabelText('Paid with 50: Cannot break')).toBeOnTheScreen()
  expect(screen.getByLabelText('Paid with 20: 3 sales')).toBeOnTheScreen()
  expect(screen.getByLabelText('Paid with 10: 9+ sales')).toBeOnTheScreen()
})

test('a typical sale above the largest bill is explained', async () => {
  await renderCashTab({ variant: { price: 6500 } })

  expect(screen.getByText(/65\.00 is more than your largest bill, the 50/)).toBeOnTheScreen()
})

test('the denomination that limits the change is named', async () => {
  await renderCashTab({ variant: { price: 1200 }, floatCounts: { 1000: 30, 500: 20, 100: 3 } })

  expect(screen.getByText(/^More 1s would help most/)).toBeOnTheScreen()
})

test('a negative count is shown with an offer to recount', async () => {
  const payment = { tenderedCounts: { 2000: 1 }, changeCounts: { 1000: 1 } }
  await renderCashTab({
    seed: ({ database, variant }) => createSale(database, { variant, payment }),
  })
  expect(getDrawerPieces()).toContain('−1 × 10')

  await press('Recount now')

  expect(screen.getByText('Expected −1')).toBeOnTheScreen()
})

test('the timeline summarises the cash sales between movements', async () => {
  await renderCashTab({
    async seed(context) {
      const { database, eventId, variant } = context
      await sellForTwenty(context)
      await createSale(database, { variant })
      await sellForTwenty(context)
      await recordCashMovement(database, eventId, { kind: 'out', outCounts: { 2000: 1 } })
      await createSale(database, {
        variant,
        payment: { tenderedCounts: { 2000: 1 }, keepsChange: true },
      })
    },
  })

  for (const name of [
    /^2 cash sales, .*\+\$20\.00, Drawer 50\.00$/,
    /^Cash out, .*−\$20\.00, Drawer 30\.00$/,
    /^1 cash sale, .*\+\$20\.00, Drawer 50\.00$/,
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  }
})

test('a closed event has no cash actions and no Void', async () => {
  await renderCashTab({
    async seed({ database, eventId }) {
      await recordCashMovement(database, eventId, { kind: 'in', inCounts: { 100: 1 } })
      await closeEvent(database, eventId)
    },
  })
  expect(screen.queryByRole('button', { name: /^(Recount|Cash out)$/ })).toBeNull()

  await press(/^Cash in, /)

  expect(screen.getByLabelText('Came in, 1')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull()
})

test('a failed read offers Retry', async () => {
  const { database } = await createOpenEvent()
  await renderEventTab('Stock', { database })
  database.connection.onStatement = () => {
    throw new Error('SQLITE_IOERR: injected failure')
  }
  await openTab('Cash')
  database.connection.onStatement = null

  await press('Retry')

  expect(getDrawerPieces()).toEqual(['5 × 5', '5 × 1'])
})
