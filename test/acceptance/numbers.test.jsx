import { screen } from '@testing-library/react-native'
import { createPlainEvent } from '../figureFactories'
import { renderEventTab } from '../renderApp'

test('acceptance 7: revenue 200.00, cost of goods 50.00 and expenses 100.00 give net 50.00 and margin 25%', async () => {
  const { database } = await createPlainEvent()

  await renderEventTab('Numbers', { database })

  expect(await screen.findByRole('button', { name: /^Net, \+\$50\.00, 25% margin/ })).toBeVisible()
  expect(screen.getByLabelText('Revenue, $200.00, Cash 0 · other 200')).toBeVisible()
  expect(screen.getByLabelText('Cost of goods, $50.00, Expenses 100.00')).toBeVisible()
})

test('acceptance 8: 10 of 40 sold for 200.00 in 8 hours is 25% sell-through and 25.00 per hour', async () => {
  const { database } = await createPlainEvent()

  await renderEventTab('Numbers', { database })

  expect(await screen.findByLabelText('Sell-through, 25%, 10 of 40 sold')).toBeVisible()
  expect(screen.getByLabelText('Revenue per hour, $25.00, Net 6.25 · 8 hours')).toBeVisible()
})
