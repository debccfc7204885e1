import { screen } from '@testing-library/react-native'
import { closeEvent } from '../../src/database/eventRepository'
import { recordSale } from '../../src/database/saleRepository'
import { buildSale, createSale, failNextWrite, getRemainingQty } from '../factories'
import { press } from '../renderApp'
import { setUpSellTests } from '../sellActions'
import { setTimeZone } from '../setTimeZone'
import {
  enterCounts,
  getDrawerPieces,
  renderCashTab,
  SAVE_ERROR,
  saveRecount,
  sellForTwenty,
} from './cashActions'

setUpSellTests()

const SALE_ROW = /^A5 Print, \$/

async function renderHistory(options) {
  const context = await renderCashTab(options)
  await press('Sales history')
  return context
}

async function openVoidDialog(rowName = SALE_ROW) {
  await press(rowName)
  await press('Void')
}

function sellAt({ database, variant }, instant) {
  return createSale({ ...database, getNow: () => new Date(instant) }, { variant })
}

/** Records two 10.00 cash sales, then a recount that is 10.00 short. */
async function renderWithShortage() {
  await renderCashTab({
    async seed(context) {
      const payment = { tenderedCounts: { 1000: 1 } }
      await createSale(context.database, { variant: context.variant, payment })
      await sellForTwenty(context)
    },
  })
  await saveRecount({ 20: 1, 10: 1, 5: 1, 1: 5 })
  await press('Sales history')
}

