// The Numbers tab in each of its states.
import { clickButton, failDatabase, openEventTab, openTab, scrollToHeading } from '../actions'

function buildScene(name, sample, run, eventName) {
  return {
    name,
    sample,
    async run(page) {
      await openEventTab(page, 'Numbers', eventName)
      await run?.(page)
    },
  }
}

async function openEmptyEvent(page) {
  await clickButton(page, 'Create an event')
  await page.getByLabel('Event name').fill('Spring Zine Fest')
  await clickButton(page, 'Save')
  await openTab(page, 'Numbers')
}

async function openAfterReadFailure(page) {
  await openEventTab(page, 'Stock')
  await failDatabase(page)
  await openTab(page, 'Numbers')
}

export const scenes = [
  buildScene('whole-event', true),
  buildScene('drawer-and-best-sellers', true, (page) => scrollToHeading(page, 'Drawer')),
  buildScene('sell-through', true, (page) => scrollToHeading(page, 'Sell-through by product')),
  buildScene('one-day', true, (page) => page.getByRole('radio').nth(1).click()),
  buildScene('net-explained', true, (page) => clickButton(page, /^Net,/)),
  buildScene('before-sales', true, null, 'Spring Zine Fest'),
  buildScene('closed-at-a-loss', true, null, 'Ink & Paper Day'),
  { name: 'empty', sample: false, run: openEmptyEvent },
  { name: 'read-error', sample: true, run: openAfterReadFailure },
  buildScene('extreme', 'extreme'),
  buildScene('extreme-cards', 'extreme', (page) => scrollToHeading(page, 'Payments')),
  buildScene('extreme-sell-through', 'extreme', (page) =>
    scrollToHeading(page, 'Sell-through by product'),
  ),
]
