import { fireEvent, screen, within } from '@testing-library/react-native'
import { saveProduct } from '../../src/database/productRepository'
import { listVariants } from '../../src/database/variantRepository'
import { createEvent, createOpenEvent, createSale, createTestDatabase } from '../factories'
import { createExpense, createFullEvent, createPlainEvent } from '../figureFactories'
import { flushUpdates, openTab, press, renderEventTab } from '../renderApp'

async function renderNumbers({ database }) {
  await renderEventTab('Numbers', { database })
  await screen.findByRole('button', { name: /^Net,/ })
}

function listLabels(pattern) {
  return screen.getAllByLabelText(pattern).map((element) => element.props['aria-label'])
}

test('an event with no records leads to Stock', async () => {
  const database = await createTestDatabase()
  await createEvent(database)
  await renderEventTab('Numbers', { database })
  expect(await screen.findByText('No numbers yet')).toBeVisible()

  await press('Go to Stock')

  expect(screen.queryByRole('heading', { name: 'No numbers yet' })).toBeNull()
})

test('zero revenue, zero hours and zero stock show dashes', async () => {
  await renderNumbers(
    await createOpenEvent({ event: { sellingHoursPerDay: 0 }, variant: { openingQty: 0 } }),
  )

  expect(screen.getByLabelText('Net, $0.00, Margin —, No expenses logged')).toBeVisible()
  expect(screen.getByLabelText('Revenue per hour, —, Net — · 0 hours')).toBeVisible()
  expect(screen.getByLabelText('Sell-through, —, 0 of 0 sold')).toBeVisible()
  expect(screen.getByLabelText('A5 Print, —, 0 of 0 sold')).toBeVisible()
})

test('a read failure offers Retry', async () => {
  const { database } = await createPlainEvent()
  await renderEventTab('Stock', { database })
  database.connection.onStatement = () => {
    throw new Error('SQLITE_IOERR: injected failure')
  }
  await openTab('Numbers')
  database.connection.onStatement = null

  await press('Retry')

  expect(screen.getByText('+$50.00')).toBeVisible()
})

test('unused additions and the day filter of a one-day event are not shown', async () => {
  await renderNumbers(await createPlainEvent())

  expect(screen.queryByText(/^(Payments|Write-offs|Tips|Whole event)/)).toBeNull()
})

test('sell-through is shown for a product and for each of its variants', async () => {
  const { database, eventId } = await createOpenEvent()
  const variants = ['Frog', 'Cat'].map((label) => ({
    label,
    price: 400,
    openingQty: 10,
    chipColor: 'green',
  }))
  await saveProduct(database, eventId, { name: 'Sticker', variants })
  await createSale(database, { variant: (await listVariants(database, eventId))[1], qty: 4 })

  await renderNumbers({ database })

  expect(listLabels(/^(Sticker|Frog|Cat), \d+%/)).toEqual([
    'Sticker, 20%, 4 of 20 sold',
    'Frog, 40%, 4 of 10 sold',
    'Cat, 0%, 0 of 10 sold',
  ])
})

test('before break-even the missing profit and the progress are shown', async () => {
  const { database, eventId } = await createPlainEvent()
  await createExpense(database, eventId, 20000)

  await renderNumbers({ database })

  expect(screen.getByText('$150.00 more profit covers your costs')).toBeVisible()
  expect(screen.getByLabelText('Break-even progress')).toHaveAccessibilityValue({ now: 50 })
})

