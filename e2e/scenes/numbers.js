// The Numbers tab in each of its states.
import { clickButton, openEventTab, scrollToHeading } from '../actions'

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

export const scenes = [
  buildScene('whole-event', true),
  buildScene('drawer-and-best-sellers', true, (page) => scrollToHeading(page, 'Drawer')),
  buildScene('sell-through', true, (page) => scrollToHeading(page, 'Sell-through by product')),
  buildScene('one-day', true, (page) => page.getByRole('radio').nth(1).click()),
  buildScene('net-explained', true, (page) => clickButton(page, /^Net,/)),
  buildScene('before-sales', true, null, 'Spring Zine Fest'),
  buildScene('closed-at-a-loss', true, null, 'Ink & Paper Day'),
  buildScene('extreme', 'extreme'),
  buildScene('extreme-cards', 'extreme', (page) => scrollToHeading(page, 'Payments')),
  buildScene('extreme-sell-through', 'extreme', (page) =>
    scrollToHeading(page, 'Sell-through by product'),
  ),
]
