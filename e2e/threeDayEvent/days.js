// What the vendor does on each day. Every step on screen is also entered in the ledger.
import { expect } from '@playwright/test'
import { clickButton, openTab } from '../actions'
import {
  addDeal,
  addExpense,
  addProduct,
  addToCart,
  clickButtons,
  createEvent,
  enterCounts,
  expectSaleSaved,
  fillField,
  formatCents,
  getChip,
  saveForm,
  startVoid,
} from '../eventSteps'
import {
  COMMISSION,
  EVENT,
  PIN,
  PRINT,
  RESTOCKED_PIN_QTY,
  STICKER,
  STICKER_TIERS,
  WRITTEN_OFF_PRINT_QTY,
} from './eventData'

async function logExpense(page, ledger, expense) {
  await addExpense(page, expense)
  ledger.expenseTotal += expense.amount
}

/** Waits for the Cash tab to show the ledger's total. */
async function expectDrawerTotal(page, ledger) {
  const totalText = `$${formatCents(ledger.drawerTotal)}`
  await expect(page.getByText(totalText, { exact: true })).toBeVisible()
}

export async function setUpEvent(page, ledger) {
  const photo = await page.screenshot()
  await createEvent(page, EVENT)
  for (const product of [{ ...PRINT, photo }, STICKER, PIN]) await addProduct(page, product)
  await addDeal(page, { productName: STICKER.name, tiers: STICKER_TIERS })
  await logExpense(page, ledger, { category: 'Booth', amount: 8000 })

  await openTab(page, 'Cash')
  const suggestion = await page.getByRole('heading', { name: /^Suggested float/ }).textContent()
  await clickButton(page, 'Fill in')
  await expect(page.getByText(suggestion.split(' · ')[1], { exact: true })).toBeVisible()
  // The vendor has less than the suggestion, so the change runs out on the first day.
  const floatCounts = { 50: 0, 20: 0, 10: 2, 5: 2, 1: 10, 0.25: 0 }
  await enterCounts(page, floatCounts)
  await clickButtons(page, 'Count in', 'Start selling')
  ledger.moveCash({ inCounts: floatCounts })
  await expect(getChip(page, PRINT.name).locator('img')).toHaveAttribute('src', /^data:image\/jpeg/)
}

export async function sellOnFriday(page, ledger) {
  const addSale = (sale) => ledger.addSale({ dayIndex: 0, ...sale })

  await addToCart(page, [PRINT])
  await clickButton(page, 'Pay with 20')
  await expectSaleSaved(page, '12.00 paid with 20.00', '5 + 3 × 1')
  addSale({ products: [PRINT], total: 1200, inCounts: { 20: 1 }, outCounts: { 5: 1, 1: 3 } })

  const stickers = Array(5).fill(STICKER)
  await addToCart(page, stickers)
  await clickButton(page, 'Pay with 20')
  await expectSaleSaved(page, '15.00 paid with 20.00', '5')
  addSale({ products: stickers, total: 1500, inCounts: { 20: 1 }, outCounts: { 5: 1 } })

  await addToCart(page, [PIN])
  await clickButtons(page, 'Pay with 10', 'Keep the change')
  await expect(page.getByText('Tip kept')).toBeVisible()
  addSale({ products: [PIN], total: 900, inCounts: { 10: 1 }, tip: 100 })

  await addToCart(page, [PRINT])
  await clickButton(page, 'Venmo')
  await expectSaleSaved(page, '12.00 paid by Venmo')
  addSale({ products: [PRINT], total: 1200, method: 'Venmo' })

  // Undo returns the item to the cart, so a wrong bill costs two taps.
  await addToCart(page, [PIN])
  await clickButton(page, 'Pay with 20')
  await expectSaleSaved(page, '9.00 paid with 20.00', '10 + 1')
  await clickButtons(page, 'Undo', 'Pay with 10')
  await expectSaleSaved(page, '9.00 paid with 10.00', '1')
  addSale({ products: [PIN], total: 900, inCounts: { 10: 1 }, outCounts: { 1: 1 } })

  await addToCart(page, [PRINT])
  await clickButton(page, 'Pay with 20')
  await expect(page.getByText('Cannot make change')).toBeVisible()
  await clickButton(page, 'Record: Ask for 10 + 5 and hand back 3 × 1')
  await expectSaleSaved(page, '12.00 paid with 15.00', '3 × 1')
  addSale({ products: [PRINT], total: 1200, inCounts: { 10: 1, 5: 1 }, outCounts: { 1: 3 } })
}

export async function moveCashOnFriday(page, ledger) {
  await openTab(page, 'Cash')
  await clickButton(page, 'Break a bill')
  await enterCounts(page, { 20: 1 })
  await clickButton(page, 'Get 4 × 5')
  await saveForm(page)
  ledger.moveCash({ outCounts: { 20: 1 }, inCounts: { 5: 4 } })

  await clickButton(page, 'Cash out')
  await enterCounts(page, { 20: 1 })
  await page.getByRole('radio', { name: /^Change back/ }).click()
  await enterCounts(page, { 5: 1 })
  await page.getByRole('switch', { name: 'Log as an expense' }).click()
  await saveForm(page)
  ledger.moveCash({ outCounts: { 20: 1 }, inCounts: { 5: 1 } })
  ledger.expenseTotal += 1500
  await expectDrawerTotal(page, ledger)
}

