// The vendor's tasks, through the real screens. Amounts are in cents, and counts are maps of
// dollar denomination to count.
import { expect } from '@playwright/test'
import { clickButton, openTab } from './actions'

export function formatCents(cents) {
  return (cents / 100).toFixed(2)
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(String(text))
}

export async function clickButtons(page, ...names) {
  for (const name of names) await clickButton(page, name)
}

/** Presses Save and waits for the form to close. */
export async function saveForm(page) {
  await clickButton(page, 'Save')
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeHidden()
}

export async function enterCounts(page, counts) {
  for (const [denomination, count] of Object.entries(counts)) {
    await fillField(page, `count of ${denomination}`, count)
  }
}

/** The event starts today. endDate is YYYY-MM-DD. */
export async function createEvent(page, { name, endDate, hoursPerDay, paymentLabels = [] }) {
  await clickButton(page, 'Create an event')
  await fillField(page, 'Event name', name)
  if (endDate) {
    await clickButton(page, /^End date,/)
    await page.getByLabel('Date picker').fill(endDate)
  }
  if (hoursPerDay) await fillField(page, 'Selling hours per day', hoursPerDay)
  for (const label of paymentLabels) {
    await page.getByRole('checkbox', { name: label, exact: true }).click()
  }
  await saveForm(page)
}

/** Starts on the Stock tab. photo is the bytes of a PNG file. */
export async function addProduct(page, { name, price, unitCost, openingQty, photo }) {
  await page
    .getByRole('button', { name: /^Add (a|your first) product$/ })
    .first()
    .click()
  await fillField(page, 'Name', name)
  await fillField(page, 'Price', formatCents(price))
  await fillField(page, 'Unit cost', formatCents(unitCost))
  await fillField(page, 'Opening quantity', openingQty)
  if (photo) {
    const fileChooser = page.waitForEvent('filechooser')
    await clickButton(page, 'Add product photo')
    await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: photo })
    await expect(page.getByRole('button', { name: 'Change product photo' })).toBeVisible()
  }
  await saveForm(page)
}

/** Starts and ends on the Stock tab. tiers is [{ qty, price }]. */
export async function addDeal(page, { productName, tiers }) {
  await clickButtons(page, /^Deals/, 'Add a deal', /^Items/)
  await page.getByRole('checkbox', { name: productName }).click()
  await clickButton(page, 'Done')
  for (const [index, { qty, price }] of tiers.entries()) {
    if (index > 0) await clickButton(page, 'Add another price')
    await fillField(page, `How many, price ${index + 1}`, qty)
    await fillField(page, `Deal price ${index + 1}`, formatCents(price))
  }
  await saveForm(page)
  await clickButton(page, 'Back')
}

export async function addExpense(page, { category, amount }) {
  await openTab(page, 'Expenses')
  await clickButton(page, 'Add an expense')
  await fillField(page, 'Amount', formatCents(amount))
  await page.getByRole('radio', { name: category }).click()
  await saveForm(page)
}

export function getChip(page, productName) {
  return page.getByRole('button', { name: new RegExp(`^${productName} [\\d.]+ · `) })
}

/** Taps one chip for each product. */
export async function addToCart(page, products) {
  for (const { name } of products) await getChip(page, name).click()
}

/** Waits for the ticket of a saved sale. changeText is the pieces to hand back, such as "5 + 1". */
export async function expectSaleSaved(page, paymentText, changeText) {
  await expect(page.getByText(paymentText, { exact: true })).toBeVisible()
  await expect(page.getByText('Sale saved', { exact: true })).toBeVisible()
  if (changeText) {
    await expect(page.getByLabel(`Hand back ${changeText}`, { exact: true })).toBeVisible()
  }
}

/** Opens the sale whose row matches saleName, from the Cash tab, and presses Void. */
export async function startVoid(page, saleName) {
  await openTab(page, 'Cash')
  await clickButtons(page, 'Sales history', saleName, 'Void')
}
