// From a fresh install to a two-tap cash sale that survives a reload.
import { clickButton, openEventTab, openTab } from './actions'
import { addProduct, createEvent, enterCounts, expectSaleSaved, getChip } from './eventSteps'
import { expect, openPreview, test } from './fixtures'

const EVENT_NAME = 'Harbour Zine Fair'

test('a two-tap cash sale is kept after a reload', async ({ page }) => {
  await openPreview(page)
  await expect(page.getByText('No events yet')).toBeVisible()
  await createEvent(page, { name: EVENT_NAME })
  await addProduct(page, { name: 'A5 Print', price: 1000, unitCost: 200, openingQty: 10 })
  await openTab(page, 'Cash')
  await enterCounts(page, { 5: 5, 1: 5 })
  await clickButton(page, 'Count in')
  await clickButton(page, 'Start selling')

  await clickButton(page, 'A5 Print 10.00 · 10 left')
  await clickButton(page, 'Pay with 20')
  await expectSaleSaved(page, '10.00 paid with 20.00', '2 × 5')

  await openPreview(page)
  await openEventTab(page, 'Sell', EVENT_NAME)
  await expect(getChip(page, 'A5 Print')).toHaveAccessibleName('A5 Print 10.00 · 9 left')
  await openTab(page, 'Cash')
  await expect(page.getByText('$40.00', { exact: true })).toBeVisible()
  await clickButton(page, 'Sales history')
  await expect(page.getByRole('button', { name: /A5 Print, \$10\.00, / })).toHaveCount(1)
})
