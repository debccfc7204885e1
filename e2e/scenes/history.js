// The sales history, a sale in detail, and voiding it.
import { clickButton, openEventTab } from '../actions'

async function openHistory(page, eventName) {
  await openEventTab(page, 'Cash', eventName)
  await clickButton(page, 'Sales history')
}

function selectCashSale(page) {
  return page
    .getByRole('button', { name: /Cash .* change/ })
    .first()
    .click()
}

async function openCashSale(page) {
  await openHistory(page)
  await selectCashSale(page)
}

async function openVoidDialog(page) {
  await openCashSale(page)
  await clickButton(page, 'Void')
}

async function openRefund(page) {
  await openVoidDialog(page)
  await clickButton(page, 'Refund the buyer')
}

// An empty recount leaves the drawer with nothing to hand back.
async function openShortRefund(page) {
  await openEventTab(page, 'Cash')
  await clickButton(page, 'Recount')
  await clickButton(page, 'Save recount')
  await clickButton(page, 'Save with none')
  await clickButton(page, 'Sales history')
  await selectCashSale(page)
  await clickButton(page, 'Void')
  await clickButton(page, 'Refund the buyer')
}

export const scenes = [
  {
    name: 'list',
    sample: true,
    async run(page) {
      await openRefund(page)
      await clickButton(page, 'Record refund')
    },
  },
  { name: 'sale', sample: true, run: openCashSale },
  { name: 'void', sample: true, run: openVoidDialog },
  { name: 'refund', sample: true, run: openRefund },
  {
    name: 'refund-editing',
    sample: true,
    async run(page) {
      await openRefund(page)
      await clickButton(page, 'Edit bills')
      await clickButton(page, 'Increase count of 5')
    },
  },
  { name: 'refund-short', sample: true, run: openShortRefund },
  {
    name: 'empty',
    sample: true,
    async run(page) {
      await openEventTab(page, 'Cash', 'Spring Zine Fest')
      await clickButton(page, 'Fill in')
      await clickButton(page, 'Count in')
      await clickButton(page, 'Sales history')
    },
  },
  { name: 'extreme-list', sample: 'extreme', run: (page) => openHistory(page) },
]
