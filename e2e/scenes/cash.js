// The Cash tab, its counts and its cash movements.
import { clickButton, failDatabase, openEventTab, openTab } from '../actions'

function enterCount(page, denomination, count) {
  return page.getByRole('textbox', { name: `count of ${denomination}`, exact: true }).fill(count)
}

async function openCashAction(page, name) {
  await openEventTab(page, 'Cash')
  await clickButton(page, name)
}

async function enterShortRecount(page) {
  await clickButton(page, 'Recount')
  await clickButton(page, 'Start from the expected numbers')
  await clickButton(page, /^Decrease count of (1|1,000)$/)
}

async function enterLunch(page) {
  await clickButton(page, 'Cash out')
  await enterCount(page, '20', '1')
  await page.getByRole('radio', { name: /^Change back/ }).click()
  await enterCount(page, '5', '1')
  await page.getByRole('switch', { name: 'Log as an expense' }).click()
  await page.getByLabel('Note (optional)').fill('Lunch')
}

async function fillTimeline(page) {
  await openEventTab(page, 'Cash')
  await enterLunch(page)
  await clickButton(page, 'Save')
  await clickButton(page, 'Break a bill')
  await enterCount(page, '20', '1')
  await clickButton(page, 'Get 4 × 5')
  await clickButton(page, 'Save')
  await page.getByRole('button', { name: /^Break a bill, / }).waitFor()
  await enterShortRecount(page)
  await clickButton(page, 'Save recount')
  await page.getByText('Timeline').evaluate((heading) => heading.scrollIntoView())
}

async function openRecount(page) {
  await openEventTab(page, 'Cash')
  await enterShortRecount(page)
}

const SAMPLE_SCENES = {
  float: (page) => openEventTab(page, 'Cash', 'Spring Zine Fest'),
  async 'float-counted-in'(page) {
    await openEventTab(page, 'Cash', 'Spring Zine Fest')
    await clickButton(page, 'Fill in')
    await clickButton(page, 'Count in')
  },
  drawer: (page) => openEventTab(page, 'Cash'),
  async 'drawer-negative'(page) {
    await openCashAction(page, 'Cash out')
    await enterCount(page, '0.25', '30')
    await clickButton(page, 'Save')
  },
  closed: (page) => openEventTab(page, 'Cash', 'Holiday Makers'),
  async 'closed-without-float'(page) {
    await openEventTab(page, 'Cash', 'Spring Zine Fest')
    await clickButton(page, 'Close out')
    await clickButton(page, 'Close event')
    await page.getByRole('button', { name: 'Reopen' }).waitFor()
    await clickButton(page, 'Back')
  },
  recount: openRecount,
  async 'recount-write-error'(page) {
    await openRecount(page)
    await failDatabase(page)
    await clickButton(page, 'Save recount')
  },
  async 'recount-interrupted'(page) {
    await openRecount(page)
    await openTab(page, 'Sell')
    await clickButton(page, /^Moth Garden.*A5 Print/)
    await clickButton(page, /^Exact/)
    await openTab(page, 'Cash')
  },
  async 'final-count'(page) {
    await openCashAction(page, 'Close out')
    await clickButton(page, 'Count the drawer')
    await enterCount(page, '20', '3')
  },
  'cash-in': (page) => openCashAction(page, 'Cash in'),
  async 'cash-out'(page) {
    await openEventTab(page, 'Cash')
    await enterLunch(page)
  },
  async break(page) {
    await openCashAction(page, 'Break a bill')
    await enterCount(page, '20', '1')
  },
  timeline: fillTimeline,
  async 'count-sheet'(page) {
    await fillTimeline(page)
    await clickButton(page, /^Recount, /)
  },
  async 'movement-sheet'(page) {
    await fillTimeline(page)
    await clickButton(page, /^Cash out, /)
  },
}

export const scenes = [
  ...Object.entries(SAMPLE_SCENES).map(([name, run]) => ({ name, sample: true, run })),
  { name: 'extreme-drawer', sample: 'extreme', run: SAMPLE_SCENES.drawer },
  { name: 'extreme-recount', sample: 'extreme', run: openRecount },
]
