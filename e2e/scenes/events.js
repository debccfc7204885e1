// The Events list and the event form.
import { clickButton } from '../actions'

function openNewEventForm(page) {
  return clickButton(page, 'Create an event')
}

async function openEventDetails(page, eventName) {
  await page.getByText(eventName).click()
  await clickButton(page, /Event details$/)
}

function scrollToDelete(page) {
  return page.getByRole('button', { name: 'Delete event' }).scrollIntoViewIfNeeded()
}

export const scenes = [
  { name: 'fresh-install', sample: false },
  { name: 'list', sample: true },
  { name: 'list-extreme', sample: 'extreme' },
  { name: 'form-new', sample: false, run: openNewEventForm },
  {
    name: 'form-errors',
    sample: false,
    async run(page) {
      await openNewEventForm(page)
      await page.getByLabel('Selling hours per day').fill('25')
      await clickButton(page, 'Save')
    },
  },
  {
    name: 'form-currency-search',
    sample: false,
    async run(page) {
      await openNewEventForm(page)
      await clickButton(page, /^Currency/)
      await page.getByRole('searchbox').fill('dollar')
    },
  },
  {
    name: 'form-other-bill',
    sample: false,
    async run(page) {
      await openNewEventForm(page)
      await clickButton(page, 'Other bill or coin')
      await page.getByLabel('Value').fill('20')
      await clickButton(page, 'Add')
    },
  },
  {
    name: 'edit-currency-changed',
    sample: true,
    async run(page) {
      await openEventDetails(page, 'Spring Zine Fest')
      await clickButton(page, /^Currency/)
      await page.getByRole('radio', { name: /JPY/ }).click()
      await scrollToDelete(page)
    },
  },
  {
    name: 'edit-open',
    sample: 'extreme',
    async run(page) {
      await openEventDetails(page, /^The 41st/)
      await scrollToDelete(page)
    },
  },
  { name: 'edit-closed', sample: true, run: (page) => openEventDetails(page, 'Holiday Makers') },
  {
    name: 'delete',
    sample: 'extreme',
    async run(page) {
      await openEventDetails(page, /^The 41st/)
      await clickButton(page, 'Delete event')
    },
  },
]