describe('an event with every addition', () => {
  beforeEach(async () => renderNumbers(await createFullEvent()))

  test('says when costs were covered', () => {
    expect(screen.getByText('Costs covered on Saturday at 1:20 pm')).toBeVisible()
  })

  test('totals each payment method, with tips apart', () => {
    expect(listLabels(/^(Cash sales|Venmo|Card|Tips)/)).toEqual([
      'Cash sales, 57.00',
      'Venmo, 30.00',
      'Card, 20.00',
      'Tips, not in revenue, 3.00',
    ])
  })

  test('shows the cost of write-offs and the net after them', () => {
    expect(screen.getByLabelText('2 items written off, −4.00')).toBeVisible()
    expect(screen.getByLabelText('Net after write-offs, 48.00')).toBeVisible()
  })

  test('shows the expected drawer against the last count', () => {
    expect(screen.getByLabelText('Drawer expected, 80.00')).toBeVisible()
    expect(screen.getByLabelText('Final count, 81.00')).toBeVisible()
    expect(screen.getByText('1.00 over')).toBeVisible()
  })

  test('ranks best sellers by units, then by profit', async () => {
    expect(listLabels(/, \d+ sold$/)).toEqual([
      'Sticker, 8 sold',
      'Moth Garden · A5 Print, 3 sold',
      'Sketch, 1 sold',
    ])

    await press('By profit', 'radio')

    expect(listLabels(/^(Sketch|Sticker|Moth.*), [\d.]+$/)).toEqual([
      'Sketch, 45.00',
      'Sticker, 28.00',
      'Moth Garden · A5 Print, 24.00',
    ])
  })

  test('describes every hour of the chart to a screen reader', () => {
    expect(screen.getByRole('img', { name: /^Sales by hour/ })).toHaveAccessibleName(
      'Sales by hour. 10 am: $28.00 from 2 sales. 11 am: $0.00 from 0 sales. 12 pm: $0.00 from 0 sales. 1 pm: $79.00 from 3 sales',
    )
  })

  test('a tap on a column shows that hour', async () => {
    const chart = screen.getByRole('img', { name: /^Sales by hour/ })
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340 } } })
    const [touchLayer] = chart.findAll(
      (node) => typeof node.type === 'string' && node.props.onResponderRelease,
    )

    fireEvent(touchLayer, 'responderRelease', {
      preventDefault: jest.fn(),
      nativeEvent: { locationX: 50, locationY: 105 },
    })
    await flushUpdates()

    expect(screen.getByText('10 am: $28.00 from 2 sales')).toBeVisible()
    expect(screen.getByText('Busiest 1 pm')).toBeVisible()
  })

  test('a day shows its sales figures and no net', async () => {
    await press('Fri', 'radio')

    expect(
      screen.getByLabelText('Revenue · Fri, Mar 7, $28.00, 2 sales, Cash 8 · other 20'),
    ).toBeVisible()
    expect(screen.getByLabelText('Revenue per hour, $3.50, 8 hours')).toBeVisible()
    expect(screen.queryByLabelText(/^(Net|Sell-through|Venmo|Sketch),/)).toBeNull()
  })

  test('a day without sales says so', async () => {
    await press('Sun', 'radio')

    expect(screen.getByText(/^No sales to show/)).toBeVisible()
  })

  test.each([
    [
      /^Net,/,
      'Net and margin',
      ['Revenue, 107.00', '− Expenses, 45.00', 'Margin, 49%', 'Covered, 100%'],
    ],
    [/^Revenue,/, 'Revenue', ['Venmo, 30.00', 'Revenue, $107.00', 'Tips, $3.00']],
    [/^Cost of goods,/, 'Costs', ['Cost of 12 items sold, $10.00', 'Food, 5.00']],
    [/^Sell-through,/, 'Sell-through', ['Sold, 11', '÷ Opening stock and restocks, 50']],
    [
      /^Revenue per hour,/,
      'Per hour',
      ['Days, 3', 'Revenue per hour, $4.46', 'Net per hour, $2.17'],
    ],
    ['Explain drawer', 'Drawer', ['− Expected, 80.00', 'Difference, 1.00 over']],
    ['Explain write-offs', 'Write-offs', ['Net, 52.00', 'Net after write-offs, +$48.00']],
    ['Explain best sellers', 'Best sellers', ['Profit, $45.00']],
  ])('%s opens its formula with the numbers of the event', async (name, title, expectedRows) => {
    await press(name)

    const sheet = within(screen.getByLabelText(title))
    for (const row of expectedRows) expect(sheet.getByLabelText(row)).toBeOnTheScreen()
  })
})
