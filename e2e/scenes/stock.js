// The Stock tab, the product form, copying products, and deals.
import { clickButton, failDatabase, openEventTab, openTab } from '../actions'

function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).last().fill(text)
}

/** Returns a scene that opens the Stock tab, then runs each step: a button name or a function. */
function buildScene(name, steps = [], { sample = true, eventName } = {}) {
  async function run(page) {
    await openEventTab(page, 'Stock', eventName)
    for (const step of steps)
      await (typeof step === 'function' ? step(page) : clickButton(page, step))
  }
  return { name, sample, run }
}

function buildNewEventScene(name, buttonNames = []) {
  async function run(page) {
    await clickButton(page, 'Create an event')
    await page.getByRole('textbox').first().fill('Summer Print Market')
    await clickButton(page, 'Save')
    await openTab(page, 'Stock')
    for (const buttonName of buttonNames) await clickButton(page, buttonName)
  }
  return { name, sample: false, run }
}

async function fillProduct(page) {
  await fillField(page, 'Name', 'Fern Study')
  await fillField(page, 'Price', '12')
  await fillField(page, 'Unit cost', '2.10')
  await fillField(page, 'Opening quantity', '15')
  await page.getByRole('radio', { name: 'Prints' }).click()
}

async function fillDeal(page) {
  await clickButton(page, /^Items/)
  await page.getByRole('checkbox', { name: 'All Stickers' }).click()
  await clickButton(page, 'Done')
  await fillField(page, 'How many, price 1', '2')
  await fillField(page, 'Deal price 1', '8')
  await clickButton(page, 'Add another price')
  await fillField(page, 'How many, price 2', '5')
  await fillField(page, 'Deal price 2', '15')
}

const MENU = 'More stock actions'
const VARIANT = /^Moth Garden · A5 Print/
const WRITE_OFF = [VARIANT, 'Write off']
const DEALS = /^Deals/
const EXTREME = { sample: 'extreme' }
const PLANNING = { eventName: 'Spring Zine Fest' }

export const scenes = [
  buildScene('list'),
  buildScene('list-planning', [], PLANNING),
  buildScene('list-closed', [], { eventName: 'Holiday Makers' }),
  buildScene('list-extreme', [], EXTREME),
  buildScene('list-search', [(page) => fillField(page, 'Find a product', 'sticker')]),
  buildScene('list-no-results', [(page) => fillField(page, 'Find a product', 'mug')]),
  buildNewEventScene('empty'),
  buildNewEventScene('empty-copy', ['Copy from another event']),
  buildScene('sheet-menu', [MENU]),
  buildScene('sheet-variant', [VARIANT]),
  buildScene('sheet-add-stock', [VARIANT, 'Add stock']),
  buildScene('sheet-write-off', WRITE_OFF),
  buildScene('sheet-write-offs', [...WRITE_OFF, 'Write off', MENU, 'Write-offs']),
  buildScene('product-new', ['Add a product']),
  buildScene('product-errors', ['Add a product', 'Save']),
  buildScene('product-write-error', ['Add a product', fillProduct, failDatabase, 'Save']),
  buildScene('product-add-another', ['Add a product', fillProduct, 'Save and add another']),
  buildScene('product-new-variant', ['Add a product', fillProduct, 'Add a variant']),
  buildScene('product-edit', ['Edit Moth Garden']),
  buildScene('product-joins-deal', ['Edit Sticker', 'Add a variant']),
  buildScene('product-variant-options', [/^Moth Garden · A3/, 'Edit', 'More options']),
  buildScene('product-has-sales', ['Edit Moth Garden', 'Delete product']),
  buildScene(
    'product-remove-written-off',
    [...WRITE_OFF, 'Write off', VARIANT, 'Edit', /^Remove A5/],
    PLANNING,
  ),
  buildScene('product-extreme', [/^The Extraordinarily.*Framed/, 'Edit'], EXTREME),
  buildScene('copy', [
    'Edit Koi Pond',
    (page) => fillField(page, 'Name', 'Koi'),
    'Save',
    MENU,
    'Copy from another event',
  ]),
  buildScene('copy-source', [MENU, 'Copy from another event', /^Copy from,/]),
  buildScene('deals', [DEALS]),
  buildScene('deals-read-error', [MENU, failDatabase, 'Deals']),
  buildScene('deals-empty', [DEALS, /^3 for/, 'Delete deal', 'Delete']),
  buildScene('deal-form', [DEALS, 'Add a deal', fillDeal]),
  buildScene('deal-items', [DEALS, /^3 for/, /^Items/]),
]
