// The Sell tab in each of its states.
import { clickButton, openEventTab, openTab } from '../actions'

const PRINT = /^Moth Garden A5 Print/
const STICKER = /^Sticker Frog Wizard/
const PIN = /^Enamel pin Luna Moth/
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

// The last match is the sheet's when a tablet's side panel shows the same field.
function fillField(label, text) {
  return (page) => page.getByLabel(label, { exact: true }).last().fill(text)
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

/** Counts in one 10 and one 5, which cannot pay 6.00. */
async function countSmallFloat(page) {
  await openTab(page, 'Cash')
  await clickButton(page, 'Increase count of 10')
  await clickButton(page, 'Increase count of 5')
  await clickButton(page, /^Count in/)
  await openTab(page, 'Sell')
}

/** Makes the next transaction fail to reach the SQLite worker. */
function failNextWrite(page) {
  return page.evaluate(() => {
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = function postUnlessTransaction(...args) {
      if (args[0].data?.source !== 'BEGIN IMMEDIATE') return postMessage.apply(this, args)
      Worker.prototype.postMessage = postMessage
      throw new Error('Injected write failure')
    }
  })
}

const SAVED = waitForText(/^(Sale saved|Practice, not saved)$/)
const CART = [PRINT, STICKER, STICKER, STICKER]
const SHORTFALL = [PRINT, ...typeTotal('9.90'), 'Pay with 20']
const FAILED_SALE = [PIN, failNextWrite, 'Pay with 20', waitForText('Could not save, try again')]
const PLANNING = { eventName: 'Spring Zine Fest' }
const EXTREME = { sample: 'extreme' }

export const scenes = [
  { name: 'no-stock', sample: false, run: openNewEvent },
  createScene('empty-cart', []),
  createScene('cart', CART),
  createScene('result', [PIN, 'Pay with 20', SAVED]),
  createScene('result-strip', [PRINT, 'Pay with 20', SAVED, STICKER, STICKER]),
  createScene('result-card', [...CART, 'Card/other', SAVED]),
  createScene('still-owed', [...CART, 'Pay with 5']),
  createScene('split', [...CART, 'Pay with 5', 'Card/other']),
  createScene('confirm', [STICKER, holdButton('Pay with 20')]),
  createScene('cannot-make-change', [countSmallFloat, PRINT, STICKER, 'Pay with 20'], PLANNING),
  createScene('save-failed', FAILED_SALE),
  createScene('save-failed-strip', [...FAILED_SALE, STICKER]),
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
