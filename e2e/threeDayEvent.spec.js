// One event from creation to export, checked against a ledger that the test keeps itself.
import { clickButton, openEventTab, openTab } from './actions'
import { expect, getPrintedHtml, openPreview, test } from './fixtures'
import {
  countFinalDrawer,
  moveCashOnFriday,
  prepareForSunday,
  sellOnFriday,
  sellOnSaturday,
  sellOnSunday,
  setUpEvent,
} from './threeDayEvent/days'
import { DAYS, EVENT, TIME_ZONE } from './threeDayEvent/eventData'
import { expectNumbers, expectReport } from './threeDayEvent/figureChecks'
import { Ledger } from './threeDayEvent/Ledger'

const PHONE_VIEWPORT = { width: 390, height: 844 }
const TABLET_VIEWPORT = { width: 1180, height: 820 }

test.use({ timezoneId: TIME_ZONE })

/** Relaunches the app on that day, and opens Sell. */
async function startDay(page, dayIndex, viewport) {
  await page.setViewportSize(viewport)
  await page.clock.setSystemTime(DAYS[dayIndex].startTime)
  await openPreview(page)
  await openEventTab(page, 'Sell', EVENT.name)
  await expect(page.getByRole('button', { name: `Day ${dayIndex + 1} of 3` })).toBeVisible()
}

test('a three-day event balances, and Numbers and the report match the ledger', async ({
  page,
  context,
}) => {
  test.slow()
  const ledger = new Ledger()

  await test.step('setup', async () => {
    await page.clock.install({ time: DAYS[0].startTime })
    await openPreview(page)
    await setUpEvent(page, ledger)
  })
  await test.step('Friday, on a phone', async () => {
    await sellOnFriday(page, ledger)
    await moveCashOnFriday(page, ledger)
  })
  await test.step('Saturday, on a tablet', async () => {
    await startDay(page, 1, TABLET_VIEWPORT)
    await sellOnSaturday(page, ledger)
    await prepareForSunday(page, ledger)
  })
  await test.step('Sunday, on a phone', async () => {
    await startDay(page, 2, PHONE_VIEWPORT)
    await sellOnSunday(page, ledger)
    await countFinalDrawer(page, ledger)
  })
  await test.step('Numbers', async () => {
    await openTab(page, 'Numbers')
    await expectNumbers(page, ledger)
  })
  await test.step('the printed report', async () => {
    await clickButton(page, 'Close out')
    await clickButton(page, 'Close event')
    await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible()
    await clickButton(page, 'Export PDF')
    const html = await getPrintedHtml(page)
    const reportPage = await context.newPage()
    await reportPage.setContent(html)
    await expectReport(reportPage, ledger)
  })
})