/** Needs a tablet viewport, where the cart's actions are in the side panel and not in a sheet. */
export async function sellOnSaturday(page, ledger) {
  const addSale = (sale) => ledger.addSale({ dayIndex: 1, ...sale })

  await addToCart(page, [PRINT, PRINT])
  await clickButton(page, 'Type a total')
  await fillField(page, 'Total', '20')
  await clickButtons(page, 'Use this total', /^Exact/)
  await expectSaleSaved(page, '20.00 paid with 20.00')
  addSale({ products: [PRINT, PRINT], total: 2000, inCounts: { 20: 1 } })

  await addToCart(page, [STICKER])
  await clickButton(page, 'Custom item')
  await fillField(page, 'Name', COMMISSION.name)
  await fillField(page, 'Amount', formatCents(COMMISSION.price))
  await clickButtons(page, 'Add to cart', 'Card')
  await expectSaleSaved(page, '39.00 paid by Card')
  addSale({ products: [STICKER, COMMISSION], total: 3900, method: 'Card' })

  await addToCart(page, [PRINT, PIN])
  await clickButtons(page, 'Pay with 10', 'Venmo', 'Split the payment')
  await expectSaleSaved(page, '10.00 cash + 11.00 by Venmo')
  addSale({ products: [PRINT, PIN], total: 2100, inCounts: { 10: 1 }, method: 'Venmo' })

  // This sale never happened, so it is not in the ledger.
  await addToCart(page, [STICKER])
  await clickButton(page, 'Pay with 5')
  await expectSaleSaved(page, '4.00 paid with 5.00', '1')
  await startVoid(page, /Frog sticker, \$4\.00/)
  await clickButton(page, 'It was a mistake')
  await expect(page.getByRole('button', { name: /^Voided, / })).toBeVisible()
  await clickButton(page, 'Back')
}

export async function prepareForSunday(page, ledger) {
  await clickButton(page, 'Cash in')
  await enterCounts(page, { 1: 10, 0.25: 8 })
  await saveForm(page)
  ledger.moveCash({ inCounts: { 1: 10, 0.25: 8 } })
  await expectDrawerTotal(page, ledger)

  await clickButton(page, 'Recount')
  await enterCounts(page, ledger.drawerCounts)
  await clickButton(page, 'Save recount')
  await expect(page.getByRole('button', { name: /^Recount, .*Balanced/ })).toBeVisible()

  await openTab(page, 'Stock')
  await clickButtons(page, /^Heron print, 12\.00/, 'Write off')
  await fillField(page, 'Quantity', WRITTEN_OFF_PRINT_QTY)
  await clickButton(page, 'Write off')

  await openTab(page, 'Queues')
  await page.getByRole('radio', { name: /^Restock/ }).click()
  await clickButton(page, 'Suggest restock')
  await page.getByRole('checkbox', { name: PIN.name }).click()
  await expect(page.getByText(`${RESTOCKED_PIN_QTY} added to stock`)).toBeVisible()
}

export async function sellOnSunday(page, ledger) {
  const addSale = (sale) => ledger.addSale({ dayIndex: 2, ...sale })

  const stickers = Array(7).fill(STICKER)
  await addToCart(page, stickers)
  await clickButton(page, 'Pay with 50')
  await expectSaleSaved(page, '23.00 paid with 50.00', '20 + 5 + 2 × 1')
  const outCounts = { 20: 1, 5: 1, 1: 2 }
  addSale({ products: stickers, total: 2300, inCounts: { 50: 1 }, outCounts })

  // Only the restock makes a third pin available without the sold-out question.
  await addToCart(page, [PIN, PIN, PIN])
  await clickButton(page, 'Card')
  await expectSaleSaved(page, '27.00 paid by Card')
  addSale({ products: [PIN, PIN, PIN], total: 2700, method: 'Card' })

  await startVoid(page, /^5 × Frog sticker, \$15\.00/)
  await clickButtons(page, 'Refund the buyer', 'Record refund')
  await expect(page.getByRole('button', { name: /^Refunded, / })).toBeVisible()
  await clickButton(page, 'Back')
  const refundedSale = ledger.sales.find((sale) => sale.total === 1500)
  ledger.voidSale(refundedSale, { outCounts: { 10: 1, 5: 1 } })

  await logExpense(page, ledger, { category: 'Travel', amount: 2240 })
}

export async function countFinalDrawer(page, ledger) {
  await clickButtons(page, 'Close out', 'Count the drawer')
  await enterCounts(page, ledger.drawerCounts)
  // The total alone would hide two wrong piles that cancel out.
  await expect(page.getByText(/^Expected .* (short|over)$/)).toHaveCount(0)
  await clickButton(page, 'Save final count')
  await expect(page.getByText(/^Drawer counted on/)).toBeVisible()
  await clickButton(page, 'Back')
}
