// Imports stock, sells it, backs up, erases and restores, in the browser's own SQLite.
import { chooseFile, clickButton, downloadFile, openEventTab, openTab } from './actions'
import { expect, openPreview, test } from './fixtures'

const STOCK_SHEET = 'Item,Price,Unit cost,Qty\nHeron print,17,2.50,20'

async function readNumbers(page) {
  await expect(page.getByRole('heading', { name: 'Sell-through by product' })).toBeVisible()
  const snapshot = await page.locator('#root').ariaSnapshot()
  // A snackbar from an earlier step may still be showing.
  return snapshot.replace(/\n- status:.*/, '')
}

test('Numbers is the same after a backup, an erase and a restore', async ({ page }) => {
  await openPreview(page, { sample: true })
  await openEventTab(page, 'Stock')
  await clickButton(page, 'More stock actions')
  await clickButton(page, 'Import from a spreadsheet')
  await chooseFile(page, 'Choose a file', STOCK_SHEET)
  await clickButton(page, 'Add 1 variant')

  await openTab(page, 'Sell')
  await page.getByRole('searchbox').filter({ visible: true }).last().fill('Heron')
  await clickButton(page, 'Heron print 17.00 · 20 left')
  await clickButton(page, 'Pay with 20')
  await expect(page.getByRole('button', { name: 'Heron print 17.00 · 19 left' })).toBeVisible()
  await clickButton(page, 'Back')
  await openEventTab(page, 'Numbers')
  const expectedNumbers = await readNumbers(page)
  expect(expectedNumbers).toMatch(/Revenue, \$[1-9]/)

  await clickButton(page, 'Back')
  await clickButton(page, 'Settings')
  const backupText = await downloadFile(page, /^Back up everything/)
  await clickButton(page, 'Erase all data')
  await clickButton(page, 'Continue without a backup')
  await clickButton(page, 'Erase everything')
  await expect(page.getByText('No events yet')).toBeVisible()

  await clickButton(page, 'Restore a backup')
  await chooseFile(page, 'Choose a file', backupText)
  await clickButton(page, 'Restore')
  await clickButton(page, 'See your events')
  await openEventTab(page, 'Numbers')

  await expect.poll(() => readNumbers(page)).toBe(expectedNumbers)
})
