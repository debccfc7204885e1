// The Sell tab in each of its states.
import { clickButton, openEventTab, openTab } from '../actions'

const PRINT = /^Moth Garden A5 Print/
const STICKER = /^Sticker Frog Wizard/
const LONG_NAME = /^The Extraordinarily.*Framed/
const LONG_PRESS_MS = 700

function createScene(name, steps, { sample = true, eventName } = {}) {
  async function run(page) {
    await openEventTab(page, 'Sell', eventName)
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : clickButton(page, step))
    }
  }
  return { name, sample, run }
}

function fillField(label, text) {
  return (page) => page.getByLabel(label, { exact: true }).fill(text)
}

function holdButton(name) {
  return (page) => page.getByRole('button', { name, exact: true }).click({ delay: LONG_PRESS_MS })
}

function switchRehearsal(page) {
  return page.getByRole('switch', { name: 'Rehearsal' }).click()
}

function typeTotal(text) {
  return [/^Cart:/, 'Type a total', fillField('Total', text), 'Use this total']
}

function waitForText(text) {
  return (page) => page.getByText(text).waitFor()
}

async function openNewEvent(page) {
  await clickButton(page, 'Create an event')
  await page.getByRole('textbox').first().fill('Summer Print Market')
  await clickButton(page, 'Save')
  await openTab(page, 'Sell')
}

const SAVED = waitForText(/^(Sale saved|Practice, not saved)$/)
const CART = [PRINT, STICKER, STICKER, STICKER]
const SHORTFALL = [PRINT, ...typeTotal('9.90'), 'Pay with 20']
// The sample drawer has the small bills for one such sale.
const SMALL_SALE = [PRINT, ...typeTotal('12'), 'Pay with 20']
const PLANNING = { eventName: 'Spring Zine Fest' }
const EXTREME = { sample: 'extreme' }

export const scenes = [
  { name: 'no-stock', sample: false, run: openNewEvent },
  createScene('empty-cart', []),
  createScene('cart', CART),
  createScene('result', [...SMALL_SALE, SAVED]),
  createScene('result-strip', [PRINT, 'Pay with 20', SAVED, STICKER, STICKER]),
  createScene('result-card', [...CART, 'Card/other', SAVED]),
  createScene('still-owed', [...CART, 'Pay with 5']),
  createScene('split', [...CART, 'Pay with 5', 'Card/other']),
  createScene('confirm', [STICKER, holdButton('Pay with 20')]),
  createScene('cannot-make-change', [...SMALL_SALE, SAVED, ...SMALL_SALE]),
  createScene('manual-change', [...SHORTFALL, 'Record anyway, change given manually']),
  createScene('edit-bills', [STICKER, 'Pay with 20', 'Edit bills']),
  createScene('cart-sheet', [...CART, /^Cart:/]),
  createScene('custom-item', [PRINT, /^Cart:/, 'Custom item', 'Add to cart']),
  createScene('sold-out', [
    STICKER,
    /^Cart:/,
    fillField('quantity of Sticker · Frog Wizard', '99'),
  ]),
  createScene('no-results', [fillField('Find an item', 'dinosaur')]),
  createScene('float-not-counted', [], PLANNING),
  createScene('rehearsal', [switchRehearsal, PRINT, 'Pay with 20', SAVED], PLANNING),
  createScene('closed', [], { eventName: 'Holiday Makers' }),
  createScene('extreme-cart', [LONG_NAME], EXTREME),
  createScene('extreme-result', [LONG_NAME, 'Contactless terminal', SAVED], EXTREME),
  createScene('extreme-cart-sheet', [LONG_NAME, /^Cart:/], EXTREME),
]