describe('the list', () => {
  test('with no sales leads to Sell', async () => {
    await renderHistory()

    await press('Start selling')

    expect(screen.getByTestId('tab-Sell')).toBeSelected()
  })

  test('shows the time, lines, tender and change of a sale', async () => {
    await renderHistory({ seed: sellForTwenty })

    expect(screen.getByText('A5 Print')).toBeOnTheScreen()
    expect(screen.getByText(/^\d+:\d\d [ap]m · Cash 20\.00 · change 10\.00$/)).toBeOnTheScreen()
  })

  test('shows a tip and savings, which the sheet details', async () => {
    await renderHistory({
      seed({ database, variant }) {
        const payment = { tenderedCounts: { 2000: 1 }, keepsChange: true }
        const sale = buildSale({ variant, qty: 2, payment })
        return recordSale(database, { ...sale, lines: [{ ...sale.lines[0], lineTotal: 1700 }] })
      },
    })

    await press(/^2 × A5 Print, \$17\.00, .*tip 3\.00 · saved 3\.00$/)

    for (const label of ['2 × A5 Print, 20.00', 'Savings, −3.00', 'Cash taken, 20', 'Tip, 3.00']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen()
    }
  })

  test('keeps a sale on Friday at 19:00 at UTC-6 on Friday in another zone', async () => {
    await renderHistory({
      async seed(context) {
        setTimeZone('America/Chicago')
        await sellAt(context, '2027-01-08T19:00-06:00')
        await sellAt(context, '2027-01-09T10:00-06:00')
        await sellAt(context, '2027-01-09T11:00-06:00')
        setTimeZone('Asia/Tokyo')
      },
    })

    expect(screen.getByLabelText('Fri, Jan 8, 1 sale, $10.00')).toBeOnTheScreen()
    expect(screen.getByLabelText('Sat, Jan 9, 2 sales, $20.00')).toBeOnTheScreen()
    expect(screen.getByText('7:00 pm · Card/other')).toBeOnTheScreen()
  })

  test('of a closed event offers no Void', async () => {
    await renderHistory({
      async seed(context) {
        await sellForTwenty(context)
        await closeEvent(context.database, context.eventId)
      },
    })

    await press(SALE_ROW)

    expect(screen.getByText(/Reopen it to void a sale/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Void' })).toBeNull()
  })
})

describe('voiding a mistake', () => {
  test('restores stock and the drawer', async () => {
    const { database, variant } = await renderHistory({ seed: sellForTwenty })

    await openVoidDialog()
    expect(screen.getByText(/The drawer goes from 40\.00 to 30\.00/)).toBeOnTheScreen()
    await press('It was a mistake')
    await press('Back')

    expect(getDrawerPieces()).toEqual(['5 × 5', '5 × 1'])
    expect(await getRemainingQty(database, variant)).toBe(10)
  })

  test('keeps the sale listed and out of the day total', async () => {
    await renderHistory({ seed: sellForTwenty })

    await openVoidDialog()
    await press('It was a mistake')

    expect(screen.getByRole('button', { name: /^Voided, A5 Print/ })).toBeOnTheScreen()
    expect(screen.getByLabelText(/, 0 sales, \$0\.00$/)).toBeOnTheScreen()
  })

  test('can be cancelled', async () => {
    const { database, variant } = await renderHistory({ seed: sellForTwenty })

    await openVoidDialog()
    await press('Cancel')

    expect(await getRemainingQty(database, variant)).toBe(9)
  })

  test('made before a recount leaves the drawer alone', async () => {
    await renderCashTab({ seed: sellForTwenty })
    await saveRecount({ 20: 1, 5: 3, 1: 5 })
    await press('Sales history')

    await openVoidDialog()
    await press('It was a mistake')
    await press('Back')

    expect(getDrawerPieces()).toEqual(['1 × 20', '3 × 5', '5 × 1'])
  })

  test('stops a duplicate showing as a shortage', async () => {
    await renderWithShortage()

    await openVoidDialog(/Cash 20\.00/)
    expect(screen.getByText(/count goes from 10\.00 short to balanced/)).toBeOnTheScreen()
    await press('It was a mistake')
    await press('Back')

    expect(screen.getByRole('button', { name: /^Recount, .*Balanced$/ })).toBeOnTheScreen()
  })

  test('reports a failed write', async () => {
    const { database } = await renderHistory({ seed: sellForTwenty })
    failNextWrite(database)

    await openVoidDialog()
    await press('It was a mistake')

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
  })
})

describe('a refund', () => {
  async function openRefund(rowName) {
    await openVoidDialog(rowName)
    await press('Refund the buyer')
  }

  test('leaves an earlier difference and takes the cash out now', async () => {
    await renderWithShortage()

    await openRefund(/Cash 20\.00/)
    expect(screen.getByLabelText('Hand back, 10')).toBeOnTheScreen()
    await press('Record refund')
    await press('Back')

    expect(getDrawerPieces()).toEqual(['1 × 20', '1 × 5', '5 × 1'])
    expect(screen.getByRole('button', { name: /^Recount, .*10\.00 short$/ })).toBeOnTheScreen()
  })

  test('waits until edited bills add up', async () => {
    await renderHistory({ seed: sellForTwenty })
    await openRefund()

    await press('Edit bills')
    await enterCounts({ 5: 1 })

    expect(screen.getByText('5.00 still owed')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Record refund' })).toBeDisabled()
  })

  function sellAndKeepChange({ database, variant }) {
    const payment = { tenderedCounts: { 500: 1 }, keepsChange: true }
    return createSale(database, { variant, payment })
  }

  test('says when the drawer lacks the pieces for it', async () => {
    await renderHistory({ variant: { price: 325 }, seed: sellAndKeepChange })

    await openRefund()

    expect(screen.getByText(/^The drawer cannot make exactly 3\.25\./)).toBeOnTheScreen()
  })

  test('that no denomination can form is recorded after adding the offered coin', async () => {
    await renderHistory({ variant: { price: 310 }, seed: sellAndKeepChange })
    await openRefund()

    await press('Add a 0.10 coin')
    await enterCounts({ '0.10': 1 })
    await press('Record refund')

    expect(screen.getByText('Refunded')).toBeOnTheScreen()
  })

  test('keeps edited bills after a failed write', async () => {
    const { database } = await renderHistory({ seed: sellForTwenty })
    await openRefund()
    await press('Edit bills')
    await enterCounts({ 5: 1, 1: 5 })
    failNextWrite(database)

    await press('Record refund')
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen()
    await press('Record refund')
    await press('Back')

    expect(getDrawerPieces()).toEqual(['1 × 20', '2 × 5'])
  })

  test('of a split payment separates the cash from the rest', async () => {
    const payment = { tenderedCounts: { 100: 4 }, paymentLabel: 'Venmo' }
    await renderHistory({
      seed: ({ database, variant }) => createSale(database, { variant, payment }),
    })

    await openRefund()

    expect(screen.getByLabelText('Hand back, 4 × 1')).toBeOnTheScreen()
    expect(screen.getByText(/Send the 6\.00 paid by Venmo back yourself/)).toBeOnTheScreen()
  })

  test('of a card sale restores stock and leaves the drawer alone', async () => {
    const { database, variant } = await renderHistory({
      seed: (context) => createSale(context.database, context),
    })

    await openRefund()
    await press('Record refund')
    expect(screen.getByText('Refunded')).toBeOnTheScreen()
    await press('Back')

    expect(getDrawerPieces()).toEqual(['5 × 5', '5 × 1'])
    expect(await getRemainingQty(database, variant)).toBe(10)
  })

  test('that is voided from the timeline makes the sale count again', async () => {
    const { database, variant } = await renderHistory({ seed: sellForTwenty })
    await openRefund()
    await press('Record refund')
    await press('Back')

    await press(/^Refund, /)
    await press('Void')
    await press('Void entry')

    expect(getDrawerPieces()).toEqual(['1 × 20', '3 × 5', '5 × 1'])
    expect(await getRemainingQty(database, variant)).toBe(9)
  })
})
